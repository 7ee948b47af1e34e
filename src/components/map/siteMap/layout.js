import { computeDistanceM } from '../../../domain';
import { areOverlapping, getBoundingBox, getDistance, interpolatePoint } from './geometry';
import { layOutLabels } from './labels';
import { layOutMarkers } from './markers';
import { computeScaleBar, createProjection } from './projection';

/** @typedef {{ id: string, name: string, lat: number, lng: number, radiusM: number }} Site */
/** @typedef {{ lat: number, lng: number, label: string, tone: import('../../../themes').Tone }} MapPoint */

const MIN_SITE_RADIUS = 7;
const SITE_MARGIN = 5;
const LINE_SAMPLE_SPACING = 8;
const SCALE_BAR_MARGIN = 14;
const SCALE_TEXT_WIDTH = 48;

// At the scale of a haul a site is smaller than a marker. Its circle grows to enclose the markers
// that were recorded inside it, and only those.
const layOutSite = (site, markers, { project, metersPerPixel }) => {
  const center = project(site);
  const isInside = (point) => computeDistanceM(point, site) <= site.radiusM;
  const enclosingRadii = markers
    .filter(({ points }) => points.some(isInside))
    .map((marker) => getDistance(marker, center) + marker.radius + SITE_MARGIN);
  const radius = Math.max(MIN_SITE_RADIUS, site.radiusM / metersPerPixel, ...enclosingRadii);
  return { id: site.id, text: site.name, ...center, radius };
};

// One segment for each pair of markers that follow each other in the chain.
const listSegments = (markers) => {
  const markerIndexes = [];
  markers.forEach(({ points }, markerIndex) => {
    for (const { index } of points) markerIndexes[index] = markerIndex;
  });
  const segments = new Map();
  markerIndexes.slice(1).forEach((toIndex, index) => {
    const fromIndex = markerIndexes[index];
    const id = `${fromIndex}-${toIndex}`;
    if (fromIndex !== toIndex) {
      segments.set(id, { id, from: markers[fromIndex], to: markers[toIndex] });
    }
  });
  return [...segments.values()];
};

const sampleLine = ({ from, to }) => {
  const sampleCount = Math.ceil(getDistance(from, to) / LINE_SAMPLE_SPACING);
  return Array.from({ length: sampleCount }, (_, index) =>
    getBoundingBox({ ...interpolatePoint(from, to, index / sampleCount), radius: 2 }),
  );
};

// The scale bar takes the bottom left corner, or the bottom right one if only that is free.
const layOutScaleBar = ({ metersPerPixel }, shapes, size) => {
  const { lengthM, width } = computeScaleBar(metersPerPixel);
  const boxWidth = Math.max(width, SCALE_TEXT_WIDTH);
  const y = size.height - SCALE_BAR_MARGIN;
  const candidates = [SCALE_BAR_MARGIN, size.width - SCALE_BAR_MARGIN - boxWidth].map((x) => ({
    lengthM,
    width,
    x,
    y,
    box: { x: x + boxWidth / 2, y: y - 11, width: boxWidth + 8, height: 28 },
  }));
  const isFree = ({ box }) => !shapes.some((shape) => areOverlapping(getBoundingBox(shape), box));
  return candidates.find(isFree) ?? candidates[0];
};

/**
 * Computes everything that the map draws, in points from its top left corner.
 * @param {{ points: MapPoint[], sites: Site[], distanceLabel?: string,
 *   size: { width: number, height: number } }} parameters Needs a point or a site. With
 *   `distanceLabel`, a labelled line joins the first site and the first point.
 */
export const layOutMap = ({ points, sites, distanceLabel, size }) => {
  const projection = createProjection([...sites, ...points], size);
  const markers = layOutMarkers(
    points.map((point) => ({ ...point, ...projection.project(point) })),
  );
  const circles = sites.map((site) => layOutSite(site, markers, projection));
  const segments = listSegments(markers);
  const hasDistanceLine = Boolean(distanceLabel) && circles.length > 0 && markers.length > 0;
  const distanceLine = hasDistanceLine ? { from: circles[0], to: markers[0] } : null;
  const scaleBar = layOutScaleBar(projection, [...circles, ...markers], size);
  const north = { x: size.width - 22, y: 26 };

  const anchors = [...circles];
  if (distanceLine) {
    const midpoint = interpolatePoint(distanceLine.from, distanceLine.to, 0.5);
    anchors.push({ id: 'distance', text: distanceLabel, tone: 'warning', ...midpoint, radius: 4 });
  }
  const labels = layOutLabels({
    anchors,
    obstacles: [...markers.map(getBoundingBox), { ...north, width: 20, height: 40 }, scaleBar.box],
    lineBoxes: (distanceLine ? [distanceLine] : segments).flatMap(sampleLine),
    size,
  });

  return { markers, circles, segments, distanceLine, labels, scaleBar, north };
};
