import { AppError } from '@/domain/AppError';
import type { Size } from '@contracts/documentWorker/files';
import { MAX_IMAGE_PIXEL_COUNT } from '@contracts/limits';

import { releaseImage } from '../imaging/raster';
import { createCanvas, releaseCanvas, scaleSize } from './canvas';
import { decodeReducedJpeg } from './decodeReducedJpeg';

const STRIP_HEIGHT_PX = 256;
/** Down to this scale, bilinear sampling skips no pixel. The better filter caches 64 MB of mipmaps. */
const MIN_BILINEAR_SCALE = 0.5;

function loadImageElement(url: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new AppError('imageUnreadable', 'The image cannot be decoded.'));
    image.src = url;
  });
}

/**
 * Drawing an image element leaves its pixels in the renderer's cache, which grows to 500 MB, and
 * shows a truncated file as partly blank. A bitmap does neither. Strips avoid a third full copy.
 */
async function readPixels(
  source: Blob | VideoFrame,
  sourceWidth: number,
  { width, height }: Size,
): Promise<ImageData> {
  const resizeQuality = width / sourceWidth >= MIN_BILINEAR_SCALE ? 'low' : 'high';
  const options = { resizeWidth: width, resizeHeight: height, resizeQuality } as const;
  const bitmap = await createImageBitmap(source, options).catch(() => {
    throw new AppError('imageUnreadable', 'The image cannot be decoded.');
  });
  const pixels = new ImageData(width, height);
  const context = createCanvas({ width, height: STRIP_HEIGHT_PX });
  context.imageSmoothingEnabled = false;
  context.globalCompositeOperation = 'copy';
  for (let top = 0; top < height; top += STRIP_HEIGHT_PX) {
    context.drawImage(bitmap, 0, -top, width, height);
    const strip = context.getImageData(0, 0, width, Math.min(STRIP_HEIGHT_PX, height - top));
    pixels.data.set(strip.data, top * width * 4);
    releaseImage(strip);
  }
  bitmap.close();
  releaseCanvas(context);
  return pixels;
}

/**
 * Decodes an image upright, following its EXIF orientation. `getScale` receives the upright size
 * and returns the factor to reduce it by; the image is never enlarged. `allowScaledDecoding`
 * is about twice as fast for a large JPEG, but its pixels differ slightly between web views.
 */
export async function decodeImage(
  bytes: Uint8Array<ArrayBuffer>,
  getScale: (size: Size) => number,
  { allowScaledDecoding = false } = {},
): Promise<ImageData> {
  const blob = new Blob([bytes]);
  const url = URL.createObjectURL(blob);
  let frame: VideoFrame | undefined;
  try {
    const image = await loadImageElement(url);
    const { naturalWidth: width, naturalHeight: height } = image;
    if (width * height > MAX_IMAGE_PIXEL_COUNT) {
      throw new AppError('imageTooLarge', `The image has ${width}×${height} pixels.`, {
        maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
      });
    }
    const scale = Math.min(1, getScale({ width, height }));
    if (allowScaledDecoding) frame = await decodeReducedJpeg(bytes, { width, height }, scale);
    return await readPixels(
      frame ?? blob,
      frame?.displayWidth ?? width,
      scaleSize({ width, height }, scale),
    );
  } finally {
    frame?.close();
    URL.revokeObjectURL(url);
  }
}
