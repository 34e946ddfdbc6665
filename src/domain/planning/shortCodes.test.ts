import cases from '../../../test/fixtures/location-short-codes.json';
import { deriveShortCode } from './shortCodes';

test.each(cases)('$name becomes $expected', ({ name, takenCodes, expected }) => {
  expect(deriveShortCode(name, new Set(takenCodes))).toBe(expected);
});

test('10,000 equal names get distinct valid codes', () => {
  const codes = new Set<string>();
  for (let index = 0; index < 10_000; index++) codes.add(deriveShortCode('Upgradient', codes));
  expect([...codes].filter((code) => /^[A-Z0-9]{1,8}$/.test(code))).toHaveLength(10_000);
});
