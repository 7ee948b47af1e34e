import { AppError } from '../domain';

/**
 * Awaits an operation of the key-value storage, keychain or file system.
 * @template Result
 * @param {Promise<Result>} operation
 * @returns {Promise<Result>}
 * @throws {AppError} `storageFailed`.
 */
export const awaitStorage = (operation) =>
  operation.catch((cause) => {
    throw new AppError('storageFailed', { cause });
  });
