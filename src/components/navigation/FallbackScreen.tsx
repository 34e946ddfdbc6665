import type { ReactNode } from 'react';

import type { QueryResult } from '../../store/useQuery';
import { QueryFallback } from '../feedback/QueryFallback';
import { Header } from './Header';
import { Screen } from './Screen';

/** Replaces a pushed screen whose record is loading, failed to load, or was removed by a pull. */
export function FallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult<unknown>;
}): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
