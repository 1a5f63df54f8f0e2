import type { ColorMode } from '@contracts/documentWorker/pdfToolOperations';

import { classifyPage } from '../encoding/classifyPage';
import { encodeBilevelPage, type EncodedImage, encodePage } from '../encoding/encodePage';
import { jpegEncoder } from '../encoding/jpegEncoder';
import type { QualityLevel } from '../encoding/qualityLevels';
import { flattenGreyLighting } from '../imaging/lighting';
import { convertToGrey, copyGreyToRgba, getQuantile, releaseImage } from '../imaging/raster';
import { reduceRgba } from '../imaging/resize';
import type { JobContext } from '../runtime/JobContext';
import { decodePdfImage, type PdfImage } from './pdfImages';

/** A4 at 300 dots per inch, beyond which black and white text gains nothing. */
const MAX_BILEVEL_SIDE_PX = 3508;
/** Smaller images are logos and signatures, which must not be treated as scanned pages. */
const MIN_PAGE_SIDE_PX = 700;
const SAMPLE_SIDE_PX = 200;
const MIN_PAPER_LEVEL = 120;
const MAX_PAPER_CHROMA = 60;
const MIN_PAPER_FRACTION = 0.65;
/** Below this resolution or quality, text in a JPEG page visibly blurs. */
const MIN_SHARP_LEVEL = { maxSidePx: 1754, jpegQuality: 50 };

export interface RecompressedImage {
  /** The bytes that the image will take in the file. */
  bytes: Uint8Array;
  /** Absent if the original is kept. */
  encoded?: EncodedImage;
  isBlurredText: boolean;
}

/** Mostly bright, pale paper. Unlike `classifyPage`, it allows any amount of coloured ink. */
function isTextPage(image: PdfImage, pixels: ImageData): boolean {
  if (Math.max(image.width, image.height) < MIN_PAGE_SIDE_PX) return false;
  const sample = reduceRgba(pixels, SAMPLE_SIDE_PX);
  const { luminance } = convertToGrey(sample);
  const minPaperLevel = Math.max(MIN_PAPER_LEVEL, 0.75 * getQuantile(luminance, 0.95));
  const paperPixels = luminance.filter((level, index) => {
    const channels = sample.data.subarray(index * 4, index * 4 + 3);
    return (
      level >= minPaperLevel && Math.max(...channels) - Math.min(...channels) <= MAX_PAPER_CHROMA
    );
  });
  return paperPixels.length >= MIN_PAPER_FRACTION * luminance.length;
}

function removeColor(pixels: ImageData, isText: boolean): void {
  const gray = convertToGrey(pixels);
  // White paper costs almost no bytes, which leaves them for the letters.
  if (isText) flattenGreyLighting(gray);
  copyGreyToRgba(gray, pixels);
}

/** `bilevel` turns text pages black and white, and photos only grey. */
export async function recompressImage(
  image: PdfImage,
  level: QualityLevel,
  colorMode: ColorMode,
  context: JobContext,
): Promise<RecompressedImage> {
  const { maxSidePx, jpegQuality, bilevelSidePx = MAX_BILEVEL_SIDE_PX } = level;
  const mayBeBilevel = image.isBilevel || colorMode === 'bilevel';
  const pixels = await decodePdfImage(image, mayBeBilevel ? bilevelSidePx : maxSidePx, context);
  const { hasColour } = classifyPage(pixels);
  const isText = isTextPage(image, pixels);

  let encoded: EncodedImage;
  if (isText && (colorMode === 'bilevel' || (image.isBilevel && !hasColour))) {
    encoded = encodeBilevelPage(pixels, bilevelSidePx);
  } else {
    if (colorMode !== 'color') removeColor(pixels, isText);
    await context.getResource(jpegEncoder);
    encoded = await encodePage(pixels, { maxSidePx, jpegQuality });
  }
  releaseImage(pixels);

  const original = image.stream.contents;
  const mustLoseColor = colorMode !== 'color' && hasColour;
  if (!mustLoseColor && original.length <= encoded.bytes.length) {
    return { bytes: original, isBlurredText: false };
  }
  const isSharp =
    maxSidePx >= MIN_SHARP_LEVEL.maxSidePx && jpegQuality >= MIN_SHARP_LEVEL.jpegQuality;
  return {
    bytes: encoded.bytes,
    encoded,
    isBlurredText: isText && encoded.format !== 'bilevel' && !isSharp,
  };
}
