import { listSides, type Side } from './planar';
import type { PlanarPoint } from './types';

/** The indexes of two sides that cross or touch, the lower first. */
export type Crossing = [firstSideIndex: number, secondSideIndex: number];

interface SideExtent extends Side {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function getExtent({ index, start, end }: Side): SideExtent {
  return {
    index,
    start,
    end,
    minX: Math.min(start.x, end.x),
    maxX: Math.max(start.x, end.x),
    minY: Math.min(start.y, end.y),
    maxY: Math.max(start.y, end.y),
  };
}

function getOrientation({ start, end }: Side, point: PlanarPoint): number {
  return Math.sign(
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x),
  );
}

function reachesLineOf(side: Side, other: Side): boolean {
  return getOrientation(other, side.start) * getOrientation(other, side.end) <= 0;
}

/**
 * Finds two sides of the closed `ring` that meet although they are not neighbours. It sweeps from
 * west to east and compares only sides whose extents overlap.
 */
export function findCrossing(ring: readonly PlanarPoint[]): Crossing | null {
  const sides = listSides(ring)
    .filter(({ start, end }) => start.x !== end.x || start.y !== end.y)
    .map((side, order) => ({ order, extent: getExtent(side) }))
    .sort((first, second) => first.extent.minX - second.extent.minX);

  for (const [sweepIndex, { order, extent }] of sides.entries()) {
    for (let otherIndex = sweepIndex + 1; otherIndex < sides.length; otherIndex++) {
      const other = sides[otherIndex];
      if (!other || other.extent.minX > extent.maxX) break;
      if (other.extent.minY > extent.maxY || other.extent.maxY < extent.minY) continue;
      const orderGap = Math.abs(other.order - order);
      const areNeighbours = orderGap === 1 || orderGap === sides.length - 1;
      if (areNeighbours) continue;
      if (reachesLineOf(extent, other.extent) && reachesLineOf(other.extent, extent)) {
        const indexes = [extent.index, other.extent.index];
        return [Math.min(...indexes), Math.max(...indexes)];
      }
    }
  }
  return null;
}
