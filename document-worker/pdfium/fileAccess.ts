import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

/** An `FPDF_FILEACCESS` structure of fpdfview.h. */
export interface FileAccess {
  pointer: number;
  close(): void;
}

/** Call it on each use, because growing the memory replaces the array. */
export function getHeap({ pdfium }: WrappedPdfiumModule): Uint8Array {
  return (pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
}

/** Lets PDFium read `bytes` in blocks. Its own memory never shrinks, so the file stays outside it. */
export function openFileAccess(library: WrappedPdfiumModule, bytes: Uint8Array): FileAccess {
  const { pdfium } = library;
  function readBlock(_parameter: number, position: number, target: number, byteCount: number) {
    const block = bytes.subarray(position, position + byteCount);
    getHeap(library).set(block, target);
    return Number(block.length === byteCount);
  }
  const callback = pdfium.addFunction(readBlock, 'iiiii');
  const fields = Uint32Array.of(bytes.length, callback, 0);
  const pointer = pdfium.wasmExports.malloc(fields.byteLength);
  getHeap(library).set(new Uint8Array(fields.buffer), pointer);
  return {
    pointer,
    close() {
      pdfium.wasmExports.free(pointer);
      pdfium.removeFunction(callback);
    },
  };
}
