import { type ItemKind, items } from '@/database/schema/items';
import { indexItems } from '@/database/searchIndex';
import { getMimeType } from '@/domain/fileNames';
import { createRecordFields, type Services } from '@/modules/services';

import { finishFileRemovals } from './fileRemovals';
import { ITEM_DIRECTORY } from './itemFiles';

function inferKind(path: string): ItemKind {
  const mimeType = getMimeType(path);
  if (mimeType.startsWith('image/')) return 'photo';
  return mimeType.startsWith('audio/') ? 'voice' : 'pdf';
}

/** Gives a row in Unfiled to each finished file whose own row a kill prevented. */
export async function recoverOrphanFiles(services: Services, title: string): Promise<void> {
  const { database, ports } = services;
  await finishFileRemovals(services);
  const entries = await ports.files.list(ITEM_DIRECTORY);
  const rows = await database.select({ path: items.path }).from(items).values();
  const knownPaths = new Set(rows.map(([path]) => path));

  for (const { path, sizeBytes } of entries.filter(entry => !knownPaths.has(entry.path))) {
    const sha256 = await ports.files.getSha256(path);
    await database.transaction(async transaction => {
      const fields = { kind: inferKind(path), title, path, sizeBytes, sha256 };
      const item = await transaction
        .insert(items)
        .values({ ...createRecordFields(services), ...fields })
        .returning()
        .get();
      await indexItems(transaction, [item]);
    });
  }
}
