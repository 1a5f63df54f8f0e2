import { flipRow, getTileBounds } from '@/domain/maps/tileGrid';
import { detectTileImageFormat } from '@/domain/maps/tileImage';
import type { TileCoverage, TileIndex } from '@/domain/maps/types';
import type { TileDatabase } from '@/ports/map';

import { createEmptyPackError, createNotRasterError } from './errors';
import type { TilePackDescription, TilePackReader } from './types';

const SCHEMA_STATEMENTS = [
  'CREATE TABLE IF NOT EXISTS metadata (name TEXT, value TEXT)',
  `CREATE TABLE IF NOT EXISTS tiles (
     zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB)`,
  'CREATE UNIQUE INDEX IF NOT EXISTS tile_index ON tiles (zoom_level, tile_column, tile_row)',
];

export type StoredTile = TileIndex & { bytes: Uint8Array };

export async function createMbtilesSchema(database: TileDatabase): Promise<void> {
  for (const statement of SCHEMA_STATEMENTS) await database.execute(statement);
}

export async function insertTiles(database: TileDatabase, tiles: StoredTile[]): Promise<void> {
  if (tiles.length === 0) return;
  await database.execute(
    `INSERT INTO tiles VALUES ${tiles.map(() => '(?, ?, ?, ?)').join(', ')}`,
    tiles.flatMap(({ zoom, column, row, bytes }) => [zoom, column, flipRow(zoom, row), bytes]),
  );
}

export async function listStoredTiles(database: TileDatabase): Promise<TileIndex[]> {
  const rows = await database.execute('SELECT zoom_level, tile_column, tile_row FROM tiles');
  return rows.map(values => {
    const [zoom = 0, column = 0, row = 0] = values.map(Number);
    return { zoom, column, row: flipRow(zoom, row) };
  });
}

/**
 * MapLibre takes a pack's levels and extent from its metadata. Exporters often get those wrong,
 * which leaves the map blank instead of enlarging the last level.
 */
export async function writeCoverageMetadata(
  database: TileDatabase,
  { minZoom, maxZoom, bounds }: TileCoverage,
): Promise<void> {
  await database.execute("DELETE FROM metadata WHERE name IN ('minzoom', 'maxzoom', 'bounds')");
  await database.execute(
    "INSERT INTO metadata (name, value) VALUES ('minzoom', ?), ('maxzoom', ?), ('bounds', ?)",
    [
      String(minZoom),
      String(maxZoom),
      [bounds.west, bounds.south, bounds.east, bounds.north].join(),
    ],
  );
}

async function selectNumbers(database: TileDatabase, statement: string): Promise<number[]> {
  const [row = []] = await database.execute(statement);
  return row.map(Number);
}

async function measureCoverage(database: TileDatabase): Promise<TileCoverage> {
  const [minZoom = 0, maxZoom = 0] = await selectNumbers(
    database,
    'SELECT MIN(zoom_level), MAX(zoom_level) FROM tiles',
  );
  const [westColumn = 0, eastColumn = 0, southRow = 0, northRow = 0] = await selectNumbers(
    database,
    `SELECT MIN(tile_column), MAX(tile_column), MIN(tile_row), MAX(tile_row)
     FROM tiles WHERE zoom_level = ${maxZoom}`,
  );
  const getBounds = (column: number, row: number) =>
    getTileBounds({ zoom: maxZoom, column, row: flipRow(maxZoom, row) });
  const { west, north } = getBounds(westColumn, northRow);
  const { east, south } = getBounds(eastColumn, southRow);
  return { minZoom, maxZoom, bounds: { west, south, east, north } };
}

export async function describeMbtiles(database: TileDatabase): Promise<TilePackDescription> {
  const [[firstTile] = []] = await database.execute('SELECT tile_data FROM tiles LIMIT 1');
  if (!(firstTile instanceof Uint8Array)) throw createEmptyPackError();
  if (!detectTileImageFormat(firstTile)) throw createNotRasterError();

  const rows = await database.execute('SELECT name, value FROM metadata');
  const metadata = new Map(rows.map(([name, value]) => [name, String(value ?? '')]));
  return {
    ...(await measureCoverage(database)),
    name: metadata.get('name') ?? '',
    attribution: metadata.get('attribution') ?? '',
  };
}

export function createMbtilesReader(database: TileDatabase): TilePackReader {
  return {
    async readTile({ zoom, column, row }) {
      const [[bytes] = []] = await database.execute(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
        [zoom, column, flipRow(zoom, row)],
      );
      return bytes instanceof Uint8Array ? bytes : null;
    },
    close: () => database.close(),
  };
}
