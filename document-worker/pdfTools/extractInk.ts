import { AppError } from '@/domain/AppError';

import { createCanvas, releaseCanvas } from '../images/canvas';
import { flattenGreyLighting } from '../imaging/lighting';
import { convertToGrey } from '../imaging/raster';

/** After flattening, anything brighter is paper and anything darker than `INK_LEVEL` is opaque. */
const PAPER_LEVEL = 215;
const INK_LEVEL = 140;
const MIN_VISIBLE_ALPHA = 128;
const CROP_PADDING_PX = 4;

function cropToInk(image: ImageData): ImageData {
  const bounds = { left: image.width, top: image.height, right: -1, bottom: -1 };
  for (let pixelIndex = 0; pixelIndex < image.width * image.height; pixelIndex++) {
    if ((image.data[pixelIndex * 4 + 3] ?? 0) < MIN_VISIBLE_ALPHA) continue;
    const x = pixelIndex % image.width;
    const y = Math.floor(pixelIndex / image.width);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = y;
  }
  if (bounds.right < 0) throw new AppError('inkNotFound', 'The photo shows no ink on paper.');
  const canvas = createCanvas(image);
  canvas.putImageData(image, 0, 0);
  const cropped = canvas.getImageData(
    bounds.left - CROP_PADDING_PX,
    bounds.top - CROP_PADDING_PX,
    bounds.right - bounds.left + 1 + 2 * CROP_PADDING_PX,
    bounds.bottom - bounds.top + 1 + 2 * CROP_PADDING_PX,
  );
  releaseCanvas(canvas);
  return cropped;
}

/** Makes the paper in a photo of a signature or seal transparent, and crops to the ink. */
export function extractInk(photo: ImageData): ImageData {
  const brightness = convertToGrey(photo);
  flattenGreyLighting(brightness);
  brightness.luminance.forEach((level, pixelIndex) => {
    photo.data[pixelIndex * 4 + 3] = (255 * (PAPER_LEVEL - level)) / (PAPER_LEVEL - INK_LEVEL);
  });
  return cropToInk(photo);
}
