import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { createPositionStamp, type GpsFix, type PositionStamp } from '../../domain/position';
import { startInterval } from '../../services/clock/Clock';
import type { PermissionStatus } from '../../services/PermissionSource';
import { useServices } from '../../store/hooks';
import { usePermission } from '../permissions/usePermission';

const NO_POSITION = createPositionStamp(null, 0);
const AGE_CHECK_INTERVAL_MS = 10_000;

export interface Position {
  /** For display. Record what `readStamp` returns, which checks the fix's age at that moment. */
  stamp: PositionStamp;
  readStamp(): PositionStamp;
  permission: PermissionStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

/** Watches the GPS while the screen is focused. */
export function usePosition({ promptsOnFocus = true } = {}): Position {
  const { clock, location, system } = useServices();
  const { status, requestPermission } = usePermission(location, { promptsOnFocus });
  const latest = useRef<{ fix: GpsFix; arrivalMs: number } | null>(null);
  const [stamp, setStamp] = useState(NO_POSITION);
  const isPermitted = status === 'granted' || status === 'approximate';

  const readStamp = useCallback(() => {
    if (latest.current === null) return NO_POSITION;
    return createPositionStamp(
      latest.current.fix,
      clock.getMonotonicMs() - latest.current.arrivalMs,
    );
  }, [clock]);

  useFocusEffect(
    useCallback(() => {
      if (!isPermitted) return undefined;
      const stopAgeCheck = startInterval(clock, () => setStamp(readStamp()), AGE_CHECK_INTERVAL_MS);
      const stopWatching = location.watchPosition((fix) => {
        latest.current = { fix, arrivalMs: clock.getMonotonicMs() };
        setStamp(readStamp());
      });
      return () => {
        stopAgeCheck();
        stopWatching();
      };
    }, [clock, isPermitted, location, readStamp]),
  );

  // The monotonic clock may stop during sleep, so the age of a fix held across it is unknown.
  useEffect(
    () =>
      system.watchForeground((isForeground) => {
        if (isForeground) return;
        latest.current = null;
        setStamp(NO_POSITION);
      }),
    [system],
  );

  return { stamp, readStamp, permission: status, requestPermission };
}
