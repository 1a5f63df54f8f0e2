import { listSides, type OutlineShape, type Side } from '@/domain/geometry/planar';
import type { LatLng } from '@/domain/geometry/types';
import { containsPosition, getScreenDistance } from '@/domain/maps/mercator';
import type { GeoBounds } from '@/domain/maps/types';
import { getMidpoint } from '@/domain/measurement/editPlot';

// Each marker and label is a native view, so only those that are visible and legible are mounted.
const MAX_MARKER_COUNT = 40;
const MAX_LABEL_COUNT = 20;
/** In screen points. */
const MIN_MARKER_SPACING = 26;
/** Leaves a dense outline visible between its markers. */
const DENSE_MARKER_SPACING = 80;
const MIN_LABEL_SPACING = 48;
const MIN_LABELLED_SIDE_LENGTH = 72;
const SNAP_RADIUS = 16;

export interface Viewport {
  zoom: number;
  bounds: GeoBounds;
}

function getGap({ zoom }: Pick<Viewport, 'zoom'>, first: LatLng, second: LatLng): number {
  return getScreenDistance({ center: first, zoom }, second);
}

/** Keeps candidates, in order of priority, that are in view and `minSpacing` apart. */
function thinOut<Candidate extends { position: LatLng }>(
  candidates: Candidate[],
  viewport: Viewport,
  minSpacing: number,
  maxCount: number,
): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of candidates) {
    if (!containsPosition(viewport.bounds, candidate.position)) continue;
    const isCrowded = kept.some(
      other => getGap(viewport, other.position, candidate.position) < minSpacing,
    );
    if (!isCrowded) kept.unshift(candidate);
    // Doubling the spacing spreads the markers along the outline instead of cutting them off.
    if (kept.length > maxCount) return thinOut(candidates, viewport, 2 * minSpacing, maxCount);
  }
  return kept;
}

/** The indexes of the corners that get a marker. Zooming in reveals the rest. */
export function selectMarkedCorners(
  points: LatLng[],
  viewport: Viewport,
  selectedIndex: number | null,
): number[] {
  const corners = points.map((position, index) => ({ position, index }));
  const priorityCorners = [selectedIndex ?? -1, points.length - 1].flatMap(
    index => corners[index] ?? [],
  );
  const visibleCount = points.filter(point => containsPosition(viewport.bounds, point)).length;
  const spacing = visibleCount > MAX_MARKER_COUNT ? DENSE_MARKER_SPACING : MIN_MARKER_SPACING;
  return thinOut([...priorityCorners, ...corners], viewport, spacing, MAX_MARKER_COUNT)
    .map(corner => corner.index)
    .sort((first, second) => first - second);
}

/** The sides that are long enough on the screen to carry their length. */
export function selectLabelledSides(
  points: LatLng[],
  shape: OutlineShape,
  viewport: Viewport,
): (Side<LatLng> & { position: LatLng })[] {
  const sides = listSides(points, shape)
    .filter(({ start, end }) => getGap(viewport, start, end) >= MIN_LABELLED_SIDE_LENGTH)
    .map(side => ({ ...side, position: getMidpoint(side.start, side.end) }));
  return thinOut(sides, viewport, MIN_LABEL_SPACING, MAX_LABEL_COUNT);
}

/** The candidate nearest to `position`, if it is within a fingertip of it. */
export function findSnapTarget<Target extends LatLng>(
  position: LatLng,
  candidates: Target[],
  zoom: number,
): Target | undefined {
  const nearbyCandidates = candidates
    .map(candidate => ({ candidate, gap: getGap({ zoom }, position, candidate) }))
    .filter(({ gap }) => gap <= SNAP_RADIUS)
    .sort((first, second) => first.gap - second.gap);
  return nearbyCandidates[0]?.candidate;
}
