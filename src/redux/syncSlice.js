import { createSelector, createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isSyncing: false, progress: null, lastResult: null },
  reducers: {
    updateSync: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { updateSync } = syncSlice.actions;

/** Selects `{ isSyncing, progress, lastResult, lastSyncAt }`. */
export const selectSync = createSelector(
  [(state) => state.sync, (state) => state.account.lastSyncAt],
  (sync, lastSyncAt) => ({ ...sync, lastSyncAt }),
);
