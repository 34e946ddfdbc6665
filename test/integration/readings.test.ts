import { randomUUID } from 'node:crypto';

import { updateProject } from '../../src/commands/projects/updateProject';
import { addReadings } from '../../src/commands/readings/addReadings';
import { voidReadings } from '../../src/commands/readings/voidReadings';
import {
  findLatestWaterLevel,
  findPurgeStatus,
  listPreviousReadings,
} from '../../src/database/readings';
import { listRecords } from '../../src/database/records';
import { DEFAULT_PURGE_CRITERIA } from '../../src/domain/readings/stabilization';
import { VERNIER_METER } from '../fakes/meter';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';
import { planEvent } from '../support/plan';
import { addTypedReadings, createWellVisit, logPurgeRows } from '../support/readings';

const listReadings = (phone: Phone) => listRecords(phone.database, 'readings', 'ORDER BY id');

test('each purge row is one outbox item, and the manager receives the same readings', async () => {
  const { owner, tech, visitKey } = await createWellVisit();
  await logPurgeRows(tech, visitKey);
  const readings = await listReadings(tech);
  expect([tech.sync.getStatus().pendingCount, readings.length]).toEqual([7, 56]);
  await syncPhones(tech, owner);
  expect(await listReadings(owner)).toEqual(readings);
});

test('a repeated entry is saved once', async () => {
  const { tech, visitKey } = await createWellVisit();
  const entry = { ...visitKey, id: randomUUID() };
  await addTypedReadings(tech, entry, { ph: 7, orp: 5 });
  await addTypedReadings(tech, entry, { ph: 7, orp: 5 });
  expect(await listReadings(tech)).toHaveLength(2);
});

test('a voided reading syncs with its first reason', async () => {
  const { owner, tech, visitKey } = await createWellVisit();
  const [reading] = await addTypedReadings(tech, visitKey, { ph: 71 });
  await voidReadings(tech, [reading!.id], 'Typing error');
  await voidReadings(tech, [reading!.id], 'Meter fault');
  await syncPhones(tech, owner);
  expect(await listReadings(owner)).toEqual([{ ...reading, voidReason: 'Typing error' }]);
});

test('the latest water level skips a voided reading', async () => {
  const { tech, visitKey } = await createWellVisit();
  await logPurgeRows(tech, visitKey, [[12.42], [12.6]]);
  const [reading] = await addTypedReadings(tech, visitKey, { depth_to_water: 126 });
  await voidReadings(tech, [reading!.id], 'Typing error');
  const level = await findLatestWaterLevel(tech.database, visitKey.eventId, visitKey.locationId);
  expect(level?.value).toBe(12.6);
});

test("the purge status follows the project's criteria", async () => {
  const { owner, tech, plan, visitKey } = await createWellVisit();
  const readStatus = () => findPurgeStatus(tech.database, visitKey.eventId, visitKey.locationId);
  expect(await readStatus()).toBeNull();
  await logPurgeRows(tech, visitKey);
  expect(await readStatus()).toEqual({
    rowCount: 7,
    stableCount: 4,
    criterionCount: 6,
    isStable: false,
  });
  await updateProject(owner, {
    id: plan.project.id,
    purgeCriteria: DEFAULT_PURGE_CRITERIA.slice(0, 4),
  });
  await syncPhones(owner, tech);
  expect(await readStatus()).toMatchObject({ isStable: true });
});

test('previous readings come from the last earlier event, which was not assigned to the technician', async () => {
  const { owner, tech, plan, visitKey } = await createWellVisit();
  for (const [date, ph] of [
    ['2020-04-01', 6.5],
    ['2020-07-01', 6.8],
  ] as const) {
    const { event } = await planEvent(owner, [], plan, { event: { date } });
    await addTypedReadings(
      owner,
      { ...visitKey, eventId: event.id, takenAt: `${date}T15:00:00.000Z` },
      { ph },
    );
  }
  await addTypedReadings(tech, visitKey, { ph: 7 });
  await syncPhones(owner, tech, owner);
  for (const { database } of [owner, tech]) {
    const readings = await listPreviousReadings(database, visitKey.eventId, visitKey.locationId);
    expect(readings).toMatchObject([{ value: 6.8 }]);
  }
});

test("case 6: the NUL padding of a meter's name is removed before the reading syncs", async () => {
  const { owner, tech, visitKey } = await createWellVisit();
  const { meterLink } = tech.services;
  const onMeter = jest.fn();
  meterLink.setAdvertisements([{ ...VERNIER_METER, name: 'GDX-EA 064004P2\0\0\0' }]);
  const stopScanning = meterLink.scanMeters(onMeter, jest.fn());
  stopScanning();
  await meterLink.connectMeter(onMeter.mock.calls[0][0]);
  meterLink.sendValues(7, 7, 7);
  const values = meterLink.captureValues(['ph']);
  await addReadings(tech, { ...visitKey, values, position: buildPositionStamp(tech) });
  await syncPhones(tech, owner);
  expect(await listReadings(owner)).toMatchObject([{ meterId: 'GDX-EA 064004P2' }]);
});
