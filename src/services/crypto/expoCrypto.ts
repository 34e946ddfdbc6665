import { bytesToHex } from '@noble/hashes/utils.js';
import {
  CryptoDigestAlgorithm,
  digest,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { CryptoProvider } from './CryptoProvider';

export const expoCrypto: CryptoProvider = {
  createUuid: () => randomUUID().toLowerCase(),
  // expo-crypto's own getRandomBytes falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  hashBytes: async (bytes) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};
