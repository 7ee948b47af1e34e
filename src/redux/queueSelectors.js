import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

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
  [selectSavedRows],
  (rows) => {
    const sent = rows.filter(({ syncState }) => syncState === 'sent').length;
    const failed = rows.filter(({ syncState }) => syncState === 'failed').length;
    return { pending: rows.length - sent - failed, sent, failed, unsent: rows.length - sent };
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
