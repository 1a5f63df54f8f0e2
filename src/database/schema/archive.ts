import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Every version of a row that this install has exported or imported. A merge uses it to tell a
 * later edit of a row from a concurrent one, which timestamps alone cannot do.
 */
export const rowVersions = sqliteTable(
  'row_versions',
  {
    tableName: text().notNull(),
    rowId: text().notNull(),
    /** The row's `updatedAt`, in milliseconds. */
    version: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.tableName, table.rowId, table.version] })],
);

/**
 * Files and directories that the next launch removes: those that have lost their row, and those
 * that an import in progress may create.
 */
export const fileRemovals = sqliteTable('import_journal', { path: text().primaryKey() });

export const completedExports = sqliteTable('completed_exports', {
  archiveId: text().primaryKey(),
  completedAt: integer({ mode: 'timestamp_ms' }).notNull(),
});
