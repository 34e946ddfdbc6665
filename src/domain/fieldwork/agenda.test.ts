import { getAgendaSection } from './agenda';

test.each([
  ['published', '2027-01-08', null, 'today'],
  ['published', '2027-01-06', '2027-01-08', 'today'],
  ['published', '2027-01-09', null, 'upcoming'],
  ['in_progress', '2027-01-09', null, 'today'],
  ['in_progress', '2027-01-07', null, 'unfinished'],
  ['cancelled', '2027-01-08', null, 'past'],
] as const)(
  'on 2027-01-08, the section of a %s event from %s to %s is %s',
  (status, date, endDate, expected) => {
    expect(getAgendaSection({ status, date, endDate }, '2027-01-08')).toBe(expected);
  },
);
