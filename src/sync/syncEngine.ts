import { countUnsyncedItems } from '../database/outbox';
import { lastSyncTimeSetting } from '../database/syncState';
import { getErrorCode } from '../domain/AppError';
import { createEmitter } from '../services/createEmitter';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createScheduler } from './scheduler';
import type { SyncContext } from './SyncContext';
import { syncRecords } from './syncRecords';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './syncStatus';

export interface SyncEngine {
  getStatus(): SyncStatus;
  watchStatus(listener: (status: SyncStatus) => void): Unsubscribe;
  watchData(listener: () => void): Unsubscribe;
  /** Refreshes the status and the screens after a local write, and syncs any pending items. */
  reportWrite(): Promise<void>;
  /** Syncs even when the phone reports no connection. A failure shows in the status. */
  syncNow(): Promise<void>;
  /** Syncs now, then after each write, on reconnect and on foreground. */
  start(): void;
  stop(): void;
}

export async function createSyncEngine(
  options: Omit<SyncContext, 'publishDataChange'>,
): Promise<SyncEngine> {
  const { database, services } = options;
  const context: SyncContext = { ...options, publishDataChange };
  const statusEmitter = createEmitter<SyncStatus>();
  const dataEmitter = createEmitter();
  const scheduler = createScheduler(services.clock, runSync);
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  let status: SyncStatus = {
    ...INITIAL_SYNC_STATUS,
    ...(await countUnsyncedItems(database)),
    lastSyncTime: await lastSyncTimeSetting.readValue(database),
  };

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    statusEmitter.emit(status);
  }

  async function publishDataChange(): Promise<void> {
    dataEmitter.emit();
    updateStatus(await countUnsyncedItems(database));
  }

  async function runSync(): Promise<void> {
    updateStatus({ isSyncing: true });
    try {
      await syncRecords(context);
      const lastSyncTime = await lastSyncTimeSetting.readValue(database);
      updateStatus({ isSyncing: false, errorCode: null, lastSyncTime });
    } catch (error) {
      updateStatus({ isSyncing: false, errorCode: getErrorCode(error) ?? 'unexpected' });
      // Otherwise a reconnect or a sign-in starts the next attempt.
      if (canSyncAutomatically()) throw error;
    }
  }

  function canSyncAutomatically(): boolean {
    return isStarted && status.isOnline && status.errorCode !== 'unauthenticated';
  }

  function requestSync(): void {
    if (canSyncAutomatically()) void scheduler.runTask();
  }

  return {
    getStatus: () => status,
    watchStatus: statusEmitter.subscribe,
    watchData: dataEmitter.subscribe,
    syncNow: scheduler.runTask,
    async reportWrite() {
      await publishDataChange();
      if (status.pendingCount > 0) requestSync();
    },
    start() {
      isStarted = true;
      subscriptions = [
        services.network.watchConnection((isOnline) => {
          updateStatus({ isOnline });
          requestSync();
        }),
        services.system.watchForeground((isForeground) => {
          if (isForeground) requestSync();
        }),
      ];
    },
    stop() {
      isStarted = false;
      scheduler.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
