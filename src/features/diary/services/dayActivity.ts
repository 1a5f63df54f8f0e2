import { addDays } from 'date-fns/addDays';
import type { TFunction } from 'i18next';

import type { Database } from '@/database/createDatabase';
import type { Reminder } from '@/database/schema/reminders';
import { parseDayKey } from '@/domain/dates/dayKey';
import { listGataNumbers } from '@/modules/forms/fieldValues';
import type { FieldValues } from '@/modules/forms/types';
import { listRemindersFinishedBetween } from '@/modules/reminders/reminderService';
import { listVisitsBetween, type Visit } from '@/modules/visits';

/** What the app recorded on one day, in the words of a diary entry. */
export interface DayActivity {
  villages: string[];
  workLines: string[];
}

function describeVisit(t: TFunction<'diary'>, { values }: Visit): string {
  const { village } = values.fields;
  const gataNumbers = listGataNumbers(values);
  const place = [
    village && t('activity.village', { village }),
    gataNumbers && t('activity.gatas', { gataNumbers }),
  ];
  return [t('activity.visit'), place.filter(Boolean).join(', ')].filter(Boolean).join(': ');
}

function describeReminder(
  t: TFunction<'diary'>,
  { kind, title, caseRef, court }: Reminder,
): string {
  return kind === 'hearing'
    ? `${t('activity.hearing')}: ${[title, caseRef, court].filter(Boolean).join(', ')}`
    : title;
}

export async function readDayActivity(
  database: Database,
  t: TFunction<'diary'>,
  day: string,
): Promise<DayActivity> {
  const start = parseDayKey(day);
  const visits = await listVisitsBetween(database, day, day);
  const reminders = await listRemindersFinishedBetween(database, start, addDays(start, 1));
  return {
    villages: [...new Set(visits.flatMap(visit => visit.values.fields.village || []))],
    workLines: [
      ...new Set([
        ...visits.map(visit => describeVisit(t, visit)),
        ...reminders.map(reminder => describeReminder(t, reminder)),
      ]),
    ],
  };
}

/** The lines of `activity` that the entry does not mention yet. */
export function listMissingLines({ workDone = '' }: FieldValues, activity: DayActivity): string[] {
  return activity.workLines.filter(line => !workDone.includes(line));
}

/** Appends the missing villages and lines, and keeps what the user typed. */
export function addActivity(fields: FieldValues, activity: DayActivity): FieldValues {
  const { villages = '', workDone = '' } = fields;
  const listedVillages = villages.split(',').map(village => village.trim());
  return {
    ...fields,
    villages: [...new Set([...listedVillages, ...activity.villages])].filter(Boolean).join(', '),
    workDone: [workDone.trim(), ...listMissingLines(fields, activity)].filter(Boolean).join('\n'),
  };
}
