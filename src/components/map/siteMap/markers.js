import { getDistance, interpolatePoint } from './geometry';

const MARKER_RADIUS = 13;
const SUMMARY_RADIUS = 19;
// A larger cluster becomes one marker that shows its point count.
const MAX_RING_SIZE = 4;

const getRingRadius = (pointCount) =>
  pointCount === 1 ? 0 : MARKER_RADIUS / Math.sin(Math.PI / pointCount);

const getClusterRadius = ({ points }) =>
  points.length > MAX_RING_SIZE ? SUMMARY_RADIUS : getRingRadius(points.length) + MARKER_RADIUS;

const findOverlappingIndex = (clusters, cluster) =>
  clusters.findIndex(
    (other) => getDistance(other, cluster) < getClusterRadius(other) + getClusterRadius(cluster),
  );

const mergeClusters = (a, b) => {
  const points = a.points.concat(b.points);
  return { ...interpolatePoint(a, b, b.points.length / points.length), points };
};

const clusterPoints = (points) => {
  const clusters = [];
  points.forEach((point, index) => {
    let cluster = { x: point.x, y: point.y, points: [{ ...point, index }] };
    let overlappingIndex = findOverlappingIndex(clusters, cluster);
    while (overlappingIndex >= 0) {
      cluster = mergeClusters(clusters.splice(overlappingIndex, 1)[0], cluster);
      overlappingIndex = findOverlappingIndex(clusters, cluster);
    }
    clusters.push(cluster);
  });
  return clusters;
};

// The first marker of a ring faces the way the path comes in, so that the path does not cross it.
const getStartAngle = (cluster, previous, next) => {
  if (previous) return Math.atan2(previous.y - cluster.y, previous.x - cluster.x);
  return next ? Math.atan2(cluster.y - next.y, cluster.x - next.x) : Math.PI;
};

const createMarkers = (cluster, allPoints) => {
  const points = [...cluster.points].sort((a, b) => a.index - b.index);
  if (points.length > MAX_RING_SIZE) {
    return [{ x: cluster.x, y: cluster.y, radius: SUMMARY_RADIUS, points }];
  }
  const ringRadius = getRingRadius(points.length);
  const startAngle = getStartAngle(
    cluster,
    allPoints[points[0].index - 1],
    allPoints[points.at(-1).index + 1],
  );
  return points.map((point, ringIndex) => {
    const angle = startAngle + (2 * Math.PI * ringIndex) / points.length;
    return {
      x: cluster.x + ringRadius * Math.cos(angle),
      y: cluster.y + ringRadius * Math.sin(angle),
      radius: MARKER_RADIUS,
      points: [point],
    };
  });
};

/**
 * Positions markers so that none covers another. Each lists the points that it stands for, with
 * their `index` in `points`.
 * @template {import('./geometry').Point} Point
 * @param {Point[]} points In chain order.
 * @returns {{ x: number, y: number, radius: number, points: (Point & { index: number })[] }[]}
 */
export const layOutMarkers = (points) =>
  clusterPoints(points).flatMap((cluster) => createMarkers(cluster, points));
