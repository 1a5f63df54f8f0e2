import { type Crossing, findCrossing } from './findCrossing';
import { projectPositions } from './localProjection';
import { getDistance, getSignedArea, listSides, type OutlineShape } from './planar';
import type { LatLng, PlanarPoint } from './types';

export const MIN_CORNER_COUNTS: Record<OutlineShape, number> = { area: 3, length: 2 };

/** An outline whose mean width is below this is a line, whatever area rounding leaves it. */
const MIN_MEAN_WIDTH_M = 0.05;

export type OutlineDefect =
  { kind: 'tooFewCorners' } | { kind: 'noArea' } | { kind: 'crossing'; sideIndexes: Crossing };

export interface OutlineMetrics {
  /** Zero for a `length` outline and for an outline with a defect. */
  areaM2: number;
  /** The total length of a `length` outline. */
  perimeterM: number;
  sideLengthsM: number[];
  defect: OutlineDefect | null;
}

function findDefect(
  points: readonly PlanarPoint[],
  shape: OutlineShape,
  meanWidthM: number,
): OutlineDefect | null {
  if (points.length < MIN_CORNER_COUNTS[shape]) return { kind: 'tooFewCorners' };
  if (shape === 'length') return null;
  const sideIndexes = findCrossing(points);
  if (sideIndexes) return { kind: 'crossing', sideIndexes };
  return meanWidthM >= MIN_MEAN_WIDTH_M ? null : { kind: 'noArea' };
}

export function measurePlanarOutline(
  points: readonly PlanarPoint[],
  shape: OutlineShape = 'area',
): OutlineMetrics {
  const sideLengthsM = listSides(points, shape).map(({ start, end }) => getDistance(start, end));
  const perimeterM = sideLengthsM.reduce((sum, lengthM) => sum + lengthM, 0);
  const areaM2 = shape === 'area' ? Math.abs(getSignedArea(points)) : 0;
  const defect = findDefect(points, shape, (2 * areaM2) / perimeterM);
  return { areaM2: defect ? 0 : areaM2, perimeterM, sideLengthsM, defect };
}

/** Measures a closed outline by the shoelace formula in a local equal-area projection on WGS84. */
export function measurePolygon(points: readonly LatLng[]): OutlineMetrics {
  return measurePlanarOutline(projectPositions(points));
}
