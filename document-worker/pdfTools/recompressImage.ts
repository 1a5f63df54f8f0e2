import type { ColorMode } from '@contracts/documentWorker/pdfToolOperations';

import { classifyPage } from '../encoding/classifyPage';
import { countImageBytes } from '../encoding/createImageStream';
import {
  encodeBilevelPage,
  type EncodedImage,
  encodeJpegPage,
  encodeLayeredPage,
} from '../encoding/encodePage';
import type { EncoderPool, JpegEncoder } from '../encoding/EncoderPool';
import type { QualityLevel } from '../encoding/qualityLevels';
import { flattenAroundPictures } from '../imaging/pictures';
import { convertToGrey, copyGreyToRgba, limitSize, releaseImage } from '../imaging/raster';
import type { JobContext } from '../runtime/JobContext';
import { decodePdfImage } from './decodePdfImage';
import type { PdfImage } from './pdfImages';

/** A4 at 300 dots per inch, beyond which black and white text gains nothing. */
const MAX_BILEVEL_SIDE_PX = 3508;
/** Smaller images are logos and signatures, which must not be treated as scanned pages. */
const MIN_PAGE_SIDE_PX = 700;
/** Below this resolution or quality, text in a JPEG page visibly blurs. */
const MIN_SHARP_LEVEL = { maxSidePx: 1754, jpegQuality: 50 };

export interface RecompressionSettings {
  level: QualityLevel;
  colorMode: ColorMode;
}

export interface RecompressedImage {
  /** What the image will take in the file. */
  sizeBytes: number;
  /** Absent if the original is kept. */
  encoded?: EncodedImage;
  isBlurredText: boolean;
}

function removeColor(pixels: ImageData, isText: boolean): void {
  const gray = convertToGrey(pixels);
  // White paper costs almost no bytes, which leaves them for the letters.
  if (isText) flattenAroundPictures(gray);
  copyGreyToRgba(gray, pixels);
  releaseImage(gray);
}

function getDecodedSidePx(image: PdfImage, { level, colorMode }: RecompressionSettings): number {
  if (image.isBilevel || colorMode === 'bilevel') return level.bilevelSidePx ?? MAX_BILEVEL_SIDE_PX;
  return colorMode === 'gray' ? (level.bilevelSidePx ?? level.maxSidePx) : level.maxSidePx;
}

async function encodePixels(
  image: PdfImage,
  pixels: ImageData,
  { level, colorMode }: RecompressionSettings,
  encodeJpeg: JpegEncoder,
): Promise<RecompressedImage> {
  const { hasColour, isPaper } = classifyPage(pixels);
  const isText = isPaper && Math.max(image.width, image.height) >= MIN_PAGE_SIDE_PX;
  const keepsColor = colorMode === 'color';

  let encoded: EncodedImage;
  if (isText && (colorMode === 'bilevel' || (image.isBilevel && !hasColour))) {
    encoded = encodeBilevelPage(pixels, level.bilevelSidePx ?? MAX_BILEVEL_SIDE_PX);
  } else if (isText && colorMode === 'gray' && level.bilevelSidePx && !image.hasMask) {
    encoded = await encodeLayeredPage(pixels, level, level.bilevelSidePx, encodeJpeg);
  } else {
    if (!keepsColor) removeColor(pixels, isText);
    encoded = await encodeJpegPage(pixels, level, keepsColor && hasColour, encodeJpeg);
  }

  const sizeBytes = countImageBytes(encoded);
  const originalBytes = image.stream.contents.length;
  if ((keepsColor || !hasColour) && originalBytes <= sizeBytes) {
    return { sizeBytes: originalBytes, isBlurredText: false };
  }
  const isSharp =
    encoded.format === 'bilevel' ||
    encoded.ink !== undefined ||
    (level.maxSidePx >= MIN_SHARP_LEVEL.maxSidePx &&
      level.jpegQuality >= MIN_SHARP_LEVEL.jpegQuality);
  return { sizeBytes, encoded, isBlurredText: isText && !isSharp };
}

/** `bilevel` turns text pages black and white, and photos only grey. */
export function recompressImage(
  image: PdfImage,
  settings: RecompressionSettings,
  pool: EncoderPool,
  context: JobContext,
): Promise<RecompressedImage> {
  const size = limitSize(image, getDecodedSidePx(image, settings));
  return pool.run(
    size,
    () => decodePdfImage(image, size.width, context),
    (pixels, encodeJpeg) => encodePixels(image, pixels, settings, encodeJpeg),
  );
}
