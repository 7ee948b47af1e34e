import truckUrl from '../pictures/truck-yellow.jpg';

export const SAMPLE_PICTURE_URL = truckUrl;

/**
 * Draws the sample picture at the given size.
 * @param {import('../../test/fakes/images').Picture} picture
 * @returns {Promise<string>} A base64 JPEG.
 */
export const encodePicture = async ({ width, height }) => {
  const image = new Image();
  image.src = SAMPLE_PICTURE_URL;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.7).split(',')[1];
};
