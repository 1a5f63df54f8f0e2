import type { Outline } from '@/domain/geoFormats/types';
import type { LatLng } from '@/domain/geometry/types';
import type { OutlineSummary } from '@contracts/documentWorker/geoOperations';
import { MAX_CORNER_COUNT } from '@contracts/limits';

/** Fields that name a plot in GIS and cadastral exports, most specific first. */
const NAME_FIELDS = ['name', 'gata', 'gata_no', 'khasra', 'khasra_no', 'plot_no', 'title'];
const MIN_POINT_COUNTS = { polygon: 3, line: 2 };

export type OutlineCandidate = Outline & Pick<OutlineSummary, 'refusal'>;

export function findOutlineName(fields: [string, unknown][]): string {
  const values = new Map(
    fields
      .filter(([, value]) => typeof value === 'number' || typeof value === 'string')
      .map(([key, value]) => [key.toLowerCase(), String(value).trim()]),
  );
  return NAME_FIELDS.map(key => values.get(key)).find(Boolean) ?? '';
}

function isSamePosition(first: LatLng | undefined, second: LatLng | undefined): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/**
 * Drops repeated points, and reads a line that ends where it began as a polygon. The result is
 * empty if too few points remain.
 */
export function convertPath(
  name: string,
  declaredKind: Outline['kind'],
  positions: LatLng[],
): OutlineCandidate[] {
  const path = positions.filter((point, index) => !isSamePosition(point, positions[index - 1]));
  const isClosed = isSamePosition(path[0], path[path.length - 1]);
  const kind = isClosed && path.length > MIN_POINT_COUNTS.polygon ? 'polygon' : declaredKind;
  const points = isClosed && kind === 'polygon' ? path.slice(0, -1) : path;
  if (points.length < MIN_POINT_COUNTS[kind]) return [];
  const refusal = points.length > MAX_CORNER_COUNT ? 'tooManyCorners' : null;
  return [{ name, kind, points, refusal }];
}

/** The first of `rings` is the outer one. */
export function convertPolygon(name: string, rings: LatLng[][]): OutlineCandidate[] {
  const [outerRing = [], ...holes] = rings;
  const outlines = convertPath(name, 'polygon', outerRing);
  return holes.some(hole => hole.length > 0)
    ? outlines.map(outline => ({ ...outline, refusal: 'hasHole' }))
    : outlines;
}
