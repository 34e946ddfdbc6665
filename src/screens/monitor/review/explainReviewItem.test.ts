import type { NamedReviewItem } from '../../../database/reviews';
import { explainReviewItem } from './explainReviewItem';

const CONFLICT = { coolerName: 'Cooler 1', codes: ['P1-MW3-0007'], userNames: ['Ana', 'Sam'] };
const RECEIPT = {
  coolerName: 'Cooler 1',
  receiverName: 'Jo',
  temperatureC: -1,
  isSealIntact: false,
  isIcePresent: true,
  rejectedSamples: [{ code: 'P1-MW3-0007', reason: 'headspace' }],
};

test.each([
  ['item_deferred', { action: 'addPhoto' }, '“New photo” from Ana has waited'],
  ['item_refused', { action: null, errorCode: 'invalid' }, 'did not accept “A record” from Ana'],
  ['item_id_reused', { payload: '{}' }, 'The phone of Ana sent a record again'],
  ['custody_conflict', { ...CONFLICT, cause: 'branches' }, 'from two phones (Ana, Sam)'],
  ['custody_conflict', { ...CONFLICT, cause: 'voided_bottle' }, 'inside: P1-MW3-0007.'],
  ['custody_conflict', { ...CONFLICT, cause: 'bottle_in_two_coolers' }, 'both list P1-MW3-0007.'],
  ['receipt_exception', RECEIPT, '−1 °C. The seal was not intact. P1-MW3-0007 had headspace.'],
])('%s with %j reads “%s”', (kind, details, expectedText) => {
  const item = { kind, details, userName: 'Ana' } as NamedReviewItem;
  expect(explainReviewItem(item)).toContain(expectedText);
});
