import { and, desc, eq, isNull } from 'drizzle-orm';

import { type MarkPicture, markPictures } from '@/database/schema/markPictures';
import { createRecordFields, type Services } from '@/modules/services';

/** Newest first. */
export function listMarkPictures(
  { database }: Services,
  kind: MarkPicture['kind'],
): Promise<MarkPicture[]> {
  return database
    .select()
    .from(markPictures)
    .where(and(eq(markPictures.kind, kind), isNull(markPictures.deletedAt)))
    .orderBy(desc(markPictures.createdAt));
}

export async function keepMarkPicture(
  services: Services,
  kind: MarkPicture['kind'],
  pngPath: string,
): Promise<void> {
  const { files } = services.ports;
  const record = createRecordFields(services);
  const path = `attachments/marks/${record.id}.png`;
  await files.copy(pngPath, path);
  await files.flush(path);
  await services.database
    .insert(markPictures)
    .values({ ...record, kind, path, sha256: await files.getSha256(path) });
}

export async function setMarkPictureDeleted(
  { database, ports }: Services,
  id: string,
  isDeleted: boolean,
): Promise<void> {
  const updatedAt = ports.clock.now();
  await database
    .update(markPictures)
    .set({ updatedAt, deletedAt: isDeleted ? updatedAt : null })
    .where(eq(markPictures.id, id));
}
