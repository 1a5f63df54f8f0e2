import { PDFArray, PDFNumber, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import type { Size } from '@contracts/documentWorker/files';

export type Matrix = [number, number, number, number, number, number];

/** In points, with `x` and `y` at the bottom left corner. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** What readers assume for a page with no valid box: US Letter. */
const DEFAULT_PAGE_BOX = { x: 0, y: 0, width: 612, height: 792 };

export function readNumbers(array: PDFObject | undefined): number[] {
  if (!(array instanceof PDFArray)) return [];
  return array.asArray().flatMap((_, index) => {
    const element = array.lookup(index);
    return element instanceof PDFNumber ? [element.asNumber()] : [];
  });
}

export function getBounds(xs: number[], ys: number[]): Rectangle {
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Reads a PDF rectangle, whose corners may come in any order. An empty one is `undefined`. */
export function readRectangle(array: PDFObject | undefined): Rectangle | undefined {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = readNumbers(array);
  return x1 === x2 || y1 === y2 ? undefined : getBounds([x1, x2], [y1, y2]);
}

function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | undefined {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

export function transformRectangle({ x, y, width, height }: Rectangle, matrix: Matrix): Rectangle {
  const [a, b, c, d, e, f] = matrix;
  const corners = [x, x + width].flatMap(cornerX =>
    [y, y + height].map(cornerY => ({ cornerX, cornerY })),
  );
  return getBounds(
    corners.map(({ cornerX, cornerY }) => a * cornerX + c * cornerY + e),
    corners.map(({ cornerX, cornerY }) => b * cornerX + d * cornerY + f),
  );
}

/** The matrix that scales and moves `source` onto `target`. */
export function mapRectangle(source: Rectangle, target: Rectangle): Matrix {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return [scaleX, 0, 0, scaleY, target.x - source.x * scaleX, target.y - source.y * scaleY];
}

/** The largest rectangle with the proportions of `size` that is centred in `area`. */
export function fitRectangle(size: Size, area: Rectangle): Rectangle {
  const scale = Math.min(area.width / size.width, area.height / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  return {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

export interface PageView {
  /** The visible area, in the page's own coordinates. */
  cropBox: Rectangle;
  /** As displayed. */
  size: Size;
  /** From displayed coordinates, whose origin is the bottom left corner, to the page's own. */
  viewToPage: Matrix;
  pageToView: Matrix;
}

function invertRotation([a, b, c, d, e, f]: Matrix): Matrix {
  return [a, c, b, d, -(a * e + b * f), -(c * e + d * f)];
}

/** How a reader displays the page, given its MediaBox, CropBox and Rotate. */
export function getPageView({ node }: PDFPage): PageView {
  const readBox = (name: string) =>
    readRectangle(node.context.lookup(node.getInheritableAttribute(node.context.obj(name))));
  const mediaBox = readBox('MediaBox') ?? DEFAULT_PAGE_BOX;
  const cropBox = intersectRectangles(mediaBox, readBox('CropBox') ?? mediaBox) ?? mediaBox;
  const { x, y, width, height } = cropBox;
  const quarterTurnCount = Math.trunc((node.Rotate()?.asNumber() ?? 0) / 90) & 3;
  const matrices: [Matrix, ...Matrix[]] = [
    [1, 0, 0, 1, x, y],
    [0, 1, -1, 0, x + width, y],
    [-1, 0, 0, -1, x + width, y + height],
    [0, -1, 1, 0, x, y + height],
  ];
  const viewToPage = matrices[quarterTurnCount] ?? matrices[0];
  const size = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  return { cropBox, size, viewToPage, pageToView: invertRotation(viewToPage) };
}
