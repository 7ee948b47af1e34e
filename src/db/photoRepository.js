import { fromByteArray, toByteArray } from 'base64-js';

import { CORRUPT } from './encryptedStore';
import { awaitStorage } from './storageErrors';

/**
 * @typedef {import('../domain/form').Photo & { referenceCount: number,
 *   uploadState: 'pending' | 'uploaded' | 'failed', remoteHandle: string | null }} PhotoRecord
 */

const RECORD_PREFIX = 'photos/';
const THUMBNAIL_SUFFIX = '.thumbnail';

export const NOT_UPLOADED_STATE = { uploadState: 'pending', remoteHandle: null };

/**
 * Creates the repository of encrypted photo files. A photo has a record while at least one queue
 * item references it; before that, only its form knows it.
 * @param {{ store: import('./encryptedStore').EncryptedStore, directory: string,
 *   files: import('../context/services').Files,
 *   cipher: ReturnType<typeof import('./cipher').createCipher> }} parameters
 */
export const createPhotoRepository = ({ store, directory, files, cipher }) => {
  const getFileName = (id, isThumbnail) =>
    `${directory}/${id}${isThumbnail ? THUMBNAIL_SUFFIX : ''}`;

  const readRecords = async (ids) =>
    (await store.readMany(ids.map((id) => RECORD_PREFIX + id))).map((record) =>
      record === CORRUPT ? null : record,
    );

  return {
    writeFile: (id, jpegBase64, { isThumbnail = false } = {}) => {
      const name = getFileName(id, isThumbnail);
      return awaitStorage(files.writeFile(name, cipher.encrypt(name, toByteArray(jpegBase64))));
    },
    /**
     * Resolves to the JPEG as base64, or null if the file is absent or corrupt.
     * @param {string} id
     * @param {{ isThumbnail?: boolean }} [options]
     */
    readFile: async (id, { isThumbnail = false } = {}) => {
      const name = getFileName(id, isThumbnail);
      const ciphertext = await awaitStorage(files.readFile(name));
      const bytes = ciphertext && cipher.decrypt(name, ciphertext);
      return bytes ? fromByteArray(bytes) : null;
    },
    deleteFiles: async (id) => {
      await awaitStorage(files.deletePath(getFileName(id, true)));
      await awaitStorage(files.deletePath(getFileName(id, false)));
    },
    /** Resolves to the IDs of the photos that have a file and no record. */
    listUnrecordedIds: async () => {
      const fileNames = await awaitStorage(files.listFiles(directory));
      const rowNames = new Set(await store.listNames());
      const ids = new Set(fileNames.map((name) => name.replace(THUMBNAIL_SUFFIX, '')));
      return [...ids].filter((id) => !rowNames.has(RECORD_PREFIX + id));
    },
    /**
     * Resolves to those of `ids` that have no record. A corrupt record counts as one, because an
     * unknown number of items may still reference its photo.
     * @param {string[]} ids
     */
    filterUnrecordedIds: async (ids) => {
      const records = await store.readMany(ids.map((id) => RECORD_PREFIX + id));
      return ids.filter((id, index) => records[index] === null);
    },

    /** Resolves to each photo's record, or null where it has no readable one. */
    readRecords,
    /**
     * Stages the one change of reference counts that a batch may hold.
     * @param {import('./encryptedStore').WriteBatch} batch
     * @param {{ addedIds?: string[], removedIds?: string[],
     *   photos?: import('../domain/form').Photo[] }} change An ID occurs once per referencing item;
     *   `photos` describes the added ones.
     */
    changeReferences: async (batch, { addedIds = [], removedIds = [], photos = [] }) => {
      const deltas = new Map();
      addedIds.forEach((id) => deltas.set(id, (deltas.get(id) ?? 0) + 1));
      removedIds.forEach((id) => deltas.set(id, (deltas.get(id) ?? 0) - 1));
      const records = await readRecords([...deltas.keys()]);

      [...deltas].forEach(([id, delta], index) => {
        const record = records[index] ?? {
          ...photos.find((photo) => photo.id === id),
          ...NOT_UPLOADED_STATE,
          referenceCount: 0,
        };
        const referenceCount = record.referenceCount + delta;
        if (referenceCount > 0) batch.put(RECORD_PREFIX + id, { ...record, referenceCount });
        else if (records[index]) batch.remove(RECORD_PREFIX + id);
      });
    },
    setUploadState: async (batch, ids, state) => {
      for (const record of await readRecords([...new Set(ids)])) {
        if (record) batch.put(RECORD_PREFIX + record.id, { ...record, ...state });
      }
    },
  };
};
