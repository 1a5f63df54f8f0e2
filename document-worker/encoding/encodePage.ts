import encodeJpeg from '@jsquash/jpeg/encode';

import { flattenGreyLighting, INK_THRESHOLD, sharpenInk } from '../imaging/lighting';
import { convertToGrey, limitSize, type RgbaImage, type Size } from '../imaging/raster';
import { reduceRgba, resizeGrey } from '../imaging/resize';
import { classifyPage } from './classifyPage';
import { encodeJbig2 } from './jbig2';
import type { QualityLevel } from './qualityLevels';

export interface EncodedImage extends Size {
  format: 'colourJpeg' | 'greyJpeg' | 'bilevel';
  bytes: Uint8Array;
}

const MOZJPEG_GRAYSCALE = 1;
const MOZJPEG_YCBCR = 3;

export function encodeBilevelPage(image: RgbaImage, maxSidePx: number): EncodedImage {
  const page = convertToGrey(image);
  flattenGreyLighting(page);
  const reduced = resizeGrey(page, limitSize(page, maxSidePx));
  sharpenInk(reduced);
  const bytes = encodeJbig2(reduced, INK_THRESHOLD);
  return { format: 'bilevel', width: reduced.width, height: reduced.height, bytes };
}

/** Encodes an opaque image at `level`, as colour JPEG, greyscale JPEG or black and white. */
export async function encodePage(image: RgbaImage, level: QualityLevel): Promise<EncodedImage> {
  const { hasColour, isText } = classifyPage(image);
  if (isText && level.bilevelSidePx) return encodeBilevelPage(image, level.bilevelSidePx);

  const reduced = reduceRgba(image, level.maxSidePx);
  const jpeg = await encodeJpeg(reduced, {
    quality: level.jpegQuality,
    color_space: hasColour ? MOZJPEG_YCBCR : MOZJPEG_GRAYSCALE,
  });
  return {
    format: hasColour ? 'colourJpeg' : 'greyJpeg',
    width: reduced.width,
    height: reduced.height,
    bytes: new Uint8Array(jpeg),
  };
}
