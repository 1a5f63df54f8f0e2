import type { ImageOutput, PdfOutput, PdfSource, Size } from './files';
import type { DocumentLayout } from './layout';

export interface PdfInfo {
  /** In points, as displayed: cropped and rotated. */
  pageSizes: Size[];
  sizeBytes: number;
  isEncrypted: boolean;
  /** The owner has disallowed changing the document. */
  isRestricted: boolean;
  isDigitallySigned: boolean;
}

export interface CoreOperations {
  'lay-out': { input: DocumentLayout; output: PdfOutput };
  'read-info': { input: PdfSource; output: PdfInfo };
  /** Writes a JPEG. */
  'render-page': { input: PdfSource & { pageIndex: number; widthPx: number }; output: ImageOutput };
  /** Reads the text layer; it does not run OCR. */
  'extract-text': { input: PdfSource; output: { pageTexts: string[] } };
}
