import { AppError } from '../../domain/AppError';
import { checkSeal } from '../../domain/custody/checks';
import { type CoolerState, findSealCode } from '../../domain/custody/coolerState';
import type { EventLink, EventOf } from '../../domain/custody/events';
import type { ScannedSeal } from '../../domain/custody/qrCodes';
import { pickRecordPosition, type PositionStamp } from '../../domain/position';
import type { Schemas, TransferOffer, User } from '../../domain/records';
import { cleanText } from '../../domain/text';
import { createCustodyEvent, type EventScope } from './createCustodyEvent';

/** What each party to a hand-over supplies. */
export interface Confirmation {
  pin: string;
  position: PositionStamp;
}

type ConditionKey = 'isSealIntact' | 'temperatureC' | 'isIcePresent' | 'rejectedSamples';

export interface ReceiptCondition extends Pick<Schemas['ReceiptDetails'], ConditionKey> {
  note: string;
}

export interface ReceiptValues extends Confirmation {
  /** Null when the seal is unreadable. */
  seal: ScannedSeal | null;
  condition: ReceiptCondition;
}

export function createTransferEvent(
  scope: EventScope,
  offer: TransferOffer,
  fromUserName: string,
  position: PositionStamp,
): Promise<EventOf<'relinquished_received'>> {
  return createCustodyEvent(scope, {
    type: 'relinquished_received',
    subjectType: 'cooler',
    subjectId: offer.coolerId,
    previous: { id: offer.lastEventId, hash: offer.lastEventHash },
    relinquisher: { id: offer.fromUserId, displayName: fromUserName },
    position,
    details: {
      offerId: offer.id,
      sealCode: offer.sealCode,
      relinquishedAt: offer.offeredAt,
      relinquishedPosition: pickRecordPosition(offer),
    },
  });
}

/** Returns the seal that the receiver is shown, with an event under it that the QR code cites. */
function findPresentedSeal(
  seal: ScannedSeal | null,
  offer: TransferOffer | undefined,
): (EventLink & { sealCode: string }) | undefined {
  if (seal) return { sealCode: seal.sealCode, id: seal.eventId, hash: seal.hash };
  return offer && { sealCode: offer.sealCode, id: offer.lastEventId, hash: offer.lastEventHash };
}

/** Extends the latest known event, unless a QR code shows a seal that has not synced. */
export function createReceiptEvent(
  scope: EventScope & { account: Pick<User, 'labId'> },
  { cooler, events, latestEvent, receipt }: CoolerState,
  { seal, condition, position }: ReceiptValues,
  offer: TransferOffer | undefined,
): Promise<EventOf<'lab_received'>> {
  const { labId } = scope.account;
  if (labId === null) throw new AppError('forbidden', 'Only a lab user receives a cooler.');
  if (receipt) throw new AppError('cooler_received', `Cooler ${cooler.id} has a receipt.`);
  if (seal) checkSeal(seal, { coolerId: cooler.id, sealCode: null }, events);
  const knownSealCode = latestEvent && findSealCode(events, latestEvent);
  const presented = findPresentedSeal(seal, offer);
  const sealCode = presented?.sealCode ?? knownSealCode;
  if (!sealCode) throw new AppError('cooler_not_sealed', `Cooler ${cooler.id} has no seal.`);
  const isNewerSeal = presented !== undefined && sealCode !== knownSealCode;
  if (cooler.labId !== labId && !isNewerSeal) {
    throw new AppError('wrong_lab', `Cooler ${cooler.id} is sealed for lab ${cooler.labId}.`);
  }
  const { isSealIntact, temperatureC, isIcePresent } = condition;
  return createCustodyEvent(scope, {
    type: 'lab_received',
    subjectType: 'cooler',
    subjectId: cooler.id,
    previous: isNewerSeal ? presented : latestEvent,
    position,
    note: cleanText(condition.note),
    details: {
      ...{ labId, sealCode, isSealIntact, temperatureC, isIcePresent },
      isSealScanned: seal !== null,
      rejectedSamples: condition.rejectedSamples.map(({ code, reason }) => ({ code, reason })),
    },
  });
}
