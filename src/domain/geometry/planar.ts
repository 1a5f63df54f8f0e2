import type { PlanarPoint } from './types';

/** `area` outlines close back to their first corner; `length` outlines do not. */
export type OutlineShape = 'area' | 'length';

export interface Side<Point = PlanarPoint> {
  /** Side `index` runs from corner `index` to the next corner. */
  index: number;
  start: Point;
  end: Point;
}

export function listSides<Point>(
  points: readonly Point[],
  shape: OutlineShape = 'area',
): Side<Point>[] {
  const sides: Side<Point>[] = [];
  const isClosed = shape === 'area' && points.length > 2;
  points.forEach((start, index) => {
    const end = points[index + 1] ?? (isClosed ? points[0] : undefined);
    if (end !== undefined) sides.push({ index, start, end });
  });
  return sides;
}

export function getDistance(start: PlanarPoint, end: PlanarPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: PlanarPoint, end: PlanarPoint, ratio: number): PlanarPoint {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** Maps any angle into [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Degrees clockwise from north. */
export function getBearing(start: PlanarPoint, end: PlanarPoint): number {
  return normalizeBearing((Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI);
}

/** The shoelace formula: positive when `ring` runs counter-clockwise. */
export function getSignedArea(ring: readonly PlanarPoint[]): number {
  return (
    listSides(ring).reduce((sum, { start, end }) => sum + start.x * end.y - end.x * start.y, 0) / 2
  );
}

export function getBounds(points: readonly PlanarPoint[]): { min: PlanarPoint; max: PlanarPoint } {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    min: { x: Math.min(...xValues), y: Math.min(...yValues) },
    max: { x: Math.max(...xValues), y: Math.max(...yValues) },
  };
}

/**
 * A point inside `ring` that can carry a label: the middle of the longest horizontal chord at
 * `heightRatio` of its height. Unlike the centroid, it is inside concave rings too.
 */
export function findInteriorPoint(ring: readonly PlanarPoint[], heightRatio = 0.5): PlanarPoint {
  const { min, max } = getBounds(ring);
  const { y } = interpolatePoint(min, max, heightRatio);
  const crossingXValues = listSides(ring)
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .map(({ start, end }) => interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x)
    .sort((first, second) => first - second);
  const [longestChord] = listSides(crossingXValues, 'length')
    .filter(chord => chord.index % 2 === 0)
    .sort((first, second) => second.end - second.start - (first.end - first.start));
  return { x: longestChord ? (longestChord.start + longestChord.end) / 2 : min.x, y };
}
