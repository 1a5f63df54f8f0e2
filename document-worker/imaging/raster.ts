import type { Size } from '@contracts/documentWorker/files';

import { scaleSize } from '../images/canvas';

export type { Size };

/** Four bytes per pixel, row by row. A canvas's `ImageData` is one. */
export interface RgbaImage extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** One byte per pixel, row by row; 0 is black. */
export interface GreyImage extends Size {
  luminance: Uint8ClampedArray<ArrayBuffer>;
}

export const WHITE = 255;

export function createRgbaImage({ width, height }: Size): RgbaImage {
  return { width, height, data: new Uint8ClampedArray(width * height * 4) };
}

export function createGreyImage({ width, height }: Size): GreyImage {
  return { width, height, luminance: new Uint8ClampedArray(width * height) };
}

/** The BT.601 luminance of the pixel whose red byte is at `offset`. */
export function getLuminance(data: Uint8ClampedArray, offset: number): number {
  return (
    (77 * (data[offset] ?? 0) + 150 * (data[offset + 1] ?? 0) + 29 * (data[offset + 2] ?? 0)) >> 8
  );
}

export function convertToGrey(image: RgbaImage): GreyImage {
  const grey = createGreyImage(image);
  for (let index = 0; index < grey.luminance.length; index++) {
    grey.luminance[index] = getLuminance(image.data, index * 4);
  }
  return grey;
}

/** Overwrites the pixels of `target`, which has the size of `grey`. */
export function copyGreyToRgba(grey: GreyImage, target: RgbaImage): void {
  for (let index = 0; index < grey.luminance.length; index++) {
    const value = grey.luminance[index] ?? 0;
    target.data[index * 4] = value;
    target.data[index * 4 + 1] = value;
    target.data[index * 4 + 2] = value;
    target.data[index * 4 + 3] = WHITE;
  }
}

/** The smallest value that at least `fraction` of `values` do not exceed. */
export function getQuantile(values: Uint8ClampedArray, fraction: number): number {
  const histogram = new Uint32Array(WHITE + 1);
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    histogram[value] = (histogram[value] ?? 0) + 1;
  }
  let cumulativeCount = 0;
  return histogram.findIndex(count => (cumulativeCount += count) >= values.length * fraction);
}

/** Scales `size` down, never up, until its longer side is at most `maxSidePx`. */
export function limitSize(size: Size, maxSidePx: number): Size {
  return scaleSize(size, Math.min(1, maxSidePx / Math.max(size.width, size.height)));
}

/**
 * Frees the memory now, which makes `buffer` unusable. The garbage collector lets several pages
 * pile up first; a buffer that is transferred to a channel goes when the channel closes.
 */
export function releaseBuffer(buffer: ArrayBuffer): void {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [buffer]);
  port1.close();
  port2.close();
}

export function releaseImage(image: RgbaImage | GreyImage): void {
  releaseBuffer(('data' in image ? image.data : image.luminance).buffer);
}

/** Returns the result of `convert`, after releasing `image` unless it is that result. */
export function consumeImage<Source extends RgbaImage | GreyImage, Result>(
  image: Source,
  convert: (image: Source) => Result,
): Result {
  const result = convert(image);
  if ((result as unknown) !== image) releaseImage(image);
  return result;
}
