import { and, asc, desc, eq, gte, isNotNull, isNull, lt } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Reminder, reminders } from '@/database/schema/reminders';
import { AppError } from '@/domain/AppError';
import { createRecordFields, type Services } from '@/modules/services/services';

export type ReminderFields = Pick<Reminder, 'title' | 'kind' | 'dueAt'> &
  Partial<Pick<Reminder, 'caseRef' | 'court' | 'workFileId'>>;

type ReminderChanges = Partial<Omit<Reminder, 'id' | 'createdAt' | 'updatedAt'>>;

const isLive = isNull(reminders.deletedAt);

/** Resolves to the id of the new reminder. */
export async function createReminder(services: Services, fields: ReminderFields): Promise<string> {
  const record = createRecordFields(services);
  await services.database.insert(reminders).values({ ...record, ...fields, seriesId: record.id });
  return record.id;
}

export async function updateReminder(
  { database, ports }: Services,
  reminderId: string,
  changes: ReminderChanges,
): Promise<void> {
  await database
    .update(reminders)
    .set({ ...changes, updatedAt: ports.clock.now() })
    .where(eq(reminders.id, reminderId));
}

export async function readReminder(database: Database, reminderId: string): Promise<Reminder> {
  const [reminder] = await database
    .select()
    .from(reminders)
    .where(and(eq(reminders.id, reminderId), isLive));
  if (!reminder) throw new AppError('itemMissing', `No reminder has the id ${reminderId}.`);
  return reminder;
}

/** Finishes `hearing` and adds the case's next one. Resolves to the id of that one. */
export async function carryHearingForward(
  services: Services,
  hearing: Reminder,
  { dueAt, outcome }: Pick<Reminder, 'dueAt' | 'outcome'>,
): Promise<string> {
  const record = createRecordFields(services);
  await services.database.transaction(async database => {
    const doneAt = hearing.doneAt ?? record.createdAt;
    await updateReminder({ ...services, database }, hearing.id, { doneAt, outcome });
    await database
      .insert(reminders)
      .values({ ...hearing, ...record, dueAt, doneAt: null, outcome: null });
  });
  return record.id;
}

/** Every date of one case, the latest first. */
export function listSeries(database: Database, seriesId: string): Promise<Reminder[]> {
  return database
    .select()
    .from(reminders)
    .where(and(eq(reminders.seriesId, seriesId), isLive))
    .orderBy(desc(reminders.dueAt));
}

/** The reminders that were finished from `start` until before `end`, in that order. */
export function listRemindersFinishedBetween(
  database: Database,
  start: Date,
  end: Date,
): Promise<Reminder[]> {
  return database
    .select()
    .from(reminders)
    .where(and(isLive, gte(reminders.doneAt, start), lt(reminders.doneAt, end)))
    .orderBy(asc(reminders.doneAt));
}

export function listRecentlyFinished(database: Database, limit: number): Promise<Reminder[]> {
  return database
    .select()
    .from(reminders)
    .where(and(isLive, isNotNull(reminders.doneAt)))
    .orderBy(desc(reminders.doneAt))
    .limit(limit);
}
