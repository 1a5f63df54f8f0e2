import { strToU8 } from 'fflate';

import type { Item } from '@/database/schema/items';
import { AppError } from '@/domain/AppError';
import { createFileName, getExtension } from '@/domain/fileNames';
import { throwIfCancelled } from '@/modules/archive/archiveFiles';
import { listFilePaths } from '@/modules/archive/filePaths';
import type { Services } from '@/modules/services';
import type { FileEntry, FileSystem } from '@/ports/files';
import { BYTES_PER_MB, MAX_SHARE_BYTES } from '@contracts/limits';
import { MAX_CHUNK_BYTES } from '@contracts/mediaStore';
import { SHARE_FORMAT_VERSION, type ShareIndex, sumFileBytes } from '@contracts/sharePayload';

import {
  readSelectedWork,
  readSharedRows,
  type ShareSelection,
  type TableRows,
} from './sharedRows';
import { writeShareArchive } from './writeShareArchive';

/** Lets Notepad and Android's viewers recognise Hindi text as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface StageOptions {
  signal: AbortSignal;
  /** Resolves to the path of a temporary PDF, or to null for a kind that has no such form. */
  composePdf: (item: Item) => Promise<string | null>;
}

function createTooLargeError(cause: string): AppError {
  return new AppError('shareTooLarge', cause, { limitMb: MAX_SHARE_BYTES / BYTES_PER_MB });
}

function requireSizeWithinLimit(entries: FileEntry[]): void {
  const sizeBytes = sumFileBytes(entries);
  if (sizeBytes > MAX_SHARE_BYTES) throw createTooLargeError(`The share has ${sizeBytes} bytes.`);
}

async function listRowFiles(files: FileSystem, tables: TableRows[]): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (const path of listFilePaths(tables.map(({ rows }) => rows))) {
    if (await files.exists(path)) entries.push({ path, sizeBytes: await files.getSize(path) });
  }
  return entries;
}

/** Resolves to the payload path of what a person without the app opens for `item`, if anything. */
async function stageReadableFile(
  files: FileSystem,
  directory: string,
  item: Item,
  { composePdf }: StageOptions,
): Promise<string | null> {
  if (item.path) {
    if (await files.exists(`${directory}/${item.path}`)) return item.path;
    throw new AppError('shareFileMissing', `"${item.path}" does not exist.`, { title: item.title });
  }
  const pdfPath = await composePdf(item);
  const path = `readable/${item.id}.${pdfPath ? 'pdf' : 'txt'}`;
  if (pdfPath) await files.move(pdfPath, `${directory}/${path}`);
  else if (item.body)
    await files.write(`${directory}/${path}`, strToU8(BYTE_ORDER_MARK + item.body));
  else return null;
  return path;
}

/** Copies everything that a share sends into `directory`, so that later edits do not change it. */
export async function stagePayload(
  services: Services,
  selection: ShareSelection,
  directory: string,
  options: StageOptions,
): Promise<ShareIndex> {
  const { files } = services.ports;
  const { title, items } = await readSelectedWork(services.database, selection);
  const tables = await readSharedRows(services.database, selection, items);
  const rowFiles = await listRowFiles(files, tables);
  requireSizeWithinLimit(rowFiles);
  for (const { path } of rowFiles) {
    throwIfCancelled(options.signal);
    await files.copy(path, `${directory}/${path}`);
  }
  await writeShareArchive(services, directory, tables);

  const namesByPath = new Map<string, string>();
  for (const item of items) {
    const path = await stageReadableFile(files, directory, item, options);
    if (path) namesByPath.set(path, createFileName(item.title, getExtension(path)));
  }
  const sizesByPath = new Map(
    (await files.list(directory)).map(({ path, sizeBytes }) => [
      path.slice(directory.length + 1),
      sizeBytes,
    ]),
  );
  // The readable files come first, in the order in which the viewers list them.
  const paths = [...new Set([...namesByPath.keys(), ...sizesByPath.keys()])];
  const index: ShareIndex = {
    formatVersion: SHARE_FORMAT_VERSION,
    title,
    files: paths.map(path => ({
      path,
      sizeBytes: sizesByPath.get(path) ?? 0,
      name: namesByPath.get(path),
    })),
  };
  requireSizeWithinLimit(index.files);
  if (encodeIndex(index).length > MAX_CHUNK_BYTES)
    throw createTooLargeError(`The index of ${paths.length} files exceeds one chunk.`);
  return index;
}

export function encodeIndex(index: ShareIndex): Uint8Array {
  return strToU8(JSON.stringify(index));
}
