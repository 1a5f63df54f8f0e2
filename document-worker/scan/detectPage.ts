import { mapQuad, type Point, type Quad } from '../imaging/homography';
import { removeDarkDetail } from '../imaging/morphology';
import { convertToGrey, type RgbaImage, type Size } from '../imaging/raster';
import { reduceRgba } from '../imaging/resize';
import { type EdgePoint, findEdgePoints, findLines, isOnLine, type Line } from './edgeLines';

export const DETECTION_SIDE_PX = 640;
const TEXT_RADIUS_PX = 2;
const MAX_LINE_COUNT = 10;
/** Moves each side inwards, so that no sliver of the background frames the page. */
const INSET_PX = 1.5;

// A candidate that fails any of these is not offered, however well it scores.
const MIN_SIDE_SUPPORT = 0.4;
const MIN_SIDE_FRACTION = 0.2;
const MIN_CORNER_SINE = 0.7;
const MAX_OVERHANG_FRACTION = 0.04;

/** A side along the photo's border, where the page runs out of the frame, has no `points`. */
interface Side extends Line {
  points?: EdgePoint[];
}

function intersectLines(first: Line, second: Line): Point {
  const sine = Math.sin(second.angle - first.angle);
  return {
    x: (first.distance * Math.sin(second.angle) - second.distance * Math.sin(first.angle)) / sine,
    y: (second.distance * Math.cos(first.angle) - first.distance * Math.cos(second.angle)) / sine,
  };
}

function listCombinations<Value>(values: Value[], count: number): Value[][] {
  if (count === 0) return [[]];
  return values.flatMap((value, index) =>
    listCombinations(values.slice(index + 1), count - 1).map(rest => [value, ...rest]),
  );
}

/** The fraction of the segment along which an edge was seen. */
function measureSupport(points: EdgePoint[], start: Point, end: Point): number {
  const direction = { x: end.x - start.x, y: end.y - start.y };
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  const supportCount = points.filter(({ x, y }) => {
    const projection = (x - start.x) * direction.x + (y - start.y) * direction.y;
    return projection >= 0 && projection <= squaredLength;
  }).length;
  return Math.min(1, supportCount / Math.max(Math.abs(direction.x), Math.abs(direction.y)));
}

/** Scores four sides in clockwise order; null if they cannot be a sheet of paper. */
function evaluateSides(sides: Side[], size: Size): { quad: Quad; score: number } | null {
  if (sides.filter(side => !side.points).length > 1) return null;
  const corners: Point[] = [];
  let score = 0;
  for (const [index, side] of sides.entries()) {
    const previous = sides[(index + 3) % 4] as Side;
    if (Math.sin(side.angle - previous.angle) < MIN_CORNER_SINE) return null;
    const start = intersectLines(previous, side);
    const end = intersectLines(side, sides[(index + 1) % 4] as Side);
    const extent = Math.max(Math.abs(start.x) / size.width, Math.abs(start.y) / size.height);
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    if (extent > 0.5 + MAX_OVERHANG_FRACTION) return null;
    if (length < Math.min(size.width, size.height) * MIN_SIDE_FRACTION) return null;
    corners.push(start);

    if (!side.points) continue;
    const support = measureSupport(side.points, start, end);
    if (support < MIN_SIDE_SUPPORT) return null;
    score += length * (support - MIN_SIDE_SUPPORT);
  }
  return { quad: corners as Quad, score };
}

/** The clockwise angle from the photo's top left diagonal, which orders the top side first. */
function getSideOrder({ angle }: Line): number {
  return (angle + 2.75 * Math.PI) % (2 * Math.PI);
}

/**
 * Finds a sheet that covers the photo's centre and is brighter than its surroundings. Returns its
 * corners as fractions of the photo's size, or null if no outline passes the plausibility checks.
 */
export function detectPage(photo: RgbaImage): Quad | null {
  const image = removeDarkDetail(
    convertToGrey(reduceRgba(photo, DETECTION_SIDE_PX)),
    TEXT_RADIUS_PX,
  );
  const { width, height } = image;
  const points = findEdgePoints(image);
  const edgeSides = findLines(points, Math.hypot(width, height) / 2, MAX_LINE_COUNT).map(line => ({
    angle: line.angle,
    distance: line.distance - INSET_PX,
    points: points.filter(point => isOnLine(point, line)),
  }));
  const borderSides = [width, height, width, height].map((length, index) => ({
    angle: (index * Math.PI) / 2,
    distance: length / 2,
  }));
  const sides = [...edgeSides, ...borderSides].sort(
    (first, second) => getSideOrder(first) - getSideOrder(second),
  );

  const [best] = listCombinations<Side>(sides, 4)
    .flatMap(combination => evaluateSides(combination, image) ?? [])
    .sort((first, second) => second.score - first.score);
  if (!best) return null;
  const clamp = (fraction: number) => Math.min(1, Math.max(0, fraction));
  return mapQuad(best.quad, ({ x, y }) => ({
    x: clamp(x / width + 0.5),
    y: clamp(y / height + 0.5),
  }));
}
