import { AppError } from '@/domain/AppError';
import { countTiles, getTileKey, getTileUrl, listTiles } from '@/domain/maps/tileGrid';
import { detectTileImageFormat } from '@/domain/maps/tileImage';
import type { TileServer } from '@/domain/maps/tileServer';
import type { GeoBounds, TileCoverage, TileIndex } from '@/domain/maps/types';
import type { TileSource } from '@/ports/map';
import { BYTES_PER_KB } from '@contracts/limits';

import { createMbtilesSchema, insertTiles, listStoredTiles, type StoredTile } from './mbtiles';
import type { TilePorts } from './types';

const MAX_TILE_COUNT = 20_000;
/** A 256-pixel JPEG of farmland. */
const TYPICAL_TILE_BYTES = 20 * BYTES_PER_KB;
/** From a view of several villages down to about 27 cm a pixel in Uttar Pradesh. */
const ZOOM_RANGE = { min: 12, max: 19 };
const PARALLEL_REQUEST_COUNT = 6;
/** Each batch is one transaction, whose flush costs more than its inserts. */
const BATCH_TILE_COUNT = 120;
const REQUEST_TIMEOUT_MS = 30_000;
const NO_TILE_STATUSES = [204, 404];

export interface DownloadPlan extends TileCoverage {
  server: TileServer;
  tileCount: number;
  estimatedBytes: number;
  isTooLarge: boolean;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (completedCount: number) => void;
}

export function planDownload(server: TileServer, bounds: GeoBounds): DownloadPlan {
  const coverage = {
    bounds,
    minZoom: ZOOM_RANGE.min,
    maxZoom: Math.min(ZOOM_RANGE.max, server.maxZoom),
  };
  const tileCount = countTiles(coverage);
  return {
    ...coverage,
    server,
    tileCount,
    estimatedBytes: tileCount * TYPICAL_TILE_BYTES,
    isTooLarge: tileCount > MAX_TILE_COUNT,
  };
}

function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The download was cancelled.');
}

async function fetchWithTimeout(tileSource: TileSource, url: string, signal: AbortSignal) {
  assertNotCancelled(signal);
  const request = new AbortController();
  const abortRequest = () => request.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    return await tileSource.fetchTile(url, request.signal);
  } catch (error) {
    assertNotCancelled(signal);
    throw new AppError('tileServerUnreachable', `A tile request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Resolves to null where the server has no imagery. */
async function fetchTileImage(tileSource: TileSource, url: string, signal: AbortSignal) {
  const { status, bytes } = await fetchWithTimeout(tileSource, url, signal);
  if (NO_TILE_STATUSES.includes(status)) return null;
  if (status !== 200) throw new AppError('tileServerRefused', `The response status is ${status}.`);
  if (!detectTileImageFormat(bytes)) {
    throw new AppError('tileServerNotImage', 'The response is not a PNG, JPEG or WebP image.');
  }
  return bytes;
}

/** Passes each tile to `onTile` as it arrives. After a failure no new request is started. */
async function fetchTiles(
  tileSource: TileSource,
  { urlTemplate }: TileServer,
  tiles: TileIndex[],
  signal: AbortSignal,
  onTile: (tile: TileIndex, bytes: Uint8Array | null) => void,
): Promise<void> {
  const queue = [...tiles];
  const errors: unknown[] = [];
  async function drainQueue(): Promise<void> {
    for (let tile = queue.shift(); tile && errors.length === 0; tile = queue.shift()) {
      onTile(tile, await fetchTileImage(tileSource, getTileUrl(urlTemplate, tile), signal));
    }
  }
  await Promise.all(
    Array.from({ length: PARALLEL_REQUEST_COUNT }, () =>
      drainQueue().catch(error => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
}

/** Fills the MBTiles file at `path`. Calling it again after a failure fetches only what is missing. */
export async function downloadTiles(
  { files, tileSource }: TilePorts,
  plan: DownloadPlan,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (plan.estimatedBytes > freeBytes) {
    throw new AppError('storageFull', `${plan.estimatedBytes} bytes exceed ${freeBytes} free.`);
  }

  const database = await tileSource.openDatabase(path);
  try {
    await createMbtilesSchema(database);
    const storedKeys = new Set((await listStoredTiles(database)).map(getTileKey));
    const missingTiles = listTiles(plan).filter(tile => !storedKeys.has(getTileKey(tile)));

    let completedCount = storedKeys.size;
    for (let index = 0; index < missingTiles.length; index += BATCH_TILE_COUNT) {
      const batch = missingTiles.slice(index, index + BATCH_TILE_COUNT);
      const fetchedTiles: StoredTile[] = [];
      try {
        await fetchTiles(tileSource, plan.server, batch, signal, (tile, bytes) => {
          if (bytes) fetchedTiles.push({ ...tile, bytes });
          onProgress(++completedCount);
        });
      } finally {
        await insertTiles(database, fetchedTiles);
      }
      assertNotCancelled(signal);
    }
    if ((await listStoredTiles(database)).length === 0) {
      throw new AppError('tileServerNoImagery', 'The server has no tile within the bounds.');
    }
  } finally {
    await database.close();
  }
}
