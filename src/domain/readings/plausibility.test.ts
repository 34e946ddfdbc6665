import { listPlausibilityWarnings } from './plausibility';

const listWarnings = (parameter: string, value: number, unit: string) =>
  listPlausibilityWarnings([{ parameter, value, unit }], { wellDepth: 28 });

test('pH 71 is questioned', () => {
  expect(listWarnings('ph', 71, 'pH')).toEqual([
    'pH 71.00 is outside the usual range of 2 to 12.5.',
  ]);
});

test('a water level below the bottom of the well is questioned', () => {
  expect(listWarnings('depth_to_water', 124.2, 'ft')).toEqual([
    'Depth to water 124.20 ft is deeper than this well, which is 28 ft deep.',
  ]);
});

test.each([
  ['orp', -120, 'mV'],
  ['Alkalinity', 1e6, 'mg/L'],
])('%s %d %s is not questioned', (parameter, value, unit) => {
  expect(listWarnings(parameter, value, unit)).toEqual([]);
});
