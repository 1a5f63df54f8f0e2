import type { UseQueryResult } from '@tanstack/react-query';
import { count, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { items } from '@/database/schema/items';
import { recognitionJobs, recognitionPages } from '@/database/schema/recognition';
import { useDatabaseQuery } from '@/modules/services';

/** Holds the `imagePath` files. */
export const RECOGNITION_DIRECTORY = 'drafts/recognition';

export interface RecognitionStatus {
  itemId: string;
  title: string;
  targetBytes: number | null;
  pageCount: number;
  readPageCount: number;
}

/** Pages that are added to a scan join its unfinished job, if there is one. */
export async function enqueueRecognition(
  transaction: Database,
  itemId: string,
  targetBytes: number | null,
  pages: { pageIndex: number; imagePath: string }[],
): Promise<void> {
  await transaction.insert(recognitionJobs).values({ itemId, targetBytes }).onConflictDoUpdate({
    target: recognitionJobs.itemId,
    set: { targetBytes },
  });
  await transaction.insert(recognitionPages).values(pages.map(page => ({ itemId, ...page })));
}

/** Oldest first. A scan in the trash keeps its job, which continues if it is restored. */
export function listRecognitionJobs(database: Database): Promise<RecognitionStatus[]> {
  return database
    .select({
      itemId: recognitionJobs.itemId,
      title: items.title,
      targetBytes: recognitionJobs.targetBytes,
      pageCount: count(),
      readPageCount: count(recognitionPages.text),
    })
    .from(recognitionJobs)
    .innerJoin(items, eq(items.id, recognitionJobs.itemId))
    .innerJoin(recognitionPages, eq(recognitionPages.itemId, recognitionJobs.itemId))
    .where(isNull(items.deletedAt))
    .groupBy(recognitionJobs.itemId)
    .orderBy(items.createdAt);
}

export function useRecognitionJobs(): UseQueryResult<RecognitionStatus[]> {
  return useDatabaseQuery({
    key: ['recognitionJobs'],
    tables: [recognitionJobs, recognitionPages, items],
    read: ({ database }) => listRecognitionJobs(database),
  });
}

/** The PDF stays as it is. Page images that remain are swept at the next launch. */
export async function deleteRecognitionJob(database: Database, itemId: string): Promise<void> {
  await database.delete(recognitionJobs).where(eq(recognitionJobs.itemId, itemId));
}
