import { appendValues, isChannelStable } from './channels';

function buildChannel(values: number[], fractionDigits = 2) {
  return appendValues(
    [],
    values.map((value) => ({ parameter: 'ph', unit: 'pH', fractionDigits, value })),
  )[0]!;
}

test.each([
  [[7.01, 7.02, 7.0], 2, true],
  [[7.0, 7.07, 7.03], 2, true],
  [[7.0, 7.08, 7.04], 2, false],
  [[7.0, 7.0], 2, false],
  [[4.0, 7.0, 7.0, 7.0], 2, true],
  [[-200, -202, -201], 0, true],
  [[-200, -203, -201], 0, false],
])('the 1%% rule: %j with %i fraction digits gives %s', (values, fractionDigits, expected) => {
  expect(isChannelStable(buildChannel(values, fractionDigits))).toBe(expected);
});

test.each([
  [[5, 6, 5], 0, true],
  [[-1, 0, 1], 0, false],
  [[0.2, 0.21, 0.2], 2, true],
  [[0.2, 0.22, 0.2], 2, false],
])(
  'one step near zero: %j with %i fraction digits gives %s',
  (values, fractionDigits, expected) => {
    expect(isChannelStable(buildChannel(values, fractionDigits))).toBe(expected);
  },
);

test.each([NaN, Infinity, 3e38])('the value %d restarts the count', (value) => {
  expect(buildChannel([7, 7, value, 7]).values).toEqual([7]);
});

test('a float32 value is rounded to the last digit', () => {
  expect(buildChannel([Math.fround(7.01)]).values).toEqual([7.01]);
});
