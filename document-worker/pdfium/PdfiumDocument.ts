import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

import { AppError } from '@/domain/AppError';
import type { Size } from '@contracts/documentWorker/files';
import { MAX_DECODED_PIXEL_COUNT } from '@contracts/limits';

import { scaleSize } from '../images/canvas';
import { collectOutput, type FileAccess, getHeap, openFileAccess } from './fileAccess';

// Constants of fpdfview.h.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_NO_INCREMENTAL = 2;
const FORMTYPE_NONE = 0;
const BACKGROUNDS = { white: 0xffffffff, transparent: 0x00ffffff };
/** Bit 4 of the permission flags (ISO 32000-1, table 22). */
const MODIFY_PERMISSION = 0x08;
/** Encryption and unpacked object streams make a copy somewhat larger. */
const SAVED_SIZE_FACTOR = 1.2;

/** A PDF that is open in PDFium. Sizes are in points, after cropping and rotation. */
export class PdfiumDocument {
  readonly pageCount: number;
  readonly handle: number;
  private readonly fileAccess: FileAccess;
  private readonly form?: { info: number; handle: number };

  constructor(
    readonly library: WrappedPdfiumModule,
    readonly bytes: Uint8Array,
    password = '',
  ) {
    this.fileAccess = openFileAccess(library, bytes);
    this.handle = library.FPDF_LoadCustomDocument(this.fileAccess.pointer, password);
    if (!this.handle) {
      const errorCode = library.FPDF_GetLastError();
      this.fileAccess.close();
      if (errorCode !== FPDF_ERR_PASSWORD) {
        throw new AppError('pdfDamaged', `PDFium cannot open the file (error ${errorCode}).`);
      }
      throw password
        ? new AppError('pdfPasswordWrong', 'The password is incorrect.')
        : new AppError('pdfPasswordRequired', 'The file needs a password.');
    }
    this.pageCount = library.FPDF_GetPageCount(this.handle);
    if (library.FPDF_GetFormType(this.handle) !== FORMTYPE_NONE) {
      // The form environment draws the values of fields that have no stored appearance.
      const info = library.PDFiumExt_OpenFormFillInfo();
      this.form = { info, handle: library.PDFiumExt_InitFormFillEnvironment(this.handle, info) };
    }
  }

  get hasForm(): boolean {
    return this.form !== undefined;
  }

  get isEncrypted(): boolean {
    return this.library.EPDF_IsEncrypted(this.handle);
  }

  get isRestricted(): boolean {
    return (this.library.FPDF_GetDocPermissions(this.handle) & MODIFY_PERMISSION) === 0;
  }

  get isDigitallySigned(): boolean {
    const { library, handle } = this;
    // An empty signature field is counted too, but has no contents.
    return Array.from({ length: library.FPDF_GetSignatureCount(handle) }).some(
      (_, index) =>
        library.FPDFSignatureObj_GetContents(library.FPDF_GetSignatureObject(handle, index), 0, 0) >
        0,
    );
  }

  getPageSize(pageIndex: number): Size {
    return this.withMemory(8, pointer => {
      if (!this.library.FPDF_GetPageSizeByIndexF(this.handle, pageIndex, pointer)) {
        throw new AppError('pdfDamaged', `PDFium cannot read page index ${pageIndex}.`);
      }
      const view = new DataView(getHeap(this.library).buffer, pointer);
      return { width: view.getFloat32(0, true), height: view.getFloat32(4, true) };
    });
  }

  /** Renders with annotations and form values. Very large results are scaled down. */
  renderPage(
    pageIndex: number,
    widthPx: number,
    background: keyof typeof BACKGROUNDS = 'white',
  ): ImageData {
    const { library } = this;
    const pageSize = this.getPageSize(pageIndex);
    const maxScale = Math.sqrt(MAX_DECODED_PIXEL_COUNT / (pageSize.width * pageSize.height));
    const { width, height } = scaleSize(pageSize, Math.min(widthPx / pageSize.width, maxScale));
    return this.withPage(pageIndex, page => {
      const bitmap = library.FPDFBitmap_Create(width, height, Number(background !== 'white'));
      library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, BACKGROUNDS[background]);
      const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
      library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
      if (this.form)
        library.FPDF_FFLDraw(this.form.handle, bitmap, page, 0, 0, width, height, 0, flags);
      const pointer = library.FPDFBitmap_GetBuffer(bitmap);
      const image = new ImageData(width, height);
      image.data.set(getHeap(this.library).subarray(pointer, pointer + image.data.length));
      library.FPDFBitmap_Destroy(bitmap);
      return image;
    });
  }

  getPageText(pageIndex: number): string {
    const { library } = this;
    return this.withTextPage(pageIndex, textPage => {
      const characterCount = library.FPDFText_CountChars(textPage);
      const text = this.withMemory((characterCount + 1) * 2, pointer =>
        library.FPDFText_GetText(textPage, 0, characterCount, pointer) > 0
          ? library.pdfium.UTF16ToString(pointer)
          : '',
      );
      return text.replace(/ *\r\n/g, '\n').trim();
    });
  }

  withPage<Result>(pageIndex: number, action: (page: number) => Result): Result {
    const page = this.library.FPDF_LoadPage(this.handle, pageIndex);
    if (!page) throw new AppError('pdfDamaged', `PDFium cannot load page index ${pageIndex}.`);
    if (this.form) this.library.FORM_OnAfterLoadPage(page, this.form.handle);
    try {
      return action(page);
    } finally {
      if (this.form) this.library.FORM_OnBeforeClosePage(page, this.form.handle);
      this.library.FPDF_ClosePage(page);
    }
  }

  withTextPage<Result>(
    pageIndex: number,
    action: (textPage: number, page: number) => Result,
  ): Result {
    return this.withPage(pageIndex, page => {
      const textPage = this.library.FPDFText_LoadPage(page);
      try {
        return action(textPage, page);
      } finally {
        this.library.FPDFText_ClosePage(textPage);
      }
    });
  }

  withMemory<Result>(byteCount: number, action: (pointer: number) => Result): Result {
    const pointer = this.library.pdfium.wasmExports.malloc(byteCount);
    try {
      return action(pointer);
    } finally {
      this.library.pdfium.wasmExports.free(pointer);
    }
  }

  /** Writes the document anew, with the changes made through `library`. */
  save(): Uint8Array {
    const expectedBytes = Math.ceil(this.bytes.length * SAVED_SIZE_FACTOR);
    return collectOutput(this.library, expectedBytes, writer => {
      if (!this.library.FPDF_SaveAsCopy(this.handle, writer, FPDF_NO_INCREMENTAL)) {
        throw new AppError('pdfDamaged', 'PDFium cannot save the document.');
      }
    });
  }

  close(): void {
    if (this.form) {
      this.library.PDFiumExt_ExitFormFillEnvironment(this.form.handle);
      this.library.PDFiumExt_CloseFormFillInfo(this.form.info);
    }
    this.library.FPDF_CloseDocument(this.handle);
    this.fileAccess.close();
  }
}
