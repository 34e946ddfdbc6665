import type { Unsubscribe } from '../Unsubscribe';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then after each change. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}
