import canonicalize from 'canonicalize';

import type { CustodyEvent } from '../records';

export const GENESIS_HASH = '0'.repeat(64);

const HASHED_FIELD_NAMES = [
  'prevHash',
  'subjectId',
  'type',
  'fromUserId',
  'toUserId',
  'deviceTime',
  'gpsTime',
  'lat',
  'lon',
  'note',
  'details',
] as const satisfies (keyof CustodyEvent)[];

type HashedFields = Record<(typeof HASHED_FIELD_NAMES)[number], unknown>;

/** Returns the lowercase hexadecimal SHA-256 of `text` in UTF-8. */
export type Digest = (text: string) => Promise<string>;

export function hashEvent(event: HashedFields, digest: Digest): Promise<string> {
  return digest(canonicalize(HASHED_FIELD_NAMES.map((name) => event[name]))!);
}
