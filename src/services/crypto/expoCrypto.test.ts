import { expoCrypto } from './expoCrypto';

jest.mock('expo-crypto', () => {
  const { createHash, webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm: string, bytes: Uint8Array) => webcrypto.subtle.digest(algorithm, bytes),
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
    getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
    randomUUID: () => '3F2504E0-4F89-41D3-9A0C-0305E82C3301',
  };
});

test('text and bytes hash to the lowercase SHA-256 test vector', async () => {
  const expectedHash = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
  expect(await expoCrypto.hashText('abc')).toBe(expectedHash);
  expect(await expoCrypto.hashBytes(Uint8Array.of(97, 98, 99))).toBe(expectedHash);
});

test('a UUID is lowercase, as the custody hash requires', () => {
  expect(expoCrypto.createUuid()).toBe('3f2504e0-4f89-41d3-9a0c-0305e82c3301');
});

test('random bytes come from getRandomValues, which has no insecure fallback', () => {
  expect(expoCrypto.getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});
