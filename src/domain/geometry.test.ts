import {
  describeOffset,
  formatDistance,
  getCompassDirection,
  getDistanceM,
  roundScaleDistance,
} from './geometry';

const ORIGIN = { lat: 45, lon: -85 };

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM(ORIGIN, { lat: 46, lon: -85 })).toBeCloseTo(111_195, 0);
});

test('distance and direction cross the antimeridian', () => {
  expect(describeOffset({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }, 'm')).toBe('222 m E');
});

test.each([
  [45.01, -85.001, 'N'],
  [45.01, -84.986, 'NE'],
  [44.99, -85, 'S'],
  [44.99, -85.014, 'SW'],
  [45, -85.01, 'W'],
])('the direction to %d, %d is %s', (lat, lon, expected) => {
  expect(getCompassDirection(ORIGIN, { lat, lon })).toBe(expected);
});

test.each([
  [42.67, 'ft', '140 ft'],
  [3862, 'ft', '2.4 mi'],
  [42.67, 'm', '43 m'],
  [25_400, 'm', '25 km'],
] as const)('%d m in a project that uses %s reads %s', (distanceM, unit, expected) => {
  expect(formatDistance(distanceM, unit)).toBe(expected);
});

test.each([
  [50, 'ft', '100 ft'],
  [99, 'm', '50 m'],
  [4000, 'ft', '2 mi'],
] as const)('a scale bar of at most %d m in %s reads %s', (distanceM, unit, expected) => {
  expect(formatDistance(roundScaleDistance(distanceM, unit), unit)).toBe(expected);
});
