import fc from 'fast-check';
import {
  areOverlapping,
  getBoundingBox,
  getDistance,
} from '../../../src/components/map/siteMap/geometry';
import { layOutMap } from '../../../src/components/map/siteMap/layout';
import { computeDistanceM } from '../../../src/domain';

const SIZE = { width: 320, height: 200 };
const PIT = { id: 'pit', name: 'North pit', lat: 45.48, lng: -73.57, radiusM: 200 };
const LANDFILL = { id: 'landfill', name: 'Ridge landfill', lat: 45.33, lng: -73.91, radiusM: 500 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const layOut = (positions, sites = []) =>
  layOutMap({
    points: positions.map(({ lat, lng }, index) => ({
      lat,
      lng,
      label: String(index + 1),
      tone: 'info',
    })),
    sites,
    size: SIZE,
  });

const listPairs = (items) =>
  items.flatMap((item, index) => items.slice(index + 1).map((other) => [item, other]));

// Steps of about a kilometer, so that positions often coincide.
const arbitraryPosition = fc
  .record({ north: fc.integer({ min: 0, max: 30 }), east: fc.integer({ min: 0, max: 30 }) })
  .map(({ north, east }) => ({ lat: 45 + north / 100, lng: -73 + east / 100 }));
const arbitraryLayout = fc
  .array(fc.tuple(arbitraryPosition, fc.integer({ min: 3, max: 60 })), {
    minLength: 1,
    maxLength: 8,
  })
  .map((entries) => {
    const sites = entries.map(([position, nameLength], index) => ({
      ...position,
      id: String(index),
      name: 'n'.repeat(nameLength),
      radiusM: 200,
    }));
    return layOut(sites, sites);
  });

test('one point is at the center', () => {
  const [marker] = layOut([PIT]).markers;

  expect(marker).toMatchObject({ x: 160, y: 100 });
});

test('north is up and east is right', () => {
  const [northEast, southWest] = layOut([PIT, LANDFILL]).markers;

  expect(northEast.y).toBeLessThan(southWest.y);
  expect(northEast.x).toBeGreaterThan(southWest.x);
});

test('the scale bar measures the distance between two markers', () => {
  const { markers, scaleBar } = layOut([PIT, LANDFILL]);

  const measuredM = (getDistance(...markers) / scaleBar.width) * scaleBar.lengthM;

  expect(measuredM / computeDistanceM(PIT, LANDFILL)).toBeCloseTo(1, 2);
});

test('two points across the antimeridian are neighbors', () => {
  const { scaleBar } = layOut([
    { lat: -16.8, lng: 179.99 },
    { lat: -16.8, lng: -179.99 },
  ]);

  expect(scaleBar.lengthM).toBeLessThan(2000);
});

test('coinciding points each keep their own marker', () => {
  const { markers } = layOut([PIT, PIT, PIT]);

  expect(markers.map(({ points }) => points[0].label)).toEqual(['1', '2', '3']);
});

test('many coinciding points become one marker', () => {
  const { markers } = layOut(Array(5000).fill(PIT));

  expect(markers.map(({ points }) => points.length)).toEqual([5000]);
});

test('a site’s circle encloses a point inside the site, and not one outside it', () => {
  const outsideLandfill = { lat: LANDFILL.lat + 0.02, lng: LANDFILL.lng };
  const { markers, circles } = layOut([PIT, outsideLandfill], [PIT, LANDFILL]);

  const areEnclosed = markers.map(
    (marker, index) => getDistance(marker, circles[index]) < circles[index].radius,
  );

  expect(areEnclosed).toEqual([true, false]);
});

test('no marker covers another', () => {
  fc.assert(
    fc.property(arbitraryLayout, ({ markers }) => {
      for (const [a, b] of listPairs(markers))
        expect(getDistance(a, b)).toBeGreaterThan(a.radius + b.radius - 0.001);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no label collides with another label, a marker or the scale bar', () => {
  fc.assert(
    fc.property(arbitraryLayout, ({ labels, markers, scaleBar }) => {
      const obstacles = [...labels, ...markers.map(getBoundingBox), scaleBar.box];
      for (const label of labels)
        expect(obstacles.filter((box) => areOverlapping(box, label))).toEqual([label]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every marker and label is inside the map', () => {
  fc.assert(
    fc.property(arbitraryLayout, ({ labels, markers }) => {
      for (const { x, y, width, height } of [...labels, ...markers.map(getBoundingBox)]) {
        expect(Math.min(x, SIZE.width - x)).toBeGreaterThanOrEqual(width / 2);
        expect(Math.min(y, SIZE.height - y)).toBeGreaterThanOrEqual(height / 2);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
