import { CORRUPT } from './encryptedStore';

const ROW_PREFIX = 'dashboards/';

/**
 * Resolves to the last dashboard fetched for a project, or null.
 * @param {import('./encryptedStore').EncryptedStore} store
 * @param {string} projectId
 */
export const readDashboard = async (store, projectId) => {
  const dashboard = await store.read(ROW_PREFIX + projectId);
  return dashboard === CORRUPT ? null : dashboard;
};

/**
 * Stores a project's dashboard for offline use.
 * @param {import('./encryptedStore').EncryptedStore} store
 * @param {string} projectId
 * @param {object} dashboard
 */
export const writeDashboard = (store, projectId, dashboard) =>
  store.write((batch) => batch.put(ROW_PREFIX + projectId, dashboard));

/**
 * Removes every stored dashboard.
 * @param {import('./encryptedStore').EncryptedStore} store
 */
export const clearDashboards = (store) => store.removeAll(ROW_PREFIX);
