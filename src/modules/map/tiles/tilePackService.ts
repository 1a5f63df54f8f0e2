import type { UseQueryResult } from '@tanstack/react-query';
import { asc, eq } from 'drizzle-orm';

import { type TilePack, tilePacks } from '@/database/schema/maps';
import { type Services, useDatabaseQuery } from '@/modules/services';

import { prepareTilePack } from './tilePackFiles';

const TILE_PACK_DIRECTORY = 'tiles';

/** Moves the MBTiles or PMTiles file at `sourcePath` into the user's offline imagery. */
export async function addTilePack(
  { database, ports }: Services,
  sourcePath: string,
  defaults: { name: string; attribution?: string },
): Promise<TilePack> {
  const description = await prepareTilePack(ports, sourcePath);
  const id = ports.createUuid();
  const pack = {
    ...description,
    id,
    createdAt: ports.clock.now(),
    name: description.name.trim() || defaults.name,
    attribution: description.attribution || (defaults.attribution ?? ''),
    path: `${TILE_PACK_DIRECTORY}/${id}.${description.format}`,
    sizeBytes: await ports.files.getSize(sourcePath),
  };
  await ports.files.flush(sourcePath);
  await ports.files.move(sourcePath, pack.path);
  try {
    await database.insert(tilePacks).values(pack);
  } catch (error) {
    await ports.files.move(pack.path, sourcePath);
    throw error;
  }
  return pack;
}

export async function deleteTilePack({ database, ports }: Services, pack: TilePack): Promise<void> {
  await database.delete(tilePacks).where(eq(tilePacks.id, pack.id));
  await ports.files.remove(pack.path);
}

/** The least detailed pack comes first, so that finer imagery is drawn over it. */
export function useTilePacks(): UseQueryResult<TilePack[]> {
  return useDatabaseQuery({
    key: ['tilePacks'],
    tables: [tilePacks],
    read: ({ database }) =>
      database.select().from(tilePacks).orderBy(asc(tilePacks.maxZoom), asc(tilePacks.createdAt)),
  });
}
