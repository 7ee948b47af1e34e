import { AppError } from '../domain';
import { openCachedRow } from './cachedRow';
import { createCipher, generateKey } from './cipher';
import { openConfigurationRepository } from './configurationRepository';
import { createEncryptedStore } from './encryptedStore';
import { createPhotoRepository } from './photoRepository';
import { openQueueRepository } from './queueRepository';
import { awaitStorage } from './storageErrors';
import { createUnitRepository } from './unitRepository';

/** @typedef {NonNullable<Awaited<ReturnType<typeof openAccount>>>} Account */

/**
 * @typedef {object} Session
 * @property {import('../api/schema').components['schemas']['User']} user
 * @property {import('../api/schema').components['schemas']['Project'][]} projects
 * @property {number} deviceNumber Also identifies this sign-in.
 * @property {number} unitCounter The counter of the last generated unit ID.
 * @property {number} expiresAt Epoch milliseconds.
 * @property {string | null} projectId
 * @property {string | null} locationId
 */

const CACHED_ROW_DEFAULTS = {
  session: null,
  endReason: null,
  forms: [],
  retainedInputs: {},
  tickets: [],
  // By project: the units that are on their way, and the stockpiles.
  listedUnits: {},
  // By project: `{ cursor, coveredSequence }` of the unit status download.
  downloads: {},
};

// If the row is corrupt, the sequence must still continue after that of every sent item.
const deriveSyncState = (rows) => ({
  sentSequence: rows.reduce((highest, row) => Math.max(highest, row.sentSequence), 0),
  verifiedSequence: 0,
  lastSyncAt: null,
});

/**
 * Opens the local data of one user on one server.
 * @param {import('../context/services').Services} services
 * @param {{ id: string, serverUrl: string }} descriptor
 * @param {{ createsKey: boolean }} options Without `createsKey`, an account that has no key
 *   resolves to null. A keychain error always rejects.
 */
export const openAccount = async (
  { storage, keychain, files },
  { id, serverUrl },
  { createsKey },
) => {
  const keyService = `lodeline.${id}.key`;
  const tokensService = `lodeline.${id}.tokens`;
  const directory = `photos/${id}`;

  let key = await awaitStorage(keychain.getSecret(keyService));
  if (key === null) {
    if (!createsKey) return null;
    key = generateKey();
    await awaitStorage(keychain.setSecret(keyService, key));
  }
  let tokens = JSON.parse(await awaitStorage(keychain.getSecret(tokensService))) ?? {};

  const cipher = createCipher(key);
  const store = createEncryptedStore({ storage, cipher, keyPrefix: `${id}/` });
  const rowNames = await store.listNames();
  const queue = await openQueueRepository(store, rowNames);
  const defaultValues = { ...CACHED_ROW_DEFAULTS, syncState: deriveSyncState(queue.listRows()) };
  const cachedRows = await Promise.all(
    Object.entries(defaultValues).map(async ([name, defaultValue]) => [
      name,
      await openCachedRow(store, name, defaultValue),
    ]),
  );

  return {
    id,
    serverUrl,
    store,
    ...Object.fromEntries(cachedRows),
    configurations: await openConfigurationRepository(store, rowNames),
    queue,
    photos: createPhotoRepository({ store, directory, files, cipher }),
    units: createUnitRepository(store),
    /** By form ID: the result of its save, or null if it was discarded. */
    closedForms: new Map(),
    /** @returns {{ token?: string, uploadToken?: string }} The stored tokens. */
    getTokens: () => tokens,
    /**
     * Call it within `store.write`, which a wiped account rejects.
     * @param {{ token?: string, uploadToken?: string }} newTokens
     */
    setTokens: async (newTokens) => {
      await awaitStorage(keychain.setSecret(tokensService, JSON.stringify(newTokens)));
      tokens = newTokens;
    },
    /**
     * Deletes the tokens first, so that an interrupted wipe leaves the user signed out.
     * @param {number} discardCount
     * @throws {AppError} `unsentItems` if the queue holds more than `discardCount` unsent items.
     */
    wipe: async (discardCount) => {
      await store.close(async () => {
        if (queue.getCounts().unsent > discardCount) throw new AppError('unsentItems');
        await awaitStorage(keychain.deleteSecret(tokensService));
        tokens = {};
      });
      await store.removeAll('');
      await awaitStorage(files.deletePath(directory));
      await awaitStorage(keychain.deleteSecret(keyService));
    },
  };
};
