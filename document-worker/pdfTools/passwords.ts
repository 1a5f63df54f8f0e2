import { AppError } from '@/domain/AppError';

import { releaseBuffer } from '../imaging/raster';
import { checkOutputSize } from '../pdf/checkOutputSize';
import { readPdf, withPdfium } from '../pdfium/openPdf';
import type { PdfiumDocument } from '../pdfium/PdfiumDocument';
import type { JobContext } from '../runtime/JobContext';
import type { ToolHandler } from './types';

/** Every permission bit of ISO 32000-1, table 22. */
const ALL_PERMISSIONS = 0xf3c;

interface SavedCopy {
  bytes: Uint8Array;
  pageCount: number;
}

/** Applies `change` and saves. `bytes` is unusable afterwards, so that only one copy stays in memory. */
async function saveChanged(
  context: JobContext,
  bytes: Uint8Array,
  password: string | undefined,
  change: (document: PdfiumDocument) => void,
): Promise<SavedCopy> {
  const copy = await withPdfium(context, bytes, password, document => {
    change(document);
    return { bytes: document.save(), pageCount: document.pageCount };
  });
  releaseBuffer(bytes.buffer as ArrayBuffer);
  return copy;
}

function decrypt(document: PdfiumDocument): void {
  if (!document.isEncrypted) throw new AppError('pdfNotEncrypted', 'The file has no password.');
  document.library.EPDF_RemoveEncryption(document.handle);
}

async function writeCopy(context: JobContext, { bytes, pageCount }: SavedCopy) {
  checkOutputSize(bytes.length);
  return { ...(await context.writeOutput('document.pdf', bytes)), pageCount };
}

export const removePassword: ToolHandler<'remove-password'> = async ({ path, password }, context) =>
  writeCopy(context, await saveChanged(context, await readPdf(context, path), password, decrypt));

/** Encrypts with AES-256, replacing any earlier password. */
export const addPassword: ToolHandler<'add-password'> = async (input, context) => {
  const { path, password, newPassword } = input;
  let bytes = await readPdf(context, path);
  if (await withPdfium(context, bytes, password, document => document.isEncrypted)) {
    ({ bytes } = await saveChanged(context, bytes, password, decrypt));
  }
  const copy = await saveChanged(context, bytes, undefined, ({ library, handle }) => {
    if (!library.EPDF_SetEncryption(handle, newPassword, newPassword, ALL_PERMISSIONS)) {
      throw new Error('PDFium refused the new password.');
    }
  });
  return writeCopy(context, copy);
};
