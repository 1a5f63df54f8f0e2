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

/** The user's villages. One chosen from a portal's list has its codes; a typed one has none. */
export const villages = sqliteTable('villages', {
  ...recordColumns,
  name: text().notNull(),
  districtCode: text(),
  tehsilCode: text(),
  tehsilName: text(),
  villageCode: text(),
});

/** Unfinished work. The id names the draft, such as `measurement` or `scan`. */
export const drafts = sqliteTable('drafts', {
  ...recordColumns,
  value: text({ mode: 'json' }).notNull(),
});
