import { eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import { indexItems } from '@/database/searchIndex';
import { AppError } from '@/domain/AppError';
import { createRecordFields, type Services } from '@/modules/services';

import { removeScheduledFiles, scheduleFileRemoval } from './fileRemovals';
import { type ItemSources, listItemFiles, storeItemFiles } from './itemFiles';

export type ItemChanges = ItemSources &
  Partial<
    Pick<Item, 'title' | 'workFileId' | 'pageCount' | 'durationMs' | 'caption' | 'body' | 'ocrText'>
  >;

export type NewItem = ItemChanges &
  Pick<Item, 'kind' | 'title' | 'workFileId'> &
  Partial<Pick<Item, 'id' | 'createdAt'>>;

/** Writes the rows that belong to the item, such as its PhotoMeta, in the item's transaction. */
export type WriteDetails = (transaction: Database, item: Item) => Promise<unknown>;

export async function readItem(database: Database, itemId: string): Promise<Item> {
  const item = await database.select().from(items).where(eq(items.id, itemId)).get();
  if (!item) throw new AppError('itemMissing', `No item has id "${itemId}".`);
  return item;
}

/** A draft can outlive its work file. Its item then goes to Unfiled, where it can be seen. */
async function resolveWorkFileId(
  transaction: Database,
  workFileId: string | null,
): Promise<string | null> {
  if (workFileId === null) return null;
  const workFile = await transaction
    .select({ deletedAt: workFiles.deletedAt })
    .from(workFiles)
    .where(eq(workFiles.id, workFileId))
    .get();
  return workFile && !workFile.deletedAt ? workFileId : null;
}

/** Sets columns of one item and keeps the search index in line. */
export async function writeItemColumns(
  transaction: Database,
  itemId: string,
  columns: Partial<Item> & Pick<Item, 'updatedAt'>,
): Promise<Item> {
  await transaction.update(items).set(columns).where(eq(items.id, itemId));
  const item = await readItem(transaction, itemId);
  await indexItems(transaction, [item]);
  return item;
}

/** Like `writeItemColumns`, for every item that matches `condition`. */
export async function writeMatchingItems(
  transaction: Database,
  condition: SQL | undefined,
  columns: Partial<Item> & Pick<Item, 'updatedAt'>,
): Promise<void> {
  await indexItems(
    transaction,
    await transaction.update(items).set(columns).where(condition).returning(),
  );
}

export function createItem(
  services: Services,
  { sourcePath, thumbnailSourcePath, ...fields }: NewItem,
  writeDetails?: WriteDetails,
): Promise<Item> {
  return storeItemFiles(services, { sourcePath, thumbnailSourcePath }, fileColumns =>
    services.database.transaction(async transaction => {
      const record = createRecordFields(services);
      const item = await transaction
        .insert(items)
        .values({
          ...fields,
          ...fileColumns,
          id: fields.id ?? record.id,
          createdAt: fields.createdAt ?? record.createdAt,
          updatedAt: record.updatedAt,
          workFileId: await resolveWorkFileId(transaction, fields.workFileId),
        })
        .returning()
        .get();
      await indexItems(transaction, [item]);
      await writeDetails?.(transaction, item);
      return item;
    }),
  );
}

/** A `sourcePath` or `thumbnailSourcePath` replaces that file once the row is committed. */
export async function updateItem(
  services: Services,
  itemId: string,
  { sourcePath, thumbnailSourcePath, ...changes }: ItemChanges,
  writeDetails?: WriteDetails,
): Promise<Item> {
  const { replacedPaths, item } = await storeItemFiles(
    services,
    { sourcePath, thumbnailSourcePath },
    fileColumns =>
      services.database.transaction(async transaction => {
        const previous = await readItem(transaction, itemId);
        const item = await writeItemColumns(transaction, itemId, {
          ...changes,
          ...fileColumns,
          workFileId:
            changes.workFileId && (await resolveWorkFileId(transaction, changes.workFileId)),
          updatedAt: services.ports.clock.now(),
        });
        await writeDetails?.(transaction, item);
        const keptPaths = listItemFiles(item);
        const replacedPaths = listItemFiles(previous).filter(path => !keptPaths.includes(path));
        await scheduleFileRemoval(transaction, replacedPaths);
        return { replacedPaths, item };
      }),
  );
  await removeScheduledFiles(services, replacedPaths);
  return item;
}

export function moveItems(
  { database, ports }: Services,
  itemIds: string[],
  workFileId: string | null,
): Promise<void> {
  return database.transaction(async transaction => {
    const columns = {
      workFileId: await resolveWorkFileId(transaction, workFileId),
      updatedAt: ports.clock.now(),
    };
    await writeMatchingItems(transaction, inArray(items.id, itemIds), columns);
  });
}

export function trashItems({ database, ports }: Services, itemIds: string[]): Promise<void> {
  return database.transaction(async transaction => {
    const now = ports.clock.now();
    await writeMatchingItems(transaction, inArray(items.id, itemIds), {
      deletedAt: now,
      updatedAt: now,
    });
  });
}

export function restoreItems({ database, ports }: Services, itemIds: string[]): Promise<void> {
  return database.transaction(async transaction => {
    for (const itemId of itemIds) {
      const { workFileId } = await readItem(transaction, itemId);
      await writeItemColumns(transaction, itemId, {
        workFileId: await resolveWorkFileId(transaction, workFileId),
        deletedAt: null,
        updatedAt: ports.clock.now(),
      });
    }
  });
}

/** Removes for good the items and work files in the trash: all, or those deleted up to `cutoff`. */
export async function purgeTrash(services: Services, cutoff?: Date): Promise<void> {
  const isPurged = ({ deletedAt }: typeof items | typeof workFiles): SQL =>
    cutoff ? lte(deletedAt, cutoff) : isNotNull(deletedAt);
  const purgedPaths = await services.database.transaction(async transaction => {
    const purgedItems = await transaction
      .delete(items)
      .where(isPurged(items))
      .returning({ path: items.path, thumbnailPath: items.thumbnailPath });
    await transaction.delete(workFiles).where(isPurged(workFiles));
    const paths = purgedItems.flatMap(listItemFiles);
    await scheduleFileRemoval(transaction, paths);
    return paths;
  });
  await removeScheduledFiles(services, purgedPaths);
}
