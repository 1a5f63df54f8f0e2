import type { ScanFilter } from '@contracts/documentWorker/scanOperations';

import { mapQuad, type Quad, turnQuad } from '../imaging/homography';
import {
  flattenColourLighting,
  flattenGreyLighting,
  INK_THRESHOLD,
  sharpenInk,
} from '../imaging/lighting';
import { convertToGrey, copyGreyToRgba, limitSize, type RgbaImage, WHITE } from '../imaging/raster';
import { warpRgba } from '../imaging/warp';
import { estimatePageSize } from './pageProportions';

/** Crops `corners`, given as fractions of the photo's size, to an upright page in true proportions. */
export function cropPage(
  photo: RgbaImage,
  corners: Quad,
  quarterTurns: number,
  maxSidePx: number,
): RgbaImage {
  const quad = turnQuad(
    mapQuad(corners, ({ x, y }) => ({ x: x * photo.width, y: y * photo.height })),
    quarterTurns,
  );
  return warpRgba(photo, quad, limitSize(estimatePageSize(quad, photo), maxSidePx));
}

/** Changes `page` in place. */
export function applyFilter(page: RgbaImage, filter: ScanFilter): void {
  if (filter === 'original') return;
  if (filter === 'colour') return flattenColourLighting(page);

  const grey = convertToGrey(page);
  flattenGreyLighting(grey);
  if (filter === 'blackAndWhite') {
    sharpenInk(grey);
    grey.luminance = grey.luminance.map(value => (value < INK_THRESHOLD ? 0 : WHITE));
  }
  copyGreyToRgba(grey, page);
}
