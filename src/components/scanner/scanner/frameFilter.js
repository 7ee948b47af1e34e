// A misread of a partly visible barcode does not repeat in the next frame.
const REQUIRED_FRAME_COUNT = 2;
// Bounds the wait for a neighboring code, so that continuous misreads cannot block a good one.
const MAX_FRAME_COUNT = 5;
// Decoding drops frames, so a code has left the view only after this long.
export const CODE_EXPIRY_MS = 1_000;

/**
 * Creates a filter from camera frames to scans. A code is reported once per appearance, after
 * several frames agree on it; codes that appear together are reported together.
 * @returns {(codes: string[], now: number) => string[]} Takes one frame and returns its new codes.
 */
export const createFrameFilter = () => {
  const sightings = new Map();

  return (codes, now) => {
    sightings.forEach(({ seenAt }, code) => {
      if (Math.abs(now - seenAt) >= CODE_EXPIRY_MS) sightings.delete(code);
    });
    const frameCodes = [...new Set(codes)];
    frameCodes.forEach((code) => {
      const sighting = sightings.get(code);
      sightings.set(code, {
        ...sighting,
        frameCount: (sighting?.frameCount ?? 0) + 1,
        seenAt: now,
      });
    });

    const getFrameCount = (code) => sightings.get(code).frameCount;
    const confirmedCodes = [...sightings.keys()].filter(
      (code) => !sightings.get(code).isReported && getFrameCount(code) >= REQUIRED_FRAME_COUNT,
    );
    const hasUnconfirmedCode = frameCodes.some(
      (code) => getFrameCount(code) < REQUIRED_FRAME_COUNT,
    );
    if (
      hasUnconfirmedCode &&
      confirmedCodes.every((code) => getFrameCount(code) < MAX_FRAME_COUNT)
    ) {
      return [];
    }
    confirmedCodes.forEach((code) => {
      sightings.get(code).isReported = true;
    });
    return confirmedCodes;
  };
};
