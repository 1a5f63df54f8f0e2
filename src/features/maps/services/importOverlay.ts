import { AppError, hasErrorKind } from '@/domain/AppError';
import { removeExtension } from '@/domain/fileNames';
import { normalizeImagePath } from '@/domain/geoFormats/normalizeImagePath';
import { detectTileImageFormat } from '@/domain/maps/tileImage';
import type { PlacedImage, Size } from '@/domain/maps/types';
import {
  createOverlay,
  detectTilePackFormat,
  MAX_OVERLAY_IMAGE_COUNT,
  prepareTilePack,
} from '@/modules/map';
import { createTemporaryPath, type Services } from '@/modules/services';
import type { JobOptions } from '@/ports/documents';
import type { IncomingFile } from '@/ports/exchange';
import type { GroundOverlayOutput } from '@contracts/documentWorker/geoOperations';
import { MAX_DECODED_PIXEL_COUNT, MAX_IMAGE_PIXEL_COUNT } from '@contracts/limits';

/** The largest texture that every supported phone can draw. */
const MAX_IMAGE_SIDE = 4096;
const SIGNATURE_BYTE_COUNT = 12;

/** A picture of a village map that has no position yet. */
export interface OverlayPicture extends Size {
  path: string;
  name: string;
}

export type OverlayImport =
  { kind: 'saved'; overlayId: string } | { kind: 'needsAlignment'; picture: OverlayPicture };

async function detectImageFormat({ ports }: Services, path: string) {
  return detectTileImageFormat(await ports.files.readRange(path, 0, SIGNATURE_BYTE_COUNT));
}

/**
 * Returns the path of an image that the map can draw. A small PNG keeps its transparency; a JPEG
 * is always rewritten, because the map ignores EXIF orientation.
 */
async function prepareImage(services: Services, sourcePath: string): Promise<string> {
  const { files, imageResizer } = services.ports;
  const { width, height } = await imageResizer.getSize(sourcePath);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError('imageTooLarge', `The image is ${width} by ${height} pixels.`, {
      maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
    });
  }

  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height));
  const maxPixelCount = Math.min(MAX_DECODED_PIXEL_COUNT, Math.floor(width * height * scale ** 2));
  const isKeptAsPng =
    maxPixelCount === width * height && (await detectImageFormat(services, sourcePath)) === 'png';
  const path = createTemporaryPath(services, isKeptAsPng ? 'png' : 'jpg');
  await (isKeptAsPng
    ? files.copy(sourcePath, path)
    : imageResizer.writeJpeg(sourcePath, path, maxPixelCount));
  return path;
}

export async function importOverlayPicture(
  services: Services,
  file: IncomingFile,
): Promise<OverlayImport> {
  const path = await prepareImage(services, file.path);
  const size = await services.ports.imageResizer.getSize(path);
  return { kind: 'needsAlignment', picture: { ...size, path, name: removeExtension(file.name) } };
}

function findImagePath({ href, imagePath }: GroundOverlayOutput, pictures: IncomingFile[]): string {
  if (imagePath) return imagePath;
  const name = normalizeImagePath(href).split('/').at(-1) ?? '';
  const picture = pictures.find(file => normalizeImagePath(file.name) === name);
  if (picture) return picture.path;
  throw new AppError('overlayImageMissing', `The image "${href}" was not supplied.`, { name });
}

async function readGroundOverlays({ ports }: Services, path: string, options: JobOptions) {
  const input = { path, maxOverlayCount: MAX_OVERLAY_IMAGE_COUNT };
  try {
    return (await ports.documentWorker.run('read-ground-overlays', input, options)).overlays;
  } catch (error) {
    if (!hasErrorKind(error, 'geoFormatUnknown')) throw error;
    throw new AppError('overlayFormatUnknown', 'The content is not an image, KML, KMZ or pack.');
  }
}

async function importGroundOverlays(
  services: Services,
  file: IncomingFile,
  pictures: IncomingFile[],
  options: JobOptions,
) {
  const overlays = await readGroundOverlays(services, file.path, options);
  const images: PlacedImage[] = [];
  for (const overlay of overlays) {
    const path = await prepareImage(services, findImagePath(overlay, pictures));
    if (options.signal?.aborted) throw new AppError('cancelled', 'The import was cancelled.');
    images.push({ path, corners: overlay.corners });
  }
  const name = (overlays.length === 1 && overlays[0]?.name) || removeExtension(file.name);
  return createOverlay(services, name, { kind: 'images', images });
}

async function importTilePack(services: Services, { path, name }: IncomingFile) {
  const { name: packName, ...pack } = await prepareTilePack(services.ports, path);
  return createOverlay(services, packName || removeExtension(name), {
    ...pack,
    kind: 'tilePack',
    path,
  });
}

/** Imports a tile pack, a KMZ, a KML with the pictures that it names, or a single picture. */
export async function importOverlayFiles(
  services: Services,
  incomingFiles: IncomingFile[],
  options: JobOptions,
): Promise<OverlayImport> {
  const imageFormats = await Promise.all(
    incomingFiles.map(file => detectImageFormat(services, file.path)),
  );
  const pictures = incomingFiles.filter((_, index) => imageFormats[index]);
  const mapFiles = incomingFiles.filter(file => !pictures.includes(file));
  const [file, ...extraFiles] = mapFiles.length > 0 ? mapFiles : pictures;
  if (!file || extraFiles.length > 0) {
    throw new AppError('overlaySeveralMaps', `${incomingFiles.length} files are not one map.`);
  }
  if (pictures.includes(file)) return importOverlayPicture(services, file);

  const overlay = (await detectTilePackFormat(services.ports.files, file.path))
    ? await importTilePack(services, file)
    : await importGroundOverlays(services, file, pictures, options);
  return { kind: 'saved', overlayId: overlay.id };
}
