import type { Item } from '@/database/schema/items';
import { getExtension } from '@/domain/fileNames';
import type { Services } from '@/modules/services';

export const ITEM_DIRECTORY = 'items';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

/** Finished files that an item takes over. Each is moved, and keeps its extension. */
export interface ItemSources {
  sourcePath?: string;
  thumbnailSourcePath?: string;
}

type FileColumns = Partial<Pick<Item, 'path' | 'sha256' | 'sizeBytes' | 'thumbnailPath'>>;

export function listItemFiles({
  path,
  thumbnailPath,
}: Pick<Item, 'path' | 'thumbnailPath'>): string[] {
  return [path, thumbnailPath].filter(filePath => filePath !== null);
}

/**
 * Makes the source files durable under their final names, then calls `commitRow`. If anything
 * fails they are moved back, so that the caller can retry.
 */
export async function storeItemFiles<Result>(
  { ports }: Services,
  { sourcePath, thumbnailSourcePath }: ItemSources,
  commitRow: (columns: FileColumns) => Promise<Result>,
): Promise<Result> {
  const { files } = ports;
  const completedMoves: { fromPath: string; toPath: string }[] = [];

  async function moveInto(directory: string, fromPath: string): Promise<string> {
    const toPath = `${directory}/${ports.createUuid()}.${getExtension(fromPath)}`;
    await files.flush(fromPath);
    await files.move(fromPath, toPath);
    completedMoves.push({ fromPath, toPath });
    return toPath;
  }

  try {
    const columns: FileColumns = {};
    if (sourcePath) {
      columns.sha256 = await files.getSha256(sourcePath);
      columns.sizeBytes = await files.getSize(sourcePath);
      columns.path = await moveInto(ITEM_DIRECTORY, sourcePath);
    }
    if (thumbnailSourcePath) {
      columns.thumbnailPath = await moveInto(THUMBNAIL_DIRECTORY, thumbnailSourcePath);
    }
    return await commitRow(columns);
  } catch (error) {
    await Promise.allSettled(completedMoves.map(move => files.move(move.toPath, move.fromPath)));
    throw error;
  }
}
