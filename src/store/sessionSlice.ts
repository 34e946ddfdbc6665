import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../domain/records';

interface SessionState {
  isRestoring: boolean;
  /** Null while nobody is signed in. */
  account: Account | null;
}

const initialState: SessionState = { isRestoring: true, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setAccount: (_, { payload }: PayloadAction<Account | null>) => ({
      isRestoring: false,
      account: payload,
    }),
  },
});
