import {
  ErrorCodes,
  getUncompressedSize,
  NO_COMPRESSION,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { AppError } from '@/domain/AppError';
import type { ArchivePorts } from '@/ports/archive';

import { createParentDirectory, getAbsolutePath } from '../platform/paths';

const STORAGE_FULL_MESSAGE = /ENOSPC|No space left/i;

type ZipError = Error & { code?: string };

function throwWriteError(error: ZipError): never {
  if (error.code === ErrorCodes.CANCELLED) throw new AppError('cancelled', error.message);
  if (STORAGE_FULL_MESSAGE.test(error.message)) throw new AppError('storageFull', error.message);
  throw error;
}

/** The platforms report a damaged file under several codes, so any other failure counts as one. */
function throwReadError(error: ZipError): never {
  if (error.code === ErrorCodes.CANCELLED || STORAGE_FULL_MESSAGE.test(error.message)) {
    throwWriteError(error);
  }
  throw new AppError('archiveDamaged', error.message);
}

export function createArchivePorts(): ArchivePorts {
  return {
    zipArchiver: {
      zipDirectory: async (directory, zipPath, signal) => {
        await createParentDirectory(getAbsolutePath(zipPath));
        // Photos, PDFs and recordings are already compressed.
        const options = { compressionLevel: NO_COMPRESSION, signal };
        await zip(getAbsolutePath(directory), getAbsolutePath(zipPath), options).catch(
          throwWriteError,
        );
      },
      unzip: async (zipPath, directory, signal) => {
        await unzip(getAbsolutePath(zipPath), getAbsolutePath(directory), { signal }).catch(
          throwReadError,
        );
      },
      getUncompressedSize: zipPath =>
        getUncompressedSize(getAbsolutePath(zipPath)).catch(throwReadError),
    },
  };
}
