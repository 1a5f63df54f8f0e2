import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { workFiles } from './workFiles';

export const REMINDER_KINDS = ['task', 'hearing'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminders = sqliteTable(
  'reminders',
  {
    ...recordColumns,
    title: text().notNull(),
    kind: text({ enum: REMINDER_KINDS }).notNull(),
    dueAt: integer({ mode: 'timestamp_ms' }).notNull(),
    /** Null until the reminder is done. */
    doneAt: integer({ mode: 'timestamp_ms' }),
    caseRef: text(),
    court: text(),
    /** What happened at a hearing, noted with its next date. */
    outcome: text(),
    /** The id of a case's first hearing, shared by every date carried forward from it. */
    seriesId: text().notNull(),
    workFileId: text().references(() => workFiles.id, { onDelete: 'set null' }),
  },
  table => [
    index('reminders_by_state').on(table.deletedAt, table.doneAt, table.dueAt),
    index('reminders_by_series').on(table.seriesId, table.deletedAt, table.dueAt),
  ],
);

export type Reminder = typeof reminders.$inferSelect;
