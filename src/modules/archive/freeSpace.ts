import { AppError } from '@/domain/AppError';
import { formatByteSize } from '@/i18n/quantities';
import type { FileSystem } from '@/ports/files';

export async function requireFreeSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'archiveNeedsSpace',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}.`,
      {
        size: formatByteSize(requiredBytes - freeBytes),
      },
    );
  }
}
