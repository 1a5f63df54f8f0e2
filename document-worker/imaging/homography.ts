import type { Point, Quad } from '@contracts/documentWorker/scanOperations';

export type { Point, Quad };

/** Maps (u, v) of the unit square to ((a·u + b·v + c) / w, (d·u + e·v + f) / w), w = g·u + h·v + 1. */
export type Homography = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

export function mapQuad(quad: Quad, transform: (corner: Point, index: number) => Point): Quad {
  return quad.map(transform) as Quad;
}

/** Reorders the corners so that the warped page comes out turned clockwise by `quarterTurns`. */
export function turnQuad(quad: Quad, quarterTurns: number): Quad {
  return mapQuad(quad, (_, index) => quad[(index + 4 - quarterTurns) % 4] as Point);
}

/** The closed-form projective mapping from the unit square onto `quad`. */
export function computeHomography([first, second, third, fourth]: Quad): Homography {
  const skewX = first.x - second.x + third.x - fourth.x;
  const skewY = first.y - second.y + third.y - fourth.y;
  const right = { x: second.x - third.x, y: second.y - third.y };
  const bottom = { x: fourth.x - third.x, y: fourth.y - third.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const h = (right.x * skewY - skewX * right.y) / determinant;
  return {
    a: second.x * (1 + g) - first.x,
    b: fourth.x * (1 + h) - first.x,
    c: first.x,
    d: second.y * (1 + g) - first.y,
    e: fourth.y * (1 + h) - first.y,
    f: first.y,
    g,
    h,
  };
}

export function createRectangle(left: number, top: number, right: number, bottom: number): Quad {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}
