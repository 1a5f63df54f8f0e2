import { computeHomography, type Quad } from './homography';
import { type GreyImage, type RgbaImage, type Size, WHITE } from './raster';

/** Samples bilinearly. Positions outside the source stay white. */
function warpChannels(
  source: Uint8ClampedArray,
  sourceSize: Size,
  quad: Quad,
  size: Size,
  channelCount: number,
) {
  const { a, b, c, d, e, f, g, h } = computeHomography(quad);
  const target = new Uint8ClampedArray(size.width * size.height * channelCount).fill(WHITE);
  const stride = sourceSize.width * channelCount;
  const colourChannelCount = Math.min(3, channelCount);
  for (let y = 0; y < size.height; y++) {
    const v = (y + 0.5) / size.height;
    for (let x = 0; x < size.width; x++) {
      const u = (x + 0.5) / size.width;
      const depth = g * u + h * v + 1;
      const sourceX = (a * u + b * v + c) / depth;
      const sourceY = (d * u + e * v + f) / depth;
      if (!(sourceX >= 0 && sourceX <= sourceSize.width)) continue;
      if (!(sourceY >= 0 && sourceY <= sourceSize.height)) continue;

      const left = Math.min(sourceSize.width - 2, Math.max(0, Math.floor(sourceX - 0.5)));
      const top = Math.min(sourceSize.height - 2, Math.max(0, Math.floor(sourceY - 0.5)));
      const rightWeight = sourceX - 0.5 - left;
      const bottomWeight = sourceY - 0.5 - top;
      for (let channel = 0; channel < colourChannelCount; channel++) {
        const offset = top * stride + left * channelCount + channel;
        const upper =
          (source[offset] ?? 0) * (1 - rightWeight) +
          (source[offset + channelCount] ?? 0) * rightWeight;
        const lower =
          (source[offset + stride] ?? 0) * (1 - rightWeight) +
          (source[offset + stride + channelCount] ?? 0) * rightWeight;
        target[(y * size.width + x) * channelCount + channel] =
          upper + (lower - upper) * bottomWeight;
      }
    }
  }
  return target;
}

/** Maps `quad`, in source pixels, onto an upright rectangle of `size`. */
export function warpRgba(image: RgbaImage, quad: Quad, size: Size): RgbaImage {
  return { ...size, data: warpChannels(image.data, image, quad, size, 4) };
}

export function warpGrey(image: GreyImage, quad: Quad, size: Size): GreyImage {
  return { ...size, luminance: warpChannels(image.luminance, image, quad, size, 1) };
}
