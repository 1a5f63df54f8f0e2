import { callApi } from '@/api';
import { AppError, hasErrorKind } from '@/domain/AppError';
import {
  type ArchiveJobOptions,
  type ArchivePlan,
  getSharedManifestFields,
  listPartFiles,
  type ManifestFile,
  planArchive,
  recordCompletedExport,
  throwIfCancelled,
  writeJson,
} from '@/modules/archive';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services';
import type { FileSystem } from '@/ports/files';
import type { Ports } from '@/ports/types';
import { completeSnapshot, createSnapshot } from '@contracts/api/backup';
import { BYTES_PER_MB } from '@contracts/limits';

import { createBackupCodec, type FileContent } from './backupFormat';
import { updateBackupState } from './backupState';
import {
  createSnapshotUploader,
  type SnapshotUploader,
  type SourceFile,
} from './createSnapshotUploader';

/** Bounds the file list in memory, and the hashing that precedes each part's first upload. */
const MAX_PART_BYTES = 100 * BYTES_PER_MB;

export interface BackupOptions extends ArchiveJobOptions {
  /** Stops before the next chunk once the phone leaves Wi-Fi. */
  isWifiOnly?: boolean;
}

export interface BackupSummary {
  omittedFileCount: number;
}

async function readFileContent(files: FileSystem, path: string): Promise<FileContent> {
  return { sizeBytes: await files.getSize(path), sha256: await files.getSha256(path) };
}

/** Uploads one part's files and their list, and returns the content of that list. */
async function uploadPart(
  files: FileSystem,
  uploader: SnapshotUploader,
  { plan, partIndex, signal }: { plan: ArchivePlan; partIndex: number; signal: AbortSignal },
): Promise<FileContent> {
  const manifestFiles: ManifestFile[] = [];
  const sourceFiles: SourceFile[] = [];
  for (const { path, sourcePath } of await listPartFiles(files, plan, partIndex)) {
    throwIfCancelled(signal);
    const content = await readFileContent(files, sourcePath);
    manifestFiles.push({ path, ...content });
    sourceFiles.push({ sourcePath, ...content });
  }
  const fileListPath = `${plan.directory}/manifest-files-${partIndex}.json`;
  await writeJson(files, fileListPath, manifestFiles);
  const fileList = await readFileContent(files, fileListPath);
  await uploader.addFiles([...sourceFiles, { sourcePath: fileListPath, ...fileList }]);
  return fileList;
}

async function uploadSnapshot(
  ports: Ports,
  plan: ArchivePlan,
  { signal, onProgress, isWifiOnly = false }: BackupOptions,
): Promise<void> {
  const { snapshotId, key } = await callApi(ports, createSnapshot, {}, { signal });
  const codec = await createBackupCodec(ports.cipher, key);
  const sizeBytes = plan.partSizesBytes.reduce((sum, partBytes) => sum + partBytes, 0);
  let storedBytes = 0;
  const uploader = createSnapshotUploader(ports, {
    snapshotId,
    codec,
    copyPath: `${plan.directory}/upload`,
    isWifiOnly,
    signal,
    onChunkStored: chunkBytes => {
      storedBytes += chunkBytes;
      onProgress?.(Math.min(1, storedBytes / sizeBytes));
    },
  });

  const fileLists: FileContent[] = [];
  for (const partIndex of plan.partSizesBytes.keys())
    fileLists.push(await uploadPart(ports.files, uploader, { plan, partIndex, signal }));

  const manifestFields = getSharedManifestFields(plan);
  const encryptedIndex = await codec.encryptIndex(snapshotId, { manifestFields, fileLists });
  const completion = { snapshotId, pageCount: uploader.getPageCount(), sizeBytes, encryptedIndex };
  await callApi(ports, completeSnapshot, completion, { signal });
}

/** Stores a snapshot of everything that the user authored. After a failure, run it again to resume. */
export async function runBackup(
  services: Services,
  options: BackupOptions,
): Promise<BackupSummary> {
  const { ports } = services;
  const directory = `${TEMPORARY_DIRECTORY}/${ports.createUuid()}`;
  try {
    const { signal } = options;
    const plan = await planArchive(services, { directory, maxPartBytes: MAX_PART_BYTES, signal });
    await uploadSnapshot(ports, plan, options);
    await recordCompletedExport(services, plan.archiveId);
    await updateBackupState(ports.keyValueStore, { lastBackupAt: ports.clock.now().toISOString() });
    return { omittedFileCount: plan.omittedFileCount };
  } catch (error) {
    // The user keeps working during a backup, and may replace a planned file.
    throw hasErrorKind(error, 'fileMissing')
      ? new AppError('backupDataChanged', String(error))
      : error;
  } finally {
    await ports.files.remove(directory);
  }
}
