import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getConfigurationKey } from '../db/configurationRepository';
import { DAY_MS, findById, isAssignedTo } from '../domain';

const EXPIRY_WARNING_DAYS = 3;

// Every sync replaces the session object; these options keep equal lists identical.
export const STABLE_LIST_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

const selectSession = (state) => state.account.session;
const selectDocuments = (state) => state.account.configurations;

/**
 * Selects the signed-in user, or null.
 * @param {object} state
 */
export const selectUser = (state) => selectSession(state)?.user ?? null;

/**
 * Selects whether the user is a supervisor or an administrator.
 * @param {object} state
 */
export const selectIsSupervisor = (state) =>
  ['supervisor', 'admin'].includes(selectUser(state)?.role);

/**
 * Selects why the last session ended without a sign-out: `expired`, `revoked`, `inactive` or null.
 * @param {object} state
 */
export const selectSessionEndReason = (state) => state.account.endReason;

/**
 * Selects the days until the session expires if they are few enough for a warning, else null.
 * @param {object} state
 */
export const selectSessionDaysLeft = (state) => {
  const session = selectSession(state);
  if (!session) return null;
  const daysLeft = Math.ceil((session.expiresAt - state.app.checkedAt) / DAY_MS);
  return daysLeft <= EXPIRY_WARNING_DAYS ? Math.max(daysLeft, 1) : null;
};

/**
 * Selects the current configuration of one of the user's projects, or null.
 * @param {object} state
 * @param {string | null} projectId
 */
const selectProjectConfiguration = (state, projectId) => {
  const project = findById(selectSession(state)?.projects ?? [], projectId);
  return selectDocuments(state)[getConfigurationKey(projectId, project?.configVersion)] ?? null;
};

/**
 * Selects one version of a configuration if the device has it, else the current one.
 * @param {object} state
 * @param {string} projectId
 * @param {number} configVersion
 */
export const selectConfigurationVersion = (state, projectId, configVersion) =>
  selectDocuments(state)[getConfigurationKey(projectId, configVersion)] ??
  selectProjectConfiguration(state, projectId);

/** Selects the user's active projects. */
export const selectProjects = createSelector(
  [(state) => selectSession(state)?.projects, selectDocuments],
  (projects, documents) =>
    (projects ?? [])
      .map(({ id, configVersion }) => documents[getConfigurationKey(id, configVersion)]?.project)
      .filter((project) => project?.active),
  STABLE_LIST_OPTIONS,
);

/** Selects the active locations of a project to which the user is assigned. */
export const selectAvailableLocations = createSelector(
  [selectProjectConfiguration, selectUser],
  (configuration, user) =>
    configuration?.locations.filter(
      ({ id, active }) =>
        active && isAssignedTo(user, { projectId: configuration.project.id, locationId: id }),
    ) ?? [],
  STABLE_LIST_OPTIONS,
);

/**
 * Selects the chosen project, or null if none is chosen or it is no longer available.
 * @param {object} state
 */
export const selectProject = (state) =>
  findById(selectProjects(state), selectSession(state)?.projectId);

/**
 * Selects the current configuration of the chosen project, or null.
 * @param {object} state
 */
export const selectConfiguration = (state) =>
  selectProjectConfiguration(state, selectProject(state)?.id);

/** Selects the chosen location, or null if none is chosen or it is no longer available. */
export const selectLocation = createSelector(
  [
    (state) => selectAvailableLocations(state, selectProject(state)?.id),
    (state) => selectSession(state)?.locationId,
  ],
  (locations, locationId) => findById(locations, locationId),
);
