import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { workFiles } from './workFiles';

export const APPLICATION_STATUSES = ['submitted', 'pending', 'disposed', 'rejected'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** An application in one of these statuses still needs work, so its due date appears in Today. */
export const OPEN_APPLICATION_STATUSES: ApplicationStatus[] = ['submitted', 'pending'];

export const applications = sqliteTable(
  'applications',
  {
    ...recordColumns,
    number: text().notNull(),
    portal: text().notNull(),
    applicant: text().notNull(),
    subject: text().notNull().default(''),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    lastChecked: integer({ mode: 'timestamp_ms' }),
    /** The start of the local day on which the application is due. */
    dueAt: integer({ mode: 'timestamp_ms' }),
    workFileId: text().references(() => workFiles.id, { onDelete: 'set null' }),
  },
  table => [index('applications_by_due_date').on(table.deletedAt, table.status, table.dueAt)],
);

export type Application = typeof applications.$inferSelect;
