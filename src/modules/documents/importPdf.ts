import type { Item } from '@/database/schema/items';
import { removeExtension } from '@/domain/fileNames';
import { createItem } from '@/modules/items';
import type { Services } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';

export function importPdf(
  services: Services,
  file: IncomingFile,
  workFileId: string | null,
): Promise<Item> {
  return createItem(services, {
    kind: 'pdf',
    title: removeExtension(file.name),
    workFileId,
    sourcePath: file.path,
  });
}
