import type { Size } from '@contracts/documentWorker/files';
import type { ImageNode } from '@contracts/documentWorker/layoutContent';

import { encodeImage, hasTransparency } from '../images/canvas';
import { decodeImage } from '../images/decodeImage';
import { encodeBase64 } from '../runtime/base64';
import type { JobContext } from '../runtime/JobContext';

/** 200 dots per inch of the printed size. */
const PIXELS_PER_POINT = 200 / 72;
const JPEG_QUALITY = 0.72;
/** The web view decodes off the main thread, so a few photos at once use the phone's other cores. */
const CONCURRENT_IMAGE_COUNT = 3;

async function loadDataUrl(
  path: string,
  boxes: ImageNode['fit'][],
  context: JobContext,
): Promise<string> {
  const getScale = ({ width, height }: Size) => {
    const scales = boxes.map(([boxWidth, boxHeight]) =>
      Math.min(boxWidth / width, boxHeight / height),
    );
    return Math.max(...scales) * PIXELS_PER_POINT;
  };
  const image = await decodeImage(await context.readFile(path), getScale, {
    allowScaledDecoding: true,
  });
  const mimeType = hasTransparency(image) ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${encodeBase64(encodeImage(image, mimeType, JPEG_QUALITY))}`;
}

/** Returns pdfmake's image dictionary: a downscaled, upright data URL for each path. */
export async function loadImages(
  imageNodes: ImageNode[],
  context: JobContext,
): Promise<Record<string, string>> {
  const paths = [...new Set(imageNodes.map(node => node.image))];
  const dataUrls: Record<string, string> = {};
  for (let startIndex = 0; startIndex < paths.length; startIndex += CONCURRENT_IMAGE_COUNT) {
    await context.reportProgress(startIndex / (paths.length + 1));
    await Promise.all(
      paths.slice(startIndex, startIndex + CONCURRENT_IMAGE_COUNT).map(async path => {
        const boxes = imageNodes.filter(node => node.image === path).map(node => node.fit);
        dataUrls[path] = await loadDataUrl(path, boxes, context);
      }),
    );
  }
  return dataUrls;
}
