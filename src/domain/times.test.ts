import { formatTime } from './times';

const TIME = '2027-01-08T14:45:00.000Z';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['America/Detroit', '09:45 EST'],
  ['Europe/Berlin', '15:45 GMT+1'],
  ['Asia/Kolkata', '20:15 GMT+5:30'],
  ['UTC', '14:45 UTC'],
])('a time in %s reads %s', (timeZone, expected) => {
  expect(formatTime(TIME, timeZone)).toBe(expected);
});

test('a zone keeps its offset where formatToParts splits it off, as on iOS', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([
    { type: 'timeZoneName', value: 'GMT' },
    { type: 'literal', value: '+' },
    { type: 'year', value: '1' },
  ]);

  expect(formatTime(TIME, 'Europe/Berlin')).toBe('15:45 GMT+1');
});
