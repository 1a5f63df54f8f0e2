import type { Item } from '@/database/schema/items';
import { removeExtension } from '@/domain/fileNames';
import { createTemporaryPath, type Services } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';

import { savePdfItem } from './savePdfItem';

/** Fails, with nothing stored, if the file is not a whole PDF within the limits. */
export async function importPdf(
  services: Services,
  file: IncomingFile,
  workFileId: string | null,
): Promise<Item> {
  // An item's type is its extension, which a shared file may lack.
  const path = createTemporaryPath(services, 'pdf');
  await services.ports.files.move(file.path, path);
  return savePdfItem(services, {
    kind: 'pdf',
    title: removeExtension(file.name),
    workFileId,
    path,
  });
}
