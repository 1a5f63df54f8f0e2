import { and, between, eq, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { visits } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { AppError } from '@/domain/AppError';
import { type FormValues, formValuesSchema } from '@/modules/forms/types';

export interface Visit {
  /** The id of the visit's item. */
  id: string;
  workFileId: string | null;
  values: FormValues;
}

export type SavedVisit = Visit & { day: string };

async function selectVisits(database: Database, condition: SQL): Promise<SavedVisit[]> {
  const rows = await database
    .select({
      id: visits.id,
      workFileId: items.workFileId,
      day: visits.day,
      values: visits.formValues,
    })
    .from(visits)
    .innerJoin(items, eq(items.id, visits.id))
    .where(and(condition, isNull(items.deletedAt)))
    .orderBy(visits.day, visits.createdAt);
  return rows.map(row => ({ ...row, values: formValuesSchema.parse(row.values) }));
}

export async function readVisit(database: Database, visitId: string): Promise<SavedVisit> {
  const [visit] = await selectVisits(database, eq(visits.id, visitId));
  if (!visit) throw new AppError('itemMissing', `No visit has id "${visitId}".`);
  return visit;
}

/** Oldest first. `firstDay` and `lastDay` are inclusive day keys. */
export function listVisitsBetween(
  database: Database,
  firstDay: string,
  lastDay: string,
): Promise<SavedVisit[]> {
  return selectVisits(database, between(visits.day, firstDay, lastDay));
}

/** Oldest first. */
export function listWorkFileVisits(database: Database, workFileId: string): Promise<SavedVisit[]> {
  return selectVisits(database, eq(items.workFileId, workFileId));
}
