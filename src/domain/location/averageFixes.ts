import { createLocalProjection } from '../geometry/localProjection';
import { getDistance } from '../geometry/planar';
import type { LatLng } from '../geometry/types';

export interface PositionSample extends LatLng {
  accuracyM: number;
  isMocked: boolean;
}

const OUTLIER_DISTANCE_FACTOR = 3;
/** Scatter within this radius is normal even when most fixes coincide. */
const MIN_OUTLIER_DISTANCE_M = 3;
/** Bounds the weight of a fix whose receiver claims an accuracy of zero. */
const MIN_ACCURACY_M = 0.5;

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middle)] ?? NaN) + (sortedValues[Math.ceil(middle)] ?? NaN)) / 2;
}

/**
 * Drops fixes far from the median position and averages the rest, weighted by accuracy. Errors of
 * consecutive fixes are correlated, so the accuracy is not divided by the sample count: it is the
 * median accuracy, or the scatter where that is larger. `samples` must not be empty.
 */
export function averageFixes(samples: readonly PositionSample[]): PositionSample {
  const { project, unproject } = createLocalProjection({
    lat: getMedian(samples.map(sample => sample.lat)),
    lng: getMedian(samples.map(sample => sample.lng)),
  });
  const offsets = samples.map(sample => {
    const point = project(sample);
    const weight = 1 / Math.max(sample.accuracyM, MIN_ACCURACY_M) ** 2;
    return { ...sample, ...point, weight, distanceM: getDistance({ x: 0, y: 0 }, point) };
  });
  const scatterM = getMedian(offsets.map(offset => offset.distanceM));
  const maxDistanceM = Math.max(OUTLIER_DISTANCE_FACTOR * scatterM, MIN_OUTLIER_DISTANCE_M);
  const inliers = offsets.filter(offset => offset.distanceM <= maxDistanceM);

  const weightSum = inliers.reduce((sum, { weight }) => sum + weight, 0);
  const mean = {
    x: inliers.reduce((sum, { x, weight }) => sum + x * weight, 0) / weightSum,
    y: inliers.reduce((sum, { y, weight }) => sum + y * weight, 0) / weightSum,
  };
  return {
    ...unproject(mean),
    accuracyM: Math.max(getMedian(inliers.map(inlier => inlier.accuracyM)), scatterM),
    isMocked: samples.some(sample => sample.isMocked),
  };
}
