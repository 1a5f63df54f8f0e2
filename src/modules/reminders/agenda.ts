import { addDays } from 'date-fns/addDays';
import { and, asc, desc, gte, inArray, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import {
  type Application,
  applications,
  OPEN_APPLICATION_STATUSES,
} from '@/database/schema/applications';
import { type Reminder, type ReminderKind, reminders } from '@/database/schema/reminders';
import { workFiles } from '@/database/schema/workFiles';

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

export const AGENDA_TABLES = [reminders, applications, workFiles];

export function describeCase({ court, caseRef }: Reminder): string {
  return [court, caseRef].filter(Boolean).join(' · ');
}

/** An entry's detail is its case, or else the title of its work file. */
export async function convertReminders(
  database: Database,
  rows: Reminder[],
): Promise<AgendaEntry[]> {
  const workFileIds = [...new Set(rows.flatMap(row => row.workFileId ?? []))];
  const linkedFiles = await database
    .select({ id: workFiles.id, title: workFiles.title })
    .from(workFiles)
    .where(and(inArray(workFiles.id, workFileIds), isNull(workFiles.deletedAt)));
  const fileTitles = new Map<string | null, string>(linkedFiles.map(file => [file.id, file.title]));
  return rows.map(row => {
    const { id, kind, title, dueAt, doneAt, workFileId } = row;
    const detail = describeCase(row) || (fileTitles.get(workFileId) ?? '');
    return { id, kind, title, dueAt, detail, isDone: doneAt !== null };
  });
}

function convertApplication(application: Application): AgendaEntry[] {
  const { id, dueAt, subject, applicant, number } = application;
  const detail = [subject && applicant, number].filter(Boolean).join(' · ');
  const title = subject || applicant;
  return dueAt ? [{ id, kind: 'application', title, detail, dueAt, isDone: false }] : [];
}

function matchDue(
  table: typeof reminders | typeof applications,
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
  const reminderEntries = await convertReminders(
    database,
    await listOpenReminders(database, query),
  );
  const openApplications = await database
    .select()
    .from(applications)
    .where(matchDue(applications, query))
    .orderBy((query.isLatestFirst ? desc : asc)(applications.dueAt))
    .limit(query.limit);
  const direction = query.isLatestFirst ? -1 : 1;
  return [...reminderEntries, ...openApplications.flatMap(convertApplication)]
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
