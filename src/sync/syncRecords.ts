import { lastSyncTimeSetting, pullPositionSetting } from '../database/syncState';
import { getErrorCode } from '../domain/AppError';
import { pullPage } from './pull';
import { pushOutbox } from './push';
import { deleteExpiredItems, prepareForNewEpoch } from './restoredServer';
import type { SyncContext } from './SyncContext';

async function exchangeRecords(context: SyncContext): Promise<void> {
  // A pull from zero has no tombstones. Starting it before the push leaves the pushed records to
  // the change log, which also removes those that the user may no longer see.
  if ((await pullPositionSetting.readValue(context.database)) === null) await pullPage(context);
  // Pushing before each page keeps new work from waiting behind a long pull.
  do {
    await pushOutbox(context);
  } while (await pullPage(context));
}

/** Pushes the outbox and pulls every change. */
export async function syncRecords(context: SyncContext): Promise<void> {
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (getErrorCode(error) !== 'epoch_changed') throw error;
    await prepareForNewEpoch(context);
    await exchangeRecords(context);
  }
  const now = context.services.clock.getTime();
  await lastSyncTimeSetting.writeValue(context.database, now.toISOString());
  await deleteExpiredItems(context);
}
