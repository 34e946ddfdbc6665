import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '../../store/useQuery';
import { Button } from '../buttons/Button';
import { QueryFallback } from '../feedback/QueryFallback';
import { Header } from './Header';
import { Screen } from './Screen';
import { useAppNavigation } from './useAppNavigation';

/** Replaces a pushed screen whose record is loading, failed to load, or was removed by a pull. */
export function FallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <Screen
      header={<Header title={title} />}
      footer={query.data === null && <Button label={t('common.goBack')} isWide onPress={goBack} />}
    >
      <QueryFallback query={query} />
    </Screen>
  );
}
