import { AppError } from '../AppError';
import { measurePlanarOutline } from './measurePolygon';
import { getDistance, getSignedArea, interpolatePoint, listSides } from './planar';
import { type SweepVertex, traceStrip } from './traceStrip';
import type { PlanarPoint } from './types';

export const SHARE_SUM_TOLERANCE = 0.001;

/** A corner this close to a cut lies on it, so that rounding leaves no zero-width piece. */
const ON_CUT_TOLERANCE_M = 1e-6;
const BISECTION_STEP_COUNT = 44;

export interface PartitionVertex extends PlanarPoint {
  /** The side of the plot that the vertex lies on. An old corner starts side `sideIndex`. */
  sideIndex: number;
  /** True where a cut ends on a side; false for the plot's own corners. */
  isNew: boolean;
}

export interface RingPart {
  pieces: PartitionVertex[][];
  areaM2: number;
  /** The length of the part's boundary along each side of the plot that it touches. */
  frontagesM: Map<number, number>;
}

export interface RingPartition {
  parts: RingPart[];
  /** In order along the boundary. The pieces of `parts` refer to these same objects. */
  newCorners: PartitionVertex[];
}

type Vertex = PartitionVertex & SweepVertex;

function isShareSumValid(shareSum: number): boolean {
  // The margin keeps 0.999 and 1.001 valid despite binary rounding.
  return Math.abs(shareSum - 1) <= SHARE_SUM_TOLERANCE + 1e-12;
}

/** The area of the ring on the lower side of `offset`, by Green's theorem. */
function getAreaBelow(ring: readonly Vertex[], offset: number): number {
  let area = 0;
  let start = ring.at(-1);
  for (const end of ring) {
    if (start && start.offset !== end.offset && Math.min(start.offset, end.offset) < offset) {
      const from = Math.min(start.offset, offset);
      const to = Math.min(end.offset, offset);
      const midRatio = ((from + to) / 2 - start.offset) / (end.offset - start.offset);
      area += (to - from) * (start.along + (end.along - start.along) * midRatio);
    }
    start = end;
  }
  return Math.abs(area);
}

function findCutOffsets(ring: readonly Vertex[], targetAreasM2: readonly number[]): number[] {
  const offsets = ring.map(vertex => vertex.offset);
  const [minOffset, maxOffset] = [Math.min(...offsets), Math.max(...offsets)];
  return targetAreasM2.map(targetAreaM2 => {
    let [low, high] = [minOffset, maxOffset];
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const middle = (low + high) / 2;
      if (getAreaBelow(ring, middle) < targetAreaM2) low = middle;
      else high = middle;
    }
    return (low + high) / 2;
  });
}

/** Adds a vertex wherever a cut meets a side, so that each edge lies between two adjacent cuts. */
function insertCutVertices(ring: readonly Vertex[], cutOffsets: readonly number[]): Vertex[] {
  const snappedRing = ring.map(vertex => ({
    ...vertex,
    offset:
      cutOffsets.find(offset => Math.abs(offset - vertex.offset) < ON_CUT_TOLERANCE_M) ??
      vertex.offset,
  }));
  return listSides(snappedRing).flatMap(({ start, end }) => {
    const cutVertices = cutOffsets
      .filter(offset => (offset - start.offset) * (offset - end.offset) < 0)
      .map(offset => {
        const ratio = (offset - start.offset) / (end.offset - start.offset);
        const along = start.along + (end.along - start.along) * ratio;
        const { sideIndex } = start;
        return { ...interpolatePoint(start, end, ratio), offset, along, sideIndex, isNew: true };
      });
    return [start, ...(start.offset < end.offset ? cutVertices : cutVertices.reverse())];
  });
}

function createPart(ring: readonly Vertex[], lowOffset: number, highOffset: number): RingPart {
  const { pieces, edges } = traceStrip(ring, lowOffset, highOffset);
  const frontagesM = new Map<number, number>();
  for (const { start, end } of edges) {
    const lengthM = (frontagesM.get(start.sideIndex) ?? 0) + getDistance(start, end);
    frontagesM.set(start.sideIndex, lengthM);
  }
  const areaM2 = pieces.reduce((sum, piece) => sum + Math.abs(getSignedArea(piece)), 0);
  return { pieces, areaM2, frontagesM };
}

/**
 * Divides a simple polygon by straight parallel cuts at `cutBearingDeg` (clockwise from north).
 * Parts follow each other towards the right of that bearing: at 0° the first is the westernmost.
 * `shares` must be positive and sum to 1 ± 0.001; they are normalised.
 */
export function partitionRing(
  points: readonly PlanarPoint[],
  shares: readonly number[],
  cutBearingDeg: number,
): RingPartition {
  const { areaM2, defect } = measurePlanarOutline(points);
  if (defect) throw new AppError('outlineInvalid', `points has the defect "${defect.kind}".`);
  const shareSum = shares.reduce((sum, share) => sum + share, 0);
  if (!isShareSumValid(shareSum) || shares.some(share => share <= 0)) {
    throw new AppError('sharesInvalid', `shares must be positive and sum to 1: ${shares.join()}.`);
  }
  if (!Number.isFinite(cutBearingDeg)) {
    throw new RangeError(`cutBearingDeg must be finite: ${cutBearingDeg}.`);
  }

  const sine = Math.sin((cutBearingDeg * Math.PI) / 180);
  const cosine = Math.cos((cutBearingDeg * Math.PI) / 180);
  const corners = points.map(({ x, y }, sideIndex) => {
    const [offset, along] = [x * cosine - y * sine, x * sine + y * cosine];
    return { x, y, offset, along, sideIndex, isNew: false };
  });

  let cumulativeShare = 0;
  const targetAreasM2 = shares.slice(0, -1).map(share => {
    cumulativeShare += share;
    return (areaM2 * cumulativeShare) / shareSum;
  });
  const cutOffsets = findCutOffsets(corners, targetAreasM2);
  const ring = insertCutVertices(corners, cutOffsets);
  const strips = listSides([-Infinity, ...cutOffsets, Infinity], 'length');
  return {
    parts: strips.map(({ start, end }) => createPart(ring, start, end)),
    newCorners: ring.filter(vertex => vertex.isNew),
  };
}
