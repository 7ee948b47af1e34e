import { v4 as createUuid } from 'uuid';

// A valid 8 x 6 JPEG, so that the real server accepts the upload.
const SMALL_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAL/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIAER//Z';

const encodeSmallJpeg = async () => SMALL_JPEG_BASE64;

/**
 * @typedef {{ width: number, height: number, codes: string[] }} Picture What a photo shows: its
 *   upright size and the barcodes in it.
 */

/**
 * Creates the image service, plus `savePicture`, which writes a picture to a temporary file.
 * @param {object} options
 * @param {Map<string, Picture & { base64: string }>} options.temporaryFiles
 * @param {() => Picture | null} options.getSavedPicture The gallery choice; null cancels.
 * @param {(picture: Picture) => Promise<string>} [options.encodePicture] Returns base64 JPEG.
 */
export const createFakeImages = ({
  temporaryFiles,
  getSavedPicture,
  encodePicture = encodeSmallJpeg,
}) => {
  const savePicture = async (picture) => {
    const uri = `file:///cache/${createUuid()}.jpg`;
    temporaryFiles.set(uri, { ...picture, base64: await encodePicture(picture) });
    return { uri, width: picture.width, height: picture.height };
  };

  return {
    savePicture,
    pickImage: async () => getSavedPicture() && savePicture(getSavedPicture()),
    getImageSize: async (uri) => {
      const { width, height } = temporaryFiles.get(uri);
      return { width, height };
    },
    resizeImage: async (uri, { width, height }) => {
      const source = temporaryFiles.get(uri);
      const scale = width / source.width || height / source.height || 1;
      return savePicture({
        ...source,
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      });
    },
    readBarcodes: async (uri) => temporaryFiles.get(uri).codes,
  };
};
