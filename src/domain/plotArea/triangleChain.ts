import { getDistance } from '../geometry/planar';
import type { PlanarPoint } from '../geometry/types';

const CORNER_LABELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const MAX_TRIANGLE_COUNT = CORNER_LABELS.length - 2;

/** Corner labels in counter-clockwise order. The base is shared with the previous triangle. */
export interface Triangle {
  baseStart: string;
  baseEnd: string;
  apex: string;
}

/** Which of the previous triangle's two free sides a triangle is built on. */
export type BaseChoice = 'start' | 'end';

export type TriangleSides<Value> = [base: Value, endToApex: Value, startToApex: Value];

export interface Corner extends PlanarPoint {
  label: string;
}

/** The same name for either direction: `AC`. */
export function getSegmentName(firstLabel: string, secondLabel: string): string {
  return [firstLabel, secondLabel].sort().join('');
}

export function getTriangleName({ baseStart, baseEnd, apex }: Triangle): string {
  return [baseStart, baseEnd, apex].sort().join('');
}

export function getTriangleSegments({ baseStart, baseEnd, apex }: Triangle): TriangleSides<string> {
  return [
    getSegmentName(baseStart, baseEnd),
    getSegmentName(baseEnd, apex),
    getSegmentName(baseStart, apex),
  ];
}

/** Triangle ABC, then one more triangle per choice. Choosing `start` every time fans out from A. */
export function createTriangleChain(baseChoices: readonly BaseChoice[]): Triangle[] {
  let previous: Triangle = { baseStart: 'A', baseEnd: 'B', apex: 'C' };
  const triangles = [previous];
  for (const baseChoice of baseChoices) {
    const apex = CORNER_LABELS.charAt(triangles.length + 2);
    previous =
      baseChoice === 'start'
        ? { baseStart: previous.baseStart, baseEnd: previous.apex, apex }
        : { baseStart: previous.apex, baseEnd: previous.baseEnd, apex };
    triangles.push(previous);
  }
  return triangles;
}

/** The index of the side that is at least as long as the others together, or -1. */
export function findImpossibleSideIndex(sides: readonly number[]): number {
  // The tolerance keeps 0.1 + 0.2 from passing as longer than 0.3.
  const semiperimeter = (sides.reduce((sum, side) => sum + side, 0) / 2) * (1 - 1e-12);
  return sides.findIndex(side => side >= semiperimeter);
}

/** Heron's formula. */
export function getTriangleArea([first, second, third]: TriangleSides<number>): number {
  const semiperimeter = (first + second + third) / 2;
  return Math.sqrt(
    semiperimeter * (semiperimeter - first) * (semiperimeter - second) * (semiperimeter - third),
  );
}

function locateApex(
  start: PlanarPoint,
  end: PlanarPoint,
  sides: TriangleSides<number>,
): PlanarPoint {
  const [base, endToApex, startToApex] = sides;
  const alongBase = (base ** 2 + startToApex ** 2 - endToApex ** 2) / (2 * base);
  const height = (2 * getTriangleArea(sides)) / base;
  const directionX = (end.x - start.x) / base;
  const directionY = (end.y - start.y) / base;
  return {
    x: start.x + directionX * alongBase - directionY * height,
    y: start.y + directionY * alongBase + directionX * height,
  };
}

/**
 * Returns the outline's corners in boundary order, with AB along the x axis. `getSides` supplies a
 * triangle's side lengths, given the length of its base.
 */
export function layOutChain(
  triangles: readonly Triangle[],
  firstBaseLength: number,
  getSides: (triangle: Triangle, baseLength: number) => TriangleSides<number>,
): Corner[] {
  const outline: Corner[] = [
    { label: 'A', x: 0, y: 0 },
    { label: 'B', x: firstBaseLength, y: 0 },
  ];
  for (const triangle of triangles) {
    const start = getCorner(outline, triangle.baseStart);
    const end = getCorner(outline, triangle.baseEnd);
    const apex = locateApex(start, end, getSides(triangle, getDistance(start, end)));
    outline.splice(outline.indexOf(end) + 1, 0, { label: triangle.apex, ...apex });
  }
  return outline;
}

export function getCorner(corners: readonly Corner[], label: string): Corner {
  const corner = corners.find(candidate => candidate.label === label);
  if (!corner) {
    throw new Error(`corners has no corner with label ${label}`);
  }
  return corner;
}
