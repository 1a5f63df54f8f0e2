import { AppError } from '@/domain/AppError';
import type { TileCoverage, TilePackFormat } from '@/domain/maps/types';
import type { FileSystem } from '@/ports/files';

import { createMbtilesReader, describeMbtiles, writeCoverageMetadata } from './mbtiles';
import { createPmtilesReader, describePmtiles } from './pmtiles';
import type { TilePackDescription, TilePackReader, TilePorts } from './types';

const SIGNATURE_BYTE_COUNT = 16;
const MAX_ZOOM = 30;

/** Recognises a pack by content, whatever its extension. Returns null for any other file. */
export async function detectTilePackFormat(
  files: FileSystem,
  path: string,
): Promise<TilePackFormat | null> {
  const signature = String.fromCharCode(...(await files.readRange(path, 0, SIGNATURE_BYTE_COUNT)));
  if (signature.startsWith('SQLite format 3')) return 'mbtiles';
  if (signature.startsWith('PMTiles\x03')) return 'pmtiles';
  return null;
}

export async function openTilePack(
  { files, tileSource }: TilePorts,
  { path, format }: { path: string; format: TilePackFormat },
): Promise<TilePackReader> {
  return format === 'pmtiles'
    ? createPmtilesReader(files, path)
    : createMbtilesReader(await tileSource.openDatabase(path));
}

async function prepareMbtiles({ tileSource }: TilePorts, path: string) {
  const database = await tileSource.openDatabase(path);
  try {
    const description = await describeMbtiles(database);
    await writeCoverageMetadata(database, description);
    return description;
  } finally {
    await database.close();
  }
}

function isAscending(values: number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

function assertCoverage({ minZoom, maxZoom, bounds }: TileCoverage): void {
  const { west, south, east, north } = bounds;
  const ranges = [
    [0, minZoom, maxZoom, MAX_ZOOM],
    [-180, west, east, 180],
    [-90, south, north, 90],
  ];
  const invalidRange = ranges.find(range => !isAscending(range));
  if (invalidRange)
    throw new RangeError(`The coverage ${invalidRange.join(' <= ')} is not ascending.`);
}

/** Pack metadata holds HTML, and the map shows plain text. */
function stripHtml(html: string): string {
  return html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .trim();
}

/** Checks that the app's own copy of a pack can be drawn, and corrects its metadata. */
export async function prepareTilePack(
  ports: TilePorts,
  path: string,
): Promise<TilePackDescription & { format: TilePackFormat }> {
  const format = await detectTilePackFormat(ports.files, path);
  if (!format) throw new AppError('tilePackUnknown', `"${path}" is not MBTiles or PMTiles 3.`);
  try {
    const description = await (format === 'pmtiles'
      ? describePmtiles(ports.files, path)
      : prepareMbtiles(ports, path));
    assertCoverage(description);
    return { ...description, format, attribution: stripHtml(description.attribution) };
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('tilePackDamaged', `"${path}" cannot be read: ${String(error)}`);
  }
}
