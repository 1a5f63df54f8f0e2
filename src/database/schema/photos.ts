import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { items } from './items';

export const photoMeta = sqliteTable(
  'photo_meta',
  {
    ...recordColumns,
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    /** Only a `camera` photo has a position, a time of capture or a stamp. */
    origin: text({ enum: ['camera', 'imported', 'edited'] }).notNull(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    isMocked: integer({ mode: 'boolean' }).notNull().default(false),
    takenAt: integer({ mode: 'timestamp_ms' }),
    /** The burned-in lines, joined by newlines. Empty for a photo with no stamp. */
    stampText: text().notNull().default(''),
  },
  table => [index('photo_meta_by_item').on(table.itemId)],
);

export type PhotoMeta = typeof photoMeta.$inferSelect;
