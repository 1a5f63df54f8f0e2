import {
  importArchive,
  type ImportOptions,
  type ImportSummary,
  MANIFEST_NAME,
  requireFreeSpace,
  throwIfCancelled,
} from '@/modules/archive';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';
import type { FileSystem } from '@/ports/files';

const UNZIP_PROGRESS_SHARE = 0.4;

/** A part that was unpacked and zipped again on a computer has its manifest one level down. */
async function findPartDirectory(files: FileSystem, directory: string): Promise<string> {
  if (await files.exists(`${directory}/${MANIFEST_NAME}`)) return directory;
  const manifest = (await files.list(directory)).find(({ path }) =>
    path.endsWith(`/${MANIFEST_NAME}`),
  );
  return manifest ? manifest.path.slice(0, -`/${MANIFEST_NAME}`.length) : directory;
}

/** `zipFiles` are the picker's copies, in any order. They are removed whatever the outcome. */
export async function importZipFiles(
  services: Services,
  zipFiles: IncomingFile[],
  options: ImportOptions,
): Promise<ImportSummary> {
  const { files, zipArchiver, createUuid } = services.ports;
  const { signal, onProgress } = options;
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    const partDirectories: string[] = [];
    for (const [index, { path }] of zipFiles.entries()) {
      throwIfCancelled(signal);
      await requireFreeSpace(files, await zipArchiver.getUncompressedSize(path));
      await zipArchiver.unzip(path, `${directory}/${index}`, signal);
      // At once, so that the import needs room for the data and one part, not for twice the data.
      await files.remove(path);
      partDirectories.push(await findPartDirectory(files, `${directory}/${index}`));
      onProgress?.((UNZIP_PROGRESS_SHARE * (index + 1)) / zipFiles.length);
    }
    return await importArchive(services, partDirectories, {
      ...options,
      onProgress: fraction =>
        onProgress?.(UNZIP_PROGRESS_SHARE + (1 - UNZIP_PROGRESS_SHARE) * fraction),
    });
  } finally {
    for (const path of [directory, ...zipFiles.map(file => file.path)]) await files.remove(path);
  }
}
