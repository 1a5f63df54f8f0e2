import {
  PDFArray,
  type PDFContext,
  PDFDict,
  type PDFDocument,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import type { PdfOutput } from '@contracts/documentWorker/files';

import type { JobContext } from '../runtime/JobContext';

export function findReachableRefs(context: PDFContext): Set<PDFRef> {
  const reachable = new Set<PDFRef>();
  const pending: (PDFObject | undefined)[] = [context.trailerInfo.Root, context.trailerInfo.Info];
  while (pending.length > 0) {
    const object = pending.pop();
    if (object instanceof PDFRef && !reachable.has(object)) {
      reachable.add(object);
      pending.push(context.lookup(object));
    } else if (object instanceof PDFStream) {
      pending.push(object.dict);
    } else if (object instanceof PDFDict) {
      object.values().forEach(value => pending.push(value));
    } else if (object instanceof PDFArray) {
      object.asArray().forEach(value => pending.push(value));
    }
  }
  return reachable;
}

/**
 * Writes only the objects that the document still uses. pdf-lib would also write the others, such
 * as replaced images and earlier revisions. `pdf` keeps them, so it can be saved again.
 */
export async function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  await pdf.flush();
  const { context } = pdf;
  const reachable = findReachableRefs(context);
  const unused = context.enumerateIndirectObjects().filter(([ref]) => !reachable.has(ref));
  unused.forEach(([ref]) => context.delete(ref));
  const bytes = await pdf.save({
    objectsPerTick: Infinity,
    rewrite: true,
    updateFieldAppearances: false,
  });
  unused.forEach(([ref, object]) => context.assign(ref, object));
  return bytes;
}

export async function writePdf(
  context: JobContext,
  pdf: PDFDocument,
  fileName = 'document.pdf',
): Promise<PdfOutput> {
  const file = await context.writeOutput(fileName, await savePdf(pdf));
  return { ...file, pageCount: pdf.getPageCount() };
}
