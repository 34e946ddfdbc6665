import { AppError } from '../AppError';
import type { CustodyEvent, TransferOffer, User } from '../records';
import { type CoolerState, findSeal, isOfferAccepted } from './coolerState';
import { parseQrCode, type ScannedSeal } from './qrCodes';

interface ExpectedSeal {
  coolerId: string;
  /** Null accepts any seal that is not known to have been opened. */
  sealCode: string | null;
}

/** `events` are the cooler's events on this phone. */
export function checkSeal(
  seal: ScannedSeal,
  expected: ExpectedSeal,
  events: readonly CustodyEvent[],
): void {
  const { sealCode } = seal;
  const values = { sealCode };
  if (seal.coolerId !== expected.coolerId) {
    throw new AppError('seal_wrong_cooler', `${sealCode} seals cooler ${seal.coolerId}.`, values);
  }
  const isOpened = events.some(
    (event) => event.type === 'rejected' && event.details.sealCode === sealCode,
  );
  if (isOpened || sealCode !== (expected.sealCode ?? sealCode)) {
    throw new AppError('seal_replaced', `${sealCode} is not the current seal.`, values);
  }
  const event = findSeal(events, sealCode);
  if (event && (event.id !== seal.eventId || event.hash !== seal.hash)) {
    throw new AppError('seal_mismatch', `Event ${event.id} differs from the printed ${sealCode}.`);
  }
}

export function readSealScan(
  text: string,
  expected: ExpectedSeal,
  events: readonly CustodyEvent[],
): ScannedSeal {
  const qrCode = parseQrCode(text);
  if (qrCode?.kind !== 'seal') throw new AppError('seal_unrecognized', 'text is not a seal.');
  checkSeal(qrCode.seal, expected, events);
  return qrCode.seal;
}

/** Checks that `recipient` may accept `offer`. `state` is null for a cooler that has not synced. */
export function checkOffer(
  offer: TransferOffer,
  recipient: Pick<User, 'id' | 'labId'>,
  state: CoolerState | null,
): void {
  if (offer.fromUserId === recipient.id) {
    throw new AppError('offer_to_self', `User ${recipient.id} made offer ${offer.id}.`);
  }
  if (offer.toUserId ? offer.toUserId !== recipient.id : offer.toLabId !== recipient.labId) {
    throw new AppError('not_recipient', `Offer ${offer.id} is not for user ${recipient.id}.`);
  }
  if (state) checkOfferIsPending(offer, state);
}

export function checkOfferIsPending(offer: TransferOffer, state: CoolerState): void {
  if (isOfferAccepted(offer, state.events)) {
    throw new AppError('offer_accepted', `Offer ${offer.id} has a transfer event.`);
  }
  if (state.offers.some(({ id, cancelledAt }) => id === offer.id && cancelledAt !== null)) {
    throw new AppError('offer_cancelled', `Offer ${offer.id} is cancelled.`);
  }
  if (state.receipt || state.events.some((event) => event.prevEventId === offer.lastEventId)) {
    throw new AppError('offer_outdated', `Event ${offer.lastEventId} is not the chain head.`);
  }
}
