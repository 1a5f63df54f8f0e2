import { computeHomography, type Quad } from './homography';
import {
  createGreyImage,
  createRgbaImage,
  type GreyImage,
  type RgbaImage,
  type Size,
  WHITE,
} from './raster';

/** Interpolation weights are whole numbers out of this. */
const FULL_WEIGHT = 256;
/** Two channels of a pixel, with room between them for the product with a weight. */
const ALTERNATE_CHANNELS = 0x00ff00ff;
const ROUNDING = 0x00800080;
const OUTSIDE = -1;

/** For each pixel of a target row: the top left of its four source pixels, and their weights. */
interface RowMapping {
  sourceIndices: Int32Array;
  rightWeights: Uint16Array;
  bottomWeights: Uint16Array;
}

/** Returns a function that maps row `y` of the target. Each call overwrites the previous result. */
function createRowMapper(source: Size, quad: Quad, size: Size): (y: number) => RowMapping {
  const { a, b, c, d, e, f, g, h } = computeHomography(quad);
  const { width, height } = source;
  const sourceIndices = new Int32Array(size.width);
  const rightWeights = new Uint16Array(size.width);
  const bottomWeights = new Uint16Array(size.width);
  const step = 1 / size.width;
  return y => {
    const v = (y + 0.5) / size.height;
    for (let x = 0; x < sourceIndices.length; x++) {
      const u = (x + 0.5) * step;
      const inverseDepth = 1 / (g * u + h * v + 1);
      const sourceX = (a * u + b * v + c) * inverseDepth;
      const sourceY = (d * u + e * v + f) * inverseDepth;
      if (!(sourceX >= 0 && sourceX <= width && sourceY >= 0 && sourceY <= height)) {
        sourceIndices[x] = OUTSIDE;
        continue;
      }
      const fixedX = clampPosition(((sourceX - 0.5) * FULL_WEIGHT + 0.5) | 0, width);
      const fixedY = clampPosition(((sourceY - 0.5) * FULL_WEIGHT + 0.5) | 0, height);
      sourceIndices[x] = (fixedY >> 8) * width + (fixedX >> 8);
      rightWeights[x] = fixedX & 0xff;
      bottomWeights[x] = fixedY & 0xff;
    }
    return { sourceIndices, rightWeights, bottomWeights };
  };
}

/** Keeps a position, in 256ths of a pixel, between the first pixel and the last. */
function clampPosition(position: number, pixelCount: number): number {
  return Math.max(0, Math.min(position, (pixelCount - 1) * FULL_WEIGHT - 1));
}

/** Interpolates one grey level, or the two channels of `ALTERNATE_CHANNELS` at once. */
function mixChannels(first: number, second: number, weight: number): number {
  const sum =
    Math.imul(first & ALTERNATE_CHANNELS, FULL_WEIGHT - weight) +
    Math.imul(second & ALTERNATE_CHANNELS, weight);
  return ((sum + ROUNDING) >> 8) & ALTERNATE_CHANNELS;
}

function mixPixels(first: number, second: number, weight: number): number {
  return mixChannels(first, second, weight) | (mixChannels(first >> 8, second >> 8, weight) << 8);
}

/** Samples bilinearly, and leaves the positions outside the source as they are in `target`. */
function warpRow<Pixels extends Int32Array | Uint8ClampedArray>(
  source: Pixels,
  sourceWidth: number,
  { sourceIndices, rightWeights, bottomWeights }: RowMapping,
  target: Pixels,
  targetOffset: number,
): void {
  for (let x = 0; x < sourceIndices.length; x++) {
    const top = sourceIndices[x] ?? OUTSIDE;
    if (top === OUTSIDE) continue;
    const bottom = top + sourceWidth;
    const rightWeight = rightWeights[x] ?? 0;
    target[targetOffset + x] = mixPixels(
      mixPixels(source[top] ?? 0, source[top + 1] ?? 0, rightWeight),
      mixPixels(source[bottom] ?? 0, source[bottom + 1] ?? 0, rightWeight),
      bottomWeights[x] ?? 0,
    );
  }
}

/** Maps `quad`, in source pixels, onto an upright rectangle of `size`. Beyond the source it is white. */
export function warpRgba(image: RgbaImage, quad: Quad, size: Size): RgbaImage {
  const result = createRgbaImage(size);
  const source = new Int32Array(image.data.buffer);
  const target = new Int32Array(result.data.fill(WHITE).buffer);
  const mapRow = createRowMapper(image, quad, size);
  for (let y = 0; y < size.height; y++)
    warpRow(source, image.width, mapRow(y), target, y * size.width);
  return result;
}

export function warpGrey(image: GreyImage, quad: Quad, size: Size): GreyImage {
  const result = createGreyImage(size);
  const target = result.luminance.fill(WHITE);
  const mapRow = createRowMapper(image, quad, size);
  for (let y = 0; y < size.height; y++) {
    warpRow(image.luminance, image.width, mapRow(y), target, y * size.width);
  }
  return result;
}
