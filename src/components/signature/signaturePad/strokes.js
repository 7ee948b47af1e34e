import { MAX_SIGNATURE_POINTS, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../domain';

// Touch events repeat while a finger rests; such points would use up the limit.
const MIN_POINT_DISTANCE = 4;

const clampCoordinate = (value, max) => Math.min(max, Math.max(0, Math.round(value)));

/**
 * Converts a touch on a pad that is `padWidth` wide to a point of the signature box.
 * @param {{ locationX: number, locationY: number }} touch
 * @param {number} padWidth
 */
export const toPoint = ({ locationX, locationY }, padWidth) => [
  clampCoordinate((locationX * SIGNATURE_WIDTH) / padWidth, SIGNATURE_WIDTH),
  clampCoordinate((locationY * SIGNATURE_WIDTH) / padWidth, SIGNATURE_HEIGHT),
];

/**
 * Tells whether a signature has reached its point limit.
 * @param {number[][]} strokes
 */
export const isSignatureFull = (strokes) => strokes.flat().length >= 2 * MAX_SIGNATURE_POINTS;

/**
 * Starts a stroke at `point`.
 * @param {number[][]} strokes
 * @param {number[]} point
 */
export const startStroke = (strokes, point) =>
  isSignatureFull(strokes) ? strokes : [...strokes, point];

/**
 * Extends the last stroke to `point`.
 * @param {number[][]} strokes
 * @param {number[]} point
 */
export const extendStroke = (strokes, [x, y]) => {
  const stroke = strokes.at(-1);
  if (!stroke || isSignatureFull(strokes)) return strokes;
  if (Math.hypot(x - stroke.at(-2), y - stroke.at(-1)) < MIN_POINT_DISTANCE) return strokes;
  return [...strokes.slice(0, -1), [...stroke, x, y]];
};
