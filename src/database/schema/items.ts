import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { workFiles } from './workFiles';

export const ITEM_KINDS = [
  'photo',
  'scan',
  'pdf',
  'note',
  'voice',
  'measurement',
  'portalPdf',
  'report',
  'visit',
  'familyTree',
] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

export const items = sqliteTable(
  'items',
  {
    ...recordColumns,
    /** Null for an item in Unfiled. */
    workFileId: text().references(() => workFiles.id, { onDelete: 'set null' }),
    kind: text({ enum: ITEM_KINDS }).notNull(),
    title: text().notNull(),
    /** Null for a kind that has no file, such as a note. */
    path: text(),
    sha256: text(),
    sizeBytes: integer().notNull().default(0),
    thumbnailPath: text(),
    pageCount: integer(),
    durationMs: integer(),
    caption: text(),
    /** Searchable typed text: a note's content, or a digest of a visit, report or photo stamp. */
    body: text(),
    ocrText: text(),
  },
  table => [
    index('items_by_work_file').on(table.workFileId, table.deletedAt, table.createdAt, table.kind),
    index('items_by_kind').on(table.deletedAt, table.kind, table.createdAt),
    index('items_by_path').on(table.path),
  ],
);

export type Item = typeof items.$inferSelect;
