import {
  Accuracy,
  getForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
  type LocationSubscription,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { GpsFix } from '../../domain/position';
import type { PermissionStatus } from '../PermissionSource';
import type { Unsubscribe } from '../Unsubscribe';
import type { LocationProvider } from './LocationProvider';

// With the default distanceInterval, Android stops reporting while the user stands at a well.
const WATCH_OPTIONS = { accuracy: Accuracy.Highest, distanceInterval: 0, timeInterval: 1000 };
const RESTART_DELAY_MS = 3000;

function convertPermission({ status, android, ios }: LocationPermissionResponse): PermissionStatus {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

function convertFix({ coords, timestamp, mocked }: LocationObject): GpsFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    gpsTime: new Date(Math.round(timestamp)).toISOString(),
    isMockLocation: mocked ?? null,
  };
}

/**
 * A failed watch never resumes, so it is restarted. Android rejects it when the user declines the
 * accuracy dialog, though GPS alone works. iOS ends it while location services are off.
 */
function watchPosition(listener: (fix: GpsFix) => void): Unsubscribe {
  let subscription: Promise<LocationSubscription | void>;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function startWatch(mayShowUserSettingsDialog: boolean): void {
    subscription = watchPositionAsync(
      { ...WATCH_OPTIONS, mayShowUserSettingsDialog },
      (location) => listener(convertFix(location)),
      scheduleRestart,
    ).catch(scheduleRestart);
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    void subscription.then((activeSubscription) => activeSubscription?.remove());
  }

  function scheduleRestart(): void {
    stopWatch();
    if (!isStopped) restartTimer = setTimeout(() => startWatch(false), RESTART_DELAY_MS);
  }

  startWatch(true);
  return () => {
    isStopped = true;
    stopWatch();
  };
}

export const expoLocation: LocationProvider = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  watchPosition,
};
