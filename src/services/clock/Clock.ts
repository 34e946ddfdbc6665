import type { Unsubscribe } from '../Unsubscribe';

export interface Clock {
  /** The wall clock, which the user can change. */
  getTime(): Date;
  getMonotonicMs(): number;
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: Clock = {
  getTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function startInterval(clock: Clock, callback: () => void, intervalMs: number): Unsubscribe {
  let cancelTimer = clock.startTimer(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.startTimer(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
