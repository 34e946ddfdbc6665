import type { GpsFix } from '../../src/domain/position';
import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from '../../src/services/createEmitter';
import { createFakePermission } from './permission';

type FixValues = Pick<GpsFix, 'lat' | 'lon' | 'accuracyM'>;

export const DEFAULT_FIX: FixValues = { lat: 44.76312, lon: -85.62063, accuracyM: 4 };

export function createFakeLocation(clock: Clock) {
  const fixEmitter = createEmitter<GpsFix>();
  let values: FixValues | null = DEFAULT_FIX;
  let watcherCount = 0;

  function emitFix() {
    if (values)
      fixEmitter.emit({ ...values, gpsTime: clock.getTime().toISOString(), isMockLocation: false });
  }

  return {
    ...createFakePermission(),
    watchPosition(listener: (fix: GpsFix) => void) {
      const unsubscribe = fixEmitter.subscribe(listener);
      watcherCount++;
      emitFix();
      return () => {
        watcherCount--;
        unsubscribe();
      };
    },
    getWatcherCount: () => watcherCount,
    emitFix,
    /** Null stops the fixes, as when there is no GPS signal. */
    setFix(newValues: FixValues | null) {
      values = newValues;
      emitFix();
    },
  };
}
