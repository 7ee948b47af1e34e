import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = {
  session: null,
  endReason: null,
  configurations: {},
  forms: [],
  retainedInputs: {},
  listedUnits: {},
  downloads: {},
  queueRows: [],
  queueCounts: { pending: 0, sent: 0, failed: 0, unsent: 0 },
  lastSyncAt: null,
};

/** Mirrors the active account's in-memory data. Thunks write to the account, never to this slice. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    mirrorAccount: {
      prepare: (account) => {
        const session = account?.session.get();
        const snapshot = session
          ? {
              session,
              endReason: null,
              configurations: account.configurations.getAll(),
              forms: account.forms.get(),
              retainedInputs: account.retainedInputs.get(),
              listedUnits: account.listedUnits.get(),
              downloads: account.downloads.get(),
              queueRows: account.queue.listRows(),
              queueCounts: account.queue.getCounts(),
              lastSyncAt: account.syncState.get().lastSyncAt,
            }
          : { ...SIGNED_OUT_STATE, endReason: account?.endReason.get() ?? null };
        // Immer does not traverse a frozen object, and this one holds thousands of rows.
        return { payload: Object.freeze(snapshot) };
      },
      reducer: (state, { payload }) => payload,
    },
  },
});

export const { mirrorAccount } = accountSlice.actions;
