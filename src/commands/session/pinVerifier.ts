import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { AppError } from '../../domain/AppError';
import type { DeviceServices } from '../../services/DeviceServices';
import type { Workspace } from '../Workspace';

const ITERATION_COUNT = 10_000;
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 5 * 60_000;

interface PinVerifier {
  salt: string;
  /** Stored, so that a release can change ITERATION_COUNT without invalidating verifiers. */
  iterationCount: number;
  hash: string;
  failureCount: number;
  lockedAtMs: number | null;
}

function getStorageKey(userId: string): string {
  return `pin.${userId}`;
}

async function hashPin(pin: string, salt: string, iterationCount: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: iterationCount, dkLen: 32 }));
}

/** Call it once the server has confirmed `pin`. */
export async function savePinVerifier(
  { crypto, secureStore }: DeviceServices,
  userId: string,
  pin: string,
  iterationCount = ITERATION_COUNT,
): Promise<void> {
  const salt = bytesToHex(crypto.getRandomBytes(16));
  const verifier: PinVerifier = {
    salt,
    iterationCount,
    hash: await hashPin(pin, salt, iterationCount),
    failureCount: 0,
    lockedAtMs: null,
  };
  await secureStore.setItem(getStorageKey(userId), JSON.stringify(verifier));
}

export function deletePinVerifier({ secureStore }: DeviceServices, userId: string): Promise<void> {
  return secureStore.deleteItem(getStorageKey(userId));
}

/** Checks the signed-in user's PIN offline. It throws `pin_incorrect` or `pin_locked`. */
export async function verifyPin({ services, getSession }: Workspace, pin: string): Promise<void> {
  const key = getStorageKey(getSession().account.id);
  const storedText = await services.secureStore.getItem(key);
  if (storedText === null) throw new AppError('unauthenticated', `Secure storage has no ${key}.`);
  const verifier = JSON.parse(storedText) as PinVerifier;
  const nowMs = services.clock.getTime().getTime();
  // The absolute value keeps a corrected clock from extending the lock.
  if (verifier.lockedAtMs !== null && Math.abs(nowMs - verifier.lockedAtMs) < LOCK_DURATION_MS) {
    throw new AppError('pin_locked', `PIN use is locked after ${MAX_FAILURE_COUNT} failures.`);
  }
  const isCorrect = (await hashPin(pin, verifier.salt, verifier.iterationCount)) === verifier.hash;
  const failureCount = isCorrect ? 0 : verifier.failureCount + 1;
  const isLocked = failureCount === MAX_FAILURE_COUNT;
  const attemptState = isLocked
    ? { failureCount: 0, lockedAtMs: nowMs }
    : { failureCount, lockedAtMs: null };
  await services.secureStore.setItem(key, JSON.stringify({ ...verifier, ...attemptState }));
  if (!isCorrect)
    throw new AppError(isLocked ? 'pin_locked' : 'pin_incorrect', 'pin does not match.');
}
