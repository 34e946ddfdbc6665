import type { Reading } from '../records';
import { groupPurgeRows } from './purgeRows';

function buildReading(minute: number, parameter: string, value: number, overrides = {}) {
  const takenAt = new Date(minute * 60_000).toISOString();
  return {
    purgeRowId: `row${minute}`,
    takenAt,
    parameter,
    value,
    voidReason: '',
    ...overrides,
  } as Reading;
}

const listVolumes = (readings: Reading[]) =>
  groupPurgeRows(readings).map((row) => row.purgedLiters);

test('rows are ordered by time and exclude other readings', () => {
  const rows = groupPurgeRows([
    buildReading(8, 'ph', 7),
    buildReading(0, 'ph', 7, { purgeRowId: null }),
    buildReading(3, 'ph', 7),
    buildReading(3, 'orp', 5),
  ]);
  expect(rows.map((row) => [row.id, row.elapsedMinutes])).toEqual([
    ['row3', 0],
    ['row8', 5],
  ]);
});

test('a row whose readings are all voided is left out', () => {
  expect(groupPurgeRows([buildReading(0, 'ph', 7, { voidReason: 'Wrong location' })])).toEqual([]);
});

test('a corrected row keeps its time', () => {
  const original = buildReading(0, 'ph', 71, { voidReason: 'Typing error' });
  const correction = buildReading(9, 'ph', 7.1, { purgeRowId: 'row0' });
  expect(groupPurgeRows([correction, original])).toMatchObject([
    { takenAt: original.takenAt, readings: { ph: correction } },
  ]);
});

test('each flow rate counts until the next one', () => {
  const readings = [
    buildReading(0, 'ph', 7),
    buildReading(5, 'flow_rate', 200),
    buildReading(10, 'flow_rate', 100),
    buildReading(20, 'ph', 7),
  ];
  expect(listVolumes(readings)).toEqual([0, 1, 2, 3]);
});

test('the volume is unknown without a flow rate', () => {
  expect(listVolumes([buildReading(0, 'ph', 7), buildReading(5, 'ph', 7)])).toEqual([null, null]);
});
