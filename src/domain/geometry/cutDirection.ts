import {
  getBearing,
  getDistance,
  getSignedArea,
  listSides,
  normalizeBearing,
  type Side,
} from './planar';
import type { PlanarPoint } from './types';

export type CutDirection =
  | { kind: 'perpendicular' | 'parallel'; sideIndex: number }
  | { kind: 'bearing'; bearingDeg: number };

/** An edit of the outline can remove the chosen side. The first side is then used. */
export function resolveCutDirection(direction: CutDirection, sideCount: number): CutDirection {
  const isSideMissing = direction.kind !== 'bearing' && direction.sideIndex >= sideCount;
  return isSideMissing ? { ...direction, sideIndex: 0 } : direction;
}

/**
 * The `cutBearingDeg` for `partitionRing`. With perpendicular cuts the first part is at the side's
 * first corner; with parallel cuts it lies along the side.
 */
export function getCutBearing(ring: readonly PlanarPoint[], direction: CutDirection): number {
  if (direction.kind === 'bearing') return direction.bearingDeg;
  const side = listSides(ring)[direction.sideIndex];
  if (!side) throw new RangeError(`sideIndex ${direction.sideIndex} is not a side of the ring.`);
  const sideBearingDeg = getBearing(side.start, side.end);
  if (direction.kind === 'perpendicular') return normalizeBearing(sideBearingDeg - 90);
  const isInteriorOnRight = getSignedArea(ring) < 0;
  return normalizeBearing(sideBearingDeg + (isInteriorOnRight ? 0 : 180));
}

export interface TapeOffset {
  cornerIndex: number;
  distanceM: number;
}

/** The distances from `point` on `side` to the two corners of that side, the nearer first. */
export function getTapeOffsets(
  point: PlanarPoint,
  side: Side,
  cornerCount: number,
): [nearest: TapeOffset, farthest: TapeOffset] {
  const fromStart = { cornerIndex: side.index, distanceM: getDistance(side.start, point) };
  const fromEnd = {
    cornerIndex: (side.index + 1) % cornerCount,
    distanceM: getDistance(side.end, point),
  };
  return fromStart.distanceM <= fromEnd.distanceM ? [fromStart, fromEnd] : [fromEnd, fromStart];
}
