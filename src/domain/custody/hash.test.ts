import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { vectors } from '../../../test/fixtures/custody-hash-vectors.json';
import { hashEvent } from './hash';

const baseEvent = vectors[0]!.event;

async function digestText(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

test.each(vectors)('the hash equals the shared vector: $name', async (vector) => {
  expect(await hashEvent(vector.event, async (text) => text)).toBe(vector.canonicalJson);
  expect(await hashEvent(vector.event, digestText)).toBe(vector.hash);
});

test('the hash survives JSON transport and any key order in details', async () => {
  const details = fc.dictionary(fc.string(), fc.jsonValue());
  const lat = fc.double({ min: -90, max: 90, noNaN: true });
  const fields = fc.record({ details, lat, note: fc.string({ unit: 'grapheme' }) });
  await fc.assert(
    fc.asyncProperty(fields, async (values) => {
      const event = { ...baseEvent, ...values };
      const reordered = Object.fromEntries(Object.entries(values.details).reverse());
      const received = JSON.parse(JSON.stringify({ ...event, details: reordered }));
      expect(await hashEvent(received, digestText)).toBe(await hashEvent(event, digestText));
    }),
  );
});

test('moving text from one field to the next changes the hash', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string(), fc.string({ minLength: 1 }), async (head, tail) => {
      const split = await hashEvent({ ...baseEvent, fromUserId: head, toUserId: tail }, digestText);
      const joined = { ...baseEvent, fromUserId: head + tail, toUserId: '' };
      expect(await hashEvent(joined, digestText)).not.toBe(split);
    }),
  );
});
