import type { OutboxCounts } from '../database/outbox';

export interface SyncStatus extends OutboxCounts {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed; null after a success. */
  errorCode: string | null;
  /** Null until this database has completed its first sync. */
  lastSyncTime: string | null;
}

type SyncCondition = 'offline' | 'expired' | 'failed' | 'retrying' | 'syncing';

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  errorCode: null,
  lastSyncTime: null,
  pendingCount: 0,
  failedCount: 0,
};

/** Returns what the user most needs to know, or null when everything is synced. */
export function getSyncCondition(status: SyncStatus): SyncCondition | null {
  if (!status.isOnline) return 'offline';
  if (status.errorCode === 'unauthenticated') return 'expired';
  if (status.failedCount > 0) return 'failed';
  if (status.errorCode !== null) return 'retrying';
  return status.pendingCount > 0 ? 'syncing' : null;
}
