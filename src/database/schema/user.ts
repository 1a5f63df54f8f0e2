import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';

/** Holds one row. */
export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  name: text().notNull(),
  post: text().notNull(),
  halka: text().notNull(),
  tehsil: text().notNull(),
});

/** Villages that the user has typed, offered again by the village picker. */
export const villages = sqliteTable('villages', { ...recordColumns, name: text().notNull() });

/** Unfinished work. The id names the draft, such as `measurement` or `scan`. */
export const drafts = sqliteTable('drafts', {
  ...recordColumns,
  value: text({ mode: 'json' }).notNull(),
});
