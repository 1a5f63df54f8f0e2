import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { items } from './items';
import { workFiles } from './workFiles';

// JSON columns are typed `unknown` here and validated by the service that reads them.

/** The form of an item of kind `visit`. `id` is the item's id. */
export const visits = sqliteTable(
  'visits',
  {
    ...recordColumns,
    id: text()
      .primaryKey()
      .references(() => items.id, { onDelete: 'cascade' }),
    /** The local date of the visit, as yyyy-MM-dd. */
    day: text().notNull(),
    formValues: text({ mode: 'json' }).notNull(),
  },
  table => [index('visits_by_day').on(table.day)],
);

/** Links a photo, measurement or voice note to a visit. */
export const visitAttachments = sqliteTable(
  'visit_attachments',
  {
    ...recordColumns,
    visitId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
  },
  table => [
    index('visit_attachments_by_visit').on(table.visitId),
    index('visit_attachments_by_item').on(table.itemId),
  ],
);

/** The editable source of a report. */
export const reports = sqliteTable(
  'reports',
  {
    ...recordColumns,
    title: text().notNull(),
    workFileId: text().references(() => workFiles.id, { onDelete: 'set null' }),
    visitId: text().references(() => items.id, { onDelete: 'set null' }),
    /** The PDF. Null until the report is first generated. */
    itemId: text().references(() => items.id, { onDelete: 'cascade' }),
    /** The title that the PDF was given. An item with another title was renamed by the user. */
    generatedTitle: text(),
    /** True while the PDF is missing or older than `content`. */
    isUnfinished: integer({ mode: 'boolean' }).notNull().default(true),
    content: text({ mode: 'json' }).notNull(),
  },
  table => [index('reports_by_item').on(table.itemId), index('reports_by_visit').on(table.visitId)],
);

/** `id` is the local date as yyyy-MM-dd, so a day has one entry, also after an import. */
export const diaryEntries = sqliteTable('diary_entries', {
  ...recordColumns,
  content: text({ mode: 'json' }).notNull(),
});

/** The loudness envelope of an item of kind `voice`. `id` is the item's id. */
export const waveforms = sqliteTable('waveforms', {
  ...recordColumns,
  id: text()
    .primaryKey()
    .references(() => items.id, { onDelete: 'cascade' }),
  levels: text({ mode: 'json' }).notNull(),
});

/** Signatures that the user keeps for reports and PDFs. */
export const signatures = sqliteTable('signatures', {
  ...recordColumns,
  drawing: text({ mode: 'json' }).notNull(),
});
