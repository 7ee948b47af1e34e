export const MAX_BATCH_SIZE = 200;
export const MAX_PHOTO_COUNT = 5;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_UNIT_ID_LENGTH = 128;
export const MAX_GPS_ACCURACY_M = 100;
export const MAX_FRACTION_DIGITS = 3;
/** Exclusive. With 3 fraction digits, a double represents every smaller number unambiguously. */
export const NUMBER_MAGNITUDE_LIMIT = 1e12;
export const MAX_SIGNATURE_POINTS = 2000;
export const SIGNATURE_WIDTH = 1000;
export const SIGNATURE_HEIGHT = 400;

/** JPEG quality for each value of the `photoQuality` setting. */
export const PHOTO_QUALITIES = { low: 0.5, medium: 0.7, high: 0.85 };

/**
 * Counts code points, as the server does when it applies a length limit.
 * @param {string} text
 */
export const countCharacters = (text) => [...text].length;
