import { getTableName, gt, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/database/createDatabase';
import { AppError, hasErrorKind } from '@/domain/AppError';
import type { Services } from '@/modules/services';
import type { FileEntry, FileSystem } from '@/ports/files';

import { type ArchiveJobOptions, readJson, throwIfCancelled, writeJson } from './archiveFiles';
import { ARCHIVE_TABLES, type RecordRow, type RecordTable } from './archiveTables';
import { listFilePaths, USER_FILE_DIRECTORIES } from './filePaths';
import {
  ARCHIVE_FORMAT,
  FORMAT_VERSION,
  getRecordFilePath,
  type Manifest,
  MANIFEST_NAME,
  type ManifestFile,
  RECORD_FILE_PATH,
  ROWS_PER_RECORD_FILE,
  SCHEMA_VERSION,
} from './manifest';
import { readRowVersions, saveCurrentVersions } from './rowVersions';

/** Bounds the memory that one part's file list takes. */
const MAX_PART_FILE_COUNT = 10_000;
/** A file above this size cannot be put in a ZIP file that stays under 2 GB. */
const MAX_FILE_BYTES = 1_950_000_000;

/** A snapshot of the database, and the division of its files into parts. */
export interface ArchivePlan {
  archiveId: string;
  createdAt: Date;
  /** Holds the record files and each part's file list. */
  directory: string;
  partSizesBytes: number[];
  /** Files that a live row names, but that are missing from the phone or too large. */
  omittedFileCount: number;
}

const getFileListPath = (directory: string, partIndex: number): string =>
  `${directory}/files-${partIndex}.json`;

/** Collects files into parts. Only the current part's list is in memory; the others are on disk. */
function createPartPlanner(files: FileSystem, directory: string, maxPartBytes: number) {
  const partSizesBytes: number[] = [];
  let paths = new Set<string>();
  let sizeBytes = 0;

  async function closePart(): Promise<number[]> {
    await writeJson(files, getFileListPath(directory, partSizesBytes.length), [...paths]);
    partSizesBytes.push(sizeBytes);
    paths = new Set();
    sizeBytes = 0;
    return partSizesBytes;
  }

  async function addFile(entry: FileEntry): Promise<void> {
    const isFull = paths.size >= MAX_PART_FILE_COUNT || sizeBytes + entry.sizeBytes > maxPartBytes;
    if (isFull && paths.size > 0) await closePart();
    paths.add(entry.path);
    sizeBytes += entry.sizeBytes;
  }

  return { addFile, closePart };
}

function readRowBatch(database: Database, table: RecordTable, afterRowId: number) {
  const rowId = sql<number>`${table}.rowid`;
  return database
    .select({ rowId, row: table })
    .from(table)
    .where(gt(rowId, afterRowId))
    .orderBy(rowId)
    .limit(ROWS_PER_RECORD_FILE) as unknown as Promise<{ rowId: number; row: RecordRow }[]>;
}

/** One listing, because a call for each file would keep the app waiting on the transaction. */
async function readFileSizes(files: FileSystem): Promise<Map<string, number>> {
  const listings = await Promise.all(USER_FILE_DIRECTORIES.map(directory => files.list(directory)));
  return new Map(listings.flat().map(({ path, sizeBytes }) => [path, sizeBytes]));
}

/** Writes every row to `directory` in one transaction, so that the rows agree with each other. */
export async function planArchive(
  { database, ports }: Services,
  {
    directory,
    maxPartBytes,
    signal,
  }: { directory: string; maxPartBytes: number; signal: AbortSignal },
): Promise<ArchivePlan> {
  const { files } = ports;
  const planner = createPartPlanner(files, directory, maxPartBytes);
  let recordFileCount = 0;
  let omittedFileCount = 0;

  async function addBatch(
    transaction: Database,
    table: RecordTable,
    rows: RecordRow[],
    fileSizes: Map<string, number>,
  ): Promise<void> {
    const getVersions = await readRowVersions(
      transaction,
      table,
      rows.map(row => row.id),
    );
    const records = rows.map(row => ({ row, versions: getVersions(row.id) }));
    const recordPath = getRecordFilePath(recordFileCount++);
    await writeJson(files, `${directory}/${recordPath}`, { table: getTableName(table), records });
    await planner.addFile({
      path: recordPath,
      sizeBytes: await files.getSize(`${directory}/${recordPath}`),
    });
    for (const row of rows) {
      for (const path of listFilePaths(row)) {
        const sizeBytes = fileSizes.get(path);
        if (sizeBytes !== undefined && sizeBytes <= MAX_FILE_BYTES)
          await planner.addFile({ path, sizeBytes });
        else if (!row.deletedAt) omittedFileCount++;
      }
    }
  }

  await database.transaction(async transaction => {
    const fileSizes = await readFileSizes(files);
    for (const { table } of ARCHIVE_TABLES) {
      await saveCurrentVersions(transaction, table);
      let batch = await readRowBatch(transaction, table, 0);
      while (batch.length > 0) {
        throwIfCancelled(signal);
        await addBatch(
          transaction,
          table,
          batch.map(({ row }) => row),
          fileSizes,
        );
        batch = await readRowBatch(
          transaction,
          table,
          Math.max(...batch.map(({ rowId }) => rowId)),
        );
      }
    }
  });
  const partSizesBytes = await planner.closePart();
  return {
    archiveId: ports.createUuid(),
    createdAt: ports.clock.now(),
    directory,
    partSizesBytes,
    omittedFileCount,
  };
}

export interface PartFile {
  /** The path inside the archive. */
  path: string;
  sourcePath: string;
}

export async function listPartFiles(
  files: FileSystem,
  { directory }: ArchivePlan,
  partIndex: number,
): Promise<PartFile[]> {
  const paths = z
    .array(z.string())
    .parse(await readJson(files, getFileListPath(directory, partIndex)));
  return paths.map(path => ({
    path,
    sourcePath: RECORD_FILE_PATH.test(path) ? `${directory}/${path}` : path,
  }));
}

/** The fields that the manifests of all parts share. */
export function getSharedManifestFields(plan: ArchivePlan): Omit<Manifest, 'partNumber' | 'files'> {
  return {
    format: ARCHIVE_FORMAT,
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    archiveId: plan.archiveId,
    createdAt: plan.createdAt.toISOString(),
    partCount: plan.partSizesBytes.length,
  };
}

async function stageFile(
  files: FileSystem,
  { path, sourcePath }: PartFile,
  stagedPath: string,
): Promise<ManifestFile> {
  await files.copy(sourcePath, stagedPath).catch(error => {
    // Text recognition replaces a scan's file in the background.
    throw hasErrorKind(error, 'fileMissing')
      ? new AppError('dataChangedDuringExport', `"${path}" was removed after the snapshot.`)
      : error;
  });
  return {
    path,
    sizeBytes: await files.getSize(stagedPath),
    sha256: await files.getSha256(stagedPath),
  };
}

/** Fills `partDirectory` with copies of one part's files, and their manifest. */
export async function stageArchivePart(
  files: FileSystem,
  plan: ArchivePlan,
  {
    partIndex,
    partDirectory,
    signal,
    onProgress,
  }: ArchiveJobOptions & { partIndex: number; partDirectory: string },
): Promise<void> {
  const partFiles = await listPartFiles(files, plan, partIndex);
  const manifestFiles: ManifestFile[] = [];
  for (const file of partFiles) {
    throwIfCancelled(signal);
    manifestFiles.push(await stageFile(files, file, `${partDirectory}/${file.path}`));
    onProgress?.(manifestFiles.length / partFiles.length);
  }
  const manifest: Manifest = {
    ...getSharedManifestFields(plan),
    partNumber: partIndex + 1,
    files: manifestFiles,
  };
  await writeJson(files, `${partDirectory}/${MANIFEST_NAME}`, manifest);
}
