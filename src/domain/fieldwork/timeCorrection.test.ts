import { createTimeCorrectionSchema } from './timeCorrection';

const schema = createTimeCorrectionSchema('America/Detroit', () => new Date('2027-03-14T16:00Z'));
const parseTime = (clockTime: string) =>
  schema.safeParse({ date: '2027-03-14', clockTime, reason: 'Entered late' });

test.each(['9:45', '09:45', '0945', '945', '9.45'])(
  '%s is read in the project time zone',
  (text) => {
    expect(parseTime(text).data?.time.toISOString()).toBe('2027-03-14T13:45:00.000Z');
  },
);

test.each(['', '9', '24:00', '09:60', '9:45 pm'])('%j is not a time', (text) => {
  expect(parseTime(text).error?.issues[0]?.path).toEqual(['clockTime']);
});

test('a time skipped by daylight saving is refused', () => {
  expect(parseTime('02:30').success).toBe(false);
});

test('a future time is refused', () => {
  expect(parseTime('12:01').error?.issues[0]?.message).toBe('That time has not come yet.');
});

test("a date before the server's range is refused", () => {
  const result = schema.safeParse({ date: '1899-03-14', clockTime: '9:45', reason: 'Late' });
  expect(result.error?.issues[0]?.path).toEqual(['date']);
});
