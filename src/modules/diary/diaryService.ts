import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, between, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/database/createDatabase';
import { diaryEntries } from '@/database/schema/fieldwork';
import { formatDayKey } from '@/domain/dates/dayKey';
import { formValuesSchema } from '@/modules/forms/types';
import { createRecordFields, type Services } from '@/modules/services/services';
import { listVisitsBetween } from '@/modules/visits';

import { FORMAT_IDS } from './diaryFormats';

const contentSchema = z.object({ formatId: z.enum(FORMAT_IDS), values: formValuesSchema });

/** `day` is a day key. */
export type DiaryEntry = z.infer<typeof contentSchema> & { day: string };

export interface DiaryMonth {
  entries: DiaryEntry[];
  /** Days that have a visit but no entry. */
  unwrittenDays: string[];
}

/** Oldest first. `firstDay` and `lastDay` are inclusive. */
export async function listDiaryEntries(
  database: Database,
  firstDay: string,
  lastDay: string,
): Promise<DiaryEntry[]> {
  const rows = await database
    .select()
    .from(diaryEntries)
    .where(and(between(diaryEntries.id, firstDay, lastDay), isNull(diaryEntries.deletedAt)))
    .orderBy(diaryEntries.id);
  return rows.map(({ id, content }) => ({ day: id, ...contentSchema.parse(content) }));
}

export async function readDiaryMonth(database: Database, month: Date): Promise<DiaryMonth> {
  const [firstDay, lastDay] = [formatDayKey(startOfMonth(month)), formatDayKey(endOfMonth(month))];
  const entries = await listDiaryEntries(database, firstDay, lastDay);
  const visitDays = new Set(
    (await listVisitsBetween(database, firstDay, lastDay)).map(visit => visit.day),
  );
  return {
    entries,
    unwrittenDays: [...visitDays].filter(day => !entries.some(entry => entry.day === day)),
  };
}

/** Also restores a deleted entry. */
export async function saveDiaryEntry(
  services: Services,
  { day, ...content }: DiaryEntry,
): Promise<void> {
  const record = createRecordFields(services);
  await services.database
    .insert(diaryEntries)
    .values({ ...record, id: day, content })
    .onConflictDoUpdate({
      target: diaryEntries.id,
      set: { content, updatedAt: record.updatedAt, deletedAt: null },
    });
}

export async function deleteDiaryEntry({ database, ports }: Services, day: string): Promise<void> {
  const now = ports.clock.now();
  await database
    .update(diaryEntries)
    .set({ updatedAt: now, deletedAt: now })
    .where(eq(diaryEntries.id, day));
}
