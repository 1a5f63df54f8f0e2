import type { LatLng } from './types';

/** Tests a bounding box. Its two ranges do not overlap, so it tells latitude from longitude. */
export function isInIndia({ lat, lng }: LatLng): boolean {
  return lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;
}
