import { scaleSize } from '../images/canvas';
import { computeHomography, mapQuad, type Point, type Quad } from '../imaging/homography';
import type { Size } from '../imaging/raster';

// Focal lengths are in photo diagonals. A phone's main camera is about 26 mm equivalent.
const TYPICAL_FOCAL_LENGTH = 0.6;
const MIN_FOCAL_LENGTH = 0.45;
const MAX_FOCAL_LENGTH = 1.3;
/** Unless both pairs of sides converge by this much, the focal length estimate is noise. */
const MIN_CONVERGENCE = 0.06;
const MIN_PERSPECTIVE = 0.005;
const A_SERIES_RATIO = Math.SQRT2;
const A_SERIES_TOLERANCE = 0.04;

/**
 * The height over width of the rectangle that a pinhole camera projects onto `quad` (Zhang and He's
 * method). A ratio close to A4's is taken to be A4's.
 */
export function estimateAspectRatio(quad: Quad, photoSize: Size): number {
  const diagonal = Math.hypot(photoSize.width, photoSize.height);
  const { a, b, d, e, g, h } = computeHomography(
    mapQuad(quad, ({ x, y }) => ({
      x: (x - photoSize.width / 2) / diagonal,
      y: (y - photoSize.height / 2) / diagonal,
    })),
  );
  // The sides are perpendicular in space: a·b + d·e + focalLength²·g·h = 0.
  const estimate = Math.sqrt(-(a * b + d * e) / (g * h));
  const isEstimateUsable =
    Math.min(Math.abs(g), Math.abs(h)) > MIN_CONVERGENCE &&
    estimate > MIN_FOCAL_LENGTH &&
    estimate < MAX_FOCAL_LENGTH;
  const focalLength = isEstimateUsable ? estimate : TYPICAL_FOCAL_LENGTH;
  const ratio = Math.hypot(b, e, h * focalLength) / Math.hypot(a, d, g * focalLength);

  // With no perspective the ratio is exact, as for a picture that was already cropped.
  if (Math.hypot(g, h) < MIN_PERSPECTIVE) return ratio;
  const standardRatio = ratio > 1 ? A_SERIES_RATIO : 1 / A_SERIES_RATIO;
  return Math.abs(ratio / standardRatio - 1) < A_SERIES_TOLERANCE ? standardRatio : ratio;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The page's true proportions, at the resolution of its sharpest side in the photo. */
export function estimatePageSize(quad: Quad, photoSize: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const aspectRatio = estimateAspectRatio(quad, photoSize);
  const width = Math.max(
    getDistance(topLeft, topRight),
    getDistance(bottomLeft, bottomRight),
    getDistance(topLeft, bottomLeft) / aspectRatio,
    getDistance(topRight, bottomRight) / aspectRatio,
  );
  return scaleSize({ width: 1, height: aspectRatio }, width);
}
