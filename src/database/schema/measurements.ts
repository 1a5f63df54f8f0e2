import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { items } from './items';

/** The JSON columns are validated by `plotSchema` when read. */
export const measurements = sqliteTable(
  'measurements',
  {
    ...recordColumns,
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    mode: text({ enum: ['walk', 'place', 'tape'] }).notNull(),
    shape: text({ enum: ['area', 'length'] }).notNull(),
    points: text({ mode: 'json' }).notNull(),
    areaM2: real().notNull(),
    perimeterM: real().notNull(),
    targetCorners: integer(),
    gataNumber: text().notNull(),
    holderName: text().notNull(),
    recordedAreaM2: real(),
    /** The bigha value when the plot was first saved. A later change of district leaves it alone. */
    bighaM2: real().notNull(),
    lengthUnit: text().notNull(),
    /** The co-holders and the direction of the cuts. The lots are derived from it. */
    partition: text({ mode: 'json' }),
    /** The normalised shares of `partition`. */
    partitionShares: text({ mode: 'json' }).$type<number[]>(),
  },
  table => [index('measurements_by_item').on(table.itemId)],
);
