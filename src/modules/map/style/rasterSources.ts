import type { TilePack } from '@/database/schema/maps';
import { offsetPosition } from '@/domain/maps/mercator';
import type { TileServer } from '@/domain/maps/tileServer';
import type { GroundOffset, ImageCorners, PlacedImage } from '@/domain/maps/types';
import type { MapSource, MapSourceData } from '@/ports/map';

import { ANCHOR_IDS } from './baseStyle';

/** A pack that stops short of this level cannot show fields, so it lies under the grid. */
export const MIN_FIELD_DETAIL_ZOOM = 16;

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

export function createPackSource(pack: Pick<TilePack, 'path' | 'format' | 'maxZoom'>): MapSource {
  const data = { type: 'tilePack', path: pack.path, format: pack.format } as const;
  const beforeId = pack.maxZoom < MIN_FIELD_DETAIL_ZOOM ? ANCHOR_IDS.coarsePacks : ANCHOR_IDS.packs;
  return createRasterSource(`pack:${pack.path}`, data, beforeId);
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
