import type { UseQueryResult } from '@tanstack/react-query';
import { and, count, desc, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, type ItemKind, items } from '@/database/schema/items';
import { useDatabaseQuery } from '@/modules/services';

import { readItem } from './itemService';

export interface ItemFilter {
  /** Null selects Unfiled; undefined selects every work file. */
  workFileId?: string | null;
  kinds?: readonly ItemKind[];
  limit?: number;
}

const LIST_TEXT_LENGTH = 160;

/** The columns of a listed item: `body` and `ocrText` are cut short. */
export const itemListColumns = {
  ...getTableColumns(items),
  body: sql<string | null>`substr(${items.body}, 1, ${LIST_TEXT_LENGTH})`,
  ocrText: sql<string | null>`substr(${items.ocrText}, 1, ${LIST_TEXT_LENGTH})`,
};

function createCondition({ workFileId, kinds }: ItemFilter): SQL | undefined {
  return and(
    isNull(items.deletedAt),
    workFileId === null ? isNull(items.workFileId) : undefined,
    workFileId ? eq(items.workFileId, workFileId) : undefined,
    kinds && inArray(items.kind, [...kinds]),
  );
}

/** Newest first, with `body` and `ocrText` cut short: `readItem` returns them whole. */
export function listItems(database: Database, filter: ItemFilter): Promise<Item[]> {
  return database
    .select(itemListColumns)
    .from(items)
    .where(createCondition(filter))
    .orderBy(desc(items.createdAt))
    .limit(filter.limit ?? -1);
}

export function countItemsByKind(
  database: Database,
  workFileId: string | null,
): Promise<{ kind: ItemKind; itemCount: number }[]> {
  return (
    database
      .select({ kind: items.kind, itemCount: count() })
      .from(items)
      .where(createCondition({ workFileId }))
      // The unary plus stops SQLite from scanning every item through the index on kind.
      .groupBy(sql`+${items.kind}`)
  );
}

export function useItem(itemId: string): UseQueryResult<Item> {
  return useDatabaseQuery({
    key: ['item', itemId],
    tables: [items],
    read: ({ database }) => readItem(database, itemId),
  });
}

export function useItems(filter: ItemFilter): UseQueryResult<Item[]> {
  return useDatabaseQuery({
    key: ['items', filter],
    tables: [items],
    read: ({ database }) => listItems(database, filter),
    keepsPreviousData: true,
  });
}

export function useItemCounts(
  workFileId: string | null,
): UseQueryResult<{ kind: ItemKind; itemCount: number }[]> {
  return useDatabaseQuery({
    key: ['itemCounts', workFileId],
    tables: [items],
    read: ({ database }) => countItemsByKind(database, workFileId),
  });
}
