import { useRef, useState } from 'react';

import { AppError } from '../domain/AppError';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. It ignores a call while an earlier one runs, so a double tap acts once. */
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
  /** The last failure, until the next call or `clearError`. */
  error: unknown;
  clearError(): void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (caughtError) {
      if (!(caughtError instanceof AppError)) console.error(caughtError);
      setError(caughtError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, error, clearError: () => setError(null) };
}
