import { randomUUID } from 'node:crypto';

import { cancelEvent } from '../../src/commands/events/cancelEvent';
import { loadEventProgress } from '../../src/database/progress';
import { listRecords } from '../../src/database/records';
import type { TableName } from '../../src/domain/records';
import { collectLocation, startFieldDay } from '../support/collection';
import { type Phone, syncPhones } from '../support/phone';
import { METALS_LINE, VOC_LINE } from '../support/plan';

async function startEvent(options: Parameters<typeof startFieldDay>[0] = {}) {
  const { owner, tech, ...plan } = await startFieldDay(options);
  const collect = (overrides = {}, locationId: string | null = plan.location.id) =>
    collectLocation(tech, plan.event.id, locationId, overrides);
  const getLine = (index: number, count: number) => {
    const line = plan.plannedSamples.filter((item) => item.locationId === plan.location.id)[index]!;
    return { ...line, plannedSampleId: line.id, count };
  };
  return { owner, tech, ...plan, date: plan.event.date.replaceAll('-', ''), collect, getLine };
}

const listRows = <Table extends TableName>(phone: Phone, table: Table) =>
  listRecords(phone.database, table, "ORDER BY data ->> 'name', id");

test('five bottles are one outbox item with consecutive codes', async () => {
  const { tech, collect } = await startEvent();
  const samples = await collect();
  expect(samples.map((sample) => sample.code)).toEqual(
    [1, 2, 3, 4, 5].map((number) => `P1-MW1-005${number}`),
  );
  expect(
    await tech.database.queryRows("SELECT id FROM outbox WHERE state = 'pending'"),
  ).toHaveLength(1);
});

test('the server rebuilds exactly the rows that the phone saved', async () => {
  const { owner, tech, collect } = await startEvent({
    lines: [VOC_LINE, { ...METALS_LINE, qcType: 'ms_msd' }],
  });
  await collect({ unstableReason: 'Purged dry', isComposite: true });
  const tables = ['sampleSets', 'samples', 'locationVisits'] as const;
  const savedRows = await Promise.all(tables.map((table) => listRows(tech, table)));
  await syncPhones(tech, owner);
  expect(await Promise.all(tables.map((table) => listRows(owner, table)))).toEqual(savedRows);
  expect(await listRows(owner, 'reviewItems')).toEqual([]);
});

test('bottles of one day join one set, and the next day starts another', async () => {
  const { tech, collect, getLine } = await startEvent();
  const [first] = await collect({ lines: [getLine(0, 3)] });
  const [second] = await collect({ lines: [getLine(1, 1)] });
  tech.services.clock.setWallOffset(25 * 3_600_000);
  const [third] = await collect();
  expect(second!.sampleSetId).toBe(first!.sampleSetId);
  expect(third!.sampleSetId).not.toBe(first!.sampleSetId);
});

test('a duplicate is blind, and is numbered from the far end of the block', async () => {
  const { tech, collect, date } = await startEvent({
    lines: [{ ...VOC_LINE, qcType: 'field_duplicate' }, VOC_LINE],
  });
  const samples = await collect();
  expect(samples.slice(3).map((sample) => sample.code)).toEqual([
    'P1-DUP-0098',
    'P1-DUP-0099',
    'P1-DUP-0100',
  ]);
  expect(await listRows(tech, 'sampleSets')).toMatchObject([
    { name: `DUP-${date}-0098`, parentSetId: samples[0]!.sampleSetId },
    { name: `MW-1-${date}`, parentSetId: null },
  ]);
});

test('a duplicate that is filled first gets its parent later', async () => {
  const { owner, tech, collect, getLine } = await startEvent({
    lines: [{ ...VOC_LINE, qcType: 'field_duplicate' }, VOC_LINE],
  });
  await collect({ lines: [getLine(0, 2)] });
  const [parentSample] = await collect();
  const savedSets = await listRows(tech, 'sampleSets');
  await syncPhones(tech, owner);
  expect(savedSets[0]!.parentSetId).toBe(parentSample!.sampleSetId);
  expect(await listRows(owner, 'sampleSets')).toEqual(savedSets);
});

test('each blank added in the field is a set of its own', async () => {
  const { tech, collect, date } = await startEvent();
  const lines = [{ ...VOC_LINE, qcType: 'trip_blank', plannedSampleId: null }];
  await collect({ lines }, null);
  await collect({ lines }, null);
  await syncPhones(tech);
  expect(await listRows(tech, 'sampleSets')).toMatchObject([
    { name: `TB-${date}-0051`, locationId: null },
    { name: `TB-${date}-0054`, locationId: null },
  ]);
});

test('a phone that runs out of numbers keeps collecting, and gets a new block at sync', async () => {
  const { tech, collect } = await startEvent();
  const samples = await collect({ lines: [{ ...VOC_LINE, plannedSampleId: null, count: 52 }] });
  await syncPhones(tech);
  const codes = [...samples.slice(-3), ...(await collect())].map((sample) => sample.code);
  expect(codes.slice(0, 4)).toEqual([
    'P1-MW1-0100',
    'P1-MW1-0100-1',
    'P1-MW1-0100-2',
    'P1-MW1-0101',
  ]);
});

test('case 30: a repeated collection of a planned line is refused', async () => {
  const { tech, collect, getLine } = await startEvent();
  await collect({ lines: [getLine(0, 3)] });
  await expect(collect({ lines: [getLine(0, 3)] })).rejects.toMatchObject({
    code: 'already_collected',
  });
  expect(await listRows(tech, 'custodyEvents')).toHaveLength(3);
});

test('case 30: a repeated submit of an unplanned sample is refused', async () => {
  const { collect } = await startEvent();
  const request = { lines: [{ ...VOC_LINE, plannedSampleId: null }], firstSampleId: randomUUID() };
  await collect(request);
  await expect(collect(request)).rejects.toMatchObject({ code: 'already_collected' });
});

test('a phone that knows of a cancellation refuses to collect', async () => {
  const { owner, tech, event, collect } = await startEvent();
  await cancelEvent(owner, event.id);
  await syncPhones(owner, tech);
  await expect(collect()).rejects.toMatchObject({ code: 'work_closed' });
});

test('progress takes three queries, none of which scans a table', async () => {
  const { tech, event } = await startEvent();
  const statements: string[] = [];
  tech.services.databases.setStatementHook((sql) => statements.push(sql));
  await loadEventProgress(tech.database, [event]);
  tech.services.databases.setStatementHook(null);
  const plans = await Promise.all(
    statements.map((sql) => tech.database.queryRows(`EXPLAIN QUERY PLAN ${sql}`)),
  );
  expect(statements).toHaveLength(3);
  expect(JSON.stringify(plans)).not.toMatch(/SCAN (sample|planned|reading|photo|location)/);
});
