import fc from 'fast-check';
import { difference, type Geom, intersection } from 'polyclip-ts';

import {
  CORNER_A,
  CORNER_B,
  CORNER_C,
  CORNER_D,
  createRing,
  getPosition,
  L_SHAPE,
  PLANAR_SQUARE,
  SQUARE,
  U_SHAPE,
} from '@test/fixtures/plots';

import { getCutBearing, getTapeOffsets } from '../cutDirection';
import { createLocalProjection } from '../localProjection';
import { measurePlanarOutline, measurePolygon } from '../measurePolygon';
import { partitionPolygon } from '../partitionPolygon';
import { partitionRing, type RingPartition } from '../partitionRing';
import { getBounds, getSignedArea, listSides } from '../planar';
import type { LatLng, PlanarPoint } from '../types';

const { project } = createLocalProjection(CORNER_A);

function getTotalArea(polygons: LatLng[][]): number {
  return polygons.reduce((sum, polygon) => sum + Math.abs(getSignedArea(polygon.map(project))), 0);
}

/** Rounded to 0.1 mm, so that the clipper sees shared edges as shared. */
function toGeometry(polygons: LatLng[][]): Geom {
  const round = (value: number): number => Math.round(value * 1e4) / 1e4;
  return polygons.map(polygon => [
    polygon.map(project).map(({ x, y }): [number, number] => [round(x), round(y)]),
  ]);
}

function getGeometryArea(geometry: [number, number][][][]): number {
  return geometry.flat().reduce((sum, ring) => sum + getSignedArea(createRing(...ring)), 0);
}

function expectValidPartition(ring: PlanarPoint[], shares: number[], bearingDeg: number): void {
  const plot = ring.map(getPosition);
  const plotAreaM2 = Math.abs(getSignedArea(ring));
  const parts = partitionPolygon(plot, shares, bearingDeg);
  expect(parts).toHaveLength(shares.length);
  parts.forEach(({ polygons }, index) => {
    const expectedAreaM2 = plotAreaM2 * shares[index]!;
    const toleranceM2 = expectedAreaM2 * 1e-4;
    const geometry = toGeometry(polygons);
    const laterParts = toGeometry(parts.slice(index + 1).flatMap(part => part.polygons));
    expect(Math.abs(getTotalArea(polygons) - expectedAreaM2)).toBeLessThan(toleranceM2);
    expect(getGeometryArea(difference(geometry, toGeometry([plot])))).toBeLessThan(toleranceM2);
    expect(getGeometryArea(intersection(geometry, laterParts))).toBeLessThan(toleranceM2);
  });
}

function getRoundedAreas({ parts }: RingPartition): number[] {
  return parts.map(part => Number(part.areaM2.toFixed(3)));
}

const sharesArbitrary = fc
  .array(fc.integer({ min: 1, max: 6 }), { minLength: 2, maxLength: 5 })
  .map(weights => weights.map(weight => weight / weights.reduce((sum, value) => sum + value)));

/** Corners in angular order around a centre never cross; equal radii make the ring convex. */
function createStarArbitrary(minRadiusM: number): fc.Arbitrary<PlanarPoint[]> {
  const corner = fc.record({
    radiusM: fc.integer({ min: minRadiusM, max: 150 }),
    jitter: fc.integer({ min: 0, max: 80 }),
  });
  return fc
    .tuple(fc.array(corner, { minLength: 4, maxLength: 12 }), fc.constantFrom(1, -1))
    .map(([corners, winding]) =>
      corners.map(({ radiusM, jitter }, index) => {
        const angle = (winding * 2 * Math.PI * (index + jitter / 100)) / corners.length;
        return { x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle) };
      }),
    );
}

/** Columns of different heights, whose cuts often run through corners and along sides. */
const combArbitrary = fc
  .array(fc.integer({ min: 1, max: 3 }), { minLength: 2, maxLength: 6 })
  .map(heights => [
    ...heights.flatMap((height, index) =>
      createRing([index * 20, height * 20], [(index + 1) * 20, height * 20]),
    ),
    ...createRing([heights.length * 20, 0], [0, 0]),
  ]);

