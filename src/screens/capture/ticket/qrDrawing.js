import QRCode from 'qrcode';

// The quiet zone that the QR specification requires.
const MARGIN_MODULE_COUNT = 4;

/**
 * Encodes text as a QR code, for the screen and for the printed page.
 * @param {string} text
 * @returns {{ viewBox: string, path: string }} SVG attributes. `path` covers the dark modules.
 */
export const createQrDrawing = (text) => {
  const { size, data } = QRCode.create(text).modules;
  const side = size + 2 * MARGIN_MODULE_COUNT;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return {
    viewBox: `${-MARGIN_MODULE_COUNT} ${-MARGIN_MODULE_COUNT} ${side} ${side}`,
    path: squares.join(''),
  };
};
