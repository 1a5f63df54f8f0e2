import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

const FILEWRITE_VERSION = 1;

/** An `FPDF_FILEACCESS` or `FPDF_FILEWRITE` structure in PDFium's memory. */
export interface FileAccess {
  pointer: number;
  close(): void;
}

/** Call it on each use, because growing the memory replaces the array. */
export function getHeap({ pdfium }: WrappedPdfiumModule): Uint8Array {
  return (pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
}

/** Allocates a structure of `firstField`, a pointer to `callback`, and a null pointer. */
function createStructure(
  library: WrappedPdfiumModule,
  firstField: number,
  callback: (...parameters: number[]) => number,
  signature: string,
): FileAccess {
  const { pdfium } = library;
  const callbackPointer = pdfium.addFunction(callback, signature);
  const fields = Uint32Array.of(firstField, callbackPointer, 0);
  const pointer = pdfium.wasmExports.malloc(fields.byteLength);
  getHeap(library).set(new Uint8Array(fields.buffer), pointer);
  return {
    pointer,
    close() {
      pdfium.wasmExports.free(pointer);
      pdfium.removeFunction(callbackPointer);
    },
  };
}

/** Lets PDFium read `bytes` in blocks. Its own memory never shrinks, so the file stays outside it. */
export function openFileAccess(library: WrappedPdfiumModule, bytes: Uint8Array): FileAccess {
  function readBlock(_parameter: number, position: number, target: number, byteCount: number) {
    const block = bytes.subarray(position, position + byteCount);
    getHeap(library).set(block, target);
    return Number(block.length === byteCount);
  }
  return createStructure(library, bytes.length, readBlock, 'iiiii');
}

/**
 * Collects what `write` sends to the `FPDF_FILEWRITE` structure at the pointer that it is given,
 * outside PDFium's memory. The buffer starts at `expectedBytes` and grows if that is too little.
 */
export function collectOutput(
  library: WrappedPdfiumModule,
  expectedBytes: number,
  write: (pointer: number) => void,
): Uint8Array {
  let buffer = new Uint8Array(expectedBytes);
  let length = 0;
  function writeBlock(_writer: number, source: number, byteCount: number) {
    if (length + byteCount > buffer.length) {
      const larger = new Uint8Array(2 * (length + byteCount));
      larger.set(buffer);
      buffer = larger;
    }
    buffer.set(getHeap(library).subarray(source, source + byteCount), length);
    length += byteCount;
    return 1;
  }
  const writer = createStructure(library, FILEWRITE_VERSION, writeBlock, 'iiii');
  try {
    write(writer.pointer);
  } finally {
    writer.close();
  }
  return buffer.subarray(0, length);
}
