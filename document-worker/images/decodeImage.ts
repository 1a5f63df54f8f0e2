import { AppError } from '@/domain/AppError';
import type { Size } from '@contracts/documentWorker/files';
import { MAX_IMAGE_PIXEL_COUNT } from '@contracts/limits';

import { createCanvas, releaseCanvas, scaleSize } from './canvas';

function loadImageElement(url: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new AppError('imageUnreadable', 'The image cannot be decoded.'));
    image.src = url;
  });
}

/**
 * Decodes an image upright, following its EXIF orientation. `getScale` receives the upright size
 * and returns the factor to reduce it by; the image is never enlarged.
 */
export async function decodeImage(
  bytes: Uint8Array<ArrayBuffer>,
  getScale: (size: Size) => number,
): Promise<ImageData> {
  const url = URL.createObjectURL(new Blob([bytes]));
  try {
    const image = await loadImageElement(url);
    const { naturalWidth: width, naturalHeight: height } = image;
    if (width * height > MAX_IMAGE_PIXEL_COUNT) {
      throw new AppError('imageTooLarge', `The image has ${width}×${height} pixels.`, {
        maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
      });
    }
    const size = scaleSize({ width, height }, Math.min(1, getScale({ width, height })));
    const context = createCanvas(size);
    context.drawImage(image, 0, 0, size.width, size.height);
    const pixels = context.getImageData(0, 0, size.width, size.height);
    releaseCanvas(context);
    return pixels;
  } finally {
    URL.revokeObjectURL(url);
  }
}
