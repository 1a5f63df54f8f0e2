import type { LatLng } from '@/domain/geometry/types';
import type { ImageCorners } from '@/domain/maps/types';

export interface Outline {
  /** Empty when the file gives none. */
  name: string;
  kind: 'polygon' | 'line';
  /** A polygon does not repeat its first point. */
  points: LatLng[];
  description?: string;
}

export type OutlineExportFormat = 'kml' | 'geojson';

/** An outline found in a file. One with a `refusal` is listed with that reason and not imported. */
export interface OutlineCandidate extends Outline {
  refusal: 'hasHole' | 'tooManyCorners' | null;
}

export interface GroundOverlay {
  name: string;
  /** The image's address as written in the KML. */
  href: string;
  /** Null unless the image is inside the same KMZ. Addresses are never fetched. */
  imageBytes: Uint8Array | null;
  corners: ImageCorners;
}
