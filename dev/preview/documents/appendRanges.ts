import type { FileSystem } from '@/ports/files';
import type { FileRange } from '@contracts/documentWorker/messages';

/** Does through the file port what the phone's native module does in one call. */
export async function appendRanges(
  files: FileSystem,
  targetPath: string,
  ranges: FileRange[],
): Promise<void> {
  for (const { path, offset, byteCount } of ranges) {
    await files.append(targetPath, await files.readRange(path, offset, byteCount));
  }
}
