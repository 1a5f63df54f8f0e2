import { AppError } from '@/domain/AppError';
import type { FileLocation } from '@contracts/documentWorker/messages';
import { BYTES_PER_MB, MAX_PDF_BYTES } from '@contracts/limits';

import { loadBytes } from '../runtime/loadBytes';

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

/** Reads a file, refusing one that is empty, oversized, not a PDF, or cut short. */
export async function readPdfBytes({ uri, sizeBytes }: FileLocation): Promise<Uint8Array> {
  if (sizeBytes === 0) throw new AppError('pdfEmpty', 'The file is empty.');
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError(
      'pdfTooLarge',
      `The file has ${sizeBytes} bytes; the limit is ${MAX_PDF_BYTES}.`,
      {
        maxMegabytes: MAX_PDF_BYTES / BYTES_PER_MB,
      },
    );
  }
  const bytes = await loadBytes(uri);
  if (!decodeLatin1(bytes.subarray(0, HEADER_SEARCH_BYTES)).includes('%PDF-')) {
    throw new AppError('pdfWrongFormat', 'The file has no PDF header.');
  }
  if (TRAILER_SEARCH_BYTES.every(byteCount => isTruncated(bytes, byteCount)))
    throw new AppError('pdfTruncated', 'The file has no final %%EOF marker.');
  return bytes;
}
