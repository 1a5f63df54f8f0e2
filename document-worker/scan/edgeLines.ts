import type { Point } from '../imaging/homography';
import type { GreyImage } from '../imaging/raster';

/** Coordinates are relative to the image's centre. `angle` is the direction that gets darker. */
export interface EdgePoint extends Point {
  angle: number;
}

/** The points with x·cos(angle) + y·sin(angle) = distance. Its normal points away from the centre. */
export interface Line {
  angle: number;
  distance: number;
}

const MIN_EDGE_CONTRAST = 0.045;
const PAPER_PROBE_DISTANCES_PX = [5, 8, 11, 14, 17];
const MAX_PAPER_VARIATION = 0.1;
const ANGLE_BIN_COUNT = 360;
const MAX_ANGLE_ERROR_BINS = 12;
const MAX_DISTANCE_ERROR_PX = 2;
const MIN_LINE_POINT_COUNT = 40;

/** The steps from an even, bright area, as paper is, down to something darker further out. */
export function findEdgePoints({ width, height, luminance }: GreyImage): EdgePoint[] {
  const read = (x: number, y: number) => luminance[Math.round(y) * width + Math.round(x)] ?? 0;
  const getDarkening = (x: number, y: number) => ({
    x:
      (read(x - 1, y - 1) + 2 * read(x - 1, y) + read(x - 1, y + 1)) / 4 -
      (read(x + 1, y - 1) + 2 * read(x + 1, y) + read(x + 1, y + 1)) / 4,
    y:
      (read(x - 1, y - 1) + 2 * read(x, y - 1) + read(x + 1, y - 1)) / 4 -
      (read(x - 1, y + 1) + 2 * read(x, y + 1) + read(x + 1, y + 1)) / 4,
  });
  const getStrength = (x: number, y: number) => {
    const darkening = getDarkening(x, y);
    return Math.sqrt(darkening.x ** 2 + darkening.y ** 2);
  };

  const points: EdgePoint[] = [];
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2; x < width - 2; x++) {
      const strength = getStrength(x, y);
      if (strength < Math.max(4, read(x, y) * MIN_EDGE_CONTRAST)) continue;
      const darkening = getDarkening(x, y);
      const normal = { x: darkening.x / strength, y: darkening.y / strength };
      const point = { x: x + 0.5 - width / 2, y: y + 0.5 - height / 2 };
      if (point.x * normal.x + point.y * normal.y <= 0) continue;
      const isLocalMaximum =
        strength > getStrength(x + normal.x, y + normal.y) &&
        strength >= getStrength(x - normal.x, y - normal.y);
      if (!isLocalMaximum) continue;

      const inner = PAPER_PROBE_DISTANCES_PX.map(step =>
        read(x - step * normal.x, y - step * normal.y),
      );
      if (Math.min(...inner) < Math.max(...inner) * (1 - MAX_PAPER_VARIATION)) continue;
      points.push({ ...point, angle: Math.atan2(normal.y, normal.x) });
    }
  }
  return points;
}

export function isOnLine(point: EdgePoint, { angle, distance }: Line): boolean {
  const offset = point.x * Math.cos(angle) + point.y * Math.sin(angle) - distance;
  return Math.abs(offset) <= MAX_DISTANCE_ERROR_PX && Math.cos(point.angle - angle) > 0.9;
}

/** The Hough transform's peak. Each point votes only for angles near its own. */
function findStrongestLine(points: EdgePoint[], maxDistance: number): Line {
  const distanceBinCount = Math.ceil(maxDistance) + 1;
  const votes = new Uint16Array(ANGLE_BIN_COUNT * distanceBinCount);
  const radiansPerBin = (2 * Math.PI) / ANGLE_BIN_COUNT;
  let strongest = { voteCount: 0, angle: 0, distance: 0 };
  for (const point of points) {
    for (let step = -MAX_ANGLE_ERROR_BINS; step <= MAX_ANGLE_ERROR_BINS; step++) {
      const angleBin =
        (Math.round(point.angle / radiansPerBin) + step + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
      const angle = angleBin * radiansPerBin;
      const distance = Math.round(point.x * Math.cos(angle) + point.y * Math.sin(angle));
      if (distance < 0) continue;
      const bin = angleBin * distanceBinCount + distance;
      const voteCount = (votes[bin] ?? 0) + 1;
      votes[bin] = voteCount;
      if (voteCount > strongest.voteCount) strongest = { voteCount, angle, distance };
    }
  }
  return strongest;
}

/** The total least squares line through the points that lie on `line`. */
function refineLine(line: Line, points: EdgePoint[]): Line {
  const inliers = points.filter(point => isOnLine(point, line));
  const getMean = (getValue: (point: Point) => number) =>
    inliers.reduce((sum, point) => sum + getValue(point), 0) / inliers.length;
  const centre = { x: getMean(({ x }) => x), y: getMean(({ y }) => y) };
  const covariance = getMean(({ x, y }) => (x - centre.x) * (y - centre.y));
  const varianceDifference = getMean(({ x, y }) => (x - centre.x) ** 2 - (y - centre.y) ** 2);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2 + Math.PI / 2;
  const distance = centre.x * Math.cos(angle) + centre.y * Math.sin(angle);
  return distance >= 0 ? { angle, distance } : { angle: angle + Math.PI, distance: -distance };
}

/** Up to `maxLineCount` lines, the best supported first. */
export function findLines(points: EdgePoint[], maxDistance: number, maxLineCount: number): Line[] {
  const lines: Line[] = [];
  let remaining = points;
  while (lines.length < maxLineCount) {
    const line = refineLine(
      refineLine(findStrongestLine(remaining, maxDistance), remaining),
      remaining,
    );
    const outliers = remaining.filter(point => !isOnLine(point, line));
    if (remaining.length - outliers.length < MIN_LINE_POINT_COUNT) break;
    lines.push(line);
    remaining = outliers;
  }
  return lines;
}
