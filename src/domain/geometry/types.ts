/** A WGS84 position in decimal degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}
