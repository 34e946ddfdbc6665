import { useEffect, useEffectEvent } from 'react';

import { getErrorCode } from '../../domain/AppError';
import { useServices } from '../../store/hooks';

export function isUnreachable(error: unknown): boolean {
  return getErrorCode(error) === 'unreachable';
}

/** While `error` is `unreachable`, calls `retry` when the phone goes from offline to online. */
export function useRetryOnReconnect(error: unknown, retry: () => unknown): void {
  const { network } = useServices();
  const handleReconnect = useEffectEvent(retry);
  useEffect(() => {
    if (!isUnreachable(error)) return;
    let wasOffline = false;
    return network.watchConnection((isOnline) => {
      if (isOnline && wasOffline) handleReconnect();
      wasOffline = !isOnline;
    });
  }, [error, network]);
}
