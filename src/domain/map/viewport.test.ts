import fc from 'fast-check';

import { getDistanceM } from '../geometry';
import {
  containsPoint,
  createProjection,
  fitCamera,
  getMetersPerPixel,
  unprojectPoint,
} from './viewport';

const SIZE = { width: 350, height: 200 };
const VIEWPORT = { center: { lat: 44.76, lon: -85.62 }, zoom: 16, ...SIZE };

test('the fitted camera shows every position', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: 20, max: 60, noNaN: true }),
    lon: fc.double({ min: -130, max: -60, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1 }), (positions) => {
      const points = positions.map(createProjection({ ...fitCamera(positions, SIZE), ...SIZE }));
      expect(points.filter((point) => !containsPoint(SIZE, point))).toEqual([]);
    }),
  );
});

test('a site across the antimeridian is shown at site scale', () => {
  const positions = [179.999, -179.999].map((lon) => ({ lat: -16.8, lon }));
  expect(fitCamera(positions, SIZE).zoom).toBeGreaterThan(15);
});

test('the scale agrees with the distance between two pixels', () => {
  const edge = unprojectPoint(VIEWPORT, { x: 275, y: 100 });
  expect(getDistanceM(VIEWPORT.center, edge)).toBeCloseTo(100 * getMetersPerPixel(VIEWPORT), 2);
});
