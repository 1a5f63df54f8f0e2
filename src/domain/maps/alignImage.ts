import { createLocalProjection } from '@/domain/geometry/localProjection';
import type { LatLng } from '@/domain/geometry/types';

import { getDegreeLengths } from './mercator';
import type { ImageCorners, PlanePoint, Size } from './types';

const MIN_CONTROL_POINT_COUNT = 2;

/** An affine fit is exact with three points, so it waits for a fourth that can check it. */
const MIN_AFFINE_POINT_COUNT = 4;
/** Below this the points are nearly in a line. It is 0.25 for points spread evenly. */
const MIN_AFFINE_SPREAD = 0.02;
const MIN_PIXEL_SEPARATION = 10;
const MIN_GROUND_SEPARATION_M = 1;

export interface ControlPoint {
  pixel: PlanePoint;
  position: LatLng;
}

export interface ImageAlignment {
  corners: ImageCorners;
  /** The root mean square ground error. Null for two points, which always fit exactly. */
  errorM: number | null;
}

interface PointPair {
  source: PlanePoint;
  target: PlanePoint;
}

type LinearMap = (source: PlanePoint) => PlanePoint;

function getMean<Value>(values: Value[], getNumber: (value: Value) => number): number {
  return values.reduce((total, value) => total + getNumber(value), 0) / values.length;
}

function getCentroid(points: PlanePoint[]): PlanePoint {
  return { x: getMean(points, point => point.x), y: getMean(points, point => point.y) };
}

function subtractPoint(first: PlanePoint, second: PlanePoint): PlanePoint {
  return { x: first.x - second.x, y: first.y - second.y };
}

/** The least-squares rotation and uniform scale between centred points. */
function fitSimilarity(pairs: PointPair[]): LinearMap {
  const variance = getMean(pairs, ({ source }) => source.x ** 2 + source.y ** 2);
  const cos = getMean(pairs, ({ source, target }) => source.x * target.x + source.y * target.y);
  const sin = getMean(pairs, ({ source, target }) => source.x * target.y - source.y * target.x);
  return ({ x, y }) => ({ x: (cos * x - sin * y) / variance, y: (sin * x + cos * y) / variance });
}

/** The least-squares affine map between centred points, or null if they cannot support one. */
function fitAffine(pairs: PointPair[]): LinearMap | null {
  const xx = getMean(pairs, ({ source }) => source.x ** 2);
  const xy = getMean(pairs, ({ source }) => source.x * source.y);
  const yy = getMean(pairs, ({ source }) => source.y ** 2);
  const determinant = xx * yy - xy ** 2;
  if (pairs.length < MIN_AFFINE_POINT_COUNT) return null;
  if (determinant / (xx + yy) ** 2 < MIN_AFFINE_SPREAD) return null;

  const solveAxis = (axis: 'x' | 'y') => {
    const withX = getMean(pairs, ({ source, target }) => source.x * target[axis]);
    const withY = getMean(pairs, ({ source, target }) => source.y * target[axis]);
    return {
      x: (withX * yy - withY * xy) / determinant,
      y: (withY * xx - withX * xy) / determinant,
    };
  };
  const toX = solveAxis('x');
  const toY = solveAxis('y');
  const isMirrored = toX.x * toY.y - toX.y * toY.x <= 0;
  if (isMirrored) return null;
  return ({ x, y }) => ({ x: toX.x * x + toX.y * y, y: toY.x * x + toY.y * y });
}

function getGroundDistanceM(first: LatLng, second: LatLng): number {
  const { eastM, northM } = getDegreeLengths(first.lat);
  return Math.hypot((second.lng - first.lng) * eastM, (second.lat - first.lat) * northM);
}

export function isPixelDistinct(controlPoints: ControlPoint[], { x, y }: PlanePoint): boolean {
  return controlPoints.every(
    ({ pixel }) => Math.hypot(pixel.x - x, pixel.y - y) >= MIN_PIXEL_SEPARATION,
  );
}

export function isPositionDistinct(controlPoints: ControlPoint[], candidate: LatLng): boolean {
  return controlPoints.every(
    ({ position }) => getGroundDistanceM(position, candidate) >= MIN_GROUND_SEPARATION_M,
  );
}

/**
 * Places an image on the ground from distinct control points. Two or three rotate and scale it;
 * more also correct the stretch and skew of a photographed sheet. Returns null for fewer than two.
 */
export function alignImage(size: Size, controlPoints: ControlPoint[]): ImageAlignment | null {
  const [firstPoint] = controlPoints;
  if (!firstPoint || controlPoints.length < MIN_CONTROL_POINT_COUNT) return null;

  // The fit is in metres, because Web Mercator stretches the ground northwards by about 0.5%.
  const { project, unproject } = createLocalProjection(firstPoint.position);
  const pixelCenter = getCentroid(controlPoints.map(point => point.pixel));
  const groundCenter = getCentroid(controlPoints.map(point => project(point.position)));
  const centerPixel = ({ x, y }: PlanePoint) => ({ x: x - pixelCenter.x, y: pixelCenter.y - y });
  const pairs = controlPoints.map(({ pixel, position }) => ({
    source: centerPixel(pixel),
    target: subtractPoint(project(position), groundCenter),
  }));
  const mapPoint = fitAffine(pairs) ?? fitSimilarity(pairs);
  const locatePixel = (pixel: PlanePoint) => {
    const { x, y } = mapPoint(centerPixel(pixel));
    return unproject({ x: groundCenter.x + x, y: groundCenter.y + y });
  };
  const meanSquareErrorM2 = getMean(
    controlPoints,
    ({ pixel, position }) => getGroundDistanceM(position, locatePixel(pixel)) ** 2,
  );

  return {
    corners: [
      locatePixel({ x: 0, y: 0 }),
      locatePixel({ x: size.width, y: 0 }),
      locatePixel({ x: size.width, y: size.height }),
      locatePixel({ x: 0, y: size.height }),
    ],
    errorM: controlPoints.length > MIN_CONTROL_POINT_COUNT ? Math.sqrt(meanSquareErrorM2) : null,
  };
}
