import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

export interface QueryRequest {
  cacheKey: string;
  source: 'database' | 'server';
  loadData(): Promise<unknown>;
}

/** Caches reads. A write to SQLite invalidates the `database` tag. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<unknown>(),
  tagTypes: ['database', 'server'],
  keepUnusedDataFor: 0,
  // The default waits for every pending query, so a slow server would keep local screens stale.
  invalidationBehavior: 'immediately',
  endpoints: (builder) => ({
    run: builder.query<unknown, QueryRequest>({
      queryFn: ({ loadData }) =>
        loadData().then(
          (data) => ({ data }),
          (error: unknown) => ({ error }),
        ),
      serializeQueryArgs: ({ queryArgs }) => queryArgs.cacheKey,
      providesTags: (_data, _error, { source }) => [source],
    }),
  }),
});
