import { configureStore } from '@reduxjs/toolkit';
import { setImmediate } from 'node:timers/promises';

import { queryApi, type QueryRequest } from './queryApi';

function createQueryStore() {
  const { dispatch } = configureStore({
    reducer: { queries: queryApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false }).concat(queryApi.middleware),
  });
  return {
    /** Returns the resolvers of the query's loads, which stay pending until they are called. */
    async startQuery(source: QueryRequest['source']) {
      const resolvers: ((value: null) => void)[] = [];
      const loadData = () => new Promise((resolve) => resolvers.push(resolve));
      void dispatch(queryApi.endpoints.run.initiate({ cacheKey: source, source, loadData }));
      await setImmediate();
      return resolvers;
    },
    async reportWrite() {
      dispatch(queryApi.util.invalidateTags(['database']));
      await setImmediate();
    },
  };
}

test('a pending server request does not delay the refresh after a write', async () => {
  const { startQuery, reportWrite } = createQueryStore();
  await startQuery('server');
  const resolvers = await startQuery('database');
  resolvers[0]!(null);
  await setImmediate();
  await reportWrite();
  expect(resolvers).toHaveLength(2);
});

test('a write during a first or a later read repeats that read', async () => {
  const { startQuery, reportWrite } = createQueryStore();
  const resolvers = await startQuery('database');
  for (const index of [0, 1]) {
    await reportWrite();
    resolvers[index]!(null);
    await setImmediate();
    expect(resolvers).toHaveLength(index + 2);
  }
});
