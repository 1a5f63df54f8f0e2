import type { Item } from '@/database/schema/items';
import { AppError } from '@/domain/AppError';
import { createFileName, getExtension, getMimeType, removeExtension } from '@/domain/fileNames';
import { savePdfItem } from '@/modules/documents/savePdfItem';
import { readItem } from '@/modules/items';
import { prepareJpeg, savePhoto } from '@/modules/photos';
import { createTemporaryPath, type Services } from '@/modules/services';
import type { IncomingFile, OutgoingFile } from '@/ports/exchange';

export type ToolFileKind = 'pdf' | 'image';

/** An input or output of a tool. Tools only read it, so it can be an item's own file. */
export interface ToolFile {
  path: string;
  /** Without an extension. */
  title: string;
  sizeBytes: number;
  /** Where the input came from, and so where its result is first offered to be saved. */
  workFileId: string | null;
}

/** The route parameters with which a tool starts from items, or from another tool's result. */
export interface ToolInputParams {
  itemIds?: string[];
  files?: ToolFile[];
}

export function getToolFileKind({ path }: ToolFile): ToolFileKind {
  return getExtension(path) === 'pdf' ? 'pdf' : 'image';
}

export function convertItemToToolFile({ id, path, title, sizeBytes, workFileId }: Item): ToolFile {
  if (!path) throw new AppError('fileMissing', `Item "${id}" has no path.`);
  return { path, title, sizeBytes, workFileId };
}

export function convertIncomingToToolFile({ path, name, sizeBytes }: IncomingFile): ToolFile {
  return { path, title: removeExtension(name), sizeBytes, workFileId: null };
}

export function convertToOutgoingFile({ path, title }: ToolFile): OutgoingFile {
  return { path, name: createFileName(title, getExtension(path)), mimeType: getMimeType(path) };
}

export async function readToolInputs(
  { database }: Services,
  { itemIds = [], files = [] }: ToolInputParams,
): Promise<ToolFile[]> {
  const items = await Promise.all(itemIds.map(itemId => readItem(database, itemId)));
  return [...items.map(convertItemToToolFile), ...files];
}

/** Refuses an unreadable or oversized image, and converts one that is not a JPEG of safe size. */
export async function prepareImageInput(services: Services, file: ToolFile): Promise<ToolFile> {
  const path = await prepareJpeg(services, file.path);
  return { ...file, path, sizeBytes: await services.ports.files.getSize(path) };
}

/** Saves a copy as a new item, so that `file` can still be sent or passed on. */
export async function saveToolFile(
  services: Services,
  file: ToolFile,
  workFileId: string | null,
): Promise<Item> {
  const { title } = file;
  const path = createTemporaryPath(services, getExtension(file.path));
  await services.ports.files.copy(file.path, path);
  return getToolFileKind(file) === 'pdf'
    ? savePdfItem(services, { kind: 'pdf', title, workFileId, path })
    : savePhoto(services, { title, workFileId, sourcePath: path }, { origin: 'edited' });
}
