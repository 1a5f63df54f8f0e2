import { strFromU8 } from 'fflate';

import type { Item } from '@/database/schema/items';
import { AppError } from '@/domain/AppError';
import { getMimeType } from '@/domain/fileNames';
import { importPdf } from '@/modules/documents/importPdf';
import { importPhoto } from '@/modules/photos/importPhoto';
import type { Services } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';

/** Readers accept the PDF header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

/** The content decides the kind, since messaging apps rename files and drop extensions. */
export async function importFile(
  services: Services,
  file: IncomingFile,
  workFileId: string | null,
): Promise<Item> {
  const { files, imageResizer } = services.ports;
  const header = strFromU8(await files.readRange(file.path, 0, HEADER_SEARCH_BYTES), true);
  if (header.includes('%PDF-')) return importPdf(services, file, workFileId);

  const isImage = await imageResizer.getSize(file.path).then(
    () => true,
    () => false,
  );
  // A damaged file goes to the importer that its name suggests, which explains the damage.
  const mimeType = getMimeType(file.name);
  if (isImage || mimeType.startsWith('image/')) return importPhoto(services, file, workFileId);
  if (mimeType === 'application/pdf') return importPdf(services, file, workFileId);
  throw new AppError('importUnsupported', `"${file.name}" is neither a PDF nor an image.`);
}
