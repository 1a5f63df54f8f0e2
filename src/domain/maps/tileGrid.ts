import type { LatLng } from '@/domain/geometry/types';

import {
  containsPosition,
  fromWorldPoint,
  getBoundsCenter,
  getBoundsCorners,
  getViewBounds,
  intersectBounds,
  toWorldPoint,
} from './mercator';
import type { GeoBounds, MapCamera, TileCoverage, TileIndex } from './types';

/** The on-screen size of a tile, in points. */
export const TILE_SIZE = 256;

/** The level whose tiles the map loads at `camera`. */
export function getTileZoom(camera: MapCamera): number {
  return Math.round(camera.zoom + 1);
}

export function coversCamera({ bounds, minZoom }: TileCoverage, camera: MapCamera): boolean {
  return getTileZoom(camera) >= minZoom && containsPosition(bounds, camera.center);
}

/** The corners of as much of a pack as a map can show without zooming out past its first level. */
export function getVisibleCorners({ bounds, minZoom }: TileCoverage): LatLng[] {
  const camera = { center: getBoundsCenter(bounds), zoom: minZoom - 1 };
  const view = getViewBounds(camera, { width: TILE_SIZE, height: TILE_SIZE });
  return getBoundsCorners(intersectBounds(bounds, view) ?? bounds);
}

function getTileRange({ west, south, east, north }: GeoBounds, zoom: number) {
  const tileCount = 2 ** zoom;
  const clampIndex = (index: number) => Math.max(0, Math.min(tileCount - 1, index));
  const start = toWorldPoint({ lat: north, lng: west });
  const end = toWorldPoint({ lat: south, lng: east });
  const firstColumn = clampIndex(Math.floor(start.x * tileCount));
  const firstRow = clampIndex(Math.floor(start.y * tileCount));
  return {
    firstColumn,
    firstRow,
    columnCount: clampIndex(Math.floor(end.x * tileCount)) - firstColumn + 1,
    rowCount: clampIndex(Math.floor(end.y * tileCount)) - firstRow + 1,
  };
}

function listZooms({ minZoom, maxZoom }: TileCoverage): number[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
}

export function countTiles(coverage: TileCoverage): number {
  return listZooms(coverage)
    .map(zoom => getTileRange(coverage.bounds, zoom))
    .reduce((total, range) => total + range.columnCount * range.rowCount, 0);
}

export function listTiles(coverage: TileCoverage): TileIndex[] {
  return listZooms(coverage).flatMap(zoom => {
    const { firstColumn, firstRow, columnCount, rowCount } = getTileRange(coverage.bounds, zoom);
    return Array.from({ length: columnCount * rowCount }, (_, index) => ({
      zoom,
      column: firstColumn + (index % columnCount),
      row: firstRow + Math.floor(index / columnCount),
    }));
  });
}

export function getTileBounds({ zoom, column, row }: TileIndex): GeoBounds {
  const tileCount = 2 ** zoom;
  const northWest = fromWorldPoint({ x: column / tileCount, y: row / tileCount });
  const southEast = fromWorldPoint({ x: (column + 1) / tileCount, y: (row + 1) / tileCount });
  return { west: northWest.lng, north: northWest.lat, east: southEast.lng, south: southEast.lat };
}

/** Converts between XYZ rows and the south-first rows of MBTiles, in either direction. */
export function flipRow(zoom: number, row: number): number {
  return 2 ** zoom - 1 - row;
}

export function getTileKey({ zoom, column, row }: TileIndex): string {
  return `${zoom}-${column}-${row}`;
}

export function getTileUrl(urlTemplate: string, { zoom, column, row }: TileIndex): string {
  return urlTemplate
    .replaceAll('{z}', String(zoom))
    .replaceAll('{x}', String(column))
    .replaceAll('{y}', String(row));
}
