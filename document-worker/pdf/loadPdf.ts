import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import { AppError } from '@/domain/AppError';
import type { PdfSource } from '@contracts/documentWorker/files';

import { readPdf, withPdfium } from '../pdfium/openPdf';
import type { PdfiumDocument } from '../pdfium/PdfiumDocument';
import type { JobContext } from '../runtime/JobContext';
import { flattenForm } from './flattenAnnotations';

/** Parses without pauses, because pdf-lib pauses on timers, which a hidden view throttles. */
export function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
}

export async function createEmptyPdf(): Promise<PDFDocument> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setProducer('Sihadda');
  return pdf;
}

async function parseIfComplete(bytes: Uint8Array, pageCount: number) {
  try {
    const pdf = await parsePdf(bytes);
    return pdf.getPages().length === pageCount ? pdf : undefined;
  } catch {
    return undefined;
  }
}

/** Returns a decrypted, repaired copy in which every form field has an appearance. */
function rewritePdf(document: PdfiumDocument): Uint8Array {
  if (document.isEncrypted) document.library.EPDF_RemoveEncryption(document.handle);
  if (document.hasForm) {
    // Loading a page generates the appearances that its fields lack.
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
      document.withPage(pageIndex, () => undefined);
    }
  }
  return document.save();
}

/**
 * Loads a user's PDF for editing, with its form values merged into the pages. PDFium opens it
 * first, so that a tool accepts the files that the viewer shows and refuses others alike.
 */
export async function loadPdf(context: JobContext, source: PdfSource): Promise<PDFDocument> {
  const bytes = await readPdf(context, source.path);
  const pdf = await withPdfium(context, bytes, source.password, async document => {
    const isPlain = !document.isEncrypted && !document.hasForm;
    const original = isPlain ? await parseIfComplete(bytes, document.pageCount) : undefined;
    return original ?? parseIfComplete(rewritePdf(document), document.pageCount);
  });
  if (!pdf) throw new AppError('pdfDamaged', `The pages of "${source.path}" cannot be parsed.`);
  flattenForm(pdf);
  return pdf;
}
