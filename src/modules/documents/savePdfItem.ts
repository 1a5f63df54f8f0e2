import type { Item } from '@/database/schema/items';
import { hasErrorKind } from '@/domain/AppError';
import {
  createItem,
  type ItemChanges,
  type NewItem,
  type WriteDetails,
} from '@/modules/items/itemService';
import type { Services } from '@/modules/services';

const THUMBNAIL_WIDTH_PX = 320;

type PdfDetails = Pick<ItemChanges, 'pageCount' | 'thumbnailSourcePath' | 'ocrText'>;

/**
 * Validates a PDF and returns its item's page count, thumbnail and search text. A PDF that needs
 * a password has none of them, so that its content stays protected.
 */
export async function readPdfDetails({ ports }: Services, path: string): Promise<PdfDetails> {
  const { documentWorker } = ports;
  try {
    const { pageTexts } = await documentWorker.run('extract-text', { path });
    const thumbnail = await documentWorker.run('render-page', {
      path,
      pageIndex: 0,
      widthPx: THUMBNAIL_WIDTH_PX,
    });
    return {
      pageCount: pageTexts.length,
      thumbnailSourcePath: thumbnail.path,
      ocrText: pageTexts.join('\n\n').trim() || null,
    };
  } catch (error) {
    if (hasErrorKind(error, 'pdfPasswordRequired')) return {};
    throw error;
  }
}

export type NewPdfItem = Omit<NewItem, 'sourcePath'> & { path: string };

/** Moves the finished PDF at `path` into a new item. */
export async function savePdfItem(
  services: Services,
  { path, ...fields }: NewPdfItem,
  writeDetails?: WriteDetails,
): Promise<Item> {
  const details = await readPdfDetails(services, path);
  return createItem(services, { ...details, ...fields, sourcePath: path }, writeDetails);
}
