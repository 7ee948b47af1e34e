import { AppError } from '../domain';
import { createMutex, forEachChunk } from './scheduling';
import { awaitStorage } from './storageErrors';

/**
 * @typedef {object} WriteBatch Changes that are stored together or not at all.
 * @property {(name: string, value: unknown) => void} put
 * @property {(name: string) => void} remove
 * @property {(callback: () => void) => void} onCommit Updates in-memory state after the write.
 */

/** @typedef {ReturnType<typeof createEncryptedStore>} EncryptedStore */

/** What a read returns for a row that cannot be decrypted. */
export const CORRUPT = Symbol('corrupt');

// Android cannot read a row over 2 MB, and SQLite limits the number of bound parameters.
const MAX_PART_LENGTH = 400_000;
const MAX_KEYS_PER_CALL = 500;
// Base64 has no "#". A long row holds "#<part count>", and its parts have the keys "<key>#<index>".
const PART_MARKER = '#';
// Only setMany is atomic, so a batch blanks a removed row and deletes it afterwards.
const TOMBSTONE = '';

const splitRow = (key, ciphertext) => {
  const partCount = Math.ceil(ciphertext.length / MAX_PART_LENGTH);
  if (partCount === 1) return { [key]: ciphertext };
  const entries = { [key]: PART_MARKER + partCount };
  for (let index = 0; index < partCount; index += 1) {
    const start = index * MAX_PART_LENGTH;
    entries[key + PART_MARKER + index] = ciphertext.slice(start, start + MAX_PART_LENGTH);
  }
  return entries;
};

/**
 * Creates a store of encrypted JSON rows whose keys start with `keyPrefix`.
 * @param {{ storage: import('../context/services').KeyValueStorage, keyPrefix: string,
 *   cipher: ReturnType<typeof import('./cipher').createCipher> }} parameters
 */
export const createEncryptedStore = ({ storage, keyPrefix, cipher }) => {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  const runExclusively = createMutex();
  const listeners = new Set();
  let isClosed = false;

  const joinParts = async (key, header) => {
    let ciphertext = '';
    for (let index = 0; index < Number(header.slice(1)); index += 1) {
      const part = await awaitStorage(storage.getItem(key + PART_MARKER + index));
      if (part === null) break;
      ciphertext += part;
    }
    return ciphertext;
  };

  const decodeRow = async (key, text) => {
    if (text === null || text === TOMBSTONE) return null;
    const bytes = cipher.decrypt(key, text[0] === PART_MARKER ? await joinParts(key, text) : text);
    return bytes ? JSON.parse(decoder.decode(bytes)) : CORRUPT;
  };

  const readMany = async (names) => {
    const values = [];
    await forEachChunk(names, MAX_KEYS_PER_CALL, async (chunk) => {
      const keys = chunk.map((name) => keyPrefix + name);
      const texts = await awaitStorage(storage.getMany(keys));
      for (const key of keys) values.push(await decodeRow(key, texts[key]));
    });
    return values;
  };

  const listKeys = async (namePrefix) => {
    const prefix = keyPrefix + namePrefix;
    return (await awaitStorage(storage.getAllKeys())).filter((key) => key.startsWith(prefix));
  };

  const removeKeys = (keys) =>
    forEachChunk(keys, MAX_KEYS_PER_CALL, (chunk) => awaitStorage(storage.removeMany(chunk)));

  const commitBatch = async (stageChanges) => {
    if (isClosed) throw new AppError('signedOut');
    const entries = {};
    const callbacks = [];
    const result = await stageChanges({
      put: (name, value) => {
        const key = keyPrefix + name;
        const ciphertext = cipher.encrypt(key, encoder.encode(JSON.stringify(value)));
        Object.assign(entries, splitRow(key, ciphertext));
      },
      remove: (name) => {
        entries[keyPrefix + name] = TOMBSTONE;
      },
      onCommit: (callback) => callbacks.push(callback),
    });

    const keys = Object.keys(entries);
    if (keys.length > 0) await awaitStorage(storage.setMany(entries));
    callbacks.forEach((callback) => callback());
    if (callbacks.length > 0) listeners.forEach((listener) => listener());
    // A tombstone that stays behind reads as an absent row.
    await removeKeys(keys.filter((key) => entries[key] === TOMBSTONE)).catch(() => {});
    return result;
  };

  return {
    /** Resolves to each row's value, null if it is absent, or CORRUPT. */
    readMany,
    read: async (name) => (await readMany([name]))[0],
    listNames: async () =>
      (await listKeys(''))
        .filter((key) => !key.includes(PART_MARKER))
        .map((key) => key.slice(keyPrefix.length)),
    /**
     * Runs `stageChanges` while no other write runs, then commits its changes atomically.
     * @template Result
     * @param {(batch: WriteBatch) => Promise<Result> | Result} stageChanges
     * @returns {Promise<Result>}
     */
    write: (stageChanges) => runExclusively(() => commitBatch(stageChanges)),
    /**
     * Removes rows by prefix, not atomically. It needs no free space.
     * @param {string} namePrefix
     */
    removeAll: (namePrefix) => runExclusively(async () => removeKeys(await listKeys(namePrefix))),
    /**
     * Registers a listener for changes of in-memory state.
     * @param {() => void} listener
     */
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /**
     * Runs `beforeClose` while no write runs and, unless it throws, rejects every later write.
     * @param {() => Promise<void>} beforeClose
     */
    close: (beforeClose) =>
      runExclusively(async () => {
        await beforeClose();
        isClosed = true;
      }),
  };
};
