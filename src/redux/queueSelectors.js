import { createSelector } from '@reduxjs/toolkit';

const selectSavedRows = (state) => state.account.queueRows;

const getStateGroup = ({ syncState }) => (syncState === 'sending' ? 'pending' : syncState);

const selectSortedRows = createSelector([selectSavedRows], (rows) =>
  [...rows].reverse().sort((a, b) => b.capturedMs - a.capturedMs),
);

/** Selects the queue's rows, newest first, optionally only the `pending`, `sent` or `failed` ones. */
export const selectQueueRows = createSelector(
  [selectSortedRows, (state, filter) => filter],
  (rows, filter) => (filter ? rows.filter((row) => getStateGroup(row) === filter) : rows),
);

/** Selects the row with the given ID, or null. */
export const selectQueueRow = createSelector(
  [selectSavedRows, (state, id) => id],
  (rows, id) => rows.find((row) => row.id === id) ?? null,
);

/** Selects `{ pending, sent, failed, unsent }`. */
export const selectQueueCounts = createSelector(
  ['pending', 'sent', 'failed', 'unsent'].map((name) => (state) => state.account.queueCounts[name]),
  (pending, sent, failed, unsent) => ({ pending, sent, failed, unsent }),
);
