import {
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFNumber,
  type PDFPage,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { drawXObject } from './drawXObject';
import {
  mapRectangle,
  type Matrix,
  readNumbers,
  readRectangle,
  transformRectangle,
} from './geometry';

/** The Hidden and NoView annotation flags. */
const INVISIBLE_FLAGS = 0b100010;

export function getAnnotations({ node }: PDFPage): PDFDict[] {
  const entries = node.Annots()?.asArray() ?? [];
  return entries.map(entry => node.context.lookup(entry)).filter(entry => entry instanceof PDFDict);
}

export function hasSubtype(dictionary: PDFDict, subtype: string): boolean {
  return dictionary.lookup(PDFName.of('Subtype')) === PDFName.of(subtype);
}

/** A check box or radio button has one appearance per state. */
function getAppearanceRef(annotation: PDFDict): PDFRef | undefined {
  const appearances = annotation.lookup(PDFName.of('AP'));
  if (!(appearances instanceof PDFDict)) return undefined;
  const normal = appearances.lookup(PDFName.of('N'));
  const state = annotation.lookup(PDFName.of('AS'));
  const appearance =
    normal instanceof PDFDict && state instanceof PDFName
      ? normal.get(state)
      : appearances.get(PDFName.of('N'));
  return appearance instanceof PDFRef ? appearance : undefined;
}

/** Follows ISO 32000-1, 12.5.5: the transformed appearance box is mapped onto the rectangle. */
function drawAppearance(page: PDFPage, annotation: PDFDict): void {
  const flags = annotation.lookup(PDFName.of('F'));
  if (flags instanceof PDFNumber && flags.asNumber() & INVISIBLE_FLAGS) return;
  const appearanceRef = getAppearanceRef(annotation);
  const appearance = annotation.context.lookup(appearanceRef);
  if (!appearanceRef || !(appearance instanceof PDFStream)) return;
  const rectangle = readRectangle(annotation.lookup(PDFName.of('Rect')));
  const box = readRectangle(appearance.dict.lookup(PDFName.of('BBox')));
  if (!rectangle || !box) return;

  const matrix = readNumbers(appearance.dict.lookup(PDFName.of('Matrix')));
  const bounds = matrix.length === 6 ? transformRectangle(box, matrix as Matrix) : box;
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  drawXObject(page, appearanceRef, mapRectangle(bounds, rectangle));
}

/** Draws the selected annotations into the page's content, and removes them. */
export function flattenAnnotations(
  page: PDFPage,
  isSelected: (annotation: PDFDict) => boolean,
): void {
  const selected = getAnnotations(page).filter(isSelected);
  if (selected.length === 0) return;
  const { node } = page;
  const remainingEntries = (node.Annots()?.asArray() ?? []).filter(
    entry => !selected.includes(node.context.lookup(entry) as PDFDict),
  );
  selected.forEach(annotation => drawAppearance(page, annotation));
  node.set(PDFName.Annots, node.context.obj(remainingEntries));
}

/** Fields of one name share a value, so two filled copies of a form cannot stay interactive. */
export function flattenForm(pdf: PDFDocument): void {
  for (const page of pdf.getPages()) {
    flattenAnnotations(page, annotation => hasSubtype(annotation, 'Widget'));
  }
  // Perms refers to a digital signature, which no edited copy can keep.
  ['AcroForm', 'Perms'].forEach(key => pdf.catalog.delete(PDFName.of(key)));
}
