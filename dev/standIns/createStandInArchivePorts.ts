import { type UnzipFileInfo, unzipSync, Zip, ZipPassThrough } from 'fflate';

import { AppError } from '@/domain/AppError';
import type { ArchivePorts } from '@/ports/archive';
import type { FileSystem } from '@/ports/files';

const CHUNK_BYTES = 256 * 1024;

function readEntries(
  zipBytes: Uint8Array,
  filter: (entry: UnzipFileInfo) => boolean,
): Record<string, Uint8Array> {
  try {
    return unzipSync(zipBytes, { filter });
  } catch (error) {
    throw new AppError('archiveDamaged', String(error));
  }
}

function isSafeFileEntry({ name }: UnzipFileInfo): boolean {
  if (name.split('/').includes('..')) throw new Error(`Entry "${name}" leaves the directory.`);
  return !name.endsWith('/');
}

/** Real ZIP files through fflate, for the preview and tests. Writing streams; reading does not. */
export function createStandInArchivePorts({ files }: { files: FileSystem }): ArchivePorts {
  async function zipDirectory(
    directory: string,
    zipPath: string,
    signal: AbortSignal,
  ): Promise<void> {
    const outputChunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => outputChunks.push(chunk));
    const writeOutput = async (): Promise<void> => {
      if (signal.aborted) throw new AppError('cancelled', `Writing "${zipPath}" was cancelled.`);
      for (const chunk of outputChunks.splice(0)) await files.append(zipPath, chunk);
    };
    for (const { path, sizeBytes } of await files.list(directory)) {
      const entry = new ZipPassThrough(path.slice(directory.length + 1));
      zip.add(entry);
      for (let offset = 0; offset <= sizeBytes; offset += CHUNK_BYTES) {
        const byteCount = Math.min(CHUNK_BYTES, sizeBytes - offset);
        entry.push(
          await files.readRange(path, offset, byteCount),
          offset + CHUNK_BYTES > sizeBytes,
        );
        await writeOutput();
      }
    }
    zip.end();
    await writeOutput();
  }

  return {
    zipArchiver: {
      zipDirectory,
      unzip: async (zipPath, directory) => {
        const entries = readEntries(await files.read(zipPath), isSafeFileEntry);
        for (const [name, bytes] of Object.entries(entries))
          await files.write(`${directory}/${name}`, bytes);
      },
      getUncompressedSize: async zipPath => {
        let sizeBytes = 0;
        readEntries(await files.read(zipPath), entry => {
          sizeBytes += entry.originalSize;
          return false;
        });
        return sizeBytes;
      },
    },
  };
}
