import { findCoolerContents } from '../../database/custodyCoolers';
import { AppError } from '../../domain/AppError';
import type { Bottle, CoolerContents } from '../../domain/custody/contents';
import { type CoolerState, deriveCoolerState } from '../../domain/custody/coolerState';
import type { Cooler, CustodyEvent, RowsByTable } from '../../domain/records';
import type { CommandScope } from '../runCommand';

export interface SealedCooler extends CoolerContents {
  latestEvent: CustodyEvent;
  sealCode: string;
}

async function getHeldCooler(scope: CommandScope, coolerId: string): Promise<CoolerContents> {
  const contents = await findCoolerContents(scope.transaction, coolerId);
  if (contents === null) throw new AppError('not_found', `Cooler ${coolerId} does not exist.`);
  if (contents.receipt) throw new AppError('cooler_received', `Cooler ${coolerId} has a receipt.`);
  if (contents.cooler.custodianId !== scope.account.id) {
    throw new AppError('not_custodian', `User ${scope.account.id} does not hold ${coolerId}.`);
  }
  return contents;
}

/** Returns an open cooler that the user holds. */
export async function getOpenCooler(
  scope: CommandScope,
  coolerId: string,
): Promise<CoolerContents> {
  const contents = await getHeldCooler(scope, coolerId);
  if (contents.cooler.status !== 'open') {
    throw new AppError('cooler_sealed', `Cooler ${coolerId} is ${contents.cooler.status}.`);
  }
  return contents;
}

/** Returns a sealed cooler that the user holds and has not offered. */
export async function getSealedCooler(
  scope: CommandScope,
  coolerId: string,
): Promise<SealedCooler> {
  const contents = await getHeldCooler(scope, coolerId);
  const { latestEvent, pendingOffer, cooler } = contents;
  if (latestEvent === null || cooler.sealCode === null) {
    throw new AppError('cooler_not_sealed', `Cooler ${coolerId} has no seal.`);
  }
  if (pendingOffer) throw new AppError('offer_pending', `Offer ${pendingOffer.id} is pending.`);
  return { ...contents, latestEvent, sealCode: cooler.sealCode };
}

export function replaceContents(cooler: Cooler, bottles: Pick<Bottle, 'sample'>[]): Cooler {
  const sampleIds = bottles.flatMap(({ sample }) => sample?.id ?? []);
  return { ...cooler, sampleIds, bottleCount: bottles.length };
}

/** Returns `event` and the cooler's row after it. Lists filter on that row's derived fields. */
export function buildEventRows(
  { cooler, events }: Pick<CoolerState, 'cooler' | 'events'>,
  event: CustodyEvent,
): RowsByTable {
  return {
    coolers: [deriveCoolerState(cooler, [...events, event], []).cooler],
    custodyEvents: [event],
  };
}
