import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { visitAttachments } from '@/database/schema/fieldwork';
import { type Item, items } from '@/database/schema/items';
import { createRecordFields, type Services } from '@/modules/services/services';

/** Resolves to false if the item has never been attached to the visit. */
async function updateAttachment(
  database: Database,
  { visitId, itemId }: { visitId: string; itemId: string },
  changes: { updatedAt: Date; deletedAt: Date | null },
): Promise<boolean> {
  // An import compares visits by their item's `updatedAt`.
  await database.update(items).set({ updatedAt: changes.updatedAt }).where(eq(items.id, visitId));
  const rows = await database
    .update(visitAttachments)
    .set(changes)
    .where(and(eq(visitAttachments.visitId, visitId), eq(visitAttachments.itemId, itemId)))
    .returning();
  return rows.length > 0;
}

/**
 * Has no effect on an item that is already attached, or if the visit is gone: a draft can outlive
 * its visit. Pass `transaction` when inside one.
 */
export async function attachItemsToVisit(
  services: Services,
  visitId: string,
  itemIds: string[],
  transaction: Database = services.database,
): Promise<void> {
  const visit = await transaction
    .select({ id: items.id })
    .from(items)
    .where(eq(items.id, visitId))
    .get();
  if (!visit) return;
  for (const itemId of itemIds) {
    const row = { ...createRecordFields(services), visitId, itemId };
    const isUpdated = await updateAttachment(transaction, row, {
      updatedAt: row.updatedAt,
      deletedAt: null,
    });
    if (!isUpdated) await transaction.insert(visitAttachments).values(row);
  }
}

/** The item stays in its work file. */
export async function detachItemFromVisit(
  { database, ports }: Services,
  visitId: string,
  itemId: string,
): Promise<void> {
  const now = ports.clock.now();
  await updateAttachment(database, { visitId, itemId }, { updatedAt: now, deletedAt: now });
}

/** In the order in which they were attached, without those in the trash. */
export function listVisitAttachments(database: Database, visitId: string): Promise<Item[]> {
  return database
    .select(getTableColumns(items))
    .from(visitAttachments)
    .innerJoin(items, eq(items.id, visitAttachments.itemId))
    .where(
      and(
        eq(visitAttachments.visitId, visitId),
        isNull(visitAttachments.deletedAt),
        isNull(items.deletedAt),
      ),
    )
    .orderBy(visitAttachments.createdAt, sql`${visitAttachments}.rowid`);
}
