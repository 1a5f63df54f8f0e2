import type { LatLng } from '@/domain/geometry/types';

/** North is always up. At `zoom` 0 the world is 512 points wide, as in MapLibre. */
export interface MapCamera {
  center: LatLng;
  zoom: number;
}

export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Where an image's corners lie: top left, top right, bottom right, bottom left. */
export type ImageCorners = [LatLng, LatLng, LatLng, LatLng];

export interface Size {
  width: number;
  height: number;
}

/** `y` grows downwards, on the screen, in an image and in world coordinates alike. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** XYZ numbering: row 0 is the northernmost. */
export interface TileIndex {
  zoom: number;
  column: number;
  row: number;
}

export interface TileCoverage {
  bounds: GeoBounds;
  minZoom: number;
  maxZoom: number;
}

export type TilePackFormat = 'mbtiles' | 'pmtiles';

export interface GroundOffset {
  eastM: number;
  northM: number;
}

export interface PlacedImage {
  path: string;
  corners: ImageCorners;
}

export type OverlayContent =
  | { kind: 'images'; images: PlacedImage[] }
  | ({
      kind: 'tilePack';
      path: string;
      format: TilePackFormat;
      attribution: string;
    } & TileCoverage);
