import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq, isNull } from 'drizzle-orm';

import { villages } from '@/database/schema/user';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

/** Adds the village to the user's list, or moves it to the top. */
export function rememberVillage(services: Services, name: string): Promise<void> {
  const fields = createRecordFields(services);
  return services.database.transaction(async transaction => {
    const updatedRows = await transaction
      .update(villages)
      .set({ updatedAt: fields.updatedAt, deletedAt: null })
      .where(eq(villages.name, name))
      .returning();
    if (updatedRows.length === 0) await transaction.insert(villages).values({ ...fields, name });
  });
}

export async function forgetVillage({ database, ports }: Services, name: string): Promise<void> {
  const now = ports.clock.now();
  await database
    .update(villages)
    .set({ deletedAt: now, updatedAt: now })
    .where(eq(villages.name, name));
}

/** The most recently chosen village comes first. */
export async function listVillageNames({ database }: Services): Promise<string[]> {
  const rows = await database
    .select({ name: villages.name })
    .from(villages)
    .where(isNull(villages.deletedAt))
    .orderBy(desc(villages.updatedAt));
  return [...new Set(rows.map(row => row.name))];
}

export function useVillageNames(): UseQueryResult<string[]> {
  return useDatabaseQuery({ key: ['villages'], tables: [villages], read: listVillageNames });
}
