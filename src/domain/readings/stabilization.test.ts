import type { PurgeRow } from './purgeRows';
import { assessStabilization, DEFAULT_PURGE_CRITERIA, describeCriterion } from './stabilization';

function isParameterStable(parameter: string, values: (number | null)[]) {
  const rows = values.map(
    (value) => ({ readings: value === null ? {} : { [parameter]: { value } } }) as PurgeRow,
  );
  const trends = assessStabilization(rows, DEFAULT_PURGE_CRITERIA);
  return trends.find((trend) => trend.criterion.parameter === parameter)!.isStable;
}

test.each([
  ['ph', [6.2, 7.1, 7.2, 7.15]],
  ['conductance', [985, 1000, 1015]],
  ['orp', [-84, -94, -90]],
  ['dissolved_oxygen', [0.45, 0.2, 0]],
  ['turbidity', [4.9, 2, 1]],
])('%s %j is stable by default', (parameter, values) => {
  expect(isParameterStable(parameter, values)).toBe(true);
});

test.each([
  ['ph', [7.1, 7.21, 7.15]],
  ['conductance', [984, 1000, 1016]],
  ['orp', [-6, 0, 6]],
  ['dissolved_oxygen', [0.5, 0.2, 0.1]],
  ['ph', [7, 7]],
  ['ph', [7, 7, 7, null]],
  ['ph', [null, null, null]],
])('%s %j is not stable by default', (parameter, values) => {
  expect(isParameterStable(parameter, values)).toBe(false);
});

test('each default criterion has a description', () => {
  const texts = DEFAULT_PURGE_CRITERIA.map((criterion) => describeCriterion(criterion, 'ft'));
  expect(texts.map((text) => text.replaceAll('\u00A0', ' '))).toEqual([
    'within 0.1',
    'within 3%',
    'within 3%',
    'within 10 mV',
    'within 10% or under 0.5 mg/L',
    'within 10% or under 5 NTU',
  ]);
});
