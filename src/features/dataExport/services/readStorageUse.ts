import { count, isNotNull, sql } from 'drizzle-orm';

import { type ItemKind, items } from '@/database/schema/items';
import { PDF_ITEM_KINDS, THUMBNAIL_DIRECTORY } from '@/modules/items';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services';

export const STORAGE_CATEGORIES = [
  'photos',
  'documents',
  'voiceNotes',
  'maps',
  'trash',
  'other',
] as const;
export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

export interface StorageUse {
  categories: Record<StorageCategory, { sizeBytes: number; itemCount?: number }>;
  usedBytes: number;
  freeBytes: number;
}

const MAP_DIRECTORIES = ['tiles', 'attachments/overlays'];
const OTHER_DIRECTORIES = ['attachments', 'drafts', THUMBNAIL_DIRECTORY, TEMPORARY_DIRECTORY];

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export async function readStorageUse({
  database,
  ports: { files },
}: Services): Promise<StorageUse> {
  const isTrashed = isNotNull(items.deletedAt).mapWith(Boolean);
  const groups = await database
    .select({
      kind: items.kind,
      isTrashed,
      itemCount: count(),
      sizeBytes: sql<number>`sum(${items.sizeBytes})`,
    })
    .from(items)
    .groupBy(items.kind, isTrashed);
  const addGroups = (selected: typeof groups) => ({
    sizeBytes: sum(selected.map(group => group.sizeBytes)),
    itemCount: sum(selected.map(group => group.itemCount)),
  });
  const addKinds = (kinds: readonly ItemKind[]) =>
    addGroups(groups.filter(group => !group.isTrashed && kinds.includes(group.kind)));

  const listings = await Promise.all(
    ['tiles', ...OTHER_DIRECTORIES].map(directory => files.list(directory)),
  );
  const entries = listings.flat();
  const mapEntries = entries.filter(({ path }) =>
    MAP_DIRECTORIES.some(directory => path.startsWith(`${directory}/`)),
  );
  const mapBytes = sum(mapEntries.map(entry => entry.sizeBytes));
  const databaseSize = await database.values<[number]>(
    sql`select page_count * page_size from pragma_page_count, pragma_page_size`,
  );
  const otherBytes =
    sum(entries.map(entry => entry.sizeBytes)) - mapBytes + sum(databaseSize.flat());

  const categories = {
    photos: addKinds(['photo']),
    documents: addKinds(PDF_ITEM_KINDS),
    voiceNotes: addKinds(['voice']),
    maps: { sizeBytes: mapBytes },
    trash: addGroups(groups.filter(group => group.isTrashed)),
    other: { sizeBytes: otherBytes },
  };
  const usedBytes = sum(Object.values(categories).map(category => category.sizeBytes));
  return { categories, usedBytes, freeBytes: await files.getFreeBytes() };
}
