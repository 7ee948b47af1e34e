import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../db/device';

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    launchStatus: 'loading',
    serverUrl: '',
    settings: DEFAULT_SETTINGS,
    isOnline: true,
    // The time of the last check of the session's expiry.
    checkedAt: 0,
  },
  reducers: {
    updateApp: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectLaunchStatus: (state) => state.launchStatus,
    selectServerUrl: (state) => state.serverUrl,
    selectSettings: (state) => state.settings,
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { updateApp } = appSlice.actions;
export const { selectLaunchStatus, selectServerUrl, selectSettings, selectIsOnline } =
  appSlice.selectors;
