import { cleanText, compareNames, getInitials, isSameName, matchesSearch } from './text';

test('cleanText removes NUL padding', () => {
  expect(cleanText('BLE-C600\0\0')).toBe('BLE-C600');
});

test('cleanText removes half an emoji and keeps a whole one', () => {
  expect(cleanText('💧 dry \ud83d')).toBe('💧 dry');
});

test('cleanText removes U+0085, which the server trims as whitespace', () => {
  expect(cleanText('\u0085')).toBe('');
});

test('getInitials uses the first and last words', () => {
  expect(getInitials('Ana María Reyes')).toBe('AR');
});

test('compareNames orders digits by value', () => {
  expect(['MW-10', 'MW-2'].sort(compareNames)).toEqual(['MW-2', 'MW-10']);
});

test('matchesSearch ignores case and word order', () => {
  expect(matchesSearch('depot RIVER', 'Riverside Fuel Depot')).toBe(true);
});

test.each([
  ['mw  1', true],
  ['MW 10', false],
])('isSameName of "MW 1" and %j is %s', (name, expected) => {
  expect(isSameName('MW 1', name)).toBe(expected);
});
