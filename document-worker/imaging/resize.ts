import {
  createGreyImage,
  createRgbaImage,
  type GreyImage,
  limitSize,
  type RgbaImage,
  type Size,
  WHITE,
} from './raster';

/** For each target pixel on one axis: its first source pixel and the weights from there on. */
function computeTaps(sourceLength: number, targetLength: number) {
  const scale = sourceLength / targetLength;
  // A footprint of at least one source pixel turns area averaging into linear interpolation.
  const footprint = Math.max(1, scale);
  return Array.from({ length: targetLength }, (_, index) => {
    const start = Math.max(0, (index + 0.5) * scale - footprint / 2);
    const end = Math.min(sourceLength, (index + 0.5) * scale + footprint / 2);
    const firstIndex = Math.floor(start);
    const weights: number[] = [];
    for (let position = firstIndex; position < end; position++) {
      weights.push((Math.min(end, position + 1) - Math.max(start, position)) / (end - start));
    }
    return { firstIndex, weights };
  });
}

type Taps = ReturnType<typeof computeTaps>;

function addWeightedRow(row: Float32Array, sourceRow: Uint8ClampedArray, weight: number): void {
  for (let index = 0; index < row.length; index++) {
    row[index] = (row[index] ?? 0) + (sourceRow[index] ?? 0) * weight;
  }
}

function resampleRow(row: Float32Array, taps: Taps, target: Uint8ClampedArray): void {
  const channelCount = target.length / taps.length;
  let targetOffset = 0;
  for (const { firstIndex, weights } of taps) {
    for (let channel = 0; channel < channelCount; channel++) {
      let sum = 0;
      for (let tapIndex = 0; tapIndex < weights.length; tapIndex++) {
        const value = row[(firstIndex + tapIndex) * channelCount + channel] ?? 0;
        sum += value * (weights[tapIndex] ?? 0);
      }
      target[targetOffset++] = sum;
    }
  }
}

function resample(source: Uint8ClampedArray, sourceSize: Size, size: Size, channelCount: number) {
  const stride = size.width * channelCount;
  const target = new Uint8ClampedArray(stride * size.height);
  const columnTaps = computeTaps(sourceSize.width, size.width);
  const row = new Float32Array(sourceSize.width * channelCount);
  for (const [y, { firstIndex, weights }] of computeTaps(
    sourceSize.height,
    size.height,
  ).entries()) {
    row.fill(0);
    for (const [tapIndex, weight] of weights.entries()) {
      addWeightedRow(row, source.subarray((firstIndex + tapIndex) * row.length), weight);
    }
    resampleRow(row, columnTaps, target.subarray(y * stride, (y + 1) * stride));
  }
  return target;
}

/** Enlarges vertically: each new row is a blend of at most two. */
function interpolateRows({ width, height, luminance }: GreyImage, newHeight: number): GreyImage {
  const result = createGreyImage({ width, height: newHeight });
  for (const [y, { firstIndex, weights }] of computeTaps(height, newHeight).entries()) {
    const lowerWeight = Math.round((weights[1] ?? 0) * 256);
    const upperRow = luminance.subarray(firstIndex * width);
    const lowerRow = luminance.subarray(Math.min(height - 1, firstIndex + 1) * width);
    const row = result.luminance.subarray(y * width);
    for (let x = 0; x < width; x++) {
      const upper = upperRow[x] ?? 0;
      row[x] = upper + ((((lowerRow[x] ?? 0) - upper) * lowerWeight + 128) >> 8);
    }
  }
  return result;
}

/** Averages areas when reducing and interpolates when enlarging. */
export function resizeGrey(image: GreyImage, { width, height }: Size): GreyImage {
  if (width === image.width && height === image.height) return image;
  // Changing a row's length is the costly step, so it is done while the rows are few.
  if (height > image.height) {
    return interpolateRows(resizeGrey(image, { width, height: image.height }), height);
  }
  return { width, height, luminance: resample(image.luminance, image, { width, height }, 1) };
}

/** Returns `image` itself if its longer side is already within `maxSidePx`. */
export function reduceRgba(image: RgbaImage, maxSidePx: number): RgbaImage {
  const size = limitSize(image, maxSidePx);
  if (size.width === image.width && size.height === image.height) return image;
  return { ...size, data: resample(image.data, image, size, 4) };
}

/** Reduces by a whole factor, which is several times faster than `reduceRgba`. For statistics. */
export function sampleRgba({ width, height, data }: RgbaImage, maxSidePx: number): RgbaImage {
  const factor = Math.min(width, height, Math.ceil(Math.max(width, height) / maxSidePx));
  const sample = createRgbaImage({
    width: Math.floor(width / factor),
    height: Math.floor(height / factor),
  });
  const pixelCount = factor * factor;
  for (let index = 0; index < sample.width * sample.height; index++) {
    const top = Math.floor(index / sample.width) * factor;
    const left = (index % sample.width) * factor;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let y = top; y < top + factor; y++) {
      const start = (y * width + left) * 4;
      for (let offset = start; offset < start + factor * 4; offset += 4) {
        red += data[offset] ?? 0;
        green += data[offset + 1] ?? 0;
        blue += data[offset + 2] ?? 0;
      }
    }
    sample.data[index * 4] = red / pixelCount;
    sample.data[index * 4 + 1] = green / pixelCount;
    sample.data[index * 4 + 2] = blue / pixelCount;
    sample.data[index * 4 + 3] = WHITE;
  }
  return sample;
}
