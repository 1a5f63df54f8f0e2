import type { SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/AppError';
import {
  consumeImage,
  decodeImage,
  encodeJpeg,
  getImageSize,
  rasterizeImage,
  renderJpeg,
} from '@/imaging/bitmap';
import {
  COMPARISON_PHOTO_EDGE,
  type ComparisonLayout,
  type ComparisonPanel,
  drawComparison,
  getComparisonSize,
} from '@/imaging/comparison';
import { limitLongEdge, type Size } from '@/imaging/geometry';
import { type Checkpoint, fitImageToBytes, resizeImage } from '@/imaging/resize';
import type { ImageFonts } from '@/imaging/text';
import { yieldToEventLoop } from '@/imaging/yieldToEventLoop';
import { readJpeg, writeTemporaryJpeg } from '@/modules/photos';
import type { Services } from '@/modules/services';
import type { JobOptions } from '@/ports/documents';
import type { OutputFile } from '@contracts/documentWorker/files';

export type ResizeTarget = { maxBytes: number } | { size: Size } | { maxLongEdge: number };

export interface ResizedImage extends OutputFile {
  /** The input already met the target and was copied. */
  isUnchanged: boolean;
}

function createCheckpoint({ signal }: JobOptions): Checkpoint {
  return async () => {
    await yieldToEventLoop();
    if (signal?.aborted) throw new AppError('cancelled', 'The image job was cancelled.');
  };
}

async function writeOutput(services: Services, jpeg: Uint8Array): Promise<OutputFile> {
  return { path: await writeTemporaryJpeg(services, jpeg), sizeBytes: jpeg.length };
}

/** Applies `render` at full resolution. The output is a new JPEG with no EXIF data. */
export async function editImage(
  services: Services,
  path: string,
  render: (image: SkImage) => SkImage,
  options: JobOptions,
): Promise<OutputFile> {
  const jpeg = await readJpeg(services, path);
  options.onProgress?.(0.3);
  await createCheckpoint(options)();
  const edited = consumeImage(decodeImage(jpeg), render);
  return writeOutput(services, consumeImage(edited, encodeJpeg));
}

async function encodeToTarget(image: SkImage, target: ResizeTarget, checkpoint: Checkpoint) {
  if ('maxBytes' in target) return fitImageToBytes(image, target.maxBytes, checkpoint);
  const size =
    'size' in target ? target.size : limitLongEdge(getImageSize(image), target.maxLongEdge);
  return resizeImage(image, size);
}

async function resizeFile(
  services: Services,
  path: string,
  target: ResizeTarget,
  checkpoint: Checkpoint,
): Promise<ResizedImage> {
  const jpeg = await readJpeg(services, path);
  if ('maxBytes' in target && jpeg.length <= target.maxBytes) {
    return { ...(await writeOutput(services, jpeg)), isUnchanged: true };
  }
  // Skia decodes lazily and caches no bitmap this large, so every trial would decode again.
  const image = consumeImage(decodeImage(jpeg), rasterizeImage);
  try {
    const output = await writeOutput(services, await encodeToTarget(image, target, checkpoint));
    return { ...output, isUnchanged: false };
  } finally {
    image.dispose();
  }
}

/** Holds one image in memory at a time. */
export async function resizeImages(
  services: Services,
  paths: string[],
  target: ResizeTarget,
  options: JobOptions,
): Promise<ResizedImage[]> {
  const checkpoint = createCheckpoint(options);
  const outputs: ResizedImage[] = [];
  for (const path of paths) {
    await checkpoint();
    outputs.push(await resizeFile(services, path, target, checkpoint));
    options.onProgress?.(outputs.length / paths.length);
  }
  return outputs;
}

export async function combineImages(
  services: Services,
  photos: { path: string; label: string }[],
  layout: ComparisonLayout,
  fonts: ImageFonts,
): Promise<OutputFile> {
  const panels: ComparisonPanel[] = [];
  try {
    for (const { path, label } of photos) {
      const jpeg = await readJpeg(services, path, 2 * COMPARISON_PHOTO_EDGE ** 2);
      panels.push({ image: decodeImage(jpeg), label });
    }
    const jpeg = renderJpeg(getComparisonSize(panels, layout), canvas =>
      drawComparison(canvas, panels, layout, fonts),
    );
    return await writeOutput(services, jpeg);
  } finally {
    panels.forEach(panel => panel.image.dispose());
  }
}
