import { kinks } from '@turf/kinks';
import fc from 'fast-check';

import {
  CORNER_A,
  CORNER_B,
  CORNER_C,
  CORNER_D,
  createRing,
  createWavyOutline,
  PLANAR_SQUARE,
  SQUARE,
  U_SHAPE,
} from '@test/fixtures/plots';

import { estimateAreaUncertainty } from '../areaUncertainty';
import { findCrossing } from '../findCrossing';
import { getCompassPoint, getGuidance } from '../guidance';
import { createLocalProjection } from '../localProjection';
import { measurePlanarOutline, measurePolygon } from '../measurePolygon';
import { findInteriorPoint } from '../planar';
import { REFERENCE_POLYGONS } from './referencePolygons';

describe('measurePolygon', () => {
  it.each(REFERENCE_POLYGONS)(
    'is within one part in 100,000 of GeographicLib for $name',
    polygon => {
      const { areaM2, perimeterM } = measurePolygon(polygon.points);
      expect(Math.abs(areaM2 / polygon.areaM2 - 1)).toBeLessThan(1e-5);
      expect(Math.abs(perimeterM / polygon.perimeterM - 1)).toBeLessThan(1e-5);
    },
  );

  it('measures the 100 m square as 10,000 m² with 100.0 m sides', () => {
    const { areaM2, sideLengthsM } = measurePolygon(SQUARE);
    expect(Math.round(areaM2)).toBe(10_000);
    expect(sideLengthsM.map(lengthM => lengthM.toFixed(1))).toEqual(Array(4).fill('100.0'));
  });

  it('names the sides that cross and gives no area', () => {
    expect(measurePolygon([CORNER_A, CORNER_C, CORNER_B, CORNER_D])).toMatchObject({
      areaM2: 0,
      defect: { kind: 'crossing', sideIndexes: [0, 2] },
    });
  });

  it('refuses three corners on one line', () => {
    const midpoint = { lat: CORNER_A.lat, lng: (CORNER_A.lng + CORNER_B.lng) / 2 };
    expect(measurePolygon([CORNER_A, midpoint, CORNER_B]).defect).toEqual({ kind: 'noArea' });
  });

  it('refuses three identical corners', () => {
    expect(measurePolygon([CORNER_A, CORNER_A, CORNER_A]).defect).toEqual({ kind: 'noArea' });
  });

  it.each([0, 1, 2])('refuses %i corners', cornerCount => {
    expect(measurePolygon(SQUARE.slice(0, cornerCount)).defect).toEqual({ kind: 'tooFewCorners' });
  });

  it('accepts a ring that repeats its first corner', () => {
    expect(Math.round(measurePolygon([...SQUARE, CORNER_A]).areaM2)).toBe(10_000);
  });

  it('accepts an outline at the corner limit', () => {
    expect(measurePolygon(createWavyOutline(5_000)).defect).toBeNull();
  });
});

describe('measurePlanarOutline', () => {
  it('does not close a length', () => {
    expect(measurePlanarOutline(PLANAR_SQUARE, 'length')).toEqual({
      areaM2: 0,
      perimeterM: 300,
      sideLengthsM: [100, 100, 100],
      defect: null,
    });
  });
});

describe('findCrossing', () => {
  it('reports a corner that touches another side', () => {
    expect(findCrossing(createRing([0, 0], [10, 0], [10, 10], [5, 0], [0, 10]))).toEqual([0, 3]);
  });

  it('ignores separate sides on one line', () => {
    expect(findCrossing(U_SHAPE)).toBeNull();
  });

  it('agrees with Turf on random rings', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 7 }), fc.nat(), (cornerCount, seed) => {
        const coordinate = fc.noBias(fc.integer({ min: 0, max: 1e6 }));
        const pairs = fc.sample(fc.tuple(coordinate, coordinate), { numRuns: cornerCount, seed });
        const { features } = kinks({ type: 'Polygon', coordinates: [[...pairs, pairs[0]!]] });
        expect(findCrossing(createRing(...pairs)) !== null).toBe(features.length > 0);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('estimateAreaUncertainty', () => {
  it('gives √2 × side × σ for a square', () => {
    expect(estimateAreaUncertainty(PLANAR_SQUARE, Array(4).fill(3.02))).toBeCloseTo(282.84, 2);
  });
});

describe('createLocalProjection', () => {
  it('returns to within a micrometre of a point 3 km from the origin', () => {
    const { project, unproject } = createLocalProjection(CORNER_A);
    expect(project(unproject({ x: 3_000, y: -500 }))).toEqual({
      x: expect.closeTo(3_000, 6),
      y: expect.closeTo(-500, 6),
    });
  });
});

describe('findInteriorPoint', () => {
  it('stays inside a ring whose centroid is outside it', () => {
    expect(findInteriorPoint(U_SHAPE)).toEqual({ x: 15, y: 50 });
  });
});

describe('guidance', () => {
  it('gives the distance and bearing across the square', () => {
    const { distanceM, bearingDeg } = getGuidance(CORNER_C, CORNER_A);
    expect([distanceM.toFixed(1), bearingDeg.toFixed(1)]).toEqual(['141.4', '225.0']);
  });

  it.each([
    [22, 'N'],
    [23, 'NE'],
    [225, 'SW'],
    [350, 'N'],
  ])('names the bearing %i° as %s', (bearingDeg, expected) => {
    expect(getCompassPoint(bearingDeg)).toBe(expected);
  });
});
