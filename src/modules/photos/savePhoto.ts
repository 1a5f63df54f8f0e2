import type { Item } from '@/database/schema/items';
import { type PhotoMeta, photoMeta } from '@/database/schema/photos';
import { createItem, type NewItem, type WriteDetails } from '@/modules/items/itemService';
import { createRecordFields, createTemporaryPath, type Services } from '@/modules/services';

const THUMBNAIL_PIXEL_COUNT = 300 * 400;

export type NewPhoto = Omit<NewItem, 'kind' | 'sourcePath'> & { sourcePath: string };

export type NewPhotoMeta = Pick<PhotoMeta, 'origin'> &
  Partial<Pick<PhotoMeta, 'lat' | 'lng' | 'accuracyM' | 'isMocked' | 'takenAt' | 'stampText'>>;

async function writeThumbnail(services: Services, imagePath: string): Promise<string> {
  const thumbnailPath = createTemporaryPath(services, 'jpg');
  await services.ports.imageResizer.writeJpeg(imagePath, thumbnailPath, THUMBNAIL_PIXEL_COUNT);
  return thumbnailPath;
}

/** Takes over the JPEG at `sourcePath`, and commits the item and its PhotoMeta together. */
export async function savePhoto(
  services: Services,
  photo: NewPhoto,
  meta: NewPhotoMeta,
  writeDetails?: WriteDetails,
): Promise<Item> {
  const thumbnailSourcePath =
    photo.thumbnailSourcePath ?? (await writeThumbnail(services, photo.sourcePath));
  const newItem: NewItem = { ...photo, kind: 'photo', thumbnailSourcePath };
  return createItem(services, newItem, async (transaction, item) => {
    const row = { ...createRecordFields(services), ...meta, itemId: item.id };
    await transaction.insert(photoMeta).values(row);
    await writeDetails?.(transaction, item);
  });
}
