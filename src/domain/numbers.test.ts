import { parseDecimal } from './numbers';

test.each([
  ['7,01', 7.01],
  ['7.01', 7.01],
  ['-120', -120],
  ['−120', -120],
  ['0,125', 0.125],
  ['', null],
  ['1,234.5', null],
  ['1,234', null],
  ['12 ft', null],
])('case 15: parseDecimal reads "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
