import { getLocalDate } from './dateRange';
import { HOUR_MS } from './time';

/** @typedef {import('./configuration').Configuration} Configuration */

/**
 * Tells whether any dispatch of the project names a destination.
 * @param {Configuration} configuration
 */
export const usesDestinations = ({ txTypes }) => txTypes.some((txType) => txType.destinationMode);

/**
 * Tells whether `user` may work at a location.
 * @param {import('../api/schema').components['schemas']['User']} user
 * @param {{ projectId: string, locationId: string }} location
 */
export const isAssignedTo = (user, { projectId, locationId }) =>
  user.memberships.some(
    (membership) =>
      membership.projectId === projectId &&
      (membership.hasAllLocations || membership.locationIds.includes(locationId)),
  );

/**
 * Tells whether to offer `user` the correction of a transaction. The server decides.
 * @param {{ user: object, project: object, transaction: object, now: number }} parameters
 *   `transaction` is as the server returned it.
 */
export const canCorrectTransaction = ({ user, project, transaction, now }) => {
  if (!project.allowCorrections || transaction.isVoided) return false;
  if (user.role !== 'operator' && isAssignedTo(user, transaction)) return true;
  return (
    transaction.userId === user.id &&
    getLocalDate(transaction.effectiveAt, project.timeZone) === getLocalDate(now, project.timeZone)
  );
};

/**
 * Tells whether a unit has had its status for longer than a `maxGapHours` rule allows.
 * @param {Configuration} configuration
 * @param {{ status: string, statusSince: string }} unit
 * @param {number} now Epoch milliseconds.
 */
export const isOverdue = ({ rules }, { status, statusSince }, now) =>
  rules.some(
    ({ kind, params }) =>
      kind === 'maxGapHours' &&
      params.statuses.includes(status) &&
      now - Date.parse(statusSince) > params.maxHours * HOUR_MS,
  );
