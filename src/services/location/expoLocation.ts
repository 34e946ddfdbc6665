import {
  Accuracy,
  getForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { GpsFix } from '../../domain/position';
import type { PermissionStatus } from '../PermissionSource';
import type { LocationProvider } from './LocationProvider';

// With the default distanceInterval, Android stops reporting while the user stands at a well.
const WATCH_OPTIONS = { accuracy: Accuracy.Highest, distanceInterval: 0, timeInterval: 1000 };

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

export const expoLocation: LocationProvider = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  watchPosition(listener) {
    // It rejects when location services are off, which the app treats as having no fix.
    const subscription = watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(convertFix(location)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
