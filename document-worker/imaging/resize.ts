import { type GreyImage, limitSize, type RgbaImage, type Size } from './raster';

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

function resample(source: Uint8ClampedArray, sourceSize: Size, size: Size, channelCount: number) {
  const target = new Uint8ClampedArray(size.width * size.height * channelCount);
  const columnTaps = computeTaps(sourceSize.width, size.width);
  const row = new Float32Array(sourceSize.width * channelCount);
  let targetOffset = 0;
  for (const rowTap of computeTaps(sourceSize.height, size.height)) {
    row.fill(0);
    for (const [tapIndex, weight] of rowTap.weights.entries()) {
      const rowOffset = (rowTap.firstIndex + tapIndex) * row.length;
      for (let index = 0; index < row.length; index++) {
        row[index] = (row[index] ?? 0) + (source[rowOffset + index] ?? 0) * weight;
      }
    }
    for (const { firstIndex, weights } of columnTaps) {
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
  return target;
}

/** Averages areas when reducing and interpolates when enlarging. */
export function resizeGrey(image: GreyImage, { width, height }: Size): GreyImage {
  if (width === image.width && height === image.height) return image;
  return { width, height, luminance: resample(image.luminance, image, { width, height }, 1) };
}

/** Returns `image` itself if its longer side is already within `maxSidePx`. */
export function reduceRgba(image: RgbaImage, maxSidePx: number): RgbaImage {
  const size = limitSize(image, maxSidePx);
  if (size.width === image.width && size.height === image.height) return image;
  return { ...size, data: resample(image.data, image, size, 4) };
}
