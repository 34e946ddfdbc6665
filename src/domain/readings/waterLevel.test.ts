import type { Reading } from '../records';
import { computeDrawdown, computeWaterElevation } from './waterLevel';

const DEPTH = { parameter: 'depth_to_water', value: 12.42, unit: 'ft', voidReason: '' } as Reading;

test('the water elevation is the casing elevation minus the depth', () => {
  expect(computeWaterElevation(DEPTH, { casingElevation: 612.4 }, 'ft')).toBe(599.98);
});

test("a depth is converted to the project's unit", () => {
  expect(computeWaterElevation({ ...DEPTH, value: 10 }, { casingElevation: 0 }, 'm')).toBe(-3.048);
});

test('a well without a casing elevation has no water elevation', () => {
  expect(computeWaterElevation(DEPTH, { casingElevation: null }, 'ft')).toBeNull();
});

test('drawdown compares the first and last depths to water that are not voided', () => {
  const readings = [
    DEPTH,
    { ...DEPTH, value: 12.6 },
    { ...DEPTH, value: 126, voidReason: 'Typing error' },
    { ...DEPTH, value: 28, parameter: 'total_depth' },
  ];
  expect(computeDrawdown(readings, 'ft')).toBeCloseTo(0.18);
});
