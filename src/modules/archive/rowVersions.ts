import { and, eq, getTableName, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { rowVersions } from '@/database/schema/archive';

import type { RecordTable } from './archiveTables';
import type { ArchiveRecord } from './recordFiles';

/** Returns a lookup of the known versions of each of `rowIds`. */
export async function readRowVersions(
  database: Database,
  table: RecordTable,
  rowIds: string[],
): Promise<(rowId: string) => number[]> {
  const rows = await database
    .select({ rowId: rowVersions.rowId, version: rowVersions.version })
    .from(rowVersions)
    .where(and(eq(rowVersions.tableName, getTableName(table)), inArray(rowVersions.rowId, rowIds)));
  return rowId => rows.filter(row => row.rowId === rowId).map(row => row.version);
}

export async function saveCurrentVersions(database: Database, table: RecordTable): Promise<void> {
  await database.run(
    sql`insert or ignore into ${rowVersions} select ${getTableName(table)}, ${table.id}, ${table.updatedAt} from ${table}`,
  );
}

export async function saveIncomingVersions(
  database: Database,
  table: RecordTable,
  records: ArchiveRecord[],
): Promise<void> {
  const pairs = records.flatMap(({ row, versions }) => versions.map(version => [row.id, version]));
  // One JSON parameter, because the number of pairs can exceed SQLite's limit on parameters.
  await database.run(
    sql`insert or ignore into ${rowVersions}
        select ${getTableName(table)}, value ->> 0, value ->> 1 from json_each(${JSON.stringify(pairs)})`,
  );
}
