import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';

export const PARTY_ROLES = ['applicant', 'respondent', 'holder', 'witness'] as const;

export interface Party {
  name: string;
  /** The father's or husband's name. */
  guardianName: string;
  role: (typeof PARTY_ROLES)[number];
  phone: string;
}

export interface GataEntry {
  khata: string;
  gata: string;
  /** The area recorded in the Khatauni. */
  areaM2: number | null;
  holder: string;
}

export const workFiles = sqliteTable(
  'work_files',
  {
    ...recordColumns,
    title: text().notNull(),
    village: text(),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
    parties: text({ mode: 'json' }).$type<Party[]>().notNull().default([]),
    gatas: text({ mode: 'json' }).$type<GataEntry[]>().notNull().default([]),
  },
  table => [index('work_files_by_update').on(table.deletedAt, table.archived, table.updatedAt)],
);

export type WorkFile = typeof workFiles.$inferSelect;
