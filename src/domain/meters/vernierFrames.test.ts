import fc from 'fast-check';

import { decodeVernierFrame, splitVernierFrames } from './vernierFrames';

const parseHex = (hex: string) => Uint8Array.from(Buffer.from(hex, 'hex'));
const CAPTURED_MEASUREMENT = parseHex('2019CFD806060002FC808A07BF0000C07F803108BF0000C07F');
const CAPTURED_REPLY = parseHex('980A012751FD36000000');

function buildMeasurement(body: Uint8Array) {
  const frame = Uint8Array.of(0x20, body.length + 4, 0, 0, ...body);
  frame[3] = frame.reduce((sum, byte) => sum + byte);
  return frame;
}

test('a captured measurement decodes sample by sample, lowest channel first', () => {
  expect(decodeVernierFrame(CAPTURED_MEASUREMENT)).toEqual({
    type: 'measurement',
    values: [
      { channelNumber: 1, value: expect.closeTo(-0.529457, 6) },
      { channelNumber: 2, value: NaN },
      { channelNumber: 1, value: expect.closeTo(-0.532005, 6) },
      { channelNumber: 2, value: NaN },
    ],
  });
});

test('a captured reply decodes to its command, counter and payload', () => {
  expect(decodeVernierFrame(CAPTURED_REPLY)).toEqual({
    type: 'reply',
    commandId: 0x51,
    counter: 0xfd,
    payload: parseHex('36000000'),
  });
});

test.each([
  ['a 32-bit mask', '070000008001000000E040', 31, 7],
  ['one real channel', '080003010000E040', 3, 7],
  ['one integer channel', '0B00030188FFFFFF', 3, -120],
])('a measurement with %s decodes', (_layout, body, channelNumber, value) => {
  expect(decodeVernierFrame(buildMeasurement(parseHex(body)))).toMatchObject({
    values: [{ channelNumber, value }],
  });
});

test('a change to any one byte is rejected', () => {
  fc.assert(
    fc.property(
      fc.nat(CAPTURED_MEASUREMENT.length - 1),
      fc.integer({ min: 1, max: 255 }),
      (offset, bits) => {
        const bytes = CAPTURED_MEASUREMENT.map((byte, index) =>
          index === offset ? byte ^ bits : byte,
        );
        expect(decodeVernierFrame(bytes)).toBeNull();
      },
    ),
  );
});

test('any body under a valid checksum yields no more values than its bytes hold', () => {
  fc.assert(
    fc.property(fc.uint8Array({ max: 14, maxLength: 120, size: 'max' }), (body) => {
      const frame = decodeVernierFrame(buildMeasurement(body));
      const valueCount = frame?.type === 'measurement' ? frame.values.length : 0;
      expect(valueCount * 4).toBeLessThanOrEqual(body.length);
    }),
    { numRuns: 2000 },
  );
});

test('any fragmentation reassembles into the same frames', () => {
  const stream = [...CAPTURED_MEASUREMENT, ...CAPTURED_REPLY];
  fc.assert(
    fc.property(fc.subarray([...stream.keys()]), (offsets) => {
      const frames: Uint8Array[] = [];
      let rest: Uint8Array = new Uint8Array();
      [0, ...offsets].forEach((offset, index) => {
        const result = splitVernierFrames(
          Uint8Array.of(...rest, ...stream.slice(offset, offsets[index])),
        );
        frames.push(...result.frames);
        rest = result.rest;
      });
      expect(frames).toEqual([CAPTURED_MEASUREMENT, CAPTURED_REPLY]);
    }),
  );
});

test('bytes with an impossible length are discarded', () => {
  expect(splitVernierFrames(parseHex('200001'))).toEqual({ frames: [], rest: new Uint8Array() });
});
