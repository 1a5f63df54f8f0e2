/** A WGS84 position in decimal degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** A position in a local plane, in metres east (`x`) and north (`y`) of its origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}
