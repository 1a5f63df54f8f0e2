interface Position {
  lat: number;
  lng: number;
}

/** A point in `pointsPath` is two little-endian 64-bit floats: latitude, then longitude. */
export const OUTLINE_POINT_BYTES = 16;

/** An outline without its points, which for a whole village would be too many to send to the app. */
export interface OutlineSummary {
  /** Empty when the file gives none. */
  name: string;
  /** The name, or else the outline's number in the file, folded for search. */
  searchText: string;
  kind: 'polygon' | 'line';
  /** An outline with a `refusal` is listed with that reason and not imported. */
  refusal: 'hasHole' | 'tooManyCorners' | null;
  firstPointIndex: number;
  pointCount: number;
}

export interface OutlineIndex {
  outlines: OutlineSummary[];
  pointsPath: string;
}

export interface GroundOverlayOutput {
  name: string;
  /** The image's address as written in the KML. */
  href: string;
  /** Null unless the image is inside the same KMZ. Addresses are never fetched. */
  imagePath: string | null;
  /** Clockwise from the image's top left. */
  corners: [Position, Position, Position, Position];
}

export interface GeoOperations {
  /** Finds at least one outline in a KML, KMZ, GPX or GeoJSON file, or fails. */
  'read-outlines': { input: { path: string }; output: OutlineIndex };
  /** Finds from 1 to `maxOverlayCount` ground overlays in a KML or KMZ file, or fails. */
  'read-ground-overlays': {
    input: { path: string; maxOverlayCount: number };
    output: { overlays: GroundOverlayOutput[] };
  };
}
