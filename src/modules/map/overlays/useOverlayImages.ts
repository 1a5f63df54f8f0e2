import { useQuery } from '@tanstack/react-query';

import type { MapOverlay } from '@/database/schema/maps';
import {
  getBoundsCorners,
  getViewBounds,
  intersectBounds,
  offsetPosition,
} from '@/domain/maps/mercator';
import {
  countTiles,
  getTileBounds,
  getTileKey,
  getTileZoom,
  listTiles,
  TILE_SIZE,
} from '@/domain/maps/tileGrid';
import type { MapCamera, OverlayContent, PlacedImage, Size, TileIndex } from '@/domain/maps/types';
import { TEMPORARY_DIRECTORY } from '@/modules/services';
import { usePorts } from '@/ports/PortsContext';

import { openTilePack } from '../tiles/tilePackFiles';
import type { TilePorts } from '../tiles/types';

/** Each image is a map source and a texture. A full screen with its margin needs about 35. */
export const MAX_OVERLAY_IMAGE_COUNT = 64;

const NO_IMAGES: PlacedImage[] = [];

type PackContent = Extract<OverlayContent, { kind: 'tilePack' }>;

function listVisibleTiles(overlay: MapOverlay | undefined, camera: MapCamera, size: Size) {
  if (overlay?.content.kind !== 'tilePack') return [];
  const { content, offsetEastM, offsetNorthM } = overlay;
  const center = offsetPosition(camera.center, { eastM: -offsetEastM, northM: -offsetNorthM });
  const view = getViewBounds(
    { center, zoom: camera.zoom },
    { width: size.width + TILE_SIZE, height: size.height + TILE_SIZE },
  );
  const bounds = intersectBounds(view, content.bounds);
  if (!bounds) return [];
  const zoom = Math.max(content.minZoom, Math.min(content.maxZoom, getTileZoom(camera)));
  const coverage = { bounds, minZoom: zoom, maxZoom: zoom };
  return countTiles(coverage) <= MAX_OVERLAY_IMAGE_COUNT ? listTiles(coverage) : [];
}

async function extractTiles(
  ports: TilePorts,
  directory: string,
  pack: PackContent,
  tiles: TileIndex[],
): Promise<PlacedImage[]> {
  const reader = await openTilePack(ports, pack);
  try {
    const images: PlacedImage[] = [];
    for (const tile of tiles) {
      const path = `${directory}/${getTileKey(tile)}`;
      if (!(await ports.files.exists(path))) {
        const bytes = await reader.readTile(tile);
        if (!bytes) continue;
        await ports.files.write(path, bytes);
      }
      images.push({ path, corners: getBoundsCorners(getTileBounds(tile)) });
    }
    return images;
  } finally {
    await reader.close();
  }
}

/**
 * The images that draw `overlay` in the given view, before its offset is applied. MapLibre cannot
 * shift a tile layer, so a pack's visible tiles are extracted and placed one by one.
 */
export function useOverlayImages(
  overlay: MapOverlay | undefined,
  camera: MapCamera,
  size: Size,
): PlacedImage[] {
  const ports = usePorts();
  const tiles = listVisibleTiles(overlay, camera, size);
  const { data: tileImages = NO_IMAGES } = useQuery({
    queryKey: ['overlayTiles', overlay?.id, tiles.map(getTileKey)],
    queryFn: () =>
      overlay?.content.kind === 'tilePack'
        ? extractTiles(ports, `${TEMPORARY_DIRECTORY}/${overlay.id}`, overlay.content, tiles)
        : NO_IMAGES,
    placeholderData: (images, query) => (query?.queryKey[1] === overlay?.id ? images : undefined),
  });
  return overlay?.content.kind === 'images' ? overlay.content.images : tileImages;
}