describe('partitionPolygon', () => {
  it.each([
    ['convex', createStarArbitrary(150), fc.integer({ min: 0, max: 359 })],
    ['concave', createStarArbitrary(20), fc.integer({ min: 0, max: 359 })],
    ['rectilinear', combArbitrary, fc.constantFrom(0, 45, 90, 180, 270)],
  ])('gives exact, disjoint parts inside %s plots', (_name, ringArbitrary, bearingArbitrary) => {
    fc.assert(fc.property(ringArbitrary, sharesArbitrary, bearingArbitrary, expectValidPartition), {
      seed: 1,
      numRuns: 40,
    });
  });

  it('cuts the square into ten parts of 1,000 m²', () => {
    const parts = partitionPolygon(SQUARE, Array(10).fill(0.1), 0);
    const areasM2 = parts.map(({ polygons }) => Math.round(measurePolygon(polygons[0]!).areaM2));
    expect(areasM2).toEqual(Array(10).fill(1_000));
  });

  it.each([0, 30, 90, 135])('cuts the L shape into 1/2, 1/3 and 1/6 at %i°', bearingDeg => {
    expectValidPartition(L_SHAPE, [1 / 2, 1 / 3, 1 / 6], bearingDeg);
  });

  it('refuses a plot whose sides cross', () => {
    expect(() => partitionPolygon([CORNER_A, CORNER_C, CORNER_B, CORNER_D], [1], 0)).toThrow(
      expect.objectContaining({ kind: 'outlineInvalid' }),
    );
  });
});

describe('partitionRing', () => {
  it('normalises shares that are within 0.001 of 1', () => {
    const partition = partitionRing(L_SHAPE, [0.333, 0.333, 0.333], 0);
    expect(getRoundedAreas(partition)).toEqual([2_500, 2_500, 2_500]);
  });

  it.each([[[0.5, 0.498]], [[0.5, 0.502]], [[1, 0]], [[1.5, -0.5]], [[NaN]], [[]]])(
    'refuses the shares %j',
    shares => {
      expect(() => partitionRing(L_SHAPE, shares, 0)).toThrow(
        expect.objectContaining({ kind: 'sharesInvalid' }),
      );
    },
  );

  it('returns a part that spans both arms of a U as two pieces', () => {
    const { parts } = partitionRing(U_SHAPE, [0.5, 0.5], 90);
    expect(parts.map(part => part.pieces.length)).toEqual([2, 1]);
  });

  it('returns only simple pieces from a concave plot', () => {
    fc.assert(
      fc.property(combArbitrary, sharesArbitrary, (ring, shares) => {
        const pieces = partitionRing(ring, shares, 90).parts.flatMap(part => part.pieces);
        expect(
          pieces.filter(piece => measurePlanarOutline(piece).defect?.kind === 'crossing'),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('adds no corner where a cut ends on an old one', () => {
    const { newCorners } = partitionRing(L_SHAPE, [2 / 3, 1 / 3], 0);
    expect(newCorners).toMatchObject([{ x: expect.closeTo(50), y: 0, sideIndex: 0 }]);
  });

  it('reports the frontage of each part', () => {
    const { parts } = partitionRing(PLANAR_SQUARE, [0.25, 0.75], 0);
    expect(parts.map(part => part.frontagesM.get(0))).toEqual([
      expect.closeTo(25),
      expect.closeTo(75),
    ]);
  });
});

describe('getCutBearing', () => {
  const clockwiseSquare = createRing([100, 0], [0, 0], [0, 100], [100, 100]);

  it.each([
    ['perpendicular', PLANAR_SQUARE, [0, 0, 25, 100]],
    ['perpendicular', clockwiseSquare, [75, 0, 100, 100]],
    ['parallel', PLANAR_SQUARE, [0, 0, 100, 25]],
    ['parallel', clockwiseSquare, [0, 0, 100, 25]],
  ] as const)('starts %s cuts at the chosen side', (kind, ring, expectedBounds) => {
    const { parts } = partitionRing(
      ring,
      [0.25, 0.75],
      getCutBearing(ring, { kind, sideIndex: 0 }),
    );
    const { min, max } = getBounds(parts[0]!.pieces[0]!);
    expect([min.x, min.y, max.x, max.y].map(Math.round)).toEqual(expectedBounds);
  });
});

describe('getTapeOffsets', () => {
  it('lists the nearer corner first, wrapping from the last side to corner 0', () => {
    expect(getTapeOffsets({ x: 0, y: 30 }, listSides(PLANAR_SQUARE)[3]!, 4)).toEqual([
      { cornerIndex: 0, distanceM: 30 },
      { cornerIndex: 3, distanceM: 70 },
    ]);
  });
});
