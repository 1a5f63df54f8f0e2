import { and, eq, getTableName } from 'drizzle-orm';

import { items } from '@/database/schema/items';
import {
  recognitionJobs,
  type RecognitionPage,
  recognitionPages,
} from '@/database/schema/recognition';
import { readItem, updateItem } from '@/modules/items/itemService';
import { addTextLayer, joinPageTexts } from '@/modules/recognition/pipeline';
import {
  deleteRecognitionJob,
  listRecognitionJobs,
  RECOGNITION_DIRECTORY,
  type RecognitionStatus,
} from '@/modules/recognition/recognitionJobs';
import type { Services } from '@/modules/services';
import type { JobOptions } from '@/ports/documents';
import type { RecognitionSource } from '@contracts/documentWorker/scanOperations';

import { readPdfPath } from './saveScan';

/** A write to these can make a job runnable: it is new, or restored from the trash. */
const WATCHED_TABLE_NAMES: string[] = [getTableName(recognitionJobs), getTableName(items)];

async function recognizePage(
  { database, ports }: Services,
  page: RecognitionPage,
  options: JobOptions,
): Promise<void> {
  const { itemId, pageIndex, imagePath } = page;
  const source: RecognitionSource = (await ports.files.exists(imagePath))
    ? { kind: 'scanPage', path: imagePath }
    : { kind: 'pdfPage', path: await readPdfPath(database, itemId), pageIndex };
  const { text, layout } = await ports.documentWorker.run('recognize-page', source, options);
  await database
    .update(recognitionPages)
    .set({ text, layout })
    .where(and(eq(recognitionPages.itemId, itemId), eq(recognitionPages.pageIndex, pageIndex)));
  await ports.files.remove(imagePath);
}

/** Replaces the PDF, stores the text and removes the job, all in one commit. */
async function finishJob(
  services: Services,
  { itemId, targetBytes }: RecognitionStatus,
  pages: RecognitionPage[],
  options: JobOptions,
): Promise<void> {
  const { database, ports } = services;
  const layouts = pages.flatMap(({ pageIndex, layout }) => (layout ? [{ pageIndex, layout }] : []));
  const input = { path: await readPdfPath(database, itemId), pages: layouts, targetBytes };
  const searchablePdf = await addTextLayer(ports.documentWorker, input, options);
  const earlierText = (await readItem(database, itemId)).ocrText;
  const ocrText = joinPageTexts([earlierText, ...pages.map(page => page.text)]) || null;
  await updateItem(services, itemId, { sourcePath: searchablePdf?.path, ocrText }, transaction =>
    deleteRecognitionJob(transaction, itemId),
  );
}

/** Reads the job's next page, or finishes the job. */
async function runJobStep(
  services: Services,
  job: RecognitionStatus,
  signal: AbortSignal,
): Promise<void> {
  const pages = await services.database
    .select()
    .from(recognitionPages)
    .where(eq(recognitionPages.itemId, job.itemId))
    .orderBy(recognitionPages.pageIndex);
  const unreadPage = pages.find(page => page.text === null);
  const options = { signal, isBackground: true };
  if (unreadPage) await recognizePage(services, unreadPage, options);
  else await finishJob(services, job, pages, options);
}

/**
 * Runs the jobs of all but `skippedItemIds` as they appear, a page at a time. It ends at the first
 * failure, or when the returned function is called.
 */
export function startRecognitionQueue(
  services: Services,
  skippedItemIds: string[],
  onFailure: (itemId: string, error: unknown) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let isRunning = false;
  let mayHaveWork = false;

  async function runJobs(): Promise<void> {
    mayHaveWork = true;
    if (isRunning) return;
    isRunning = true;
    while (mayHaveWork && !signal.aborted) {
      mayHaveWork = false;
      const jobs = await listRecognitionJobs(services.database);
      const job = jobs.find(({ itemId }) => !skippedItemIds.includes(itemId));
      if (!job) continue;
      mayHaveWork = true;
      await runJobStep(services, job, signal).catch(error => {
        if (!signal.aborted) onFailure(job.itemId, error);
        controller.abort();
      });
    }
    isRunning = false;
  }

  const unsubscribe = services.subscribeToWrites(tableName => {
    if (WATCHED_TABLE_NAMES.includes(tableName)) void runJobs();
  });
  void runJobs();
  return () => {
    unsubscribe();
    controller.abort();
  };
}

/** Removes the page images of scans that were skipped, deleted or never committed. */
export async function sweepPageImages({ database, ports }: Services): Promise<void> {
  const entries = await ports.files.list(RECOGNITION_DIRECTORY);
  const pages = await database.select({ path: recognitionPages.imagePath }).from(recognitionPages);
  for (const { path } of entries) {
    if (!pages.some(page => page.path === path)) await ports.files.remove(path);
  }
}
