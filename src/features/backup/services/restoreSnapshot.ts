import { z } from 'zod';

import { callApi, createMediaStore } from '@/api';
import {
  importArchive,
  type ImportOptions,
  type ImportSummary,
  MANIFEST_NAME,
  manifestFileSchema,
  parseArchiveValue,
  readJson,
  requireFreeSpace,
  throwIfCancelled,
  writeJson,
} from '@/modules/archive';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services';
import type { FileSystem } from '@/ports/files';
import type { Ports } from '@/ports/types';
import { openSnapshot, type SnapshotSummary } from '@contracts/api/backup';

import { type BackupCodec, createBackupCodec, type FileContent } from './backupFormat';

/** Kept after a failure, so that a retry downloads only the remaining files. */
const RESTORE_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;
const DOWNLOAD_PROGRESS_SHARE = 0.9;

interface DownloadContext {
  ports: Ports;
  codec: BackupCodec;
  signal: AbortSignal;
  onBytesStaged: (sizeBytes: number) => void;
}

async function hasContent(
  files: FileSystem,
  path: string,
  { sha256 }: FileContent,
): Promise<boolean> {
  return (await files.exists(path)) && (await files.getSha256(path)) === sha256;
}

async function downloadFile(
  { ports, codec, signal, onBytesStaged }: DownloadContext,
  content: FileContent,
  targetPath: string,
): Promise<void> {
  const mediaStore = createMediaStore(ports, { signal });
  await ports.files.write(targetPath, new Uint8Array());
  for (const { mediaId, position, sizeBytes } of await codec.listChunks(content)) {
    await ports.files.append(
      targetPath,
      await codec.decrypt(position, await mediaStore.get(mediaId)),
    );
    onBytesStaged(sizeBytes);
  }
}

/** Fills `partDirectory` with one part's files, and returns their list. */
async function downloadPart(
  context: DownloadContext,
  fileList: FileContent,
  partDirectory: string,
): Promise<FileContent[]> {
  const { files } = context.ports;
  const fileListPath = `${partDirectory}/files.json`;
  await downloadFile(context, fileList, fileListPath);
  const content = await readJson(files, fileListPath);
  const manifestFiles = parseArchiveValue(z.array(manifestFileSchema), content, fileListPath);

  for (const file of manifestFiles) {
    throwIfCancelled(context.signal);
    const stagedPath = `${partDirectory}/${file.path}`;
    if (await hasContent(files, stagedPath, file)) {
      context.onBytesStaged(file.sizeBytes);
    } else if (await hasContent(files, file.path, file)) {
      await files.remove(stagedPath);
      await files.copy(file.path, stagedPath);
      context.onBytesStaged(file.sizeBytes);
    } else {
      await downloadFile(context, file, stagedPath);
    }
  }
  return manifestFiles;
}

/** Downloads a snapshot and merges it. After a failure, the user's rows and files are as they were. */
export async function restoreSnapshot(
  services: Services,
  { id: snapshotId, sizeBytes }: SnapshotSummary,
  options: ImportOptions,
): Promise<ImportSummary> {
  const { ports } = services;
  const { signal, onProgress } = options;
  const directory = `${RESTORE_DIRECTORY}/${snapshotId}`;
  const { key, encryptedIndex } = await callApi(ports, openSnapshot, { snapshotId }, { signal });
  const codec = await createBackupCodec(ports.cipher, key);
  const { manifestFields, fileLists } = await codec.decryptIndex(snapshotId, encryptedIndex);

  const retainedFiles = await ports.files.list(directory);
  if (retainedFiles.length === 0) await ports.files.remove(RESTORE_DIRECTORY);
  const retainedBytes = retainedFiles.reduce((sum, file) => sum + file.sizeBytes, 0);
  await requireFreeSpace(ports.files, sizeBytes - retainedBytes);

  let stagedBytes = 0;
  const onBytesStaged = (byteCount: number): void => {
    stagedBytes += byteCount;
    onProgress?.(DOWNLOAD_PROGRESS_SHARE * Math.min(1, stagedBytes / sizeBytes));
  };
  const partDirectories: string[] = [];
  for (const [partIndex, fileList] of fileLists.entries()) {
    const partDirectory = `${directory}/${partIndex}`;
    const files = await downloadPart(
      { ports, codec, signal, onBytesStaged },
      fileList,
      partDirectory,
    );
    const manifest = { ...manifestFields, partNumber: partIndex + 1, files };
    await writeJson(ports.files, `${partDirectory}/${MANIFEST_NAME}`, manifest);
    partDirectories.push(partDirectory);
  }

  const summary = await importArchive(services, partDirectories, {
    ...options,
    onProgress: fraction =>
      onProgress?.(DOWNLOAD_PROGRESS_SHARE + (1 - DOWNLOAD_PROGRESS_SHARE) * fraction),
  });
  await ports.files.remove(RESTORE_DIRECTORY);
  return summary;
}
