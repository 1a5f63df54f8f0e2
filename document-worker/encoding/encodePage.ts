import { flattenGreyLighting, INK_THRESHOLD, sharpenInk } from '../imaging/lighting';
import {
  consumeImage,
  convertToGrey,
  copyGreyToRgba,
  createRgbaImage,
  type GreyImage,
  limitSize,
  releaseImage,
  type RgbaImage,
  type Size,
} from '../imaging/raster';
import { reduceRgba, resizeGrey } from '../imaging/resize';
import { separateInk } from '../imaging/separateInk';
import type { JpegEncoder } from './EncoderPool';
import { encodeJbig2 } from './jbig2';
import type { QualityLevel } from './qualityLevels';

// Each function makes the image that it is given unusable.

export interface EncodedImage extends Size {
  format: 'colourJpeg' | 'greyJpeg' | 'bilevel';
  bytes: Uint8Array;
  /** A black and white image whose black is painted over this one. */
  ink?: EncodedImage;
}

/** The shades under a page's ink need fewer pixels than a JPEG that holds the text too. */
const SHADE_SIDE_FRACTION = 0.75;

function flattenPage(image: RgbaImage, maxSidePx: number): GreyImage {
  const page = consumeImage(image, convertToGrey);
  flattenGreyLighting(page);
  return consumeImage(page, () => resizeGrey(page, limitSize(page, maxSidePx)));
}

function encodeInk(ink: GreyImage): EncodedImage {
  const bytes = encodeJbig2(ink, INK_THRESHOLD);
  releaseImage(ink);
  return { format: 'bilevel', width: ink.width, height: ink.height, bytes };
}

export function encodeBilevelPage(image: RgbaImage, maxSidePx: number): EncodedImage {
  const page = flattenPage(image, maxSidePx);
  sharpenInk(page);
  return encodeInk(page);
}

export async function encodeJpegPage(
  image: RgbaImage,
  { maxSidePx, jpegQuality: quality }: QualityLevel,
  hasColour: boolean,
  encodeJpeg: JpegEncoder,
): Promise<EncodedImage> {
  const reduced = consumeImage(image, () => reduceRgba(image, maxSidePx));
  const { width, height } = reduced;
  const bytes = await encodeJpeg(reduced, { quality, hasColour });
  return { format: hasColour ? 'colourJpeg' : 'greyJpeg', width, height, bytes };
}

/** Keeps strokes sharp in black and white at `inkSidePx`, over a small grey JPEG of the rest. */
export async function encodeLayeredPage(
  image: RgbaImage,
  level: QualityLevel,
  inkSidePx: number,
  encodeJpeg: JpegEncoder,
): Promise<EncodedImage> {
  const shadeSidePx = level.maxSidePx * SHADE_SIDE_FRACTION;
  const { ink, shades } = separateInk(flattenPage(image, inkSidePx), shadeSidePx);
  const shadePixels = createRgbaImage(shades);
  copyGreyToRgba(shades, shadePixels);
  return { ink: encodeInk(ink), ...(await encodeJpegPage(shadePixels, level, false, encodeJpeg)) };
}
