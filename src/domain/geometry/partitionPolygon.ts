import { createLocalProjection } from './localProjection';
import { partitionRing } from './partitionRing';
import type { LatLng } from './types';

export interface PolygonPart {
  /** More than one where the cuts of a concave plot leave the part in separate pieces. */
  polygons: LatLng[][];
  areaM2: number;
}

/** `partitionRing` for geographic coordinates. Returns one part for each share, in order. */
export function partitionPolygon(
  points: readonly LatLng[],
  shares: readonly number[],
  cutBearingDeg: number,
): PolygonPart[] {
  const { project, unproject } = createLocalProjection(points[0] ?? { lat: 0, lng: 0 });
  const { parts } = partitionRing(points.map(project), shares, cutBearingDeg);
  return parts.map(({ pieces, areaM2 }) => ({
    polygons: pieces.map(piece => piece.map(unproject)),
    areaM2,
  }));
}
