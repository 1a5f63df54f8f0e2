import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import { AppError } from '@/domain/AppError';
import type { PdfSource } from '@contracts/documentWorker/files';

import { readPdf, withPdfium } from '../pdfium/openPdf';
import type { PdfiumDocument } from '../pdfium/PdfiumDocument';
import type { JobContext } from '../runtime/JobContext';
import { flattenForm } from './flattenAnnotations';

/**
 * Slices without copying, like the Node.js `Buffer` that pdf-lib also accepts. Parsed streams are
 * then views of the file, which `writeOutput` need not send.
 */
class SharedBytes extends Uint8Array<ArrayBuffer> {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return this.subarray(start, end);
  }
}

/** Parses without pauses, because pdf-lib pauses on timers, which a hidden view throttles. */
export function parsePdf({ buffer, byteOffset, length }: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(new SharedBytes(buffer as ArrayBuffer, byteOffset, length), {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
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

/** PDFium opens it first, so that the tools and the viewer accept and refuse the same files. */
export async function prepareForEditing(
  context: JobContext,
  source: PdfSource,
  bytes: Uint8Array,
): Promise<PDFDocument> {
  const pdf = await withPdfium(context, bytes, source.password, async document => {
    const isPlain = !document.isEncrypted && !document.hasForm;
    const original = isPlain ? await parseIfComplete(bytes, document.pageCount) : undefined;
    return original ?? parseIfComplete(rewritePdf(document), document.pageCount);
  });
  if (!pdf) throw new AppError('pdfDamaged', `The pages of "${source.path}" cannot be parsed.`);
  flattenForm(pdf);
  return pdf;
}

/** Loads a user's PDF for editing, with its form values merged into the pages. */
export async function loadPdf(context: JobContext, source: PdfSource): Promise<PDFDocument> {
  return prepareForEditing(context, source, await readPdf(context, source.path));
}
