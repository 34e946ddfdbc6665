import { deriveLocationStatus } from './progress';

test.each([
  ['an untouched location', 'pending', 5, 0, 0, 'open', false],
  ['a location without a plan', 'pending', 0, 0, 0, 'open', false],
  ['a location with only readings', 'in_progress', 5, 0, 0, 'open', true],
  ['a location whose fifth bottle is unplanned', 'in_progress', 5, 4, 5, 'open', true],
  ['a fully collected location', 'done', 5, 5, 5, 'open', true],
  ['a location closed with fewer bottles', 'done', 5, 2, 2, 'done', true],
  ['a dry well', 'not_sampled', 5, 0, 0, 'not_sampled', true],
  ['a dry well that a colleague sampled', 'done', 5, 2, 2, 'not_sampled', true],
] as const)(
  '%s is %s',
  (_name, expected, plannedCount, collectedCount, bottleCount, outcome, hasRecords) => {
    expect(
      deriveLocationStatus({ plannedCount, collectedCount, bottleCount }, outcome, hasRecords),
    ).toBe(expected);
  },
);
