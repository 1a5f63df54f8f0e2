import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/database/createDatabase';
import { reports } from '@/database/schema/fieldwork';
import { type Item, items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import { AppError } from '@/domain/AppError';
import {
  ARCHIVE_TABLES,
  listOwnerKeys,
  type RecordRow,
  type RecordTable,
} from '@/modules/archive/archiveTables';

export type ShareSelection = { workFileId: string } | { itemIds: string[] };

export interface TableRows {
  table: RecordTable;
  rows: RecordRow[];
}

export interface SelectedWork {
  /** The work file's title, or the first item's. */
  title: string;
  items: Item[];
}

/** The tables whose rows belong to an item, such as a photo's position. */
const DETAIL_TABLES = ARCHIVE_TABLES.map(({ table }) => table).filter(table =>
  getTableConfig(table).foreignKeys.some(
    key => key.onDelete === 'cascade' && key.reference().foreignTable === items,
  ),
);

/** A share may hold rows of these tables only. */
export const SHARED_TABLES: RecordTable[] = [workFiles, items, ...DETAIL_TABLES];

function listReferenceColumns(table: RecordTable): [string, SQLiteColumn][] {
  const columnNames = getTableConfig(table).foreignKeys.flatMap(key =>
    key.reference().columns.map(column => column.name),
  );
  return Object.entries(getTableColumns(table)).filter(([, column]) =>
    columnNames.includes(column.name),
  );
}

/** Clears each reference to a row outside `tables`, and drops a row that cannot exist without it. */
function removeOutsideReferences(tables: TableRows[]): TableRows[] {
  const parentIds = new Set<unknown>(
    tables
      .filter(({ table }) => !DETAIL_TABLES.includes(table))
      .flatMap(({ rows }) => rows.map(row => row.id)),
  );
  return tables.map(({ table, rows }) => {
    const referenceColumns = listReferenceColumns(table);
    const keptRows = rows.flatMap(row => {
      const outsideColumns = referenceColumns.filter(([key]) => !parentIds.has(row[key]));
      if (outsideColumns.some(([, column]) => column.notNull)) return [];
      return [{ ...row, ...Object.fromEntries(outsideColumns.map(([key]) => [key, null])) }];
    });
    return { table, rows: keptRows };
  });
}

/** The recipient could otherwise sign a changed report, or their next one, as the sender. */
function removeSignature({ table, rows }: TableRows): TableRows {
  if (table !== reports) return { table, rows };
  return {
    table,
    rows: rows.map(row => ({ ...row, content: { ...(row.content as object), signature: null } })),
  };
}

/** Both ends apply it, because the sender's app may be older or changed. */
export function removePrivateValues(tables: TableRows[]): TableRows[] {
  return removeOutsideReferences(tables).map(removeSignature);
}

function readWorkFileRows(database: Database, selection: ShareSelection) {
  return 'workFileId' in selection
    ? database
        .select()
        .from(workFiles)
        .where(and(eq(workFiles.id, selection.workFileId), isNull(workFiles.deletedAt)))
    : [];
}

export async function readSelectedWork(
  database: Database,
  selection: ShareSelection,
): Promise<SelectedWork> {
  const isSelected =
    'workFileId' in selection
      ? eq(items.workFileId, selection.workFileId)
      : inArray(items.id, selection.itemIds);
  const selectedItems = await database
    .select()
    .from(items)
    .where(and(isSelected, isNull(items.deletedAt)))
    .orderBy(items.createdAt);
  const [firstRow] = [...(await readWorkFileRows(database, selection)), ...selectedItems];
  if (!firstRow) throw new AppError('itemMissing', 'The selection names no existing row.');
  return { title: firstRow.title, items: selectedItems };
}

/** The selected work file and items, with the rows that belong to those items and no others. */
export async function readSharedRows(
  database: Database,
  selection: ShareSelection,
  selectedItems: Item[],
): Promise<TableRows[]> {
  const itemIds = selectedItems.map(item => item.id);
  const tables: TableRows[] = [
    { table: workFiles, rows: await readWorkFileRows(database, selection) },
    { table: items, rows: selectedItems },
  ];
  for (const table of DETAIL_TABLES) {
    const isOwned = Object.entries(getTableColumns(table))
      .filter(([key]) => listOwnerKeys(table).includes(key))
      .map(([, column]) => inArray(column, itemIds));
    const rows = (await database
      .select()
      .from(table)
      .where(and(...isOwned))) as RecordRow[];
    tables.push({ table, rows: rows.filter(row => !row.deletedAt) });
  }
  return removePrivateValues(tables);
}
