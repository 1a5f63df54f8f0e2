import type { Item } from '@/database/schema/items';
import { removeExtension } from '@/domain/fileNames';
import { createTemporaryPath, type Services } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';

import { prepareJpeg } from './imageFiles';
import { savePhoto } from './savePhoto';

/** Marks the photo as imported. Its EXIF position and time could be forged, so neither is read. */
export async function importPhoto(
  services: Services,
  file: IncomingFile,
  workFileId: string | null,
): Promise<Item> {
  // An item keeps the extension of its source, and the incoming name may have a wrong one.
  const sourcePath = createTemporaryPath(services, 'jpg');
  await services.ports.files.copy(await prepareJpeg(services, file.path), sourcePath);
  return savePhoto(
    services,
    { title: removeExtension(file.name), workFileId, sourcePath },
    { origin: 'imported' },
  );
}
