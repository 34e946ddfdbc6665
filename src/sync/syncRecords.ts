import { subDays } from 'date-fns/subDays';

import { deleteItemsSyncedBefore, requeueSyncedItems } from '../database/outbox';
import { lastSyncTimeSetting, pullPositionSetting } from '../database/syncState';
import { getErrorCode } from '../domain/AppError';
import { pullPage } from './pull';
import { pushOutbox } from './push';
import type { SyncContext } from './SyncContext';

/** How long a phone can refill a server that was restored from a backup. */
export const RETENTION_DAYS = 30;

async function exchangeRecords(context: SyncContext): Promise<void> {
  // Pushing before each page keeps new work from waiting behind a long pull.
  do {
    await pushOutbox(context);
  } while (await pullPage(context));
}

function prepareForNewEpoch({ database }: SyncContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await requeueSyncedItems(transaction);
    await pullPositionSetting.writeValue(transaction, null);
  });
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
  await deleteItemsSyncedBefore(context.database, subDays(now, RETENTION_DAYS));
}
