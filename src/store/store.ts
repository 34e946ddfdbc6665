import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Workspace } from '../commands/Workspace';
import type { DeviceServices } from '../services/DeviceServices';
import { queryApi } from './queryApi';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

/** The objects that thunks and hooks need and that do not belong in Redux state. */
export interface Runtime {
  services: DeviceServices;
  workspace: Workspace | null;
}

const reducer = combineSlices(sessionSlice, syncSlice, queryApi);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, Runtime, UnknownAction>;

export function createAppStore(runtime: Runtime): EnhancedStore<RootState> {
  return configureStore({
    reducer,
    // Query arguments hold a function, and both checks walk every cached row.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(queryApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
