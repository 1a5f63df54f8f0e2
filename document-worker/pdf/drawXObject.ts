import {
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  type PDFPage,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import type { Matrix } from './geometry';

/** Pages may share these containers, and what is drawn on one must not reach the others. */
function detachSharedObjects({ node }: PDFPage): void {
  const resources = node.Resources()?.clone();
  const xObjects = resources?.lookup(PDFName.XObject);
  if (xObjects instanceof PDFDict) resources?.set(PDFName.XObject, xObjects.clone());
  if (resources) node.set(PDFName.Resources, resources);
  const contents = node.Contents();
  if (contents instanceof PDFArray) node.set(PDFName.Contents, contents.clone());
}

/** Draws over the page's content. `matrices` apply to the object from the last to the first. */
export function drawXObject(page: PDFPage, xObjectRef: PDFRef, ...matrices: Matrix[]): void {
  detachSharedObjects(page);
  const name = page.node.newXObject('Sihadda', xObjectRef);
  page.pushOperators(
    pushGraphicsState(),
    ...matrices.map(matrix => concatTransformationMatrix(...matrix)),
    drawObject(name),
    popGraphicsState(),
  );
}
