import { subDays } from 'date-fns/subDays';

import {
  deleteItemsSyncedBefore,
  listAttemptedItems,
  replaceItem,
  requeueSyncedItems,
  setMissingSyncTimes,
} from '../database/outbox';
import { findRecord } from '../database/records';
import { pullPositionSetting } from '../database/syncState';
import type { CryptoProvider } from '../services/crypto/CryptoProvider';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import type { SyncContext } from './SyncContext';

/** How long a phone can refill a server that was restored from a backup. */
const RETENTION_DAYS = 30;

export function getRetentionCutoff(serverTime: string): Date {
  return subDays(serverTime, RETENTION_DAYS);
}

export async function deleteExpiredItems({ database }: SyncContext): Promise<void> {
  const position = await pullPositionSetting.readValue(database);
  if (position === null) return;
  await setMissingSyncTimes(database, position.serverTime);
  await deleteItemsSyncedBefore(database, getRetentionCutoff(position.serverTime));
}

/** Printed labels carry a project's short code, so a recreated project must keep it. */
async function addProjectCodes(transaction: SqlExecutor, crypto: CryptoProvider): Promise<void> {
  for (const { id, payload } of await listAttemptedItems(transaction, 'createProject')) {
    if (payload.action !== 'createProject') continue;
    const project = await findRecord(transaction, 'projects', payload.data.id);
    const data = { ...payload.data, previousShortCode: project?.shortCode ?? '' };
    // The server flags other content under an item id that it knows.
    await replaceItem(transaction, id, { id: crypto.createUuid(), payload: { ...payload, data } });
  }
}

export function prepareForNewEpoch({ database, services }: SyncContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await requeueSyncedItems(transaction);
    await addProjectCodes(transaction, services.crypto);
    await pullPositionSetting.writeValue(transaction, null);
  });
}
