import { and, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import { removeScheduledFiles, scheduleFileRemoval } from '@/modules/items/fileRemovals';
import { writeMatchingItems } from '@/modules/items/itemService';
import type { Services } from '@/modules/services';

import { type ArchiveJobOptions, throwIfCancelled } from './archiveFiles';
import { createFileInstaller } from './createFileInstaller';
import { createRecordMerger, type ImportSummary } from './createRecordMerger';
import { readRecordFile } from './recordFiles';
import { verifyArchive } from './verifyArchive';

export type { ImportSummary };

export interface ImportOptions extends ArchiveJobOptions {
  /** Marks the title of the incoming side of a conflict, in the user's language. */
  formatCopyTitle: (title: string) => string;
}

/** One phone may add an item to a work file that the other deleted. It goes to Unfiled, to stay visible. */
async function unfileStrandedItems(transaction: Database, now: Date): Promise<void> {
  const deletedFileIds = transaction
    .select({ id: workFiles.id })
    .from(workFiles)
    .where(isNotNull(workFiles.deletedAt));
  const isStranded = and(isNull(items.deletedAt), inArray(items.workFileId, deletedFileIds));
  await writeMatchingItems(transaction, isStranded, { workFileId: null, updatedAt: now });
}

/**
 * Verifies the unpacked parts of an archive, then merges them in one transaction. After a failure
 * or a cancellation, the rows and files are as they were. Files are moved out of `partDirectories`.
 */
export async function importArchive(
  services: Services,
  partDirectories: string[],
  { signal, onProgress, formatCopyTitle }: ImportOptions,
): Promise<ImportSummary> {
  const { files, clock } = services.ports;
  const { recordFilePaths, userFiles } = await verifyArchive(files, partDirectories, {
    signal,
    onProgress: fraction => onProgress?.(fraction / 2),
  });
  const installer = await createFileInstaller(services, userFiles);

  const { summary, replacedPaths } = await services.database
    .transaction(async transaction => {
      const merger = createRecordMerger({ services, transaction, installer, formatCopyTitle });
      for (const [index, path] of recordFilePaths.entries()) {
        await merger.mergeFile(await readRecordFile(files, path));
        onProgress?.((1 + (index + 1) / recordFilePaths.length) / 2);
        throwIfCancelled(signal);
      }
      await unfileStrandedItems(transaction, clock.now());
      await installer.keepInstalledFiles(transaction);
      await scheduleFileRemoval(transaction, merger.replacedPaths);
      throwIfCancelled(signal);
      return merger;
    })
    .catch(async error => {
      await installer.removeInstalledFiles();
      throw error;
    });

  await removeScheduledFiles(services, replacedPaths);
  return summary;
}
