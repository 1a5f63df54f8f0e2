import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PASS_KINDS } from '@contracts/api/entitlements';
import { type ColumnValues, GATA_STATES, type GataFailure } from '@contracts/survey/gatas';
import type { Macro } from '@contracts/survey/macro';

import { recordColumns } from '../recordColumns';

export const surveyJobs = sqliteTable('survey_jobs', {
  ...recordColumns,
  passKind: text({ enum: PASS_KINDS }).notNull(),
  title: text().notNull(),
  /** The list's columns other than `no` and `code`, in display order. */
  columns: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** Each applies to the rows whose own cell in that column is empty. */
  commonValues: text({ mode: 'json' }).$type<ColumnValues>().notNull(),
  /** The column whose value selects a gata's macro. */
  landKindColumn: text().notNull(),
  isFillOnly: integer({ mode: 'boolean' }).notNull(),
  /** Review mode: ask for each record's decision even if the list holds one. */
  stopsOnPhotos: integer({ mode: 'boolean' }).notNull(),
  /** The macro versions whose constants, or whose first replayed gata, the user has confirmed. */
  confirmedMacroVersions: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const surveyGatas = sqliteTable(
  'survey_gatas',
  {
    ...recordColumns,
    jobId: text()
      .notNull()
      .references(() => surveyJobs.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    no: text().notNull(),
    code: text(),
    /** One entry for each crop or holder. */
    rows: text({ mode: 'json' }).$type<ColumnValues[]>().notNull(),
    state: text({ enum: GATA_STATES }).notNull(),
    failure: text({ mode: 'json' }).$type<GataFailure>(),
    /** Written before the lock is sent, and cleared when its outcome is known. */
    isLockPending: integer({ mode: 'boolean' }).notNull(),
  },
  table => [
    index('survey_gatas_by_state').on(table.jobId, table.deletedAt, table.state, table.position),
  ],
);

/** There is one for each pass kind, and so for each portal, and kind of land. */
export const surveyMacros = sqliteTable('survey_macros', {
  ...recordColumns,
  passKind: text({ enum: PASS_KINDS }).notNull(),
  /** Empty for gatas that name no kind of land. */
  landKind: text().notNull(),
  macro: text({ mode: 'json' }).$type<Macro>().notNull(),
});

export type SurveyJob = typeof surveyJobs.$inferSelect;
export type SurveyGata = typeof surveyGatas.$inferSelect;
export type SurveyMacro = typeof surveyMacros.$inferSelect;
