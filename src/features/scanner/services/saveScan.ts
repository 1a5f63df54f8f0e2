import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { AppError, hasErrorKind } from '@/domain/AppError';
import { deleteDraft } from '@/modules/drafts';
import { createItem, readItem, updateItem, type WriteDetails } from '@/modules/items/itemService';
import { enqueueRecognition, RECOGNITION_DIRECTORY } from '@/modules/recognition/recognitionJobs';
import type { Services } from '@/modules/services';
import {
  type Quad,
  type ScanOutput,
  type ScanPage,
  WHOLE_PHOTO,
} from '@contracts/documentWorker/scanOperations';

import { type DraftPage, SCAN_DRAFT_DIRECTORY, SCAN_DRAFT_ID } from './scanDraft';

const THUMBNAIL_WIDTH_PX = 320;

/** Resolves to null if the photo shows no page outline. */
export type CornerDetector = (path: string) => Promise<Quad | null>;

export type SaveTarget = { itemId: string } | Pick<Item, 'title' | 'workFileId'>;

export async function readPdfPath(database: Database, itemId: string): Promise<string> {
  const { path } = await readItem(database, itemId);
  if (!path) throw new AppError('fileMissing', `Item "${itemId}" has no path.`);
  return path;
}

/** Null if there is no `itemId` or its scan was deleted: the pages then make a scan of their own. */
export async function findSavedScan(database: Database, itemId?: string): Promise<Item | null> {
  if (!itemId) return null;
  const condition = and(eq(items.id, itemId), isNull(items.deletedAt));
  return (await database.select().from(items).where(condition).get()) ?? null;
}

/** Fills in detected corners. A damaged photo is reported by its page number. */
export async function resolvePages(
  pages: DraftPage[],
  detectCorners: CornerDetector,
): Promise<ScanPage[]> {
  const resolvedPages: ScanPage[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    try {
      const detectedCorners = await detectCorners(page.path);
      resolvedPages.push({ ...page, corners: page.corners ?? detectedCorners ?? WHOLE_PHOTO });
    } catch (error) {
      if (!hasErrorKind(error, 'imageUnreadable') && !hasErrorKind(error, 'fileMissing'))
        throw error;
      throw new AppError('scanPageUnreadable', `Cannot read photo "${page.path}".`, {
        pageNumber: pageIndex + 1,
      });
    }
  }
  return resolvedPages;
}

/** Stores the PDF, queues its new pages for recognition and ends the draft, in one commit. */
export async function commitScan(
  services: Services,
  scan: ScanOutput,
  target: SaveTarget,
  targetBytes: number | null,
): Promise<Item> {
  const { files, documentWorker, createUuid } = services.ports;
  const firstPageIndex = scan.pageCount - scan.pageImagePaths.length;
  const queuedPages: { pageIndex: number; imagePath: string }[] = [];
  for (const [index, sourcePath] of scan.pageImagePaths.entries()) {
    const imagePath = `${RECOGNITION_DIRECTORY}/${createUuid()}.jpg`;
    await files.flush(sourcePath);
    await files.move(sourcePath, imagePath);
    queuedPages.push({ pageIndex: firstPageIndex + index, imagePath });
  }
  const writeDetails: WriteDetails = async (transaction, { id }) => {
    await enqueueRecognition(transaction, id, targetBytes, queuedPages);
    await deleteDraft(transaction, SCAN_DRAFT_ID);
  };

  const fields = { sourcePath: scan.path, pageCount: scan.pageCount };
  let item: Item;
  if ('itemId' in target) {
    item = await updateItem(services, target.itemId, fields, writeDetails);
  } else {
    const thumbnail = await documentWorker.run('render-page', {
      path: scan.path,
      pageIndex: 0,
      widthPx: THUMBNAIL_WIDTH_PX,
    });
    const newItem = {
      kind: 'scan',
      thumbnailSourcePath: thumbnail.path,
      ...fields,
      ...target,
    } as const;
    item = await createItem(services, newItem, writeDetails);
  }
  await files.remove(SCAN_DRAFT_DIRECTORY);
  return item;
}
