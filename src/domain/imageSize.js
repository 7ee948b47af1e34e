/**
 * Returns the resize option that limits an image's long side to `maxSide`. It names at most one
 * side, because the resizer stretches an image if given both and enlarges one that is smaller.
 * @param {{ width: number, height: number }} size
 * @param {number} maxSide
 * @returns {{ width?: number, height?: number }}
 */
export const limitLongSide = ({ width, height }, maxSide) => {
  if (Math.max(width, height) <= maxSide) return {};
  return width >= height ? { width: maxSide } : { height: maxSide };
};
