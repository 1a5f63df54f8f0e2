import type { Database } from '@/database/createDatabase';
import { getExtension } from '@/domain/fileNames';
import {
  cancelFileRemoval,
  removeScheduledFiles,
  scheduleFileRemoval,
} from '@/modules/items/fileRemovals';
import type { Services } from '@/modules/services';

import type { RecordRow } from './archiveTables';
import { listFilePaths, replaceFilePaths } from './filePaths';
import type { StagedFile } from './verifyArchive';

/** Puts an archive's files in place, row by row, and never overwrites a file. */
export interface FileInstaller {
  /** Returns the row to store: a file whose path is taken by other content gets a new path. */
  install(row: RecordRow): Promise<RecordRow>;
  /** Like `install`, but every file gets a new path, so that deleting either row spares the other's. */
  installCopy(row: RecordRow): Promise<RecordRow>;
  /** Restores those files of a local row that the phone has lost. */
  restoreMissing(row: RecordRow): Promise<void>;
  /** Call it in the transaction of the rows. Until that commits, a launch removes the files. */
  keepInstalledFiles(transaction: Database): Promise<void>;
  removeInstalledFiles(): Promise<void>;
}

export async function createFileInstaller(
  services: Services,
  stagedFiles: Map<string, StagedFile>,
): Promise<FileInstaller> {
  const { files, createUuid } = services.ports;
  const missingPaths = new Set<string>();
  const movedPaths = new Set<string>();
  for (const path of stagedFiles.keys()) {
    if (!(await files.exists(path))) missingPaths.add(path);
  }
  // Copies are named during the transaction, so the journal holds their directories instead.
  const importId = createUuid();
  const getCopyDirectory = (path: string): string =>
    `${path.slice(0, path.lastIndexOf('/'))}/${importId}`;
  const copyDirectories = [...new Set([...stagedFiles.keys()].map(getCopyDirectory))];
  const journalledPaths = [...missingPaths, ...copyDirectories];
  await scheduleFileRemoval(services.database, journalledPaths);

  function listRowFiles(row: RecordRow): (StagedFile & { path: string })[] {
    return listFilePaths(row).flatMap(path => {
      const stagedFile = stagedFiles.get(path);
      return stagedFile ? [{ ...stagedFile, path }] : [];
    });
  }

  async function restoreMissing(row: RecordRow): Promise<void> {
    for (const { path, stagedPath } of listRowFiles(row)) {
      if (!missingPaths.delete(path)) continue;
      await files.flush(stagedPath);
      await files.move(stagedPath, path);
      movedPaths.add(path);
    }
  }

  async function copyToNewPaths(
    row: RecordRow,
    rowFiles: ReturnType<typeof listRowFiles>,
  ): Promise<RecordRow> {
    const newPaths = new Map<string, string>();
    for (const { path, stagedPath } of rowFiles) {
      const newPath = `${getCopyDirectory(path)}/${createUuid()}.${getExtension(path)}`;
      await files.copy(movedPaths.has(path) ? path : stagedPath, newPath);
      await files.flush(newPath);
      newPaths.set(path, newPath);
    }
    return newPaths.size > 0 ? replaceFilePaths(row, newPaths) : row;
  }

  return {
    restoreMissing,
    installCopy: row => copyToNewPaths(row, listRowFiles(row)),
    install: async row => {
      await restoreMissing(row);
      const differingFiles = [];
      for (const file of listRowFiles(row).filter(({ path }) => !movedPaths.has(path))) {
        if ((await files.getSha256(file.path)) !== file.sha256) differingFiles.push(file);
      }
      return copyToNewPaths(row, differingFiles);
    },
    keepInstalledFiles: transaction =>
      cancelFileRemoval(transaction, [...stagedFiles.keys(), ...copyDirectories]),
    removeInstalledFiles: () => removeScheduledFiles(services, journalledPaths),
  };
}
