import type { SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/AppError';
import { BYTES_PER_KB } from '@contracts/limits';

import { drawScaledImage, encodeJpeg, getImageSize, renderJpeg, scaleImage } from './bitmap';
import { fitSize, limitLongEdge, type Size } from './geometry';

const MAX_QUALITY = 92;
/** Below this quality, fewer pixels look better than more compression. */
const PREFERRED_MIN_QUALITY = 60;
const MIN_QUALITY = 20;
const MIN_LONG_EDGE = 160;
/** Smaller images need more bytes per pixel, so each estimate of the scale aims a little low. */
const SCALE_MARGIN = 0.95;

/** Awaited before each encoding. It lets the UI respond, and throws to cancel. */
export type Checkpoint = () => Promise<void>;

/** The result has exactly `size`. Other proportions get white margins, never a stretch. */
export function resizeImage(image: SkImage, size: Size, quality?: number): Uint8Array {
  const fitted = fitSize(getImageSize(image), size);
  // A difference of one pixel comes from rounding, and would show as a white line.
  const isSameShape = size.width - fitted.width <= 1 && size.height - fitted.height <= 1;
  const target = isSameShape
    ? size
    : { ...fitted, x: (size.width - fitted.width) / 2, y: (size.height - fitted.height) / 2 };
  return renderJpeg(size, canvas => drawScaledImage(canvas, image, target), quality);
}

/** The largest size, estimated from trial encodings, that fits at the preferred quality. */
async function findFittingSize(image: SkImage, maxBytes: number, checkpoint: Checkpoint) {
  const fullSize = getImageSize(image);
  let longEdge = Math.max(fullSize.width, fullSize.height);
  while (longEdge > MIN_LONG_EDGE) {
    await checkpoint();
    const { length } = resizeImage(image, limitLongEdge(fullSize, longEdge), PREFERRED_MIN_QUALITY);
    if (length <= maxBytes) break;
    longEdge = Math.max(MIN_LONG_EDGE, longEdge * Math.sqrt(maxBytes / length) * SCALE_MARGIN);
  }
  return limitLongEdge(fullSize, longEdge);
}

async function encodeAtBestQuality(image: SkImage, maxBytes: number, checkpoint: Checkpoint) {
  let bestJpeg = encodeJpeg(image, MIN_QUALITY);
  if (bestJpeg.length > maxBytes) {
    throw new AppError(
      'imageTargetTooSmall',
      `The smallest encoding has ${bestJpeg.length} bytes; maxBytes is ${maxBytes}.`,
      { smallestKb: Math.ceil(bestJpeg.length / BYTES_PER_KB) },
    );
  }
  let fittingQuality = MIN_QUALITY;
  let excessiveQuality = MAX_QUALITY + 1;
  while (excessiveQuality - fittingQuality > 1) {
    await checkpoint();
    const quality = Math.floor((fittingQuality + excessiveQuality) / 2);
    const jpeg = encodeJpeg(image, quality);
    if (jpeg.length <= maxBytes) [bestJpeg, fittingQuality] = [jpeg, quality];
    else excessiveQuality = quality;
  }
  return bestJpeg;
}

/** Fails with an `AppError` of kind `imageTargetTooSmall` that gives the smallest size reached. */
export async function fitImageToBytes(
  image: SkImage,
  maxBytes: number,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const scaled = scaleImage(image, await findFittingSize(image, maxBytes, checkpoint));
  try {
    return await encodeAtBestQuality(scaled, maxBytes, checkpoint);
  } finally {
    scaled.dispose();
  }
}
