import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every row that the user authors. Export and import merge rows by them. */
export const recordColumns = {
  id: text().primaryKey(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  deletedAt: integer({ mode: 'timestamp_ms' }),
};
