import { AppError } from '@/domain/AppError';
import { BYTES_PER_MB, MAX_PDF_BYTES } from '@contracts/limits';

import type { JobContext } from '../runtime/JobContext';

/** Readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;
/** Some portals append their HTML page to a download, so the end marker need not come last. */
const TRAILER_SEARCH_BYTES = [1024, 512 * 1024];

function decodeLatin1(bytes: Uint8Array): string {
  return new TextDecoder('latin1').decode(bytes);
}

/** PDFium repairs a truncated file without an error, and shows the lost pages as blank. */
function isTruncated(bytes: Uint8Array, searchByteCount: number): boolean {
  const tail = decodeLatin1(bytes.subarray(-searchByteCount));
  const endMarkerIndex = tail.lastIndexOf('%%EOF');
  return endMarkerIndex < 0 || /\d \d+ obj\b/.test(tail.slice(endMarkerIndex));
}

function checkPdfSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_PDF_BYTES) return;
  throw new AppError('pdfTooLarge', `${sizeBytes} bytes exceed ${MAX_PDF_BYTES}.`, {
    maxMegabytes: MAX_PDF_BYTES / BYTES_PER_MB,
  });
}

/** Reads a file, refusing one that is empty, oversized, not a PDF, or cut short. */
export async function readPdfBytes(context: JobContext, path: string): Promise<Uint8Array> {
  const { sizeBytes } = await context.locateFile(path);
  if (sizeBytes === 0) throw new AppError('pdfEmpty', 'The file is empty.');
  checkPdfSize(sizeBytes);
  const bytes = await context.readFile(path);
  if (!decodeLatin1(bytes.subarray(0, HEADER_SEARCH_BYTES)).includes('%PDF-')) {
    throw new AppError('pdfWrongFormat', 'The file has no PDF header.');
  }
  if (TRAILER_SEARCH_BYTES.every(byteCount => isTruncated(bytes, byteCount)))
    throw new AppError('pdfTruncated', 'The file has no final %%EOF marker.');
  return bytes;
}
