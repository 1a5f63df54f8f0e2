import { isInIndia } from '@/domain/geometry/isInIndia';
import type { LatLng } from '@/domain/geometry/types';

import { createCoordinateError } from './errors';

/** Unlike `Number`, gives NaN for blank text. */
export function parseDegrees(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

/**
 * `coordinate` is `[lng, lat]`. Hand-made files often have the latitude first, which would put an
 * Indian plot in the Arctic Ocean with a fraction of its area, so such a pair is swapped.
 */
export function toPosition(coordinate: unknown): LatLng {
  const [lng, lat]: unknown[] = Array.isArray(coordinate) ? coordinate : [];
  if (typeof lng === 'number' && typeof lat === 'number') {
    const swapped = { lat: lng, lng: lat };
    if (isInIndia(swapped)) return swapped;
    if (Math.abs(lng) <= 180 && Math.abs(lat) <= 90) return { lat, lng };
  }
  throw createCoordinateError(String(coordinate));
}

/** Accepts the spaces around commas that Google Earth accepts. */
export function parseKmlCoordinates(text: string): LatLng[] {
  const tuples =
    text
      .replace(/\s+/g, ' ')
      .replace(/ , ?|, /g, ',')
      .match(/\S+/g) ?? [];
  return tuples.map(tuple => {
    const values = tuple.split(',').map(parseDegrees);
    if (values.length < 2 || values.length > 3 || values.some(Number.isNaN)) {
      throw createCoordinateError(tuple);
    }
    return toPosition(values);
  });
}

export function parsePosition(lngText = '', latText = ''): LatLng {
  const values = [lngText, latText].map(parseDegrees);
  if (values.some(Number.isNaN)) throw createCoordinateError(`${lngText} ${latText}`);
  return toPosition(values);
}
