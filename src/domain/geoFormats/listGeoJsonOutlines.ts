import type { LatLng } from '@/domain/geometry/types';
import { MAX_CORNER_COUNT } from '@contracts/limits';

import { toPosition } from './coordinates';
import { createDamagedFileError, createFormatError } from './errors';
import type { Outline, OutlineCandidate } from './types';

/** Properties that name a plot in GIS and cadastral exports, most specific first. */
const NAME_PROPERTIES = ['name', 'gata', 'gata_no', 'khasra', 'khasra_no', 'plot_no', 'title'];
const MIN_POINT_COUNTS = { polygon: 3, line: 2 };

function asRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function asArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw createDamagedFileError(`${typeof value} in place of an array`);
  return value;
}

function findName(properties: unknown): string {
  const values = new Map(
    Object.entries(asRecord(properties)).map(([key, value]) => [key.toLowerCase(), value]),
  );
  const name = NAME_PROPERTIES.map(key => values.get(key)).find(
    value => typeof value === 'number' || (typeof value === 'string' && value.trim() !== ''),
  );
  return String(name ?? '').trim();
}

function isSamePosition(first: LatLng | undefined, second: LatLng | undefined): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/** Drops repeated points, and reads a line that ends where it began as a polygon. */
function readPath(
  name: string,
  declaredKind: Outline['kind'],
  coordinates: unknown,
): OutlineCandidate[] {
  const path = asArray(coordinates)
    .map(toPosition)
    .filter((point, index, all) => !isSamePosition(point, all[index - 1]));
  const isClosed = isSamePosition(path[0], path.at(-1));
  const points = isClosed ? path.slice(0, -1) : path;
  const kind = isClosed && points.length >= MIN_POINT_COUNTS.polygon ? 'polygon' : declaredKind;
  if (points.length < MIN_POINT_COUNTS[kind]) return [];
  const refusal = points.length > MAX_CORNER_COUNT ? 'tooManyCorners' : null;
  return [{ name, kind, points, refusal }];
}

function readPolygon(name: string, rings: unknown): OutlineCandidate[] {
  const [outerRing = [], ...holes] = asArray(rings);
  const outlines = readPath(name, 'polygon', outerRing);
  return holes.length > 0
    ? outlines.map(outline => ({ ...outline, refusal: 'hasHole' }))
    : outlines;
}

/** Lists the polygons and lines of any GeoJSON object, which need not have been validated. */
export function listGeoJsonOutlines(geoJson: unknown, name = ''): OutlineCandidate[] {
  const { type, features, geometry, geometries, properties, coordinates } = asRecord(geoJson);
  switch (type) {
    case 'FeatureCollection':
      return asArray(features).flatMap(feature => listGeoJsonOutlines(feature));
    case 'Feature':
      return geometry === null ? [] : listGeoJsonOutlines(geometry, findName(properties));
    case 'GeometryCollection':
      return asArray(geometries).flatMap(member => listGeoJsonOutlines(member, name));
    case 'Polygon':
      return readPolygon(name, coordinates);
    case 'MultiPolygon':
      return asArray(coordinates).flatMap(rings => readPolygon(name, rings));
    case 'LineString':
      return readPath(name, 'line', coordinates);
    case 'MultiLineString':
      return asArray(coordinates).flatMap(line => readPath(name, 'line', line));
    case 'Point':
    case 'MultiPoint':
      return [];
    default:
      throw createFormatError();
  }
}
