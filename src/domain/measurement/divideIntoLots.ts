import type Fraction from 'fraction.js';

import { apportionTotal, normalizeShares, parseShare } from '../ansh';
import {
  getCutBearing,
  getTapeOffsets,
  resolveCutDirection,
  type TapeOffset,
} from '../geometry/cutDirection';
import { createLocalProjection } from '../geometry/localProjection';
import { partitionRing, type PartitionVertex } from '../geometry/partitionRing';
import { listSides } from '../geometry/planar';
import type { LatLng } from '../geometry/types';
import type { PartitionPlan, Plot, PlotMetrics } from './plot';

export const MIN_HOLDER_COUNT = 2;
export const MAX_HOLDER_COUNT = 50;

export interface LotCorner extends PartitionVertex {
  /** The plot's corners are numbered from 1; new corners are lettered from A. */
  label: string;
  /** Null for a plot measured by tape. */
  position: LatLng | null;
}

export interface NewCorner extends LotCorner {
  tapeOffsets: [nearest: TapeOffset, farthest: TapeOffset];
}

export interface Lot {
  holderName: string;
  shareText: string;
  /** Whole square metres, apportioned so that the lots add up to the plot. */
  areaM2: number;
  recordedAreaM2: number | null;
  /** The length along the chosen side; null for cuts at a free bearing. */
  frontageM: number | null;
  pieces: LotCorner[][];
}

export interface Division {
  lots: Lot[];
  newCorners: NewCorner[];
  cutBearingDeg: number;
  /** The side that the cuts refer to; null for cuts at a free bearing. */
  sideIndex: number | null;
}

/** A to Z, then AA, AB and so on. */
function getLetterLabel(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getLetterLabel(Math.floor(index / 26) - 1) + letter;
}

/** The normalised shares, or null unless every share is valid and they sum to 1 ± 0.001. */
export function getPlanShares({ holders }: PartitionPlan): Fraction[] | null {
  const shares = holders.flatMap(holder => parseShare(holder.share) ?? []);
  const isComplete = shares.length === holders.length && shares.length >= MIN_HOLDER_COUNT;
  return isComplete ? normalizeShares(shares) : null;
}

/** Applies `plot.partition`. Null when there is none, or the shares or the outline are invalid. */
export function divideIntoLots(plot: Plot, metrics: PlotMetrics): Division | null {
  const { partition, recordedAreaM2 } = plot;
  const shares = partition && getPlanShares(partition);
  if (!partition || !shares || metrics.areaM2 === 0) return null;

  const sides = listSides(metrics.planarPoints);
  const { holders } = partition;
  const direction = resolveCutDirection(partition.direction, sides.length);
  const sideIndex = direction.kind === 'bearing' ? null : direction.sideIndex;
  const cutBearingDeg = getCutBearing(metrics.planarPoints, direction);
  const shareValues = shares.map(share => share.valueOf());
  const { parts, newCorners } = partitionRing(metrics.planarPoints, shareValues, cutBearingDeg);

  const origin = plot.mode === 'tape' ? undefined : plot.points[0];
  const projection = origin && createLocalProjection(origin);
  function toLotCorner(vertex: PartitionVertex): LotCorner {
    const label = vertex.isNew
      ? getLetterLabel(newCorners.indexOf(vertex))
      : String(vertex.sideIndex + 1);
    const { x, y, isNew } = vertex;
    const position = projection?.unproject(vertex) ?? null;
    return { x, y, isNew, sideIndex: vertex.sideIndex, label, position };
  }

  const areasM2 = apportionTotal(Math.round(metrics.areaM2), shares);
  const recordedAreasM2 = recordedAreaM2 ? apportionTotal(Math.round(recordedAreaM2), shares) : [];
  return {
    cutBearingDeg,
    sideIndex,
    lots: parts.map((part, index) => ({
      holderName: holders[index]?.name.trim() ?? '',
      shareText: holders[index]?.share.trim() ?? '',
      areaM2: areasM2[index] ?? part.areaM2,
      recordedAreaM2: recordedAreasM2[index] ?? null,
      frontageM: sideIndex === null ? null : (part.frontagesM.get(sideIndex) ?? 0),
      pieces: part.pieces.map(piece => piece.map(toLotCorner)),
    })),
    newCorners: newCorners.flatMap(vertex => {
      const side = sides[vertex.sideIndex];
      if (!side) return [];
      return { ...toLotCorner(vertex), tapeOffsets: getTapeOffsets(vertex, side, sides.length) };
    }),
  };
}
