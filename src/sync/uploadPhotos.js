import { AppError } from '../domain';

/**
 * Uploads those photos of a transaction that the server does not have yet.
 * @param {import('../api').Api} api
 * @param {import('../db/account').Account} account
 * @param {{ id: string, photoIds: string[] }} transaction
 * @returns {Promise<string[]>} The IDs of the photos that were uploaded.
 * @throws {AppError} `photoLost` if a file is absent or corrupt, or the upload's error.
 */
export const uploadPhotos = async (api, { photos, store }, transaction) => {
  const setUploadState = (id, state) =>
    store.write((batch) => photos.setUploadState(batch, [id], state));
  const records = await photos.readRecords(transaction.photoIds);
  const uploadedIds = [];

  for (const [index, id] of transaction.photoIds.entries()) {
    const { uploadState, sha256 } = records[index] ?? {};
    if (uploadState !== 'uploaded') {
      const jpegBase64 = await photos.readFile(id);
      if (!jpegBase64) throw new AppError('photoLost');
      const { remoteHandle } = await api
        .uploadPhoto({ id, transactionId: transaction.id, ...(sha256 && { sha256 }), jpegBase64 })
        .catch(async (error) => {
          await setUploadState(id, { uploadState: 'failed' });
          throw error;
        });
      await setUploadState(id, { uploadState: 'uploaded', remoteHandle });
      uploadedIds.push(id);
    }
  }
  return uploadedIds;
};
