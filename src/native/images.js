import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';

/**
 * Decodes `uri` upright, passes the bitmap to `consumeImage`, then releases its native memory.
 * @template T
 * @param {string} uri
 * @param {{ width: number } | { height: number } | null} targetSize
 * @param {(image: import('expo-image-manipulator').ImageRef) => T | Promise<T>} consumeImage
 * @returns {Promise<T>}
 */
const renderImage = async (uri, targetSize, consumeImage) => {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    if (targetSize) context.resize(targetSize);
    image = await context.renderAsync();
    return await consumeImage(image);
  } finally {
    image?.release();
    context.release();
  }
};

// The library stretches an image that is given both sides.
const getTargetSize = ({ width, height }) => {
  if (width) return { width };
  return height ? { height } : null;
};

/** @type {import('../context/services').Images['pickImage']} */
export const pickImage = async () => {
  // The library resolves on cancellation and on error.
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
  });
  if (didCancel) return null;
  if (errorCode) throw new Error(`The image picker failed (${errorCode}): ${errorMessage}`);
  return { uri: assets[0].uri };
};

/** @type {import('../context/services').Images['getImageSize']} */
export const getImageSize = (uri) =>
  renderImage(uri, null, ({ width, height }) => ({ width, height }));

/** @type {import('../context/services').Images['resizeImage']} */
export const resizeImage = (uri, options) =>
  renderImage(uri, getTargetSize(options), (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality }),
  );
