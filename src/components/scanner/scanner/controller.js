import { useState } from 'react';

import { useServices } from '../../../context/services';
import { limitLongSide, normalizeUnitId } from '../../../domain';
import { createFrameFilter } from './frameFilter';

// Android's decoder ignores EXIF orientation, so it gets an upright copy of at most this size.
const DECODE_SIZE_PX = 2400;
const DECODE_QUALITY = 0.9;

const readPhotoCodes = async ({ images, files }, uri) => {
  const temporaryUris = [uri];
  try {
    const size = limitLongSide(await images.getImageSize(uri), DECODE_SIZE_PX);
    const copy = await images.resizeImage(uri, { ...size, quality: DECODE_QUALITY });
    temporaryUris.push(copy.uri);
    return await images.readBarcodes(copy.uri);
  } finally {
    await Promise.all(temporaryUris.map((temporaryUri) => files.deleteTemporaryFile(temporaryUri)));
  }
};

/**
 * Turns camera frames and photos into single scans.
 * @param {object} options
 * @param {(code: string) => void} options.onScan
 * @param {(code: string) => boolean} options.isCodeAccepted
 * @param {boolean} options.isPaused Ignores live frames.
 */
export const useScanner = ({ onScan, isCodeAccepted, isPaused }) => {
  const services = useServices();
  const [filterFrame] = useState(createFrameFilter);
  const [choices, setChoices] = useState(null);
  const [notice, setNotice] = useState(null);
  const [isReadingPhoto, setIsReadingPhoto] = useState(false);

  const handleCodes = (codes) => {
    // A label can carry one ID in two symbologies.
    const acceptedCodes = [...new Set(codes.map(normalizeUnitId))].filter(isCodeAccepted);
    if (acceptedCodes.length === 0) {
      setNotice({ code: 'unrecognized', text: normalizeUnitId(codes[0]) });
      return;
    }
    setNotice(null);
    services.haptics.vibrate();
    if (acceptedCodes.length === 1) onScan(acceptedCodes[0]);
    else setChoices(acceptedCodes);
  };

  const handleFrame = (frameCodes) => {
    // The camera runs behind iOS's photo picker, where a scan would close a modal that it covers.
    if (isReadingPhoto) return;
    const codes = filterFrame(frameCodes);
    if (codes.length > 0 && !choices && !isPaused) handleCodes(codes);
  };

  const scanPhoto = async (getPhoto) => {
    setIsReadingPhoto(true);
    try {
      const photo = await getPhoto();
      if (!photo) return;
      const codes = await readPhotoCodes(services, photo.uri);
      if (codes.length > 0) handleCodes(codes);
      else setNotice({ code: 'noCodeInPhoto' });
    } catch {
      setNotice({ code: 'unreadablePhoto' });
    } finally {
      setIsReadingPhoto(false);
    }
  };

  return {
    choices,
    notice,
    isReadingPhoto,
    handleFrame,
    scanPhoto,
    scanSavedPhoto: () => scanPhoto(() => services.images.pickImage()),
    cancelChoice: () => setChoices(null),
    chooseCode: (code) => {
      setChoices(null);
      onScan(code);
    },
  };
};
