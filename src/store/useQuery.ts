import { useMemo } from 'react';

import type { ApiClient } from '../services/api/apiClient';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { useAccount, useWorkspace } from './hooks';
import { queryApi, type QueryRequest } from './queryApi';

export interface QueryResult<Data> {
  /** Undefined until the first result. While new arguments load, it holds the previous result. */
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

// A release build minifies function names, so cache keys use identity.
const queryIds = new Map<object, number>();

function useCachedQuery<Data>(
  source: QueryRequest['source'],
  query: object,
  queryArguments: unknown[],
  loadData: () => Promise<Data>,
): QueryResult<Data> {
  const cacheKey = JSON.stringify([useAccount().id, getQueryId(query), queryArguments]);
  return useQueryRequest({ cacheKey, source, loadData });
}

/** `request.cacheKey` must cover every value that `request.loadData` depends on. */
export function useQueryRequest<Data>(
  request: QueryRequest,
  pollIntervalMs = 0,
): QueryResult<Data> {
  // RTK Query reruns a failed query for each new argument, so a new `loadData` per render loops.
  // eslint-disable-next-line react-hooks/exhaustive-deps -- cacheKey identifies the request
  const stableRequest = useMemo(() => request, [request.cacheKey]);
  const { data, error, refetch } = queryApi.useRunQuery(stableRequest, {
    selectFromResult,
    pollingInterval: pollIntervalMs,
  });
  return { data: data as Data | undefined, error, refetch };
}

function selectFromResult({ data, error }: { data?: unknown; error?: unknown }): {
  data: unknown;
  error: unknown;
} {
  return { data, error };
}

function getQueryId(query: object): number {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query)!;
}

/** Reads SQLite, and again after every write. `query` must be a module-level function. */
export function useDatabaseQuery<Arguments extends unknown[], Data>(
  query: (executor: SqlExecutor, ...queryArguments: Arguments) => Promise<Data>,
  ...queryArguments: Arguments
): QueryResult<Data> {
  const { database } = useWorkspace();
  return useCachedQuery('database', query, queryArguments, () =>
    query(database, ...queryArguments),
  );
}

/** Reads an endpoint of an office task. `query` must be a module-level function. */
export function useServerQuery<Arguments extends unknown[], Data>(
  query: (api: ApiClient, ...queryArguments: Arguments) => Promise<Data>,
  ...queryArguments: Arguments
): QueryResult<Data> {
  const { api } = useWorkspace();
  return useCachedQuery('server', query, queryArguments, () => query(api, ...queryArguments));
}
