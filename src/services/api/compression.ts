import { gzipSync, strToU8 } from 'fflate';

import type { Bytes } from '../files/Files';

/** A shorter body fits in TCP's initial congestion window of ten segments. */
const MIN_COMPRESSED_LENGTH = 14_000;

interface CompressedRequest<Body> extends Record<string, unknown> {
  body: Body;
  headers: Record<string, string>;
  bodySerializer(): string | Bytes;
}

/** Returns the API client's options that send `body` as JSON, with gzip when it is long. */
export function buildCompressedRequest<Body>(body: Body): CompressedRequest<Body> {
  const json = JSON.stringify(body);
  if (json.length < MIN_COMPRESSED_LENGTH) return { body, headers: {}, bodySerializer: () => json };
  return {
    body,
    headers: { 'Content-Encoding': 'gzip' },
    bodySerializer: () => gzipSync(strToU8(json)),
  };
}
