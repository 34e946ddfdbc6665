import fc from 'fast-check';

import { buildProvisionalCooler } from './coolerState';
import type { EventOf } from './events';
import { createSealCode, formatOfferQr, formatSealQr, parseQrCode } from './qrCodes';

const hashes = fc.stringMatching(/^[0-9a-f]{64}$/);
const sealCodes = fc
  .uint8Array({ minLength: 8, maxLength: 8 })
  .map((bytes) => createSealCode(() => bytes));
const names = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' });
const numbers = fc.option(fc.double({ min: 1e-9, max: 90, noNaN: true }));

const seals = fc.record({
  coolerId: fc.uuid(),
  sealCode: sealCodes,
  eventId: fc.uuid(),
  hash: hashes,
});
const offers = fc.record({
  id: fc.uuid(),
  coolerId: fc.uuid(),
  sealCode: sealCodes,
  fromUserId: fc.uuid(),
  toUserId: fc.option(fc.uuid()),
  offeredAt: fc.nat().map((seconds) => new Date(seconds * 1001).toISOString()),
  lat: numbers,
  lon: numbers,
  accuracyM: numbers,
  isLowAccuracy: fc.boolean(),
  lastEventId: fc.uuid(),
  lastEventHash: hashes,
});
const tickets = fc
  .tuple(offers, fc.uuid(), names, names)
  .map(([offer, labId, name, fromUserName]) => ({
    offer: { ...offer, toLabId: offer.toUserId ? null : labId, cancelledAt: null },
    cooler: buildProvisionalCooler({
      ...{ name, labId, id: offer.coolerId, sealCode: offer.sealCode },
      createdAt: offer.offeredAt,
      bottleCount: 14,
    }),
    fromUserName,
  }));

function formatSeal({ coolerId, sealCode, eventId, hash }: Record<string, string>) {
  const event = { id: eventId, subjectId: coolerId, hash, details: { sealCode } };
  return formatSealQr(event as EventOf<'sealed'>);
}

test('a seal is read back from text that fits the alphanumeric mode', () => {
  fc.assert(
    fc.property(seals, (seal) => {
      expect(formatSeal(seal)).toMatch(/^[A-Z0-9:-]{157}$/);
      expect(parseQrCode(formatSeal(seal))).toEqual({ kind: 'seal', seal });
    }),
  );
});

test('an offer is read back from at most 900 ASCII characters', () => {
  fc.assert(
    fc.property(tickets, (ticket) => {
      const text = formatOfferQr(ticket);
      const cooler = { id: ticket.cooler.id, labId: ticket.cooler.labId, bottleCount: 14 };
      expect(text).toMatch(/^[ -~]{1,900}$/);
      expect(parseQrCode(text)).toMatchObject({ ticket: { offer: ticket.offer, cooler } });
    }),
  );
});

test('a truncated seal or offer is not a code', () => {
  const texts = fc.oneof(seals.map(formatSeal), tickets.map(formatOfferQr));
  fc.assert(
    fc.property(texts, fc.nat(), (text, index) => {
      expect(parseQrCode(text.slice(0, index % text.length))).toBeNull();
    }),
  );
});

test('arbitrary text after a known prefix is not a code', () => {
  const bodies = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  fc.assert(
    fc.property(fc.constantFrom('VT1:S:', 'VT1:O:'), bodies, (prefix, body) => {
      expect(parseQrCode(prefix + body)).toBeNull();
    }),
  );
});

test.each([
  [' p12-mw3-0007\n', 'P12-MW3-0007'],
  ['P12-MW3-10000', 'P12-MW3-10000'],
  ['P12-MW3-0150-1', 'P12-MW3-0150-1'],
])('%j is the bottle code %s', (text, code) => {
  expect(parseQrCode(text)).toEqual({ kind: 'bottle', code });
});

test.each(['VT-1234-5678', 'P12-MW3-007', 'https://example.com', ''])(
  '%j is not a code',
  (text) => {
    expect(parseQrCode(text)).toBeNull();
  },
);
