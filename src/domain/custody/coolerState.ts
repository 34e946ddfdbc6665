import type { Cooler, CustodyEvent, TransferOffer } from '../records';
import { type EventOf, type EventType, filterEvents, getEventAuthor } from './events';
import { compareEventTimes, findLatestEvent, listAncestry, sortChain } from './order';

const STATUS_BY_EVENT_TYPE: Partial<Record<EventType, Cooler['status']>> = {
  sealed: 'sealed',
  shipped: 'in_transit',
  relinquished_received: 'in_transit',
  lab_received: 'received',
};

export interface CoolerState {
  /** The stored row, with the fields that follow from the events derived again. */
  cooler: Cooler;
  /** The cooler's own events, in chain order. */
  events: CustodyEvent[];
  offers: TransferOffer[];
  latestEvent: CustodyEvent | null;
  /** Null when the cooler is open, or when its `sealed` event is not on this phone. */
  seal: EventOf<'sealed'> | null;
  /** The latest shipment under the current seal. */
  shipment: EventOf<'shipped'> | null;
  receipt: EventOf<'lab_received'> | null;
  pendingOffer: TransferOffer | null;
  hasCustodyGap: boolean;
}

/** Returns the code of the seal that `event` applied, opened or happened under. */
export function findSealCode(events: readonly CustodyEvent[], event: CustodyEvent): string | null {
  const sealCodes = listAncestry(events, event).map(({ details }) =>
    'sealCode' in details ? details.sealCode : null,
  );
  return sealCodes.find(Boolean) ?? null;
}

export function findSeal(
  events: readonly CustodyEvent[],
  sealCode: string | null,
): EventOf<'sealed'> | null {
  const seals = filterEvents(events, 'sealed');
  return seals.find(({ details }) => details.sealCode === sealCode) ?? null;
}

export function isOfferAccepted(offer: TransferOffer, events: readonly CustodyEvent[]): boolean {
  const transfers = filterEvents(events, 'relinquished_received');
  return transfers.some(({ details }) => details.offerId === offer.id);
}

/** A receipt needs an offer to its lab: an accepted one, or the custodian's for the scanned seal. */
function isReceiptCovered(
  { details }: EventOf<'lab_received'>,
  acceptedOffers: TransferOffer[],
  custodianOffers: TransferOffer[],
): boolean {
  return [...acceptedOffers, ...(details.isSealScanned ? custodianOffers : [])].some(
    ({ toLabId, sealCode }) => toLabId === details.labId && sealCode === details.sealCode,
  );
}

function findCurrentSealCode(
  events: CustodyEvent[],
  latestFieldEvent: CustodyEvent | null,
  receipt: EventOf<'lab_received'> | null,
): string | null {
  if (receipt?.details.isSealScanned) return receipt.details.sealCode;
  const sealCode = latestFieldEvent && findSealCode(events, latestFieldEvent);
  if (receipt) return sealCode ?? receipt.details.sealCode;
  return latestFieldEvent?.type === 'rejected' ? null : sealCode;
}

/** Ignores other coolers' events and offers. The server's `chain/state.py` has the same rules. */
export function deriveCoolerState(
  row: Cooler,
  allEvents: readonly CustodyEvent[],
  allOffers: readonly TransferOffer[],
): CoolerState {
  const events = sortChain(allEvents.filter((event) => event.subjectId === row.id));
  const offers = allOffers.filter((offer) => offer.coolerId === row.id);
  const receipt = filterEvents(events, 'lab_received').sort(compareEventTimes)[0] ?? null;
  const latestFieldEvent = findLatestEvent(events.filter(({ type }) => type !== 'lab_received'));
  const latestEvent = receipt ?? latestFieldEvent;
  const sealCode = findCurrentSealCode(events, latestFieldEvent, receipt);
  const seal = findSeal(events, sealCode);
  const custodianOffers = offers.filter(
    (offer) => offer.cancelledAt === null && offer.lastEventId === latestFieldEvent?.id,
  );
  const acceptedOffers = offers.filter((offer) => isOfferAccepted(offer, events));
  const shipments = filterEvents(events, 'shipped');
  return {
    cooler: {
      ...row,
      ...(latestEvent && {
        status: STATUS_BY_EVENT_TYPE[latestEvent.type] ?? 'open',
        custodianId: getEventAuthor(latestEvent).id,
        sealCode,
        receivedAt: receipt?.deviceTime ?? null,
        packTempC: seal?.details.packTempC ?? null,
      }),
      ...(seal && { labId: seal.details.labId }),
      ...(seal && !seal.isRedacted && { bottleCount: seal.details.samples.length }),
    },
    events,
    offers,
    latestEvent,
    seal,
    shipment: shipments.filter((event) => findSealCode(events, event) === sealCode).pop() ?? null,
    receipt,
    pendingOffer: receipt ? null : (custodianOffers[0] ?? null),
    hasCustodyGap: receipt !== null && !isReceiptCovered(receipt, acceptedOffers, custodianOffers),
  };
}

/** Builds the row of a new cooler, or of one known only from a QR code. A pull replaces it. */
export function buildProvisionalCooler(
  values: Pick<Cooler, 'id' | 'name' | 'labId' | 'sealCode' | 'createdAt'> & Partial<Cooler>,
): Cooler {
  return {
    projectId: '',
    createdBy: '',
    codeOnlyBottles: [],
    status: 'sealed',
    custodianId: null,
    packTempC: null,
    sampleIds: [],
    bottleCount: 0,
    receivedAt: null,
    verificationResult: 'incomplete',
    ...values,
  };
}
