import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z, type ZodType } from 'zod';

import { AppError } from '@/domain/AppError';
import type { FileSystem } from '@/ports/files';

import { parseArchiveValue, readJson } from './archiveFiles';
import {
  type ArchiveTable,
  findArchiveTable,
  type RecordRow,
  type RecordTable,
} from './archiveTables';
import { USER_FILE_PATH } from './filePaths';

export interface ArchiveRecord {
  row: RecordRow;
  /** Every version of the row that the exporting install has held or merged, this one included. */
  versions: number[];
}

/** A batch of one table's rows. */
export interface RecordFile extends ArchiveTable {
  records: ArchiveRecord[];
}

const recordFileSchema = z.object({ table: z.string(), records: z.unknown() });

/** A row's files are sent and removed with it, so it must not be able to name, say, the database. */
const PATH_COLUMN_KEYS = ['path', 'thumbnailPath'];

function createValueSchema(key: string, column: SQLiteColumn): ZodType {
  if (PATH_COLUMN_KEYS.includes(key)) return z.string().regex(USER_FILE_PATH);
  switch (column.dataType) {
    case 'date':
      return z.iso.datetime().transform(text => new Date(text));
    case 'boolean':
      return z.boolean();
    case 'number':
      return z.number();
    case 'json':
      return z.custom(value => typeof value === 'object' && value !== null);
    default:
      return column.enumValues ? z.enum(column.enumValues) : z.string();
  }
}

/** A column that was added after the archive was made may be absent if it has a default or is nullable. */
function createRowSchema(table: RecordTable): ZodType<RecordRow> {
  const entries = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const schema = createValueSchema(key, column);
    if (!column.notNull) return [key, schema.nullable().default(null)];
    return [key, column.hasDefault ? schema.optional() : schema];
  });
  return z.strictObject(Object.fromEntries(entries)) as ZodType as ZodType<RecordRow>;
}

export async function readRecordFile(files: FileSystem, path: string): Promise<RecordFile> {
  const content = parseArchiveValue(recordFileSchema, await readJson(files, path), path);
  const archiveTable = findArchiveTable(content.table);
  if (!archiveTable) {
    throw new AppError('archiveDamaged', `"${path}" names the unknown table "${content.table}".`);
  }
  const recordsSchema = z.array(
    z.object({ row: createRowSchema(archiveTable.table), versions: z.array(z.int()) }),
  );
  return { ...archiveTable, records: parseArchiveValue(recordsSchema, content.records, path) };
}
