import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FamilyMember } from '@/domain/ansh';
import { AREA_UNITS } from '@/domain/units';

import { recordColumns } from '../recordColumns';
import { items } from './items';

/** The id is a district code, or `state` for the value used while no district is chosen. */
export const bighaValues = sqliteTable('bigha_values', {
  ...recordColumns,
  areaM2: real().notNull(),
});

export const familyTrees = sqliteTable(
  'family_trees',
  {
    ...recordColumns,
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    /** As typed, so that `2-13-10` reopens as it was written. */
    areaText: text().notNull(),
    areaUnit: text({ enum: AREA_UNITS }).notNull(),
    bighaM2: real().notNull(),
    members: text({ mode: 'json' }).$type<FamilyMember[]>().notNull(),
  },
  table => [index('family_trees_by_item').on(table.itemId)],
);
