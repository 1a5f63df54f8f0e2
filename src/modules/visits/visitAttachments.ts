import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { visitAttachments } from '@/database/schema/fieldwork';
import { type Item, items } from '@/database/schema/items';
import { createRecordFields, type Services } from '@/modules/services/services';

function createAttachmentId(visitId: string, itemId: string): string {
  return `${visitId}:${itemId}`;
}

/** Attaching an item twice has no further effect. Pass `transaction` when inside one. */
export async function attachItemsToVisit(
  services: Services,
  visitId: string,
  itemIds: string[],
  transaction: Database = services.database,
): Promise<void> {
  for (const itemId of itemIds) {
    const fields = { ...createRecordFields(services), id: createAttachmentId(visitId, itemId) };
    await transaction
      .insert(visitAttachments)
      .values({ ...fields, visitId, itemId })
      .onConflictDoUpdate({
        target: visitAttachments.id,
        set: { updatedAt: fields.updatedAt, deletedAt: null },
      });
  }
}

/** The item stays in its work file. */
export async function detachItemFromVisit(
  { database, ports }: Services,
  visitId: string,
  itemId: string,
): Promise<void> {
  const now = ports.clock.now();
  await database
    .update(visitAttachments)
    .set({ updatedAt: now, deletedAt: now })
    .where(eq(visitAttachments.id, createAttachmentId(visitId, itemId)));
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
