import { getCanonicalTimeZone, listTimeZoneOptions } from './timeZones';

test('an alias becomes its canonical zone', () => {
  expect(getCanonicalTimeZone('Asia/Calcutta')).toBe('Asia/Kolkata');
});

test.each(['America/Detroit', 'UTC'])('the stored zone %s is exactly one option', (name) => {
  expect(listTimeZoneOptions(name).filter((option) => option.value === name)).toHaveLength(1);
});
