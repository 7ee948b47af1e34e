import { clearDashboards } from '../db/dashboardRepository';
import { AppError, DAY_MS } from '../domain';

/** @typedef {import('../db/account').Account} Account */
/** @typedef {import('../context/services').Services} Services */

const SESSION_DURATION_MS = 14 * DAY_MS;

/**
 * Returns the API client that authenticates with one of an account's tokens.
 * @param {Services} services
 * @param {Account} account
 * @param {'token' | 'uploadToken'} tokenName
 * @returns {import('../api').Api}
 */
export const createAccountApi = (services, account, tokenName) =>
  services.createApi({
    getBaseUrl: () => account.serverUrl,
    getToken: () => account.getTokens()[tokenName] ?? null,
  });

/**
 * Tells whether the sign-in that `session` belongs to is still in effect.
 * @param {Account} account
 * @param {import('../db/account').Session} session
 */
export const isSessionCurrent = (account, session) =>
  account.session.get()?.deviceNumber === session.deviceNumber;

// The later clock counts, so that correcting a device clock that is behind ends no session.
const computeExpiry = (services, serverTime) =>
  Math.max(services.clock.now(), Date.parse(serverTime)) + SESSION_DURATION_MS;

/**
 * Signs in and makes the user's account the active one.
 * @param {Services} services
 * @param {import('../db/device').Device} device
 * @param {{ username: string, password: string }} credentials
 */
export const startSession = async (services, device, { username, password }) => {
  const serverUrl = device.getServerUrl();
  const { token, uploadToken, user, configurations, deviceNumber, serverTime } = await services
    .createApi({ getBaseUrl: () => serverUrl, getToken: () => null })
    .login({ username: username.trim(), password, deviceName: services.deviceInfo.deviceName });

  const account = await device.activateAccount(serverUrl, user.id);
  await account.store.write(async (batch) => {
    await account.setTokens({ token, uploadToken });
    configurations.forEach((configuration) => account.configurations.add(batch, configuration));
    account.endReason.set(batch, null);
    account.session.set(batch, {
      user,
      projects: configurations.map(({ project }) => project),
      deviceNumber,
      unitCounter: 0,
      expiresAt: computeExpiry(services, serverTime),
      projectId: null,
      locationId: null,
    });
  });
};

/**
 * Clears the session and the cached reads. The queue, the forms and the upload token stay.
 * @param {Account} account
 * @param {'expired' | 'revoked' | 'inactive'} reason
 */
const endSession = async (account, reason) => {
  // Removals come first, because they free the space that the write needs.
  await clearDashboards(account.store);
  await account.store.write(async (batch) => {
    await account.setTokens({ uploadToken: account.getTokens().uploadToken });
    account.session.set(batch, null);
    account.endReason.set(batch, reason);
    account.downloads.set(batch, {});
    account.listedUnits.set(batch, {});
  });
  await account.units.clear();
};

/**
 * Ends the session if it is 14 days old or has lost its token.
 * @param {Account} account
 * @param {number} now
 */
export const endExpiredSession = async (account, now) => {
  const session = account.session.get();
  if (session && (now >= session.expiresAt || !account.getTokens().token)) {
    await endSession(account, 'expired');
  }
};

/**
 * Calls an operation with the session token, and ends the session if the server refuses the user.
 * @param {Services} services
 * @param {Account} account
 * @param {{ operation: string, parameters?: object, timeoutMs?: number }} request
 */
export const callWithSession = async (services, account, { operation, parameters, timeoutMs }) => {
  const session = account?.session.get();
  if (!session) throw new AppError('signedOut');
  try {
    return await createAccountApi(services, account, 'token')[operation](parameters, { timeoutMs });
  } catch (error) {
    const isInactive = error.code === 'inactive';
    if ((error.status === 401 || isInactive) && isSessionCurrent(account, session)) {
      await endSession(account, isInactive ? 'inactive' : 'revoked');
    }
    throw error;
  }
};

/**
 * Downloads one version of a project's configuration.
 * @param {Services} services
 * @param {Account} account
 * @param {{ projectId: string, configVersion: number }} version
 */
export const fetchConfiguration = (services, account, { projectId, configVersion }) =>
  callWithSession(services, account, {
    operation: 'getConfigVersion',
    parameters: { project: projectId, version: configVersion },
  });

const describeAccess = ({ user }) => JSON.stringify([user.role, user.memberships]);

/**
 * Renews the tokens, and updates the user, the projects and each configuration that changed.
 * @param {Services} services
 * @param {Account} account
 * @returns {Promise<{ hasChanged: boolean }>}
 */
export const refreshSession = async (services, account) => {
  const session = account.session.get();
  const response = await callWithSession(services, account, { operation: 'getConfig' });
  const { token, uploadToken, user, projects, serverTime } = response;
  const newConfigurations = await Promise.all(
    projects
      .filter(({ id, configVersion }) => !account.configurations.find(id, configVersion))
      .map(({ id, configVersion }) =>
        fetchConfiguration(services, account, { projectId: id, configVersion }),
      ),
  );

  const hasAccessChanged = describeAccess(session) !== describeAccess(response);
  if (hasAccessChanged) await clearDashboards(account.store);
  await account.store.write(async (batch) => {
    if (!isSessionCurrent(account, session)) throw new AppError('signedOut');
    await account.setTokens({ token, uploadToken });
    newConfigurations.forEach((configuration) => account.configurations.add(batch, configuration));
    const expiresAt = computeExpiry(services, serverTime);
    account.session.set(batch, { ...account.session.get(), user, projects, expiresAt });
  });
  return { hasChanged: hasAccessChanged || newConfigurations.length > 0 };
};
