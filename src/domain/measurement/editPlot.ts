import { MAX_CORNER_COUNT } from '@contracts/limits';

import { AppError } from '../AppError';
import { getGuidance } from '../geometry/guidance';
import type { LatLng } from '../geometry/types';
import type { Corner, MapPlot } from './plot';

/** A corner farther than this from its neighbour is a mistyped coordinate or a stray tap. */
const MAX_CORNER_DISTANCE_KM = 50;
/** A corner this close to its neighbour is a double tap. */
const MIN_CORNER_SPACING_M = 0.05;

export function createPlacedCorner({ lat, lng }: LatLng): Corner {
  return { lat, lng, acc: null };
}

/** Keeps the partition on the same side when a corner is inserted or deleted at `cornerIndex`. */
function shiftPartitionSide(plot: MapPlot, cornerIndex: number, shift: 1 | -1): MapPlot {
  const { partition } = plot;
  if (!partition || partition.direction.kind === 'bearing') return plot;
  const { kind, sideIndex } = partition.direction;
  if (sideIndex < cornerIndex) return plot;
  const direction = { kind, sideIndex: Math.max(0, sideIndex + shift) };
  return { ...plot, partition: { ...partition, direction } };
}

function validateCorner(otherCorners: Corner[], index: number, corner: Corner): void {
  const neighbours = [otherCorners.at(index - 1), otherCorners[index % otherCorners.length]];
  const distancesM = neighbours.flatMap(neighbour =>
    neighbour ? getGuidance(neighbour, corner).distanceM : [],
  );
  if (distancesM.some(distanceM => distanceM < MIN_CORNER_SPACING_M)) {
    throw new AppError('cornerDuplicate', `corner ${index} coincides with its neighbour.`);
  }
  if (!distancesM.every(distanceM => distanceM <= MAX_CORNER_DISTANCE_KM * 1_000)) {
    const details = { limitKm: MAX_CORNER_DISTANCE_KM };
    throw new AppError('cornerTooFar', `corner ${index} is ${distancesM.join()} m away.`, details);
  }
}

export function insertCorner(plot: MapPlot, index: number, corner: Corner): MapPlot {
  if (plot.points.length >= MAX_CORNER_COUNT) {
    const details = { limit: MAX_CORNER_COUNT };
    throw new AppError('cornerLimit', `points already has ${MAX_CORNER_COUNT} corners.`, details);
  }
  validateCorner(plot.points, index, corner);
  const points = [...plot.points.slice(0, index), corner, ...plot.points.slice(index)];
  return shiftPartitionSide({ ...plot, points }, index, 1);
}

export function deleteCorner(plot: MapPlot, index: number): MapPlot {
  const points = plot.points.filter((_, cornerIndex) => cornerIndex !== index);
  return shiftPartitionSide({ ...plot, points }, index, -1);
}

export function moveCorner(plot: MapPlot, index: number, corner: Corner): MapPlot {
  validateCorner(deleteCorner(plot, index).points, index, corner);
  const points = plot.points.map((point, cornerIndex) => (cornerIndex === index ? corner : point));
  return { ...plot, points };
}

export function getMidpoint(start: LatLng, end: LatLng): LatLng {
  return { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
}
