import { addDays } from 'date-fns';
import { and, asc, desc, gte, inArray, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import {
  type Application,
  applications,
  OPEN_APPLICATION_STATUSES,
} from '@/database/schema/applications';
import { type Reminder, type ReminderKind, reminders } from '@/database/schema/reminders';

/** A reminder, or the due date of an application. */
export interface AgendaEntry {
  id: string;
  kind: ReminderKind | 'application';
  title: string;
  detail: string;
  dueAt: Date;
  isDone: boolean;
}

/** From `start` until before `end`. An omitted bound is unlimited. */
interface DueRange {
  start?: Date;
  end?: Date;
}

interface DueQuery extends DueRange {
  limit: number;
  isLatestFirst?: boolean;
}

export interface TodayAgenda {
  /** Today's entries by time, then overdue ones, the latest first. At most `limit` in all. */
  entries: AgendaEntry[];
  dueTodayCount: number;
  overdueCount: number;
}

export interface HomeAgenda {
  entries: AgendaEntry[];
  omittedCount: number;
  upcomingEntries: AgendaEntry[];
}

const HOME_TODAY_LIMIT = 6;
const HOME_UPCOMING_LIMIT = 3;
const UPCOMING_DAY_COUNT = 7;

export const AGENDA_TABLES = [reminders, applications];

export function describeCase({ court, caseRef }: Reminder): string {
  return [court, caseRef].filter(Boolean).join(' · ');
}

export function convertReminder(reminder: Reminder): AgendaEntry {
  const { id, kind, title, dueAt, doneAt } = reminder;
  return { id, kind, title, dueAt, detail: describeCase(reminder), isDone: doneAt !== null };
}

function convertApplication(application: Application): AgendaEntry[] {
  const { id, dueAt, subject, applicant, number } = application;
  const detail = [subject && applicant, number].filter(Boolean).join(' · ');
  const title = subject || applicant;
  return dueAt ? [{ id, kind: 'application', title, detail, dueAt, isDone: false }] : [];
}

function matchDue(
  table: (typeof AGENDA_TABLES)[number],
  { start, end }: DueRange,
): SQL | undefined {
  return and(
    isNull(table.deletedAt),
    table === reminders
      ? isNull(reminders.doneAt)
      : inArray(applications.status, OPEN_APPLICATION_STATUSES),
    start ? gte(table.dueAt, start) : isNotNull(table.dueAt),
    end && lt(table.dueAt, end),
  );
}

export function listOpenReminders(database: Database, query: DueQuery): Promise<Reminder[]> {
  return database
    .select()
    .from(reminders)
    .where(matchDue(reminders, query))
    .orderBy((query.isLatestFirst ? desc : asc)(reminders.dueAt))
    .limit(query.limit);
}

export async function listAgenda(database: Database, query: DueQuery): Promise<AgendaEntry[]> {
  const openReminders = await listOpenReminders(database, query);
  const openApplications = await database
    .select()
    .from(applications)
    .where(matchDue(applications, query))
    .orderBy((query.isLatestFirst ? desc : asc)(applications.dueAt))
    .limit(query.limit);
  const direction = query.isLatestFirst ? -1 : 1;
  return [...openReminders.map(convertReminder), ...openApplications.flatMap(convertApplication)]
    .sort((first, second) => direction * (first.dueAt.getTime() - second.dueAt.getTime()))
    .slice(0, query.limit);
}

async function countAgenda(database: Database, range: DueRange): Promise<number> {
  const reminderCount = await database.$count(reminders, matchDue(reminders, range));
  return reminderCount + (await database.$count(applications, matchDue(applications, range)));
}

/** `today` is the start of the local day. */
export async function readTodayAgenda(
  database: Database,
  today: Date,
  limit: number,
): Promise<TodayAgenda> {
  const todayRange = { start: today, end: addDays(today, 1) };
  const dueToday = await listAgenda(database, { ...todayRange, limit });
  const overdue = await listAgenda(database, { end: today, limit, isLatestFirst: true });
  return {
    entries: [...dueToday, ...overdue].slice(0, limit),
    dueTodayCount: await countAgenda(database, todayRange),
    overdueCount: await countAgenda(database, { end: today }),
  };
}

export async function readHomeAgenda(database: Database, today: Date): Promise<HomeAgenda> {
  const { entries, dueTodayCount, overdueCount } = await readTodayAgenda(
    database,
    today,
    HOME_TODAY_LIMIT,
  );
  return {
    entries,
    omittedCount: dueTodayCount + overdueCount - entries.length,
    upcomingEntries: await listAgenda(database, {
      start: addDays(today, 1),
      end: addDays(today, 1 + UPCOMING_DAY_COUNT),
      limit: HOME_UPCOMING_LIMIT,
    }),
  };
}
