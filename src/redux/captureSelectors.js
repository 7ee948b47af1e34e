import { createSelector } from '@reduxjs/toolkit';

import { findById, isOverlaid } from '../domain';
import {
  selectConfiguration,
  selectLocation,
  selectProject,
  STABLE_LIST_OPTIONS,
} from './sessionSelectors';

const NO_UNITS = [];

const selectProjectId = (state) => selectProject(state)?.id;
const selectListedUnits = (state) => state.account.listedUnits[selectProjectId(state)] ?? NO_UNITS;

/** Selects the stored forms of the chosen project, oldest first. */
export const selectForms = createSelector(
  [(state) => state.account.forms, selectProjectId],
  (forms, projectId) => forms.filter((form) => form.projectId === projectId),
  STABLE_LIST_OPTIONS,
);

/**
 * Selects the inputs of a type's `retainValue` fields at its last save, or null.
 * @param {object} state
 * @param {string} txTypeId
 */
export const selectRetainedInputs = (state, txTypeId) =>
  state.account.retainedInputs[txTypeId] ?? null;

/** Selects the units on their way to the chosen location, oldest first. */
export const selectIncomingUnits = createSelector(
  [
    selectListedUnits,
    selectLocation,
    selectConfiguration,
    (state) => state.account.queueRows,
    (state) => state.account.downloads[selectProjectId(state)]?.coveredSequence ?? 0,
  ],
  (units, location, configuration, rows, coveredSequence) => {
    const incomingUnits = units.filter(
      (unit) => location && unit.destinationLocationId === location.id,
    );
    if (incomingUnits.length === 0) return NO_UNITS;
    const incomingIds = new Set(incomingUnits.map(({ id }) => id));
    const isArrival = (row) =>
      row.locationId === location.id &&
      isOverlaid(row, coveredSequence) &&
      findById(configuration.txTypes, row.txTypeId)?.nextStatus;
    const arrivedIds = new Set(
      rows
        .filter((row) => incomingIds.has(row.unitId) && isArrival(row))
        .map(({ unitId }) => unitId),
    );
    return incomingUnits
      .filter(({ id }) => !arrivedIds.has(id))
      .sort((a, b) => Date.parse(a.statusSince) - Date.parse(b.statusSince));
  },
  STABLE_LIST_OPTIONS,
);

/** Selects the stockpiles of the chosen project that the server knows, by ID. */
export const selectStockpiles = createSelector([selectListedUnits], (units) =>
  units.filter(({ balance }) => typeof balance === 'number').sort((a, b) => (a.id < b.id ? -1 : 1)),
);
