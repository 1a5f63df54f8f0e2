import type { Size } from '@contracts/documentWorker/files';
import type { PageBox } from '@contracts/documentWorker/pdfToolOperations';

// Boxes, points and distances are fractions of the page. Every result lies inside the page.

export interface PagePoint {
  x: number;
  y: number;
}

const MIN_BOX_SIDE = 0.008;
const MIN_MARK_WIDTH = 0.03;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function moveBox(box: PageBox, distance: PagePoint): PageBox {
  return {
    ...box,
    x: clamp(box.x + distance.x, 0, 1 - box.width),
    y: clamp(box.y + distance.y, 0, 1 - box.height),
  };
}

/** Shrinks a `size` that exceeds the page, keeping its proportions. */
export function centerBox(size: Size, center: PagePoint): PageBox {
  const scale = Math.min(1, 1 / size.width, 1 / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  return moveBox(
    { x: 0, y: 0, width, height },
    { x: center.x - width / 2, y: center.y - height / 2 },
  );
}

/** Moves the bottom right corner. */
export function resizeBox(box: PageBox, distance: PagePoint): PageBox {
  return {
    ...box,
    width: clamp(box.width + distance.x, MIN_BOX_SIDE, 1 - box.x),
    height: clamp(box.height + distance.y, MIN_BOX_SIDE, 1 - box.y),
  };
}

/** Moves the bottom right corner along the box's diagonal, so that its proportions stay. */
export function scaleBox(box: PageBox, distance: PagePoint): PageBox {
  const growth =
    (distance.x * box.width + distance.y * box.height) / (box.width ** 2 + box.height ** 2);
  const maxScale = Math.min((1 - box.x) / box.width, (1 - box.y) / box.height);
  const scale = clamp(1 + growth, MIN_MARK_WIDTH / box.width, maxScale);
  return { ...box, width: box.width * scale, height: box.height * scale };
}

/** The box with the same centre, relative width and printed proportions on another page. */
export function transferBox(box: PageBox, sourcePage: Size, targetPage: Size): PageBox {
  const height =
    (box.height * (sourcePage.height / sourcePage.width)) / (targetPage.height / targetPage.width);
  return centerBox(
    { width: box.width, height },
    { x: box.x + box.width / 2, y: box.y + box.height / 2 },
  );
}
