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
