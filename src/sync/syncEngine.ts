import debounce from 'lodash.debounce';

import { countUnsyncedWork } from '../database/photoUploads';
import { lastSyncTimeSetting } from '../database/syncState';
import { getErrorCode } from '../domain/AppError';
import { createEmitter } from '../services/createEmitter';
import type { Unsubscribe } from '../services/Unsubscribe';
import { openChangeSocket } from './changeSocket';
import { createScheduler } from './scheduler';
import type { SyncContext } from './SyncContext';
import { syncPhotos } from './syncPhotos';
import { syncRecords } from './syncRecords';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './syncStatus';

const SERVER_CHANGE_DEBOUNCE_MS = 250;

export interface SyncEngine {
  getStatus(): SyncStatus;
  watchStatus(listener: (status: SyncStatus) => void): Unsubscribe;
  watchData(listener: () => void): Unsubscribe;
  /** Calls `listener` when the socket reports a commit. A lost socket reports nothing. */
  watchServerChanges(listener: () => void): Unsubscribe;
  /** Refreshes the status and the screens after a local write, and syncs any pending items. */
  reportWrite(): Promise<void>;
  /** Syncs even when the phone reports no connection. A failure shows in the status. */
  syncNow(): Promise<void>;
  /** Uploads the files of synced photos. Once started, the engine does so after each sync. */
  uploadPhotos(): Promise<void>;
  /** Syncs now, then after each write or server change, on reconnect and on foreground. */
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
  const serverChangeEmitter = createEmitter();
  const recordScheduler = createScheduler(services.clock, runSync);
  // Uploads run separately, so that a slow one never delays records.
  const uploadScheduler = createScheduler(services.clock, runUploads);
  const reportServerChange = debounce(handleServerChange, SERVER_CHANGE_DEBOUNCE_MS, {
    leading: true,
    maxWait: SERVER_CHANGE_DEBOUNCE_MS,
  });
  let closeSocket: Unsubscribe | null = null;
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  let isForeground = true;
  let status: SyncStatus = {
    ...INITIAL_SYNC_STATUS,
    ...(await countUnsyncedWork(database)),
    lastSyncTime: await lastSyncTimeSetting.readValue(database),
  };

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    statusEmitter.emit(status);
    updateSocket();
  }

  function updateSocket(): void {
    if (canSyncAutomatically() && isForeground) {
      closeSocket ??= openChangeSocket(context, reportServerChange);
    } else {
      closeSocket?.();
      closeSocket = null;
      reportServerChange.cancel();
    }
  }

  function handleServerChange(): void {
    serverChangeEmitter.emit();
    // After a failure, the backoff decides when the next attempt starts.
    if (status.errorCode === null) requestSync();
  }

  async function publishDataChange(): Promise<void> {
    dataEmitter.emit();
    updateStatus(await countUnsyncedWork(database));
  }

  async function runSync(): Promise<void> {
    updateStatus({ isSyncing: true });
    try {
      await syncRecords(context);
      const lastSyncTime = await lastSyncTimeSetting.readValue(database);
      updateStatus({ isSyncing: false, errorCode: null, lastSyncTime });
      if (isStarted) void uploadScheduler.runTask();
    } catch (error) {
      updateStatus({ isSyncing: false, errorCode: getErrorCode(error) ?? 'unexpected' });
      // Otherwise a reconnect or a sign-in starts the next attempt.
      if (canSyncAutomatically()) throw error;
    }
  }

  function runUploads(): Promise<void> {
    return syncPhotos(context).catch((error: unknown) => {
      if (canSyncAutomatically()) throw error;
    });
  }

  function canSyncAutomatically(): boolean {
    return isStarted && status.isOnline && status.errorCode !== 'unauthenticated';
  }

  function requestSync(): void {
    if (canSyncAutomatically()) void recordScheduler.runTask();
  }

  return {
    getStatus: () => status,
    watchStatus: statusEmitter.subscribe,
    watchData: dataEmitter.subscribe,
    watchServerChanges: serverChangeEmitter.subscribe,
    syncNow: recordScheduler.runTask,
    uploadPhotos: uploadScheduler.runTask,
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
        services.system.watchForeground((value) => {
          isForeground = value;
          updateSocket();
          if (isForeground) requestSync();
        }),
      ];
    },
    stop() {
      isStarted = false;
      recordScheduler.stop();
      uploadScheduler.stop();
      updateSocket();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
