import type { LatLng } from '@/domain/geometry/types';

import { createCoordinateError } from './errors';

/** Unlike `Number`, gives NaN for blank text. */
export function parseDegrees(text: string | null | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

export function toPosition(coordinate: unknown): LatLng {
  const [lng, lat]: unknown[] = Array.isArray(coordinate) ? coordinate : [];
  const isValid =
    typeof lng === 'number' &&
    typeof lat === 'number' &&
    Math.abs(lng) <= 180 &&
    Math.abs(lat) <= 90;
  if (!isValid) throw createCoordinateError(String(coordinate));
  return { lat, lng };
}

/** Splits a KML coordinate list, accepting the spaces around commas that Google Earth accepts. */
export function splitKmlTuples(text: string): string[] {
  const tuples = text
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .filter(tuple => tuple !== '');
  for (const tuple of tuples) {
    const values = tuple.split(',').map(parseDegrees);
    if (values.length < 2 || values.length > 3 || values.some(Number.isNaN)) {
      throw createCoordinateError(tuple);
    }
  }
  return tuples;
}
