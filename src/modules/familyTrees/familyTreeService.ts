import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/database/createDatabase';
import { familyTrees } from '@/database/schema/calculators';
import { type Item, items } from '@/database/schema/items';
import { familyMemberSchema } from '@/domain/ansh';
import { AppError } from '@/domain/AppError';
import { AREA_UNITS } from '@/domain/units';
import { createItem, updateItem } from '@/modules/items/itemService';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

export const familyTreeInputSchema = z.object({
  areaText: z.string(),
  areaUnit: z.enum(AREA_UNITS),
  members: z.array(familyMemberSchema),
});

export type FamilyTreeInput = z.infer<typeof familyTreeInputSchema>;

export interface FamilyTree extends FamilyTreeInput {
  bighaM2: number;
}

export interface FamilyTreeRecord extends FamilyTree {
  itemId: string;
  title: string;
}

/** The names make the tree searchable. */
function getSearchText({ members }: FamilyTree): string {
  return members
    .map(member => member.name)
    .filter(Boolean)
    .join(', ');
}

export function createFamilyTree(
  services: Services,
  tree: FamilyTree,
  fields: Pick<Item, 'title' | 'workFileId'>,
): Promise<Item> {
  return createItem(
    services,
    { ...fields, kind: 'familyTree', body: getSearchText(tree) },
    (transaction, item) =>
      transaction
        .insert(familyTrees)
        .values({ ...tree, ...createRecordFields(services), itemId: item.id }),
  );
}

export function updateFamilyTree(
  services: Services,
  itemId: string,
  tree: FamilyTree,
): Promise<Item> {
  return updateItem(services, itemId, { body: getSearchText(tree) }, (transaction, { updatedAt }) =>
    transaction
      .update(familyTrees)
      .set({ ...tree, updatedAt })
      .where(eq(familyTrees.itemId, itemId)),
  );
}

export async function getFamilyTree(database: Database, itemId: string): Promise<FamilyTreeRecord> {
  const { areaText, areaUnit, bighaM2, members } = familyTrees;
  const row = await database
    .select({ areaText, areaUnit, bighaM2, members, title: items.title })
    .from(familyTrees)
    .innerJoin(items, eq(items.id, familyTrees.itemId))
    .where(eq(familyTrees.itemId, itemId))
    .get();
  if (!row) throw new AppError('itemMissing', `No family tree has itemId "${itemId}".`);
  return { ...row, itemId };
}

export function useFamilyTree(itemId: string): UseQueryResult<FamilyTreeRecord> {
  return useDatabaseQuery({
    key: ['familyTree', itemId],
    tables: [familyTrees, items],
    read: ({ database }) => getFamilyTree(database, itemId),
  });
}
