import type { UseQueryResult } from '@tanstack/react-query';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { type PhotoMeta, photoMeta } from '@/database/schema/photos';
import { AppError } from '@/domain/AppError';
import type { LatLng } from '@/domain/geometry/types';
import { useDatabaseQuery } from '@/modules/services';

/** `meta` is null for a file that start-up recovered. */
export interface Photo {
  item: Item & { path: string };
  meta: PhotoMeta | null;
}

export function getPhotoPosition(meta: PhotoMeta | null): (LatLng & { accuracyM: number }) | null {
  if (!meta || meta.lat === null || meta.lng === null || meta.accuracyM === null) return null;
  return { lat: meta.lat, lng: meta.lng, accuracyM: meta.accuracyM };
}

/** In the order of `itemIds`, leaving out items that are deleted or are not photos. */
export async function listPhotos(database: Database, itemIds: string[]): Promise<Photo[]> {
  const rows = await database
    .select({ item: items, meta: photoMeta })
    .from(items)
    .leftJoin(photoMeta, eq(photoMeta.itemId, items.id))
    .where(inArray(items.id, itemIds));
  const rowsById = new Map(rows.map(row => [row.item.id, row]));
  return itemIds.flatMap(itemId => {
    const row = rowsById.get(itemId);
    if (!row?.item.path || row.item.kind !== 'photo' || row.item.deletedAt) return [];
    return { item: { ...row.item, path: row.item.path }, meta: row.meta };
  });
}

/** The photos that own these files. A picture from the gallery has no entry. */
export function usePhotosByPath(paths: string[]): UseQueryResult<Photo[]> {
  return useDatabaseQuery({
    key: ['photosByPath', paths],
    tables: [items, photoMeta],
    keepsPreviousData: true,
    read: async ({ database }) => {
      const rows = await database
        .select({ id: items.id })
        .from(items)
        .where(inArray(items.path, paths));
      return listPhotos(
        database,
        rows.map(row => row.id),
      );
    },
  });
}

export function usePhoto(itemId: string): UseQueryResult<Photo> {
  return useDatabaseQuery({
    key: ['photo', itemId],
    tables: [items, photoMeta],
    read: async ({ database }) => {
      const [photo] = await listPhotos(database, [itemId]);
      if (!photo) throw new AppError('itemMissing', `No photo has id "${itemId}".`);
      return photo;
    },
  });
}
