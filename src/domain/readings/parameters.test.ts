import { describeMeasurement } from './parameters';

test.each([
  ['ph', 7, 'pH', 'pH 7.00'],
  ['ph', 7.013, 'pH', 'pH 7.013'],
  ['orp', -120, 'mV', 'ORP −120 mV'],
  ['Ferrous iron', 1e-7, 'mg/L', 'Ferrous iron 0.0000001 mg/L'],
  ['constructor', 2, '', 'constructor 2'],
])('%s %d in "%s" reads %s', (parameter, value, unit, expected) => {
  expect(describeMeasurement({ parameter, value, unit })).toBe(expected);
});
