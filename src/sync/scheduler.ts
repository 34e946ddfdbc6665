import { AppError } from '../domain/AppError';
import type { Clock } from '../services/clock/Clock';
import type { Unsubscribe } from '../services/Unsubscribe';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

export interface Scheduler {
  /** Resolves after a run that started no earlier than this call. It never rejects. */
  runTask(): Promise<void>;
  stop(): void;
}

/** A Retry-After header can lengthen the delay up to MAX_RETRY_DELAY_MS. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const requestedMs =
    error instanceof AppError ? 1000 * Number(error.values.retryAfterSeconds ?? 0) : 0;
  const backoffMs = RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS;
  return Math.min(Math.max(backoffMs, requestedMs), MAX_RETRY_DELAY_MS);
}

/** Runs `task` one at a time, and retries it with backoff for as long as it rejects. */
export function createScheduler(clock: Clock, task: () => Promise<void>): Scheduler {
  let currentRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let cancelRetry: Unsubscribe | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function attemptTask(): Promise<void> {
    queuedRun = null;
    cancelRetry?.();
    if (isStopped) return;
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      const delayMs = getRetryDelayMs(failureCount++, error);
      if (!isStopped) cancelRetry = clock.startTimer(runTask, delayMs);
    }
  }

  function runTask(): Promise<void> {
    queuedRun ??= currentRun.then(attemptTask);
    currentRun = queuedRun;
    return currentRun;
  }

  return {
    runTask,
    stop() {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
