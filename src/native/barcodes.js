import { loadImage } from 'react-native-nitro-image';
import {
  createBarcodeScanner,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array identity would reconfigure the camera session on each render.
const BARCODE_FORMATS = ['all-formats'];

// A barcode with binary content has no `rawValue`.
const getTextValues = (barcodes) => barcodes.map((barcode) => barcode.rawValue).filter(Boolean);

/**
 * Returns a camera output that passes the barcode values of every frame to `onCodes`.
 * @param {(values: string[]) => void} [onCodes]
 * @returns {import('react-native-vision-camera').CameraOutput}
 */
export const useScannerOutput = (onCodes) =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => onCodes?.(getTextValues(barcodes)),
    // An error concerns one frame, which counts as empty.
    onError: () => onCodes?.([]),
  });

/**
 * `uri` must be an upright image, such as the output of `resizeImage`: Android ignores EXIF.
 * @type {import('../context/services').Images['readBarcodes']}
 */
export const readBarcodes = async (uri) => {
  const image = await loadImage({ filePath: uri });
  const scanner = createBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });
  try {
    return getTextValues(await scanner.scanCodesInImageAsync(image));
  } finally {
    scanner.dispose();
    image.dispose();
  }
};
