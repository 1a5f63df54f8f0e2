import { differenceInDays } from 'date-fns/differenceInDays';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, isNotNull, isNull, notExists } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { type WorkFile, workFiles } from '@/database/schema/workFiles';
import { itemListColumns } from '@/modules/items/itemQueries';
import { purgeTrash, writeMatchingItems } from '@/modules/items/itemService';
import type { Services } from '@/modules/services';
import { readWorkFile, writeWorkFileColumns } from '@/modules/workFiles/workFileService';

const TRASH_RETENTION_DAYS = 30;

/** Changes `deletedAt` of a work file, and of the items that share its present value. */
function setWorkFileDeletion(
  { database, ports }: Services,
  workFileId: string,
  isDeleted: boolean,
): Promise<void> {
  return database.transaction(async transaction => {
    const now = ports.clock.now();
    const columns = { deletedAt: isDeleted ? now : null, updatedAt: now };
    const { deletedAt } = await readWorkFile(transaction, workFileId);
    await writeWorkFileColumns(transaction, workFileId, columns);
    const hasSameDeletion = deletedAt ? eq(items.deletedAt, deletedAt) : isNull(items.deletedAt);
    await writeMatchingItems(
      transaction,
      and(eq(items.workFileId, workFileId), hasSameDeletion),
      columns,
    );
  });
}

export function trashWorkFile(services: Services, workFileId: string): Promise<void> {
  return setWorkFileDeletion(services, workFileId, true);
}

/** Items that were deleted before their work file stay in the trash. */
export function restoreWorkFile(services: Services, workFileId: string): Promise<void> {
  return setWorkFileDeletion(services, workFileId, false);
}

/** Leaves out the items that were deleted with their work file, which stands for them. */
export async function listTrash(database: Database): Promise<(WorkFile | Item)[]> {
  const deletedFiles = await database
    .select()
    .from(workFiles)
    .where(isNotNull(workFiles.deletedAt))
    .orderBy(desc(workFiles.deletedAt));
  const fileDeletedTogether = database
    .select()
    .from(workFiles)
    .where(and(eq(workFiles.id, items.workFileId), eq(workFiles.deletedAt, items.deletedAt)));
  const deletedItems = await database
    .select(itemListColumns)
    .from(items)
    .where(and(isNotNull(items.deletedAt), notExists(fileDeletedTogether)))
    .orderBy(desc(items.deletedAt));
  return [...deletedFiles, ...deletedItems];
}

export function getRemainingDays(deletedAt: Date, now: Date): number {
  return Math.max(0, TRASH_RETENTION_DAYS - differenceInDays(now, deletedAt));
}

export function purgeExpiredTrash(services: Services): Promise<void> {
  return purgeTrash(services, subDays(services.ports.clock.now(), TRASH_RETENTION_DAYS));
}
