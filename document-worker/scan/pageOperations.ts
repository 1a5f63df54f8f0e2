import type { ImageOutput } from '@contracts/documentWorker/files';
import type { ScanOperations, ScanPage } from '@contracts/documentWorker/scanOperations';

import { encodeImage } from '../images/canvas';
import { releaseImage } from '../imaging/raster';
import type { Handler, JobContext } from '../runtime/JobContext';
import { applyFilter, cropPage } from './cleanPage';
import { DETECTION_SIDE_PX, detectPage } from './detectPage';
import { PAGE_SIDE_PX, PHOTO_SIDE_PX, readImage } from './readImage';

const PAGE_JPEG_QUALITY = 0.86;
const PREVIEW_SIDE_PX = 1400;

/** Crops and filters `page`, and writes it as a JPEG whose longer side is at most `maxSidePx`. */
export async function writePageImage(
  context: JobContext,
  page: ScanPage,
  maxSidePx: number,
  fileName: string,
): Promise<ImageOutput> {
  const photo = await readImage(context, page.path, (PHOTO_SIDE_PX * maxSidePx) / PAGE_SIDE_PX);
  const image = cropPage(photo, page.corners, page.quarterTurns, maxSidePx);
  releaseImage(photo);
  applyFilter(image, page.filter);
  const { data, width, height } = image;
  const jpeg = encodeImage(new ImageData(data, width, height), 'image/jpeg', PAGE_JPEG_QUALITY);
  releaseImage(image);
  return { ...(await context.writeOutput(fileName, jpeg)), width, height };
}

export const detectPageCorners: Handler<ScanOperations['detect-page']> = async (
  { path },
  context,
) => {
  const photo = await readImage(context, path, DETECTION_SIDE_PX);
  return { width: photo.width, height: photo.height, corners: detectPage(photo) };
};

export const previewPage: Handler<ScanOperations['preview-page']> = (page, context) =>
  writePageImage(context, page, PREVIEW_SIDE_PX, 'preview.jpg');
