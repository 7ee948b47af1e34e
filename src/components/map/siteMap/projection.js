import { computeDistanceM } from '../../../domain';

const METERS_PER_DEGREE = computeDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
// Keeps one point, or coinciding points, at a scale that GPS accuracy can support.
const MIN_SPAN_M = 200;
// Leaves room for markers, labels, the scale bar and the north arrow.
const PADDING = { x: 56, y: 46 };
const MAX_SCALE_BAR_WIDTH = 80;

const getRange = (circles, axis) =>
  circles.reduce(
    ({ min, max }, circle) => ({
      min: Math.min(min, circle[axis] - circle.radiusM),
      max: Math.max(max, circle[axis] + circle.radiusM),
    }),
    { min: Infinity, max: -Infinity },
  );

/**
 * Creates the equirectangular projection that fits `positions`, with their radii, into `size`.
 * @param {{ lat: number, lng: number, radiusM?: number }[]} positions At least one.
 * @param {{ width: number, height: number }} size
 */
export const createProjection = (positions, { width, height }) => {
  const [origin] = positions;
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const toMeters = ({ lat, lng, radiusM = 0 }) => ({
    // The modulo takes the short way across the antimeridian.
    x: (((lng - origin.lng + 540) % 360) - 180) * longitudeScale * METERS_PER_DEGREE,
    y: (origin.lat - lat) * METERS_PER_DEGREE,
    radiusM,
  });

  const circles = positions.map(toMeters);
  const xRange = getRange(circles, 'x');
  const yRange = getRange(circles, 'y');
  const metersPerPixel = Math.max(
    Math.max(xRange.max - xRange.min, MIN_SPAN_M) / (width - 2 * PADDING.x),
    Math.max(yRange.max - yRange.min, MIN_SPAN_M) / (height - 2 * PADDING.y),
  );

  return {
    metersPerPixel,
    project: (position) => {
      const { x, y } = toMeters(position);
      return {
        x: width / 2 + (x - (xRange.min + xRange.max) / 2) / metersPerPixel,
        y: height / 2 + (y - (yRange.min + yRange.max) / 2) / metersPerPixel,
      };
    },
  };
};

/**
 * Returns the longest scale bar of 1, 2 or 5 times a power of ten meters that fits.
 * @param {number} metersPerPixel
 */
export const computeScaleBar = (metersPerPixel) => {
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxLengthM);
  return { lengthM, width: lengthM / metersPerPixel };
};
