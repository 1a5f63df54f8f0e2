import { createRectangle, mapQuad, type Point, type Quad } from '../imaging/homography';
import { type GreyImage, limitSize, type Size } from '../imaging/raster';
import { resizeGrey } from '../imaging/resize';

const SAMPLE_SIDE_PX = 900;
/** Reducing the page lightens thin strokes. */
const SAMPLE_INK_THRESHOLD = 170;
const MAX_SAMPLE_POINT_COUNT = 30_000;
const MAX_SKEW_DEGREES = 10;
const STEP_DEGREES = 0.2;

function rotatePoint({ x, y }: Point, radians: number): Point {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

function listInkPoints({ width, luminance }: GreyImage): Point[] {
  const points: Point[] = [];
  luminance.forEach((value, offset) => {
    if (value < SAMPLE_INK_THRESHOLD)
      points.push({ x: offset % width, y: Math.floor(offset / width) });
  });
  const step = Math.ceil(points.length / MAX_SAMPLE_POINT_COUNT);
  return points.filter((_, index) => index % step === 0);
}

/** High when ink gathers in few rows or columns, so it suits sideways text as well. */
function measureAlignment(points: Point[], radians: number): number {
  const rowCounts = new Uint32Array(3 * SAMPLE_SIDE_PX);
  const columnCounts = new Uint32Array(3 * SAMPLE_SIDE_PX);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  for (const { x, y } of points) {
    const row = Math.round(y * cosine - x * sine) + SAMPLE_SIDE_PX;
    const column = Math.round(x * cosine + y * sine) + SAMPLE_SIDE_PX;
    rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    columnCounts[column] = (columnCounts[column] ?? 0) + 1;
  }
  const sumSquares = (counts: Uint32Array) => counts.reduce((sum, count) => sum + count ** 2, 0);
  return sumSquares(rowCounts) + sumSquares(columnCounts);
}

/** The clockwise angle of the text lines on a flattened page, in radians. */
export function estimateSkew(page: GreyImage): number {
  const points = listInkPoints(resizeGrey(page, limitSize(page, SAMPLE_SIDE_PX)));
  let best = { radians: 0, alignment: measureAlignment(points, 0) };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += STEP_DEGREES) {
    const radians = (degrees * Math.PI) / 180;
    const alignment = measureAlignment(points, radians);
    if (alignment > best.alignment) best = { radians, alignment };
  }
  return best.radians;
}

/** The smallest rectangle at `radians` that contains the whole page, and its size. */
export function getSkewedFrame(
  { width, height }: Size,
  radians: number,
): { frame: Quad; size: Size } {
  const cosine = Math.abs(Math.cos(radians));
  const sine = Math.abs(Math.sin(radians));
  const size = {
    width: Math.round(width * cosine + height * sine),
    height: Math.round(width * sine + height * cosine),
  };
  const centred = createRectangle(
    -size.width / 2,
    -size.height / 2,
    size.width / 2,
    size.height / 2,
  );
  const frame = mapQuad(centred, corner => {
    const { x, y } = rotatePoint(corner, radians);
    return { x: x + width / 2, y: y + height / 2 };
  });
  return { frame, size };
}
