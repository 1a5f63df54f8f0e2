import { and, inArray, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { itemListColumns } from '@/modules/items/itemQueries';
import { useDatabaseQuery } from '@/modules/services';

/** In the order of `itemIds`, each once, without those that have been deleted. */
export async function listItemsById(database: Database, itemIds: string[]): Promise<Item[]> {
  const uniqueIds = [...new Set(itemIds)];
  const rows = await database
    .select(itemListColumns)
    .from(items)
    .where(and(inArray(items.id, uniqueIds), isNull(items.deletedAt)));
  return rows.sort((first, second) => uniqueIds.indexOf(first.id) - uniqueIds.indexOf(second.id));
}

/** Empty while loading. */
export function useItemsById(itemIds: string[]): Item[] {
  const query = useDatabaseQuery({
    key: ['itemsById', itemIds],
    tables: [items],
    read: ({ database }) => listItemsById(database, itemIds),
    keepsPreviousData: true,
  });
  return query.data ?? [];
}
