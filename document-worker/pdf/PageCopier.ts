import {
  mergeIntoTypedArray,
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { AppError } from '@/domain/AppError';
import type { Size } from '@contracts/documentWorker/files';

import { flattenAnnotations, getAnnotations, hasSubtype } from './flattenAnnotations';
import { getPageView } from './geometry';
import { readContents } from './pruneResources';

const toNames = (keys: string[]) => keys.map(key => PDFName.of(key));

// Other entries, such as thumbnails and article threads, can lead to pages that were left out.
const PAGE_KEYS = toNames([
  'MediaBox',
  'CropBox',
  'Rotate',
  'UserUnit',
  'Group',
  'Resources',
  'Contents',
]);
const ANNOTATION_LINK_KEYS = toNames(['P', 'Parent', 'Popup', 'IRT', 'Dest', 'AA', 'StructParent']);
const NEWLINE = Uint8Array.of(0x0a);

/** A page as a form XObject: upright, cropped, with its origin at the bottom left corner. */
export interface PageForm {
  ref: PDFRef;
  size: Size;
}

export function getPage(pdf: PDFDocument, pageIndex: number): PDFPage {
  const page = pdf.getPages()[pageIndex];
  if (!page) {
    const pageCount = pdf.getPageCount();
    throw new AppError('pageOutOfRange', `Page ${pageIndex + 1} is outside 1-${pageCount}.`, {
      pageCount,
    });
  }
  return page;
}

function detachAnnotation(annotation: PDFDict): PDFDict {
  const detached = annotation.clone();
  ANNOTATION_LINK_KEYS.forEach(key => detached.delete(key));
  const action = detached.lookup(PDFName.of('A'));
  const isWebLink =
    action instanceof PDFDict && action.has(PDFName.of('URI')) && !action.has(PDFName.of('Next'));
  if (!isWebLink) detached.delete(PDFName.of('A'));
  return detached;
}

function listLayerRefs(dictionary: unknown, key: string) {
  const layers = dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined;
  return layers instanceof PDFArray ? layers.asArray() : [];
}

function getLayers({ catalog }: PDFDocument) {
  const properties = catalog.lookup(PDFName.of('OCProperties'));
  const defaults = properties instanceof PDFDict ? properties.lookup(PDFName.of('D')) : undefined;
  return { all: listLayerRefs(properties, 'OCGs'), hidden: listLayerRefs(defaults, 'OFF') };
}

/** Copies pages from one document to another. Fonts and images that they share are copied once. */
export class PageCopier {
  private readonly copier: PDFObjectCopier;

  constructor(
    private readonly source: PDFDocument,
    private readonly target: PDFDocument,
  ) {
    this.copier = PDFObjectCopier.for(source.context, target.context);
    this.copyLayers();
  }

  appendPage(pageIndex: number): PDFPage {
    const { context } = this.target;
    const sourcePage = getPage(this.source, pageIndex);
    const node = PDFPageLeaf.fromMapWithContext(new Map([[PDFName.Type, PDFName.Page]]), context);
    for (const key of PAGE_KEYS) {
      const value = sourcePage.node.getInheritableAttribute(key);
      if (value) node.set(key, this.copier.copy(value));
    }
    const annotationRefs = getAnnotations(sourcePage)
      .filter(annotation => !hasSubtype(annotation, 'Popup'))
      .map(annotation => context.register(this.copier.copy(detachAnnotation(annotation))));
    if (annotationRefs.length > 0) node.set(PDFName.Annots, context.obj(annotationRefs));
    return this.target.addPage(PDFPage.of(node, context.register(node), this.target));
  }

  embedPage(pageIndex: number): PageForm {
    const page = getPage(this.source, pageIndex);
    flattenAnnotations(page, () => true);
    const { cropBox, size, pageToView } = getPageView(page);
    const contents = readContents(page.node.Contents()).flatMap(bytes => [bytes, NEWLINE]);
    const resources = page.node.Resources();
    const form = this.target.context.flateStream(mergeIntoTypedArray(...contents), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [cropBox.x, cropBox.y, cropBox.x + cropBox.width, cropBox.y + cropBox.height],
      Matrix: pageToView,
      Resources: resources ? this.copier.copy(resources) : {},
    });
    return { ref: this.target.context.register(form), size };
  }

  /** Without the catalogue's list of layers, a reader shows the hidden ones too. */
  private copyLayers(): void {
    const added = getLayers(this.source);
    if (added.all.length === 0) return;
    const existing = getLayers(this.target);
    const properties = this.target.context.obj({
      OCGs: [...existing.all, ...added.all.map(this.copier.copy)],
      D: { OFF: [...existing.hidden, ...added.hidden.map(this.copier.copy)] },
    });
    this.target.catalog.set(PDFName.of('OCProperties'), properties);
  }
}
