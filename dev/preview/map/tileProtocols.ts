import { addProtocol } from 'maplibre-gl';

import type { TileServer } from '@/domain/maps/tileServer';
import type { TileIndex, TilePackFormat } from '@/domain/maps/types';
import { openTilePack, prepareTilePack } from '@/modules/map/tiles/tilePackFiles';
import type { TilePackReader, TilePorts } from '@/modules/map/tiles/types';

import { drawFarmlandTile } from './drawFarmlandTile';

export const FARMLAND_SERVER: TileServer = {
  urlTemplate: 'farmland://tiles?{z}/{x}/{y}',
  attribution: 'Generated imagery',
  maxZoom: 19,
};

/** The stand-in protocols end a tile's URL with `?zoom/column/row`. */
export function parseTileIndex(url: string): TileIndex {
  const [zoom = 0, column = 0, row = 0] = url.split('?')[1]?.split('/').map(Number) ?? [];
  return { zoom, column, row };
}

/** Gives maplibre-gl the `mbtiles://` and `pmtiles://` readers that MapLibre Native has built in. */
function addPackProtocol(ports: TilePorts, format: TilePackFormat) {
  const readers = new Map<string, Promise<TilePackReader>>();
  addProtocol(format, async ({ url, type }) => {
    const path = url.slice(`${format}://`.length).split('?')[0] ?? '';
    if (type === 'json') {
      const { minZoom, maxZoom, bounds } = await prepareTilePack(ports, path);
      const tileJson = {
        tiles: [`${url}?{z}/{x}/{y}`],
        minzoom: minZoom,
        maxzoom: maxZoom,
        bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
      };
      return { data: tileJson };
    }
    const reader = readers.get(path) ?? openTilePack(ports, { path, format });
    readers.set(path, reader);
    const bytes = await (await reader).readTile(parseTileIndex(url));
    if (!bytes) throw Object.assign(new Error(`The pack has no tile at ${url}.`), { status: 404 });
    return { data: new Uint8Array(bytes).buffer };
  });
}

export function addTileProtocols(ports: TilePorts): void {
  addProtocol('farmland', async ({ url }) => ({
    data: await drawFarmlandTile(parseTileIndex(url)),
  }));
  addPackProtocol(ports, 'mbtiles');
  addPackProtocol(ports, 'pmtiles');
}
