import { getTableName } from 'drizzle-orm';

import { writeJson } from '@/modules/archive/archiveFiles';
import {
  ARCHIVE_FORMAT,
  FORMAT_VERSION,
  getRecordFilePath,
  type Manifest,
  MANIFEST_NAME,
  type ManifestFile,
  ROWS_PER_RECORD_FILE,
} from '@/modules/archive/manifest';
import type { Services } from '@/modules/services';

import type { TableRows } from './sharedRows';

/**
 * The number of migrations up to the last one that changed a table in `SHARED_TABLES`. A colleague
 * whose app lacks only the later migrations can therefore still open a share.
 */
export const SHARE_SCHEMA_VERSION = 2;

/**
 * Completes `directory`, which already holds the rows' files, as an archive of one part. The rows
 * carry no version history, because the recipient never merges them with rows of their own.
 */
export async function writeShareArchive(
  { ports }: Services,
  directory: string,
  tables: TableRows[],
): Promise<void> {
  const { files } = ports;
  let recordFileCount = 0;
  for (const { table, rows } of tables) {
    for (let start = 0; start < rows.length; start += ROWS_PER_RECORD_FILE) {
      await writeJson(files, `${directory}/${getRecordFilePath(recordFileCount++)}`, {
        table: getTableName(table),
        records: rows
          .slice(start, start + ROWS_PER_RECORD_FILE)
          .map(row => ({ row, versions: [] })),
      });
    }
  }

  const manifestFiles: ManifestFile[] = [];
  for (const { path, sizeBytes } of await files.list(directory)) {
    const sha256 = await files.getSha256(path);
    manifestFiles.push({ path: path.slice(directory.length + 1), sizeBytes, sha256 });
  }
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    formatVersion: FORMAT_VERSION,
    schemaVersion: SHARE_SCHEMA_VERSION,
    archiveId: ports.createUuid(),
    createdAt: ports.clock.now().toISOString(),
    partNumber: 1,
    partCount: 1,
    files: manifestFiles,
  };
  await writeJson(files, `${directory}/${MANIFEST_NAME}`, manifest);
}
