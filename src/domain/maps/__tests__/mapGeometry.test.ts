import { SQUARE } from '@test/fixtures/geoFiles';

import { alignImage } from '../alignImage';
import { fitCamera, getBounds, getBoundsSizeM, getViewBounds, offsetPosition } from '../mercator';
import { createGridLines, getGridSpacingM } from '../metricGrid';
import { countTiles, getTileUrl, listTiles } from '../tileGrid';
import { tileServerSchema } from '../tileServer';

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE as [Point, Point, Point, Point];
type Point = (typeof SQUARE)[number];

/** Six decimals of a degree are about 10 cm. */
function closeToPosition({ lat, lng }: Point) {
  return { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) };
}

describe('camera', () => {
  it('measures bounds on the ellipsoid', () => {
    expect(getBoundsSizeM(getBounds(SQUARE))).toEqual({
      width: expect.closeTo(100, 1),
      height: expect.closeTo(100, 1),
    });
  });

  it('offsets a position by metres', () => {
    const position = offsetPosition(SOUTH_WEST, { eastM: 100, northM: 100 });
    expect(position).toEqual(closeToPosition(NORTH_EAST));
  });

  it('fits bounds to the narrower side of the view', () => {
    const size = { width: 300, height: 600 };
    const { west, east } = getViewBounds(fitCamera(getBounds(SQUARE), size, 22), size);
    expect([west, east]).toEqual([expect.closeTo(80.95, 7), expect.closeTo(80.9510062, 7)]);
  });

  it('fits a single point at the maximum zoom', () => {
    expect(fitCamera(getBounds([SOUTH_WEST]), { width: 300, height: 600 }, 19).zoom).toBe(19);
  });
});

describe('metric grid', () => {
  it.each([
    [22, 1],
    [18, 20],
    [16, 50],
    [10, 5_000],
  ])('at zoom %i has cells of %i m', (zoom, spacingM) => {
    expect(getGridSpacingM({ center: SOUTH_WEST, zoom })).toBe(spacingM);
  });

  it('has cells that are square on the ground', () => {
    const lines = createGridLines({ center: SOUTH_WEST, zoom: 18 }, { width: 360, height: 780 });
    const [west, east] = lines.slice(0, 2).map(line => line.points[0].lng) as [number, number];
    const [south, north] = lines.slice(-2).map(line => line.points[0].lat) as [number, number];
    expect(getBoundsSizeM({ west, south, east, north })).toEqual({
      width: expect.closeTo(20, 1),
      height: expect.closeTo(20, 1),
    });
  });
});

describe('tiles', () => {
  const world = { west: -180, south: -90, east: 180, north: 90 };

  it('numbers the tile over Lucknow as XYZ does', () => {
    const coverage = { bounds: getBounds([SOUTH_WEST]), minZoom: 12, maxZoom: 12 };
    expect(listTiles(coverage)).toEqual([{ zoom: 12, column: 2969, row: 1730 }]);
  });

  it('counts the world as 1 + 4 + 16 tiles over three levels', () => {
    expect(countTiles({ bounds: world, minZoom: 0, maxZoom: 2 })).toBe(21);
  });

  it('fills a template in any order', () => {
    expect(getTileUrl('/{z}/{y}/{x}.jpg', { zoom: 3, column: 5, row: 7 })).toBe('/3/7/5.jpg');
  });

  it.each([
    ['https://tiles.example/{z}/{x}/{y}.jpg?key=1', true],
    ['http://tiles.example/{z}/{x}/{y}', false],
    ['https://tiles.example/12/2969/1730', false],
    ['https://{s}.tiles.example/{z}/{x}/{y}', false],
  ])('validates the address %s as %s', (urlTemplate, isValid) => {
    const server = { urlTemplate, attribution: '©', maxZoom: 19 };
    expect(tileServerSchema.safeParse(server).success).toBe(isValid);
  });
});

describe('image alignment', () => {
  const size = { width: 1000, height: 1000 };
  const createPoint = (x: number, y: number, position: Point) => ({ pixel: { x, y }, position });

  it('needs two points', () => {
    expect(alignImage(size, [createPoint(0, 0, NORTH_WEST)])).toBeNull();
  });

  it('rotates and scales an image from two points', () => {
    const points = [createPoint(0, 0, NORTH_EAST), createPoint(1000, 1000, SOUTH_WEST)];
    expect(alignImage(size, points)?.corners).toEqual(
      [NORTH_EAST, SOUTH_EAST, SOUTH_WEST, NORTH_WEST].map(closeToPosition),
    );
  });

  it('corrects a stretched image from four points', () => {
    const points = [
      createPoint(0, 0, NORTH_WEST),
      createPoint(2000, 0, NORTH_EAST),
      createPoint(2000, 1000, SOUTH_EAST),
      createPoint(0, 1000, SOUTH_WEST),
    ];
    expect(alignImage({ width: 2000, height: 1000 }, points)?.corners).toEqual(
      [NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST].map(closeToPosition),
    );
  });

  it('reports the error when a third point disagrees', () => {
    const points = [
      createPoint(0, 1000, SOUTH_WEST),
      createPoint(1000, 1000, SOUTH_EAST),
      createPoint(500, 1000, offsetPosition(SOUTH_WEST, { eastM: 50, northM: 30 })),
    ];
    // Residuals of 10, 10 and 20 m.
    expect(alignImage(size, points)?.errorM).toBeCloseTo(Math.sqrt(200), 1);
  });
});
