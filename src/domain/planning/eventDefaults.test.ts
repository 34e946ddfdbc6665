import type { SamplingEvent, User } from '../records';
import { copyEventValues } from './eventDefaults';

const SOURCE = {
  name: 'Round',
  date: '2026-10-05',
  endDate: '2026-10-07',
  assigneeIds: ['active', 'deactivated'],
} as SamplingEvent;

test.each([
  ['Q4 2026 groundwater', 'Q1 2027 groundwater'],
  ['October outfalls', 'March outfalls'],
  ['Area Q2, wells of 2019', 'Area Q2, wells of 2019'],
])('a copy of "%s" is named "%s"', (name, expected) => {
  expect(copyEventValues({ ...SOURCE, name }, '2027-03-13', []).name).toBe(expected);
});

test('a copy keeps the duration', () => {
  expect(copyEventValues(SOURCE, '2027-03-13', []).endDate).toBe('2027-03-15');
});

test('a copy keeps only the assignees who can still be assigned', () => {
  expect(copyEventValues(SOURCE, '2027-03-13', [{ id: 'active' } as User]).assigneeIds).toEqual([
    'active',
  ]);
});
