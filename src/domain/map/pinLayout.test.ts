import { layOutPins } from './pinLayout';
import { unprojectPoint } from './viewport';

test('a name does not cover the dot of a neighboring pin', () => {
  const viewport = { center: { lat: 44.76, lon: -85.62 }, zoom: 16, width: 350, height: 200 };
  const pins = [100, 118].map((y) => ({
    id: `${y}`,
    name: 'MW-1',
    ...unprojectPoint(viewport, { x: 175, y }),
  }));
  expect(layOutPins(pins, viewport)).toEqual({
    markers: [{ pin: pins[0], namePlacement: 'above' }],
    dots: [pins[1]],
  });
});
