import type { Clock } from '../../src/services/clock/Clock';

interface Timer {
  dueMs: number;
  callback(): void;
  handle: ReturnType<typeof setTimeout>;
}

/** Follows real time, and can also jump ahead. */
export function createFakeClock() {
  const timers = new Set<Timer>();
  let skippedMs = 0;
  let wallOffsetMs = 0;

  function cancelTimer(timer: Timer) {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function fireTimer(timer: Timer) {
    if (!timers.has(timer)) return;
    cancelTimer(timer);
    timer.callback();
  }

  const clock: Clock = {
    getTime: () => new Date(Date.now() + skippedMs + wallOffsetMs),
    getMonotonicMs: () => Date.now() + skippedMs,
    startTimer(callback, delayMs) {
      const timer: Timer = {
        callback,
        dueMs: clock.getMonotonicMs() + delayMs,
        handle: setTimeout(() => fireTimer(timer), delayMs),
      };
      timers.add(timer);
      return () => cancelTimer(timer);
    },
  };

  return {
    ...clock,
    /** Lets `durationMs` pass and fires the timers that become due. */
    advanceTime(durationMs: number) {
      skippedMs += durationMs;
      [...timers].filter((timer) => timer.dueMs <= clock.getMonotonicMs()).forEach(fireTimer);
    },
    /** Sets the wall clock wrong, as a user can. */
    setWallOffset(offsetMs: number) {
      wallOffsetMs = offsetMs;
    },
  };
}
