import type { LatLng } from '@/domain/geometry/types';

export interface Outline {
  /** Empty when the file gives none. */
  name: string;
  kind: 'polygon' | 'line';
  /** A polygon does not repeat its first point. */
  points: LatLng[];
  description?: string;
}

export type OutlineExportFormat = 'kml' | 'geojson';
