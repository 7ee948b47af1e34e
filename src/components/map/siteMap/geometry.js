/** @typedef {{ x: number, y: number }} Point */
/** @typedef {Point & { width: number, height: number }} Box `x` and `y` are its center. */

/**
 * Returns the distance between two points on screen.
 * @param {Point} a
 * @param {Point} b
 */
export const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Returns the point at `fraction` of the way from `from` to `to`.
 * @param {Point} from
 * @param {Point} to
 * @param {number} fraction
 */
export const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/**
 * Returns the square around a circle.
 * @param {Point & { radius: number }} circle
 * @returns {Box}
 */
export const getBoundingBox = ({ x, y, radius }) => ({
  x,
  y,
  width: 2 * radius,
  height: 2 * radius,
});

/**
 * Tells whether two boxes overlap.
 * @param {Box} a
 * @param {Box} b
 */
export const areOverlapping = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;
