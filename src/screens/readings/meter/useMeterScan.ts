import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { startInterval } from '../../../services/clock/Clock';
import type { Advertisement } from '../../../services/meter/BleRadio';
import { useServices } from '../../../store/hooks';

const REFRESH_INTERVAL_MS = 1000;
const ADVERTISEMENT_TIMEOUT_MS = 15_000;

interface MeterScan {
  /** In order of discovery, so that a row does not move under the user's finger. */
  meters: Advertisement[];
  error: Error | null;
  restartScan(): void;
}

/** Scans while the screen is focused. */
export function useMeterScan(): MeterScan {
  const { clock, meterLink } = useServices();
  const [meters, setMeters] = useState<Advertisement[]>([]);
  const [error, setError] = useState<Error | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (error) return undefined;
      const advertisements = new Map<string, Advertisement & { arrivalMs: number }>();
      function publishMeters(): void {
        const minArrivalMs = clock.getMonotonicMs() - ADVERTISEMENT_TIMEOUT_MS;
        setMeters([...advertisements.values()].filter(({ arrivalMs }) => arrivalMs > minArrivalMs));
      }
      const stopRefreshing = startInterval(clock, publishMeters, REFRESH_INTERVAL_MS);
      const stopScanning = meterLink.scanMeters((meter) => {
        const isNew = !advertisements.has(meter.deviceId);
        advertisements.set(meter.deviceId, { ...meter, arrivalMs: clock.getMonotonicMs() });
        if (isNew) publishMeters();
      }, setError);
      return () => {
        stopRefreshing();
        stopScanning();
      };
    }, [clock, error, meterLink]),
  );

  return { meters, error, restartScan: () => setError(null) };
}
