import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { startInterval } from '../services/clock/Clock';
import { useWorkspace } from './hooks';

/** Syncs while the screen waits for another phone. After a failure, the retry schedule applies. */
export function useSyncPolling(intervalMs: number): void {
  const { services, sync } = useWorkspace();
  useFocusEffect(
    useCallback(() => {
      function pollServer(): void {
        const { isOnline, isSyncing, errorCode } = sync.getStatus();
        if (isOnline && !isSyncing && errorCode === null) void sync.syncNow();
      }
      return startInterval(services.clock, pollServer, intervalMs);
    }, [intervalMs, services, sync]),
  );
}
