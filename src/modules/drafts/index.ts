import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from '@/database/createDatabase';
import { drafts } from '@/database/schema/user';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

/** Resolves to null if there is no draft. Home offers the drafts `measurement` and `scan`. */
export async function readDraft<Value>(
  { database }: Services,
  draftId: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const row = await database.select().from(drafts).where(eq(drafts.id, draftId)).get();
  return row ? schema.parse(row.value) : null;
}

export async function saveDraft(services: Services, draftId: string, value: object): Promise<void> {
  const fields = { ...createRecordFields(services), id: draftId, value };
  await services.database
    .insert(drafts)
    .values(fields)
    .onConflictDoUpdate({ target: drafts.id, set: { value, updatedAt: fields.updatedAt } });
}

/** Takes the database so that a save can remove its draft in the same transaction. */
export async function deleteDraft(database: Database, draftId: string): Promise<void> {
  await database.delete(drafts).where(eq(drafts.id, draftId));
}

export function useDraftList(): UseQueryResult<{ id: string; updatedAt: Date }[]> {
  return useDatabaseQuery({
    key: ['drafts'],
    tables: [drafts],
    read: ({ database }) =>
      database
        .select({ id: drafts.id, updatedAt: drafts.updatedAt })
        .from(drafts)
        .orderBy(desc(drafts.updatedAt)),
  });
}
