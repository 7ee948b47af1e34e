/**
 * Deletes the files of those photos that no queue item and no stored form references.
 * @param {import('./account').Account} account
 * @param {string[]} photoIds
 */
export const deleteUnusedPhotos = async ({ photos, forms }, photoIds) => {
  const unrecordedIds = await photos.filterUnrecordedIds(photoIds);
  const formPhotoIds = forms.get().flatMap((form) => form.photos.map(({ id }) => id));
  const unusedIds = unrecordedIds.filter((id) => !formPhotoIds.includes(id));
  for (const id of unusedIds) await photos.deleteFiles(id);
};

/**
 * Stages the removal of queue items and of their photo references.
 * @param {import('./account').Account} account
 * @param {import('./encryptedStore').WriteBatch} batch
 * @param {string[]} ids
 * @returns {Promise<string[]>} The photo IDs to pass to `deleteUnusedPhotos` after the commit.
 */
export const removeQueueItems = async ({ queue, photos }, batch, ids) => {
  const items = await queue.readItems(ids);
  const removedIds = items.flatMap((item) => item?.transaction.photoIds ?? []);
  queue.removeItems(batch, ids);
  await photos.changeReferences(batch, { removedIds });
  return [...new Set(removedIds)];
};
