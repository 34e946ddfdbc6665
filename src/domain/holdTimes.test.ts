import {
  describeDeadline,
  describeRemainingTime,
  findEarliestDeadline,
  getHoldDeadline,
  getHoldUrgency,
} from './holdTimes';

const NITRATE_BOTTLE = {
  collectedAt: '2027-03-13T14:45:00.000Z',
  holdTimeHours: 48,
  analyses: ['Nitrate'],
  voidReason: '',
};
const DEADLINE = { endsAt: '2027-03-15T14:45:00.000Z', analyses: ['Nitrate'] };

function subtractMinutes(minuteCount: number) {
  return new Date(Date.parse(DEADLINE.endsAt) - minuteCount * 60_000);
}

test('the deadline is elapsed hours after collection, across a daylight saving change', () => {
  expect(getHoldDeadline(NITRATE_BOTTLE)).toEqual(DEADLINE);
});

test('the earliest deadline ignores voided bottles and bottles without a hold time', () => {
  const bottles = [
    { ...NITRATE_BOTTLE, holdTimeHours: null },
    { ...NITRATE_BOTTLE, holdTimeHours: 336 },
    { ...NITRATE_BOTTLE, holdTimeHours: 8, voidReason: 'Broken' },
    NITRATE_BOTTLE,
  ];
  expect(findEarliestDeadline(bottles)).toEqual(DEADLINE);
});

test('an empty cooler has no deadline', () => {
  expect(findEarliestDeadline([])).toBeNull();
});

test.each([
  [-1, 'Past hold time', 'expired'],
  [0, 'Past hold time', 'expired'],
  [59, '59 min left', 'critical'],
  [10 * 60 - 1, '9 h left', 'critical'],
  [44 * 60, '44 h left', 'near'],
  [71 * 60, '71 h left', 'normal'],
  [14 * 24 * 60 - 1, '13 d left', 'normal'],
])('%i minutes before the deadline reads "%s" and is %s', (minuteCount, text, urgency) => {
  expect(describeRemainingTime(DEADLINE, subtractMinutes(minuteCount))).toBe(text);
  expect(getHoldUrgency(DEADLINE, subtractMinutes(minuteCount))).toBe(urgency);
});

test('a deadline names the first analysis and counts the others', () => {
  const deadline = { ...DEADLINE, analyses: ['Nitrate', 'Sulfate', 'Chloride'] };
  expect(describeDeadline(deadline, subtractMinutes(540))).toBe('Nitrate +2: 9 h left');
});
