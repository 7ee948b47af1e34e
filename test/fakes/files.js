import { bytesToHex } from '@noble/ciphers/utils.js';
import { toByteArray } from 'base64-js';

/**
 * Creates a file system that keeps documents in `storage` and temporary files in `temporaryFiles`.
 * @param {import('../../src/context/services').KeyValueStorage} storage
 * @param {Map<string, { base64: string }>} temporaryFiles
 * @returns {import('../../src/context/services').Files}
 */
export const createFakeFiles = (storage, temporaryFiles) => {
  const listDescendants = async (directory) =>
    (await storage.getAllKeys()).filter((name) => name.startsWith(`${directory}/`));

  const readTemporaryFile = async (uri) => {
    if (!temporaryFiles.has(uri)) throw new Error(`temporary file ${uri} does not exist`);
    return temporaryFiles.get(uri).base64;
  };

  return {
    writeFile: (name, base64) => storage.setMany({ [name]: base64 }),
    readFile: (name) => storage.getItem(name),
    deletePath: async (name) => storage.removeMany([name, ...(await listDescendants(name))]),
    listFiles: async (directory) =>
      (await listDescendants(directory)).map((name) => name.slice(directory.length + 1)),
    readTemporaryFile,
    hashTemporaryFile: async (uri) => {
      const bytes = toByteArray(await readTemporaryFile(uri));
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
    },
    deleteTemporaryFile: async (uri) => {
      temporaryFiles.delete(uri);
    },
    clearTemporaryFiles: async () => temporaryFiles.clear(),
  };
};
