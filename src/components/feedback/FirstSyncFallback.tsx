import type { ReactNode } from 'react';

import { AppError } from '../../domain/AppError';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { QueryFallback } from './QueryFallback';

/** Until the first sync has completed, an empty list means "not downloaded" and not "no records". */
export function FirstSyncFallback(): ReactNode {
  const { syncNow } = useWorkspace().sync;
  const errorCode = useAppSelector(({ sync }) => (sync.isOnline ? sync.errorCode : 'unreachable'));
  const error = errorCode && new AppError(errorCode, 'The first sync failed.');
  return <QueryFallback query={{ data: undefined, error, refetch: syncNow }} />;
}
