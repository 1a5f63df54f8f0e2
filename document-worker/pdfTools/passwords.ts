import { AppError } from '@/domain/AppError';
import type { PdfOutput, PdfSource } from '@contracts/documentWorker/files';

import { readPdf, withPdfium } from '../pdfium/openPdf';
import type { PdfiumDocument } from '../pdfium/PdfiumDocument';
import type { JobContext } from '../runtime/JobContext';
import type { ToolHandler } from './types';

/** Every permission bit of ISO 32000-1, table 22. */
const ALL_PERMISSIONS = 0xf3c;

async function saveDecrypted(source: PdfSource, context: JobContext): Promise<Uint8Array> {
  const bytes = await readPdf(context, source.path);
  return withPdfium(context, bytes, source.password, document => {
    if (!document.isEncrypted) return bytes;
    document.library.EPDF_RemoveEncryption(document.handle);
    return document.save();
  });
}

async function writeDocument(document: PdfiumDocument, context: JobContext): Promise<PdfOutput> {
  const file = await context.writeOutput('document.pdf', document.save());
  return { ...file, pageCount: document.pageCount };
}

export const removePassword: ToolHandler<'remove-password'> = async (source, context) =>
  withPdfium(context, await readPdf(context, source.path), source.password, document => {
    if (!document.isEncrypted) throw new AppError('pdfNotEncrypted', 'The file has no password.');
    document.library.EPDF_RemoveEncryption(document.handle);
    return writeDocument(document, context);
  });

/** Encrypts with AES-256, replacing any earlier password. */
export const addPassword: ToolHandler<'add-password'> = async (input, context) =>
  withPdfium(context, await saveDecrypted(input, context), undefined, document => {
    const { newPassword } = input;
    if (
      !document.library.EPDF_SetEncryption(
        document.handle,
        newPassword,
        newPassword,
        ALL_PERMISSIONS,
      )
    ) {
      throw new Error('PDFium refused the new password.');
    }
    return writeDocument(document, context);
  });
