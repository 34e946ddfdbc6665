import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../store/useAsyncAction';
import type { QueryResult } from '../../store/useQuery';
import { Button } from '../buttons/Button';
import { describeError } from './describeError';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The states of a query that has no record to show: loading, failed, or a null result. */
export function QueryFallback({ query }: { query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  const retry = useAsyncAction(query.refetch);
  if (query.error) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common.readFailed')}
        message={describeError(query.error)}
      >
        <Button label={t('common.retry')} isBusy={retry.isRunning} onPress={retry.run} />
      </EmptyState>
    );
  }
  if (query.data !== null) return <Skeleton />;
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.missingTitle')}
      message={t('common.missingMessage')}
    />
  );
}
