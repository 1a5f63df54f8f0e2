import { AppError } from '@/domain/AppError';
import type { LatLng } from '@/domain/geometry/types';

import { parsePosition, toPosition } from './coordinates';
import { createDamagedFileError, createFormatError } from './errors';
import {
  convertPath,
  convertPolygon,
  findOutlineName,
  type OutlineCandidate,
} from './outlineCandidates';

function asRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function asArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw createDamagedFileError(`${typeof value} instead of an array`);
  return value;
}

function readPath(coordinates: unknown): LatLng[] {
  // A file that was converted from a spreadsheet has its numbers in quotes.
  return asArray(coordinates).map(coordinate => {
    const [lng, lat] = asArray(coordinate);
    return typeof lng === 'string' && typeof lat === 'string'
      ? parsePosition(lng, lat)
      : toPosition(coordinate);
  });
}

function listOutlines(geoJson: unknown, name = ''): OutlineCandidate[] {
  const { type, features, geometry, geometries, properties, coordinates } = asRecord(geoJson);
  switch (type) {
    case 'FeatureCollection':
      return asArray(features).flatMap(feature => listOutlines(feature));
    case 'Feature':
      if (geometry === null) return [];
      return listOutlines(geometry, findOutlineName(Object.entries(asRecord(properties))));
    case 'GeometryCollection':
      return asArray(geometries).flatMap(member => listOutlines(member, name));
    case 'Polygon':
      return convertPolygon(name, asArray(coordinates).map(readPath));
    case 'MultiPolygon':
      return asArray(coordinates).flatMap(rings =>
        convertPolygon(name, asArray(rings).map(readPath)),
      );
    case 'LineString':
      return convertPath(name, 'line', readPath(coordinates));
    case 'MultiLineString':
      return asArray(coordinates).flatMap(line => convertPath(name, 'line', readPath(line)));
    case 'Point':
    case 'MultiPoint':
      return [];
    default:
      throw createFormatError();
  }
}

/** Lists the polygons and lines of any GeoJSON object. */
export function readGeoJsonOutlines(text: string): OutlineCandidate[] {
  try {
    return listOutlines(JSON.parse(text));
  } catch (error) {
    throw error instanceof AppError ? error : createDamagedFileError(error);
  }
}
