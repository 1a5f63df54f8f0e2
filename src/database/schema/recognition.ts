import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TextLayout } from '@contracts/documentWorker/scanOperations';

import { items } from './items';

/** A saved scan whose text is still to be read. The row is removed when the text is stored. */
export const recognitionJobs = sqliteTable('recognition_jobs', {
  itemId: text()
    .primaryKey()
    .references(() => items.id, { onDelete: 'cascade' }),
  /** The size that the PDF must keep once it has its text layer. */
  targetBytes: integer(),
});

export const recognitionPages = sqliteTable(
  'recognition_pages',
  {
    itemId: text()
      .notNull()
      .references(() => recognitionJobs.itemId, { onDelete: 'cascade' }),
    pageIndex: integer().notNull(),
    /** The page at full resolution, which the PDF may not hold. */
    imagePath: text().notNull(),
    /** Null until the page has been read. */
    text: text(),
    layout: text({ mode: 'json' }).$type<TextLayout>(),
  },
  table => [primaryKey({ columns: [table.itemId, table.pageIndex] })],
);

export type RecognitionPage = typeof recognitionPages.$inferSelect;
