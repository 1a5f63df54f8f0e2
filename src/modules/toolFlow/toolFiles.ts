import type { Item } from '@/database/schema/items';
import { AppError } from '@/domain/AppError';
import { createFileName, getExtension, getMimeType, removeExtension } from '@/domain/fileNames';
import { savePdfItem } from '@/modules/documents/savePdfItem';
import { readItem } from '@/modules/items';
import { importPhoto } from '@/modules/photos/importPhoto';
import { createTemporaryPath, type Services } from '@/modules/services';
import type { IncomingFile, OutgoingFile } from '@/ports/exchange';
import { MAX_DECODED_PIXEL_COUNT, MAX_IMAGE_PIXEL_COUNT } from '@contracts/limits';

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

/** Formats that both Skia and the document worker decode. */
const DECODABLE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp'];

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

/** Refuses an oversized image, and natively converts one that is too large or unusual to decode. */
export async function prepareImageInput(services: Services, file: ToolFile): Promise<ToolFile> {
  const { imageResizer, files } = services.ports;
  const { width, height } = await imageResizer.getSize(file.path);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError('imageTooLarge', `The image has ${width}×${height} pixels.`, {
      maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
    });
  }
  const isDecodable = DECODABLE_EXTENSIONS.includes(getExtension(file.path));
  if (isDecodable && width * height <= MAX_DECODED_PIXEL_COUNT) return file;
  const path = createTemporaryPath(services, 'jpg');
  await imageResizer.writeJpeg(file.path, path, MAX_DECODED_PIXEL_COUNT);
  return { ...file, path, sizeBytes: await files.getSize(path) };
}

/** Saves a copy as a new item, so that `file` can still be sent or passed on. */
export async function saveToolFile(
  services: Services,
  file: ToolFile,
  workFileId: string | null,
): Promise<Item> {
  const { title, sizeBytes } = file;
  const extension = getExtension(file.path);
  const path = createTemporaryPath(services, extension);
  await services.ports.files.copy(file.path, path);
  return getToolFileKind(file) === 'pdf'
    ? savePdfItem(services, { kind: 'pdf', title, workFileId, path })
    : importPhoto(services, { path, name: `${title}.${extension}`, sizeBytes }, workFileId);
}
