import { createLocalProjection } from './localProjection';
import { getBearing, getDistance, normalizeBearing } from './planar';
import type { LatLng } from './types';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface Guidance {
  distanceM: number;
  bearingDeg: number;
  /** Negative towards the west. */
  eastM: number;
  /** Negative towards the south. */
  northM: number;
}

/** The way from `position` to `target`. */
export function getGuidance(position: LatLng, target: LatLng): Guidance {
  const origin = { x: 0, y: 0 };
  const offset = createLocalProjection(position).project(target);
  return {
    distanceM: getDistance(origin, offset),
    bearingDeg: getBearing(origin, offset),
    eastM: offset.x,
    northM: offset.y,
  };
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / 45)] ?? 'N';
}
