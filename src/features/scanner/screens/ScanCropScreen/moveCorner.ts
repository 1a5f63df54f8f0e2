import type { Point, Quad } from '@contracts/documentWorker/scanOperations';

/** Twice the area of the triangle at a corner, in photo areas. Less is a sliver or a fold. */
const MIN_CORNER_AREA = 0.005;

function isConvex(corners: Quad): boolean {
  return corners.every((corner, index) => {
    const next = corners[(index + 1) % 4] as Point;
    const previous = corners[(index + 3) % 4] as Point;
    const cross =
      (next.x - corner.x) * (previous.y - corner.y) - (next.y - corner.y) * (previous.x - corner.x);
    return cross >= MIN_CORNER_AREA;
  });
}

/** Keeps the corner inside the photo, and leaves it where it was if the outline would fold. */
export function moveCorner(corners: Quad, cornerIndex: number, position: Point): Quad {
  const clamp = (fraction: number): number => Math.min(1, Math.max(0, fraction));
  const moved = corners.map((corner, index) =>
    index === cornerIndex ? { x: clamp(position.x), y: clamp(position.y) } : corner,
  ) as Quad;
  return isConvex(moved) ? moved : corners;
}
