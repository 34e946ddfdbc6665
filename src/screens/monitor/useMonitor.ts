import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { fetchMonitor, type MonitorFilter } from '../../commands/monitor/fetchMonitor';
import { findSnapshot, type MonitorSnapshot } from '../../database/monitor';
import { AppError } from '../../domain/AppError';
import { startInterval } from '../../services/clock/Clock';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { type QueryResult, useDatabaseQuery } from '../../store/useQuery';
import { createScheduler, type Scheduler } from '../../sync/scheduler';

export const POLL_INTERVAL_MS = 15_000;
const OFFLINE_ERROR = new AppError('unreachable', 'The phone is offline.');

/** Refreshes while visible and online. With an `error`, `data` is the last unfiltered state. */
export function useMonitor(
  projectId: string,
  { eventId, search, limit }: MonitorFilter,
): QueryResult<MonitorSnapshot> {
  const workspace = useWorkspace();
  const {
    sync,
    services: { clock, system },
  } = workspace;
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const { data: storedSnapshot, refetch: reloadStoredSnapshot } = useDatabaseQuery(
    findSnapshot,
    projectId,
  );
  const [isForeground, setIsForeground] = useState(true);
  const [result, setResult] = useState<{ snapshot?: MonitorSnapshot; error?: unknown }>({});
  const schedulerRef = useRef<Scheduler>(null);
  useEffect(() => system.watchForeground(setIsForeground), [system]);

  // The map and the records behind the feed come from the phone's database, so a poll syncs too.
  const refetch = useCallback(
    () => Promise.all([schedulerRef.current?.runTask(), sync.syncNow()]),
    [sync],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isForeground) return undefined;
      const scheduler = createScheduler(clock, async () => {
        const newResult = await fetchMonitor(workspace, projectId, { eventId, search, limit }).then(
          (snapshot) => ({ snapshot }),
          (error: unknown) => ({ error }),
        );
        if (schedulerRef.current !== scheduler) return;
        setResult(newResult);
        void reloadStoredSnapshot();
      });
      schedulerRef.current = scheduler;
      void scheduler.runTask();
      const stopWatching = sync.watchServerChanges(scheduler.runTask);
      const stopPolling = startInterval(clock, refetch, POLL_INTERVAL_MS);
      return () => {
        schedulerRef.current = null;
        scheduler.stop();
        stopWatching();
        stopPolling();
      };
    }, [
      clock,
      eventId,
      isForeground,
      isOnline,
      limit,
      projectId,
      refetch,
      reloadStoredSnapshot,
      search,
      sync,
      workspace,
    ]),
  );

  const { snapshot, error } = isOnline ? result : { snapshot: undefined, error: OFFLINE_ERROR };
  return { data: snapshot ?? storedSnapshot ?? undefined, error, refetch };
}
