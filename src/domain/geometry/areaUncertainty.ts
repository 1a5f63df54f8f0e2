import { getDistance } from './planar';
import type { PlanarPoint } from './types';

/** The radius that holds 68% of a circular normal distribution, in standard deviations. */
const ACCURACY_RADIUS_IN_SIGMAS = 1.51;

/**
 * One standard deviation of the area, for independent corner errors. Moving a corner changes the
 * area by half the distance between its neighbours for each metre moved across that line.
 */
export function estimateAreaUncertainty(
  ring: readonly PlanarPoint[],
  accuraciesM: readonly number[],
): number {
  const variance = ring.reduce((sum, point, index) => {
    const previous = ring.at(index - 1) ?? point;
    const next = ring[(index + 1) % ring.length] ?? point;
    const sigmaM = (accuraciesM[index] ?? 0) / ACCURACY_RADIUS_IN_SIGMAS;
    return sum + ((sigmaM * getDistance(previous, next)) / 2) ** 2;
  }, 0);
  return Math.sqrt(variance);
}
