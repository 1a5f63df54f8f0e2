import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import { z } from 'zod';

import { villages } from '@/database/schema/user';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

export const codedVillageSchema = z.object({
  name: z.string(),
  districtCode: z.string(),
  tehsilCode: z.string(),
  tehsilName: z.string(),
  villageCode: z.string(),
});

/** A village as the portals identify it, by codes of 3, 5 and 6 digits. Names repeat. */
export type CodedVillage = z.infer<typeof codedVillageSchema>;

/** Adds the village or moves it to the top. A typed village of the same name gains the codes. */
export function rememberCodedVillage(services: Services, village: CodedVillage): Promise<void> {
  const fields = createRecordFields(services);
  const isSameVillage = or(
    eq(villages.villageCode, village.villageCode),
    and(eq(villages.name, village.name), isNull(villages.villageCode)),
  );
  return services.database.transaction(async transaction => {
    const updatedRows = await transaction
      .update(villages)
      .set({ ...village, updatedAt: fields.updatedAt, deletedAt: null })
      .where(isSameVillage)
      .returning();
    if (updatedRows.length === 0) {
      await transaction.insert(villages).values({ ...fields, ...village });
    }
  });
}

/** The most recently chosen village comes first. */
export async function listCodedVillages({ database }: Services): Promise<CodedVillage[]> {
  const rows = await database
    .select()
    .from(villages)
    .where(isNull(villages.deletedAt))
    .orderBy(desc(villages.updatedAt));
  const codedVillages = rows.flatMap(row => codedVillageSchema.safeParse(row).data ?? []);
  return [...new Map(codedVillages.map(village => [village.villageCode, village])).values()];
}

export function useCodedVillages(): UseQueryResult<CodedVillage[]> {
  return useDatabaseQuery({ key: ['codedVillages'], tables: [villages], read: listCodedVillages });
}

/** A work file stores only a name, so two villages of that name give no answer. */
export function findVillageByName(
  codedVillages: CodedVillage[],
  name: string | null,
): CodedVillage | undefined {
  const matches = codedVillages.filter(village => village.name === name);
  return matches.length === 1 ? matches[0] : undefined;
}
