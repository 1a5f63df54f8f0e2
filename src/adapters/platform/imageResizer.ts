import { AppError } from '@/domain/AppError';
import type { ImageResizer } from '@/ports/exchange';

import PlatformSupport from '../specs/NativePlatformSupport';
import { getErrorCode, guardRead } from './fileErrors';
import { transferFile } from './files';
import { getAbsolutePath } from './paths';

function rethrowImageError(error: unknown, path: string): never {
  if (getErrorCode(error) !== 'EIMAGE') throw error;
  throw new AppError('imageUnreadable', `The file at ${path} is not a decodable image.`);
}

export const imageResizer: ImageResizer = {
  getSize(path) {
    const absolutePath = getAbsolutePath(path);
    return guardRead([absolutePath], () => PlatformSupport.getImageSize(absolutePath)).catch(
      error => rethrowImageError(error, path),
    );
  },
  writeJpeg: (sourcePath, targetPath, maxPixelCount) =>
    transferFile(sourcePath, targetPath, (source, target) =>
      PlatformSupport.writeJpeg(source, target, maxPixelCount),
    ).catch(error => rethrowImageError(error, sourcePath)),
};
