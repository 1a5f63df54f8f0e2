import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { AppError } from '@/domain/AppError';
import type { PdfSource } from '@contracts/documentWorker/files';
import { MAX_PDF_PAGE_COUNT } from '@contracts/limits';

import { releaseBuffer } from '../imaging/raster';
import type { JobContext, Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';
import { PdfiumDocument } from './PdfiumDocument';
import { readPdfBytes } from './readPdfBytes';

const pdfiumLibrary: Resource<WrappedPdfiumModule> = {
  async load() {
    const library = await init({ wasmBinary: (await loadBytes('pdfium.wasm')).buffer });
    library.PDFiumExt_Init();
    return library;
  },
};

interface DocumentCache {
  key?: string;
  document?: PdfiumDocument;
}

function closeCachedDocument(cache: DocumentCache): void {
  if (!cache.document) return;
  cache.document.close();
  releaseBuffer(cache.document.bytes.buffer as ArrayBuffer);
  cache.document = undefined;
}

/** The viewer renders one page per job, so the last document stays open between jobs. */
const lastDocument: Resource<DocumentCache> = {
  load: async () => ({}),
  release: closeCachedDocument,
};

export function checkPageCount(pageCount: number): void {
  if (pageCount === 0) throw new AppError('pdfEmpty', 'The file has no pages.');
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError('pdfTooManyPages', `${pageCount} pages exceed ${MAX_PDF_PAGE_COUNT}.`, {
      maxPageCount: MAX_PDF_PAGE_COUNT,
    });
  }
}

/** Validates and opens a PDF. It stays valid until the next call; do not close or change it. */
export async function openPdf(context: JobContext, source: PdfSource): Promise<PdfiumDocument> {
  const location = await context.locateFile(source.path);
  const cache = await context.getResource(lastDocument);
  const key = JSON.stringify([location, source.password]);
  if (!cache.document || cache.key !== key) {
    closeCachedDocument(cache);
    const bytes = await readPdfBytes(context, source.path);
    const library = await context.getResource(pdfiumLibrary);
    cache.document = new PdfiumDocument(library, bytes, source.password);
    cache.key = key;
  }
  checkPageCount(cache.document.pageCount);
  return cache.document;
}

/** Opens a private copy that `action` may change, and closes it afterwards. */
export async function withPdfium<Result>(
  context: JobContext,
  bytes: Uint8Array,
  password: string | undefined,
  action: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = new PdfiumDocument(await context.getResource(pdfiumLibrary), bytes, password);
  try {
    checkPageCount(document.pageCount);
    return await action(document);
  } finally {
    document.close();
  }
}

/** Validates and reads a PDF for editing, after closing the viewer's document to free its memory. */
export async function readPdf(context: JobContext, path: string): Promise<Uint8Array> {
  closeCachedDocument(await context.getResource(lastDocument));
  return readPdfBytes(context, path);
}
