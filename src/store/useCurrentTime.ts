import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { startInterval } from '../services/clock/Clock';
import { useServices } from './hooks';

/** Returns the phone's time, updated every `intervalMs` while the screen is focused. */
export function useCurrentTime(intervalMs = 60_000): Date {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);
  useFocusEffect(
    useCallback(() => {
      setTime(clock.getTime());
      return startInterval(clock, () => setTime(clock.getTime()), intervalMs);
    }, [clock, intervalMs]),
  );
  return time;
}
