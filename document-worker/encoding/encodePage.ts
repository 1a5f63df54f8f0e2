import { scaleSize } from '../images/canvas';
import { flattenGreyLighting, INK_THRESHOLD, sharpenInk } from '../imaging/lighting';
import { flattenAroundPictures } from '../imaging/pictures';
import {
  consumeImage,
  convertToGrey,
  copyGreyToRgba,
  createRgbaImage,
  type GreyImage,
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

/** A coarse image is enlarged first. At its own size a threshold closes small gaps: 6 becomes 5. */
const MIN_INK_SIDE_PX = 2100;
const MAX_ENLARGEMENT = 2.5;

function resizeForInk(page: GreyImage, maxSidePx: number): GreyImage {
  const sidePx = Math.max(page.width, page.height);
  const enlargedSidePx = Math.min(MAX_ENLARGEMENT * sidePx, Math.max(sidePx, MIN_INK_SIDE_PX));
  const size = scaleSize(page, Math.min(maxSidePx, enlargedSidePx) / sidePx);
  return consumeImage(page, () => resizeGrey(page, size));
}

function encodeInk(ink: GreyImage): EncodedImage {
  const bytes = encodeJbig2(ink, INK_THRESHOLD);
  releaseImage(ink);
  return { format: 'bilevel', width: ink.width, height: ink.height, bytes };
}

export function encodeBilevelPage(image: RgbaImage, maxSidePx: number): EncodedImage {
  const page = consumeImage(image, convertToGrey);
  flattenGreyLighting(page);
  const ink = resizeForInk(page, maxSidePx);
  sharpenInk(ink);
  return encodeInk(ink);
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
  const page = consumeImage(image, convertToGrey);
  const pictures = flattenAroundPictures(page);
  const { ink, shades } = separateInk(resizeForInk(page, inkSidePx), pictures, level.maxSidePx);
  const shadePixels = createRgbaImage(shades);
  copyGreyToRgba(shades, shadePixels);
  return { ink: encodeInk(ink), ...(await encodeJpegPage(shadePixels, level, false, encodeJpeg)) };
}
