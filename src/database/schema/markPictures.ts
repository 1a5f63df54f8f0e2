import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';

/** A photographed signature or seal, kept as a PNG without its paper. */
export const markPictures = sqliteTable('mark_pictures', {
  ...recordColumns,
  kind: text({ enum: ['signature', 'seal'] }).notNull(),
  path: text().notNull(),
  sha256: text().notNull(),
});

export type MarkPicture = typeof markPictures.$inferSelect;
