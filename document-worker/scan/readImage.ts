import { decodeImage } from '../images/decodeImage';
import { releaseBuffer, WHITE } from '../imaging/raster';
import type { JobContext } from '../runtime/JobContext';

/** The longer side of a 12-megapixel photo. */
export const PHOTO_SIDE_PX = 4096;
/** The longer side of a finished page: A4 at about 270 dpi. */
export const PAGE_SIDE_PX = 3200;

/** A transparent PNG would otherwise read as black. */
function compositeOnWhite({ data }: ImageData): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3] ?? WHITE;
    if (alpha === WHITE) continue;
    for (let channel = 0; channel < 3; channel++) {
      data[offset + channel] = ((data[offset + channel] ?? 0) * alpha) / WHITE + WHITE - alpha;
    }
    data[offset + 3] = WHITE;
  }
}

/** Decodes an image upright and opaque, with its longer side at most `maxSidePx`. */
export async function readImage(
  context: JobContext,
  path: string,
  maxSidePx: number,
): Promise<ImageData> {
  const bytes = await context.readFile(path);
  const image = await decodeImage(
    bytes,
    ({ width, height }) => maxSidePx / Math.max(width, height),
  );
  releaseBuffer(bytes.buffer);
  compositeOnWhite(image);
  return image;
}
