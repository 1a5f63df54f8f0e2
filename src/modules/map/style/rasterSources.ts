import { offsetPosition } from '@/domain/maps/mercator';
import type { TileServer } from '@/domain/maps/tileServer';
import type { GroundOffset, ImageCorners, PlacedImage, TilePackFormat } from '@/domain/maps/types';
import type { MapSource, MapSourceData } from '@/ports/map';

import { ANCHOR_IDS } from './baseStyle';

function createRasterSource(
  id: string,
  data: MapSourceData,
  beforeId: string,
  opacity = 1,
): MapSource {
  const paint = { 'raster-opacity': opacity, 'raster-fade-duration': 0 };
  return { id, data, beforeId, layers: [{ id, source: id, type: 'raster', paint }] };
}

export function createServerSource({ urlTemplate, maxZoom }: TileServer): MapSource {
  const data = { type: 'tileServer', urlTemplate, maxZoom } as const;
  return createRasterSource(`server:${maxZoom}:${urlTemplate}`, data, ANCHOR_IDS.server);
}

export function createPackSource(pack: { path: string; format: TilePackFormat }): MapSource {
  const data = { type: 'tilePack', path: pack.path, format: pack.format } as const;
  return createRasterSource(`pack:${pack.path}`, data, ANCHOR_IDS.packs);
}

export function createImageSource(
  { path, corners }: PlacedImage,
  url: string,
  { opacity, offset }: { opacity: number; offset: GroundOffset },
): MapSource {
  const shiftedCorners = corners.map(corner => offsetPosition(corner, offset)) as ImageCorners;
  const data = { type: 'image', url, corners: shiftedCorners } as const;
  return createRasterSource(`image:${path}`, data, ANCHOR_IDS.overlay, opacity);
}
