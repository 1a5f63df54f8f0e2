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

/** Accepts the spaces around commas that Google Earth accepts. */
export function parseKmlCoordinates(text: string): number[][] {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').match(/\S+/g) ?? [];
  return tuples.map(tuple => {
    const values = tuple.split(',').map(parseDegrees);
    if (values.length < 2 || values.length > 3 || values.some(Number.isNaN)) {
      throw createCoordinateError(tuple);
    }
    return values;
  });
}
