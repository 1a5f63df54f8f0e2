import { getTableName } from 'drizzle-orm';

import { type Item, items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import { AppError } from '@/domain/AppError';
import { getExtension } from '@/domain/fileNames';
import type { RecordRow, RecordTable } from '@/modules/archive/archiveTables';
import { listFilePaths, replaceFilePaths } from '@/modules/archive/filePaths';
import { importArchive } from '@/modules/archive/importArchive';
import { readRecordFile } from '@/modules/archive/recordFiles';
import { verifyArchive } from '@/modules/archive/verifyArchive';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services/services';
import type { FileSystem } from '@/ports/files';

import { removePrivateValues, SHARED_TABLES, type TableRows } from './sharedRows';
import { throwShareError } from './throwShareError';
import { writeShareArchive } from './writeShareArchive';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface ImportedShare {
  /** Null when the items went to Unfiled. */
  workFileId: string | null;
  items: Pick<Item, 'id' | 'kind'>[];
}

async function readTables(files: FileSystem, recordFilePaths: string[]): Promise<TableRows[]> {
  const tables: TableRows[] = [];
  for (const path of recordFilePaths) {
    const { table, records } = await readRecordFile(files, path);
    const rows = records.map(({ row }) => ({ ...row, deletedAt: null }));
    if (!SHARED_TABLES.includes(table))
      throw new AppError('shareInvalid', `A share may not hold "${getTableName(table)}" rows.`);
    tables.push({ table, rows });
  }
  return removePrivateValues(tables);
}

/** Maps every row id and file path in `rows` to one that no phone has used. */
function createReplacements(rows: RecordRow[], createUuid: () => string): Map<string, string> {
  const replacements = new Map<string, string>();
  function getNewId(oldId: string): string {
    const newId = replacements.get(oldId) ?? createUuid();
    replacements.set(oldId, newId);
    return newId;
  }

  for (const { id } of rows) {
    // Some tables derive a row's id from its owners' ids, and look the row up that way.
    const derivedId = id.replace(UUID_PATTERN, getNewId);
    replacements.set(id, derivedId === id ? getNewId(id) : derivedId);
  }
  for (const path of listFilePaths(rows))
    replacements.set(path, `${path.split('/')[0]}/${createUuid()}.${getExtension(path)}`);
  return replacements;
}

async function importRenamedRows(
  services: Services,
  downloadDirectory: string,
  signal: AbortSignal,
): Promise<ImportedShare> {
  const { files, createUuid } = services.ports;
  const { recordFilePaths, userFiles } = await verifyArchive(files, [downloadDirectory], {
    signal,
  });
  const receivedTables = await readTables(files, recordFilePaths);
  const replacements = createReplacements(
    receivedTables.flatMap(({ rows }) => rows),
    createUuid,
  );
  const tables = receivedTables.map(({ table, rows }) => ({
    table,
    rows: replaceFilePaths(rows, replacements),
  }));

  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    for (const [path, { stagedPath }] of userFiles) {
      const newPath = replacements.get(path);
      if (newPath) await files.move(stagedPath, `${directory}/${newPath}`);
    }
    await writeShareArchive(services, directory, tables);
    await importArchive(services, [directory], { signal, formatCopyTitle: title => title });
  } finally {
    await files.remove(directory);
  }

  const listRows = (table: RecordTable): RecordRow[] =>
    tables.filter(entry => entry.table === table).flatMap(({ rows }) => rows);
  return { workFileId: listRows(workFiles)[0]?.id ?? null, items: listRows(items) as Item[] };
}

/**
 * Adds a downloaded share as new work. The sender is not trusted: every row and file is renamed
 * before the importer sees it, so none can replace, delete or attach to what this phone holds.
 */
export function importShare(
  services: Services,
  downloadDirectory: string,
  signal: AbortSignal,
): Promise<ImportedShare> {
  return importRenamedRows(services, downloadDirectory, signal).catch(throwShareError);
}
