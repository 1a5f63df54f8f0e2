export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

/** The largest size with the proportions of `size` that fits in `bounds`. It may be larger. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return scaleSize(size, scale);
}

/** Rounds to whole pixels, of which there is at least one on each side. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function limitLongEdge(size: Size, maxEdge: number): Size {
  return scaleSize(size, Math.min(1, maxEdge / Math.max(size.width, size.height)));
}

export function getRotatedSize(size: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? size : { width: size.height, height: size.width };
}

/** Converts a point given in fractions of an image's width and height to pixels. */
export function toPixels(point: Point, size: Size): Point {
  return { x: point.x * size.width, y: point.y * size.height };
}

export function getBoundingRect(first: Point, second: Point): Rect {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
