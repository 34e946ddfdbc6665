import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { AppError } from '../../domain/AppError';
import { useServices } from '../../store/hooks';
import type { FailureSource } from '../feedback/ErrorNotice';

/** A symbol counts again only after it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 2500;

interface ScanHandler extends FailureSource {
  handleFrame(text: string): void;
}

/** Calls `onScan` once for each symbol that comes into view, one call at a time. */
export function useScanHandler(onScan: (text: string) => unknown): ScanHandler {
  const { clock, haptics } = useServices();
  const lastSeenMsByText = useRef(new Map<string, number>());
  const queue = useRef(Promise.resolve());
  const [error, setError] = useState<unknown>(null);

  // A refusal outlasts later scans, because the next bottle may be accepted before it is read.
  useFocusEffect(useCallback(() => () => setError(null), []));

  async function processScan(text: string): Promise<void> {
    try {
      await onScan(text);
      haptics.signalSuccess();
    } catch (caughtError) {
      if (!(caughtError instanceof AppError)) console.error(caughtError);
      setError(caughtError);
      haptics.signalError();
    }
  }

  function handleFrame(text: string): void {
    const currentMs = clock.getMonotonicMs();
    const lastSeenMs = lastSeenMsByText.current.get(text) ?? -Infinity;
    lastSeenMsByText.current.set(text, currentMs);
    if (currentMs - lastSeenMs < REPEAT_INTERVAL_MS) return;
    queue.current = queue.current.then(() => processScan(text));
  }

  return { handleFrame, error, clearError: () => setError(null) };
}
