import { pickRecordPosition, type PositionStamp } from '../../domain/position';
import type { TransferOffer } from '../../domain/records';
import type { SealedCooler } from '../coolers/heldCooler';
import type { CommandScope } from '../runCommand';

/** A null `toUserId` addresses the offer to the cooler's lab. */
export function buildOffer(
  { account, crypto, now }: CommandScope,
  { cooler, sealCode, latestEvent }: SealedCooler,
  toUserId: string | null,
  position: PositionStamp,
): TransferOffer {
  return {
    id: crypto.createUuid(),
    coolerId: cooler.id,
    sealCode,
    fromUserId: account.id,
    toUserId,
    toLabId: toUserId ? null : cooler.labId,
    offeredAt: now,
    ...pickRecordPosition(position),
    lastEventId: latestEvent.id,
    lastEventHash: latestEvent.hash,
    cancelledAt: null,
  };
}
