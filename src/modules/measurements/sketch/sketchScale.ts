import { getBounds } from '@/domain/geometry/planar';
import type { PlanarPoint } from '@/domain/geometry/types';

import type { SketchPoint } from './types';

const PDF_POINTS_PER_METRE = 72 / 0.0254;
const ROUND_FACTORS = [1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const SCALE_BAR_FACTORS = [5, 2, 1];

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The largest scale, in sketch units per metre, at which `points` fit inside `frame`. */
export function getFittingScale(points: PlanarPoint[], frame: Frame): number {
  const { min, max } = getBounds(points);
  const scale = Math.min(frame.width / (max.x - min.x), frame.height / (max.y - min.y));
  return Number.isFinite(scale) ? scale : 1;
}

/** The nearest round map scale, such as 1:500, that is no larger than `maxScale`. */
export function getPrintScale(maxScale: number): { scale: number; denominator: number } {
  const minDenominator = PDF_POINTS_PER_METRE / maxScale;
  const magnitude = 10 ** Math.floor(Math.log10(minDenominator));
  const factor = ROUND_FACTORS.find(candidate => candidate * magnitude >= minDenominator) ?? 10;
  const denominator = Math.ceil(factor * magnitude);
  return { scale: PDF_POINTS_PER_METRE / denominator, denominator };
}

/** The longest of 1, 2 or 5 times a power of ten that is at most `maxLength`. */
export function getRoundLength(maxLength: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  return (SCALE_BAR_FACTORS.find(factor => factor * magnitude <= maxLength) ?? 1) * magnitude;
}

/** Centres `points` in `frame`, north up. */
export function createSketchTransform(
  points: PlanarPoint[],
  frame: Frame,
  scale = getFittingScale(points, frame),
): (point: PlanarPoint) => SketchPoint {
  const { min, max } = getBounds(points);
  return ({ x, y }) => ({
    x: frame.left + frame.width / 2 + (x - (min.x + max.x) / 2) * scale,
    y: frame.top + frame.height / 2 - (y - (min.y + max.y) / 2) * scale,
  });
}
