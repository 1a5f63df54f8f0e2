import { and, asc, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import {
  type Application,
  applications,
  OPEN_APPLICATION_STATUSES,
} from '@/database/schema/applications';
import { reminders } from '@/database/schema/reminders';
import { type AgendaEntry, describeCase } from '@/modules/reminders/agenda';

export interface WorkFileAgenda {
  entries: AgendaEntry[];
  applications: Application[];
}

/** The work file's open reminders, earliest first, and its open applications. */
export async function readWorkFileAgenda(
  database: Database,
  workFileId: string,
): Promise<WorkFileAgenda> {
  const isLinked = (table: typeof reminders | typeof applications): SQL | undefined =>
    and(eq(table.workFileId, workFileId), isNull(table.deletedAt));
  const openReminders = await database
    .select()
    .from(reminders)
    .where(and(isLinked(reminders), isNull(reminders.doneAt)))
    .orderBy(asc(reminders.dueAt));
  const openApplications = await database
    .select()
    .from(applications)
    .where(and(isLinked(applications), inArray(applications.status, OPEN_APPLICATION_STATUSES)))
    .orderBy(asc(applications.createdAt));
  return {
    entries: openReminders.map(row => ({ ...row, detail: describeCase(row), isDone: false })),
    applications: openApplications,
  };
}
