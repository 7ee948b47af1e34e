import { deleteUnusedPhotos } from '../db/cleanup';
import { AppError, createId, formatTimestamp, limitLongSide, PHOTO_QUALITIES } from '../domain';

const MAX_PHOTO_SIDE_PX = 1600;
const MAX_THUMBNAIL_SIDE_PX = 240;
const THUMBNAIL_QUALITY = 0.6;

/**
 * Compresses and encrypts a photo that was just taken, and deletes its plaintext files.
 * @param {import('../context/services').Services} services
 * @param {import('../db/account').Account} account
 * @param {{ uri: string, photoQuality: string }} source
 * @returns {Promise<import('../domain/form').Photo>}
 * @throws {AppError} `photoFailed` or `storageFailed`.
 */
export const importPhoto = async ({ images, files, clock }, { photos }, { uri, photoQuality }) => {
  const id = createId();
  const takenAt = formatTimestamp(clock.now());
  const temporaryUris = [uri];

  const writeResizedCopy = async (source, { maxSide, quality, isThumbnail }) => {
    const copy = await images.resizeImage(source.uri, {
      ...limitLongSide(source, maxSide),
      quality,
    });
    temporaryUris.push(copy.uri);
    await photos.writeFile(id, await files.readTemporaryFile(copy.uri), { isThumbnail });
    return copy;
  };

  try {
    const image = await writeResizedCopy(
      { uri, ...(await images.getImageSize(uri)) },
      { maxSide: MAX_PHOTO_SIDE_PX, quality: PHOTO_QUALITIES[photoQuality], isThumbnail: false },
    );
    await writeResizedCopy(image, {
      maxSide: MAX_THUMBNAIL_SIDE_PX,
      quality: THUMBNAIL_QUALITY,
      isThumbnail: true,
    });
    const sha256 = await files.hashTemporaryFile(image.uri);
    return { id, width: image.width, height: image.height, takenAt, sha256 };
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('photoFailed', { cause });
  } finally {
    await Promise.allSettled(temporaryUris.map((item) => files.deleteTemporaryFile(item)));
  }
};

/**
 * Deletes a photo that was removed from a form, unless a queue item uses it.
 * @param {import('../db/account').Account} account
 * @param {string} photoId
 */
export const discardPhoto = async (account, photoId) => {
  const [record] = await account.photos.readRecords([photoId]);
  if (record) return;
  // The stored form can lag behind the screen, and must not reference a deleted file.
  await account.forms.update((forms) =>
    forms.map((form) => ({ ...form, photos: form.photos.filter(({ id }) => id !== photoId) })),
  );
  await deleteUnusedPhotos(account, [photoId]);
};
