import { AppError } from '@/domain/AppError';
import { createTemporaryPath, type Services } from '@/modules/services';
import { MAX_DECODED_PIXEL_COUNT, MAX_IMAGE_PIXEL_COUNT } from '@contracts/limits';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

async function isJpeg({ ports }: Services, path: string): Promise<boolean> {
  const firstBytes = await ports.files.readRange(path, 0, JPEG_SIGNATURE.length);
  return JPEG_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
}

/**
 * Returns the path of a JPEG that is safe to decode whole: `path` itself if it is one, or else a
 * temporary copy. Fails with an `AppError` of kind `imageUnreadable` or `imageTooLarge`.
 */
export async function prepareJpeg(
  services: Services,
  path: string,
  maxPixelCount = MAX_DECODED_PIXEL_COUNT,
): Promise<string> {
  const { imageResizer } = services.ports;
  const { width, height } = await imageResizer.getSize(path);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError('imageTooLarge', `The image has ${width}×${height} pixels.`, {
      maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
    });
  }
  if (width * height <= maxPixelCount && (await isJpeg(services, path))) return path;

  const jpegPath = createTemporaryPath(services, 'jpg');
  await imageResizer.writeJpeg(path, jpegPath, maxPixelCount);
  return jpegPath;
}

/** Reads any picture as a JPEG of at most `maxPixelCount` pixels. */
export async function readJpeg(
  services: Services,
  path: string,
  maxPixelCount?: number,
): Promise<Uint8Array> {
  const { files } = services.ports;
  const jpegPath = await prepareJpeg(services, path, maxPixelCount);
  const bytes = await files.read(jpegPath);
  if (jpegPath !== path) await files.remove(jpegPath);
  return bytes;
}

export async function writeTemporaryJpeg(services: Services, jpeg: Uint8Array): Promise<string> {
  const path = createTemporaryPath(services, 'jpg');
  await services.ports.files.write(path, jpeg);
  return path;
}
