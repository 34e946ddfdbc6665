import { setImmediate } from 'node:timers/promises';

import { createFakeClock } from '../fakes/clock';
import { createFakeMeterLink, VERNIER_METER, YINMIK_METER } from '../fakes/meter';

const clock = createFakeClock();
let link: ReturnType<typeof createFakeMeterLink>;

beforeEach(() => void (link = createFakeMeterLink(clock)));
afterEach(() => link.disconnectMeter());

async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) {
    clock.advanceTime(1000);
    await setImmediate();
  }
}

async function connectStableMeter() {
  await link.connectMeter(VERNIER_METER);
  link.sendValues(7.01, 7.02, 7);
}

function expectNoCapture() {
  expect(() => link.captureValues(['ph'])).toThrow('No stable channel');
}

test("the Go Direct driver sends the commands that the maker's library sends", async () => {
  await link.connectMeter(VERNIER_METER);
  const frames = link.receivedCommands.map((frame) => Buffer.from(frame).toString('hex'));
  expect(frames[0]).toBe('5819fe3f1aa54a06490748084709460a450b440c430d420e41');
  expect(frames.slice(1).map((frame) => frame.slice(8))).toEqual([
    '56',
    '51',
    '5002',
    '1bff0040420f0000000000',
    '18ff01040000000000000000000000',
  ]);
});

test('a Yinmik meter is polled each second, and its id includes its address', async () => {
  await link.connectMeter(YINMIK_METER);
  await advanceSeconds(3);
  expect(link.captureValues(['orp'])).toEqual([
    { parameter: 'orp', value: -84, unit: 'mV', meterId: 'BLE-C600 C0:00:00:01:9C:8E' },
  ]);
});

test('a capture omits the channels that still drift', async () => {
  await link.connectMeter(YINMIK_METER);
  await advanceSeconds(2);
  link.setDisplay({ orp: -60 });
  await advanceSeconds(1);
  expect(link.captureValues(['ph', 'orp'])).toMatchObject([{ parameter: 'ph' }]);
});

test('the same three values are captured once', async () => {
  await connectStableMeter();
  link.captureValues(['ph']);
  expectNoCapture();
});

test('a dropped connection leaves nothing to capture', async () => {
  await connectStableMeter();
  link.dropConnection();
  await advanceSeconds(5);
  expect(link.getState().status).toBe('lost');
  expectNoCapture();
});

test('a meter with HOLD on leaves nothing to capture', async () => {
  await link.connectMeter(YINMIK_METER);
  await advanceSeconds(3);
  link.setHold(true);
  await advanceSeconds(6);
  expect(link.getState().status).toBe('held');
  expectNoCapture();
});

test('the stream recovers after a truncated frame', async () => {
  await link.connectMeter(VERNIER_METER);
  link.sendPacket(Uint8Array.of(0x20, 0x0d, 0x08, 0x9d, 0x06));
  link.sendValues(4, 7.01, 7.02, 7);
  expect(link.getState().channels[0]?.values).toEqual([7.01, 7.02, 7]);
});

test('a meter that is out of range fails with its name', async () => {
  link.setAdvertisements([]);
  await expect(link.connectMeter(YINMIK_METER)).rejects.toMatchObject({
    code: 'meter_unreachable',
    values: { name: 'BLE-C600' },
  });
  expect(link.getState().status).toBe('disconnected');
});

test('a cancelled attempt does not connect later', async () => {
  const attempt = link.connectMeter(VERNIER_METER);
  link.disconnectMeter();
  await attempt;
  await advanceSeconds(3);
  expect(link.getState()).toEqual({ status: 'disconnected', meter: null, channels: [] });
});

test("a second meter does not inherit the first one's values", async () => {
  await connectStableMeter();
  await link.connectMeter(YINMIK_METER);
  link.sendValues(7, 7, 7);
  expectNoCapture();
});
