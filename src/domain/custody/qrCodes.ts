import { MAX_CODE_LENGTH } from '../../constants/limits';
import * as z from 'zod/mini';

import type { Cooler, TransferOffer } from '../records';
import { cleanText } from '../text';
import { buildProvisionalCooler } from './coolerState';
import type { EventOf } from './events';

const SEAL_PREFIX = 'VT1:S:';
const OFFER_PREFIX = 'VT1:O:';
const BOTTLE_CODE_PATTERN = /^[A-Z0-9]+-[A-Z0-9]+-\d{4,}(-\d+)?$/;
/** Keeps the offer's QR code coarse enough to scan from a screen. */
const MAX_QR_NAME_LENGTH = 32;
/** Crockford's base 32, which has no letters that resemble digits. */
const SEAL_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SEAL_CODE_PREFIX = 'VT-';

export interface ScannedSeal {
  coolerId: string;
  sealCode: string;
  /** The id and the hash of the `sealed` event. */
  eventId: string;
  hash: string;
}

/** What a recipient needs to accept a cooler, show it and hand it on without having synced it. */
export interface OfferTicket {
  offer: TransferOffer;
  cooler: Cooler;
  fromUserName: string;
}

type QrCode =
  | { kind: 'seal'; seal: ScannedSeal }
  | { kind: 'offer'; ticket: OfferTicket }
  | { kind: 'bottle'; code: string };

const idSchema = z.string().check(z.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/));
const hashSchema = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const sealCodeSchema = z.string().check(z.regex(/^[A-Z0-9-]+$/), z.maxLength(MAX_CODE_LENGTH));
const nameSchema = z.pipe(z.string(), z.transform(shortenName));

const sealSchema = z.object({
  coolerId: idSchema,
  sealCode: sealCodeSchema,
  eventId: idSchema,
  hash: hashSchema,
});

/** The QR code holds these values as a JSON array, in this order. */
const offerSchema = z.object({
  id: idSchema,
  coolerId: idSchema,
  sealCode: sealCodeSchema,
  fromUserId: idSchema,
  toUserId: z.nullable(idSchema),
  offeredAt: z.iso.datetime({ precision: 3 }),
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  accuracyM: z.nullable(z.number()),
  isLowAccuracy: z.boolean(),
  lastEventId: idSchema,
  lastEventHash: hashSchema,
  labId: idSchema,
  bottleCount: z.int().check(z.nonnegative()),
  name: nameSchema,
  fromUserName: nameSchema,
});
const OFFER_KEYS = Object.keys(offerSchema.shape) as (keyof typeof offerSchema.shape)[];

function shortenName(name: string): string {
  return cleanText(name.slice(0, MAX_QR_NAME_LENGTH));
}

export function createSealCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const text = Array.from(getRandomBytes(8), (byte) => SEAL_CODE_ALPHABET[byte % 32]).join('');
  return `${SEAL_CODE_PREFIX}${text.slice(0, 4)}-${text.slice(4)}`;
}

/** Uppercase text fits the QR alphanumeric mode, which makes the printed modules larger. */
export function formatSealQr({ subjectId, details, id, hash }: EventOf<'sealed'>): string {
  return SEAL_PREFIX + [subjectId, details.sealCode, id, hash].join(':').toUpperCase();
}

export function formatOfferQr({ offer, cooler, fromUserName }: OfferTicket): string {
  const names = { name: shortenName(cooler.name), fromUserName: shortenName(fromUserName) };
  const values = { ...cooler, ...offer, ...names };
  // Scanners guess the encoding of bytes outside ASCII.
  const json = JSON.stringify(OFFER_KEYS.map((key) => values[key])).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return OFFER_PREFIX + json;
}

function parseSeal(body: string): QrCode | null {
  const [coolerId, sealCode, eventId, hash, ...extraParts] = body.toLowerCase().split(':');
  const values = { coolerId, sealCode: sealCode?.toUpperCase(), eventId, hash };
  const seal = sealSchema.safeParse(values).data;
  return seal && extraParts.length === 0 ? { kind: 'seal', seal } : null;
}

function parseJsonArray(text: string): unknown[] {
  try {
    return z.array(z.unknown()).parse(JSON.parse(text));
  } catch {
    return [];
  }
}

function parseOffer(body: string): QrCode | null {
  const entries = parseJsonArray(body).map((value, index) => [OFFER_KEYS[index], value]);
  const values = offerSchema.safeParse(Object.fromEntries(entries)).data;
  if (!values) return null;
  const { labId, bottleCount, name, fromUserName, ...fields } = values;
  const offer = { ...fields, toLabId: fields.toUserId ? null : labId, cancelledAt: null };
  const cooler = buildProvisionalCooler({
    ...{ labId, bottleCount, name },
    id: offer.coolerId,
    sealCode: offer.sealCode,
    createdAt: offer.offeredAt,
    custodianId: offer.fromUserId,
  });
  return { kind: 'offer', ticket: { offer, cooler, fromUserName } };
}

/** Reads scanned or typed `text`. Returns null when it is not a Vialtrail code. */
export function parseQrCode(text: string): QrCode | null {
  if (text.startsWith(OFFER_PREFIX)) return parseOffer(text.slice(OFFER_PREFIX.length));
  const code = text.trim().toUpperCase();
  if (code.startsWith(SEAL_PREFIX)) return parseSeal(code.slice(SEAL_PREFIX.length));
  const isBottleCode =
    code.length <= MAX_CODE_LENGTH &&
    BOTTLE_CODE_PATTERN.test(code) &&
    !code.startsWith(SEAL_CODE_PREFIX);
  return isBottleCode ? { kind: 'bottle', code } : null;
}
