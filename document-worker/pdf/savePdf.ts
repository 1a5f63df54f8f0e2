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
import { countBytes, joinSegments } from '../runtime/segments';
import { checkOutputSize } from './checkOutputSize';
import { serializePdf } from './serializePdf';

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

/** Leaves out the objects that `pdf` no longer uses, such as replaced images and earlier revisions. */
export async function savePdfSegments(pdf: PDFDocument): Promise<Uint8Array[]> {
  await pdf.flush();
  const { context } = pdf;
  const reachable = findReachableRefs(context);
  return serializePdf(
    context,
    context.enumerateIndirectObjects().filter(([ref]) => reachable.has(ref)),
  );
}

export async function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return joinSegments(await savePdfSegments(pdf));
}

export async function writePdf(
  context: JobContext,
  pdf: PDFDocument,
  fileName = 'document.pdf',
): Promise<PdfOutput> {
  const segments = await savePdfSegments(pdf);
  checkOutputSize(countBytes(segments));
  const file = await context.writeOutput(fileName, segments);
  return { ...file, pageCount: pdf.getPageCount() };
}
