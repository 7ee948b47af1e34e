// A misread of a partly visible barcode does not repeat in the next frame.
const REQUIRED_FRAME_COUNT = 2;
// Bounds the wait for a neighboring code, so that continuous misreads cannot block a valid one.
const MAX_FRAME_COUNT = 5;
// The decoder misses a visible code in some frames, so one absence does not end an appearance.
const EXPIRY_FRAME_COUNT = 15;

/**
 * Creates a filter from camera frames to scans. A code is reported once per appearance, after
 * several frames agree on it; codes that appear together are reported together.
 * @returns {(codes: string[]) => string[]} Takes the codes of one frame and returns the new scans.
 */
export const createFrameFilter = () => {
  const sightings = new Map();
  let frameIndex = 0;

  const getFrameCount = (code) => sightings.get(code)?.frameCount ?? 0;
  const isConfirmed = (code) => getFrameCount(code) >= REQUIRED_FRAME_COUNT;

  return (codes) => {
    frameIndex += 1;
    new Set(codes).forEach((code) => {
      const frameCount = getFrameCount(code) + 1;
      sightings.set(code, { ...sightings.get(code), frameCount, lastFrameIndex: frameIndex });
    });
    sightings.forEach(({ lastFrameIndex }, code) => {
      if (frameIndex - lastFrameIndex >= EXPIRY_FRAME_COUNT) sightings.delete(code);
    });

    const newCodes = [...sightings.keys()].filter(
      (code) => isConfirmed(code) && !sightings.get(code).isReported,
    );
    const isOverdue = newCodes.some((code) => getFrameCount(code) >= MAX_FRAME_COUNT);
    if (!codes.every(isConfirmed) && !isOverdue) return [];

    newCodes.forEach((code) => {
      sightings.get(code).isReported = true;
    });
    return newCodes;
  };
};
