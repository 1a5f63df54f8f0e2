import { callApi, createMediaStore } from '@/api';
import { AppError } from '@/domain/AppError';
import type { Ports } from '@/ports/types';
import { MAX_PAGE_CHUNK_COUNT, saveSnapshotPage } from '@contracts/api/backup';

import type { BackupChunk, BackupCodec, FileContent } from './backupFormat';

export interface SourceFile extends FileContent {
  sourcePath: string;
}

type SourceChunk = BackupChunk & { file: SourceFile };

interface UploaderOptions {
  snapshotId: string;
  codec: BackupCodec;
  /** Holds a copy of the file that is being uploaded. */
  copyPath: string;
  isWifiOnly: boolean;
  signal: AbortSignal;
  /** Called for every chunk once the server has it, whether or not it had to be uploaded. */
  onChunkStored: (sizeBytes: number) => void;
}

export interface SnapshotUploader {
  /** Adds the files to the snapshot, and uploads only the chunks that the server lacks. */
  addFiles(sourceFiles: SourceFile[]): Promise<void>;
  getPageCount(): number;
}

export function createSnapshotUploader(
  ports: Ports,
  { snapshotId, codec, copyPath, isWifiOnly, signal, onChunkStored }: UploaderOptions,
): SnapshotUploader {
  const { files } = ports;
  const mediaStore = createMediaStore(ports, { signal });
  let pageCount = 0;
  let copiedSha256: string | undefined;

  /** A file that changed after it was hashed would be stored under the wrong id, permanently. */
  async function prepareCopy({ sourcePath, sha256 }: SourceFile): Promise<void> {
    if (copiedSha256 === sha256) return;
    await files.remove(copyPath);
    await files.copy(sourcePath, copyPath);
    copiedSha256 = await files.getSha256(copyPath);
    if (copiedSha256 !== sha256)
      throw new AppError('backupDataChanged', `"${sourcePath}" changed after it was hashed.`);
  }

  async function uploadChunk({
    file,
    mediaId,
    position,
    offset,
    sizeBytes,
  }: SourceChunk): Promise<void> {
    if (isWifiOnly && !(await ports.isOnWifi()))
      throw new AppError('backupNeedsWifi', 'isWifiOnly is set and the phone is not on Wi-Fi.');
    await prepareCopy(file);
    const plaintext = await files.readRange(copyPath, offset, sizeBytes);
    await mediaStore.put(mediaId, await codec.encrypt(position, plaintext));
  }

  async function addPage(chunks: SourceChunk[]): Promise<void> {
    const chunkIds = [...new Set(chunks.map(({ id }) => id))];
    const page = { snapshotId, pageIndex: pageCount++, chunkIds };
    const { missingChunkIds } = await callApi(ports, saveSnapshotPage, page, { signal });
    const pendingIds = new Set(missingChunkIds);
    for (const chunk of chunks) {
      if (pendingIds.delete(chunk.id)) await uploadChunk(chunk);
      onChunkStored(chunk.sizeBytes);
    }
    // Saving the page again is what marks it complete.
    if (missingChunkIds.length > 0) await callApi(ports, saveSnapshotPage, page, { signal });
  }

  return {
    getPageCount: () => pageCount,
    async addFiles(sourceFiles) {
      const chunks: SourceChunk[] = [];
      for (const file of sourceFiles)
        chunks.push(...(await codec.listChunks(file)).map(chunk => ({ ...chunk, file })));
      while (chunks.length > 0) await addPage(chunks.splice(0, MAX_PAGE_CHUNK_COUNT));
    },
  };
}
