import { v5 as createNamedId } from 'uuid';

import { AppError } from '../domain';
import { openAccount } from './account';
import { createMutex } from './scheduling';
import { awaitStorage } from './storageErrors';

/** @typedef {Awaited<ReturnType<typeof openDevice>>} Device */

const FORMAT_VERSION = 1;
// The one plaintext row. It holds nothing about a user but a hashed ID.
const DEVICE_KEY = 'device';

export const DEFAULT_SETTINGS = { language: null, photoQuality: 'medium' };

/**
 * Opens the device's settings and its accounts, of which at most one is active.
 * @param {import('../context/services').Services} services
 * @throws {AppError} `storageFailed`, or `newerFormat` if a later release wrote the data.
 */
export const openDevice = async (services) => {
  const { storage, buildSettings } = services;
  const runExclusively = createMutex();
  const openAccounts = new Map();
  let record = JSON.parse(await awaitStorage(storage.getItem(DEVICE_KEY))) ?? {
    formatVersion: FORMAT_VERSION,
    serverUrl: null,
    settings: DEFAULT_SETTINGS,
    accounts: [],
    activeAccountId: null,
  };
  if (record.formatVersion > FORMAT_VERSION) throw new AppError('newerFormat');

  const writeRecord = async (changes) => {
    const newRecord = { ...record, ...changes };
    await awaitStorage(storage.setMany({ [DEVICE_KEY]: JSON.stringify(newRecord) }));
    record = newRecord;
  };

  const openOnce = async (descriptor, { createsKey = false } = {}) => {
    if (!openAccounts.get(descriptor.id)) {
      openAccounts.set(descriptor.id, await openAccount(services, descriptor, { createsKey }));
    }
    return openAccounts.get(descriptor.id);
  };

  const listOtherDescriptors = (accountId) => record.accounts.filter(({ id }) => id !== accountId);

  const activeDescriptor = record.accounts.find(({ id }) => id === record.activeAccountId);
  if (activeDescriptor) await openOnce(activeDescriptor);

  return {
    getServerUrl: () => record.serverUrl ?? buildSettings.defaultServerUrl,
    setServerUrl: (serverUrl) => runExclusively(() => writeRecord({ serverUrl })),
    getSettings: () => record.settings,
    updateSettings: (changes) =>
      runExclusively(() => writeRecord({ settings: { ...record.settings, ...changes } })),
    /** @returns {import('./account').Account | null} The account of the latest sign-in. */
    getActiveAccount: () => openAccounts.get(record.activeAccountId) ?? null,
    /** Resolves to the accounts of earlier users. An unreadable one is tried again next time. */
    openOtherAccounts: () =>
      runExclusively(async () => {
        const descriptors = listOtherDescriptors(record.activeAccountId);
        const accounts = await Promise.all(
          descriptors.map((item) => openOnce(item).catch(() => null)),
        );
        return accounts.filter(Boolean);
      }),
    activateAccount: (serverUrl, userId) =>
      runExclusively(async () => {
        const id = createNamedId(`${serverUrl}/users/${userId}`, createNamedId.URL);
        const account = await openOnce({ id, serverUrl }, { createsKey: true });
        const accounts = [...listOtherDescriptors(id), { id, serverUrl }];
        await writeRecord({ accounts, activeAccountId: id });
        return account;
      }),
    /**
     * Deletes an account's data and secrets.
     * @param {import('./account').Account} account
     * @param {{ unlessActive?: boolean, discardCount?: number }} [options] See `Account.wipe`.
     */
    removeAccount: (account, { unlessActive = false, discardCount = 0 } = {}) =>
      runExclusively(async () => {
        const isActive = account.id === record.activeAccountId;
        if (isActive && unlessActive) return;
        await account.wipe(discardCount);
        openAccounts.delete(account.id);
        await writeRecord({
          accounts: listOtherDescriptors(account.id),
          activeAccountId: isActive ? null : record.activeAccountId,
        });
      }),
  };
};
