import { AppError } from '../domain';
import { fetchConfiguration, refreshSession, startSession } from '../sync/session';
import { SERVER_TAGS, serverApi } from './serverApi';

/**
 * Signs in. Throws `inactive`, `invalidCredentials`, `rateLimited`, `offline` or `serverError`.
 * @param {{ username: string, password: string }} credentials
 */
export const signIn =
  (credentials) =>
  async (dispatch, getState, { services, app }) => {
    await startSession(services, app.device, credentials);
    app.runtime.watchActiveAccount();
    await app.runtime.requestSync();
  };

/**
 * Wipes the user's local data. Throws `unsentItems` if that discards more than `discardCount` items.
 * @param {{ discardCount?: number }} [confirmation]
 */
export const signOut =
  ({ discardCount } = {}) =>
  async (dispatch, getState, { services, app, getAccount }) => {
    const account = getAccount();
    const { token } = account.getTokens();
    try {
      await app.device.removeAccount(account, { discardCount });
    } finally {
      app.runtime.watchActiveAccount();
    }
    // Signing out works offline; the server's session then ends when its tokens expire.
    services
      .createApi({ getBaseUrl: () => account.serverUrl, getToken: () => token })
      .logout()
      .catch(() => {});
    await services.files.clearTemporaryFiles();
  };

/** Fetches the user, their projects and changed configurations. Resolves to `{ hasChanged }`. */
export const refreshConfiguration =
  () =>
  async (dispatch, getState, { services, getAccount }) => {
    const result = await refreshSession(services, getAccount());
    if (result.hasChanged) dispatch(serverApi.util.invalidateTags(SERVER_TAGS));
    return result;
  };

/**
 * Downloads an earlier configuration version, for its labels. A failure leaves the current ones.
 * @param {{ projectId: string, configVersion: number }} version
 */
export const loadConfigurationVersion =
  (version) =>
  async (dispatch, getState, { services, getAccount }) => {
    try {
      const account = getAccount();
      if (account.configurations.find(version.projectId, version.configVersion)) return;
      const configuration = await fetchConfiguration(services, account, version);
      await account.store.write((batch) => account.configurations.add(batch, configuration));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  };

/**
 * Stores where the user works.
 * @param {{ projectId: string, locationId: string }} choice
 */
export const chooseLocation =
  ({ projectId, locationId }) =>
  async (dispatch, getState, { getAccount }) =>
    getAccount().session.update((session) => session && { ...session, projectId, locationId });
