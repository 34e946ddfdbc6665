import { isClearlyNearer } from './proximity';

const buildPoint = (northM: number) => ({ lat: 45 + northM / 111_195, lon: -85 });

test.each([
  ['beside another well', true, 4, 2, 40],
  ['between two nested wells', false, 4, 1, 5],
  ['within the error of the fix', false, 30, 2, 40],
  ['far from both', false, 4, 900, 1000],
  ['of low accuracy', false, 60, 2, 500],
])('a fix %s is clearly nearer: %s', (_name, expected, accuracyM, otherM, targetM) => {
  const position = { ...buildPoint(0), accuracyM, isLowAccuracy: accuracyM > 50 };
  expect(isClearlyNearer(position, buildPoint(otherM), buildPoint(targetM))).toBe(expected);
});
