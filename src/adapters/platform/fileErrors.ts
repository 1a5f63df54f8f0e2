import RNFS from 'react-native-fs';

import { AppError } from '@/domain/AppError';

const MIN_FREE_BYTES = 5_000_000;
// The strerror text of ENOSPC, and the code that react-native-fs gives NSFileWriteOutOfSpaceError.
const OUT_OF_SPACE_PATTERN = /No space left on device|ENSCOCOAERRORDOMAIN640/;

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

// react-native-fs reports a full disk as ENOENT on iOS and a missing file with no code on Android,
// so both functions inspect the disk after a failure instead of trusting the code.

/** Runs `operation`, turning a failure caused by a missing file into `fileMissing`. */
export async function guardRead<Result>(
  absolutePaths: string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    for (const absolutePath of new Set(absolutePaths)) {
      if (!(await RNFS.exists(absolutePath))) {
        throw new AppError('fileMissing', `No file exists at ${absolutePath}.`);
      }
    }
    throw error;
  }
}

/** Runs `operation`, turning a failure caused by a full disk into `storageFull`. */
export async function guardWrite<Result>(
  operation: () => Promise<Result>,
  byteCount = 0,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const { freeSpace } = await RNFS.getFSInfo();
    const isOutOfSpace = OUT_OF_SPACE_PATTERN.test(`${getErrorCode(error)} ${error}`);
    if (!isOutOfSpace && freeSpace >= byteCount + MIN_FREE_BYTES) throw error;
    throw new AppError('storageFull', `A write failed with ${freeSpace} bytes free.`);
  }
}
