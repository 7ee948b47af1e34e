import { findById } from '../../../src/domain';
import { createServerError } from './errors';

const PAGE_SIZE = 50;

/**
 * Returns the page of `items` that starts at `cursor`.
 * @param {object[]} items
 * @param {string} [cursor]
 */
export const getPage = (items, cursor = '0') => {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
};

/**
 * Returns `value`, or throws the server's 404 if it is absent.
 * @param {object | null | undefined} value
 */
export const requireFound = (value) => {
  if (!value) throw createServerError(404, 'notFound');
  return value;
};

/**
 * Keeps the items of `project`, or of all the user's projects without one.
 * @param {Iterable<{ projectId: string }>} items
 * @param {{ project?: string }} parameters
 * @param {{ user: object }} context
 */
export const selectInScope = (items, { project }, { user }) =>
  [...items].filter(
    ({ projectId }) => user.projectIds.includes(projectId) && projectId === (project ?? projectId),
  );

/**
 * Lists the current state of the units in scope.
 * @param {{ project?: string }} parameters
 * @param {{ server: object, user: object }} context
 */
export const listUnits = (parameters, context) => {
  const changes = selectInScope(context.server.unitChanges, parameters, context);
  return [...new Map(changes.map((unit) => [unit.id, unit])).values()];
};

/**
 * Adds to a stored transaction what the server returns with it.
 * @param {object} transaction
 * @param {object} server
 */
export const toTransactionDetail = (transaction, server) => ({
  effectiveAt: transaction.capturedAt,
  receivedAt: transaction.capturedAt,
  userName: findById(server.users, transaction.userId).displayName,
  quantityUnit: 't',
  isLateEntry: false,
  isVoided: false,
  corrections: [],
  ...transaction,
});

/**
 * Lists the anomalies in scope that match the filters, newest first.
 * @param {object} parameters
 * @param {{ server: object, user: object }} context
 */
export const listMatchingAnomalies = (
  { location, severity, status, group, ...parameters },
  context,
) => {
  if (context.user.role === 'operator') throw createServerError(403, 'forbidden');
  const filters = Object.entries({ locationId: location, severity, status, groupKey: group });
  return selectInScope(context.server.anomalies, parameters, context)
    .filter((anomaly) => filters.every(([key, value]) => !value || anomaly[key] === value))
    .sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
};
