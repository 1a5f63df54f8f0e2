import type { ImageOutput, PdfOutput, PdfSource, Size } from './files';

export const COLOR_MODES = ['color', 'gray', 'bilevel'] as const;
export const COMPRESSION_LEVELS = ['medium', 'light', 'strong'] as const;
export const NUMBER_POSITIONS = ['bottom-center', 'bottom-right', 'top-right'] as const;
export const INK_COLORS = { blue: '#1A3C9E', black: '#111111', red: '#B3261E' } as const;
export const PAGES_PER_SHEET = [2, 4, 6, 9] as const;

export type ColorMode = (typeof COLOR_MODES)[number];
export type CompressionLevel = (typeof COMPRESSION_LEVELS)[number];
export type NumberPosition = (typeof NUMBER_POSITIONS)[number];
export type InkColor = keyof typeof INK_COLORS;
export type PagesPerSheet = (typeof PAGES_PER_SHEET)[number];

/** A rectangle in fractions of the page as displayed, measured from its top left corner. */
export interface PageBox extends Size {
  x: number;
  y: number;
}

export interface PageRegion {
  pageIndex: number;
  box: PageBox;
}

export interface PageSelection {
  pageIndex: number;
  /** Clockwise quarter turns, added to the page's own rotation. */
  quarterTurnCount: number;
}

export type MarkContent =
  | { kind: 'text'; text: string; color: InkColor; isStamp: boolean }
  | { kind: 'strokes'; pathData: string; color: InkColor; width: number; height: number }
  /** A photographed signature or seal. The paper around the ink is removed. */
  | { kind: 'photo'; path: string };

/** Something to place on pages. The preview is rendered from the PDF, so the two agree. */
export interface Mark {
  pdfPath: string;
  /** A PNG with a transparent background. */
  previewPath: string;
  /** The natural size in points. */
  size: Size;
}

export interface ReducedPdf extends PdfOutput {
  /** The output is a copy of the input, because nothing was needed or gained. */
  isUnchanged: boolean;
  /** Text pages had to be blurred to fit, and black and white would keep them sharp. */
  isClearerAsBilevel: boolean;
}

export interface PdfToolOperations {
  merge: { input: { sources: PdfSource[] }; output: PdfOutput };
  /** Writes one file for each group of page indices. */
  split: { input: PdfSource & { pageGroups: number[][] }; output: PdfOutput[] };
  /** Extracts, deletes, reorders and rotates: the output has exactly the listed pages. */
  'select-pages': { input: PdfSource & { pages: PageSelection[] }; output: PdfOutput };
  compress: {
    input: PdfSource & { level: CompressionLevel; colorMode: ColorMode };
    output: ReducedPdf;
  };
  /** If the target cannot be met, the output is the smallest that was reached. */
  'fit-to-size': {
    input: PdfSource & { targetBytes: number; colorMode: ColorMode };
    output: ReducedPdf & { isWithinTarget: boolean };
  };
  'create-mark': { input: MarkContent; output: Mark };
  'add-marks': {
    input: PdfSource & { placements: (PageRegion & { markPath: string })[] };
    output: PdfOutput;
  };
  redact: { input: PdfSource & { regions: PageRegion[] }; output: PdfOutput };
  /** `template` holds the placeholders `{page}` and `{pageCount}`. */
  'number-pages': {
    input: PdfSource & { template: string; position: NumberPosition; firstNumber: number };
    output: PdfOutput;
  };
  /** Extends every page downwards by `height` points, and prints the lines and page number there. */
  'stamp-footer': {
    input: PdfSource & { lines: string[]; pageTemplate: string; height: number };
    output: PdfOutput;
  };
  watermark: { input: PdfSource & { text: string; opacity: number }; output: PdfOutput };
  'pages-per-sheet': { input: PdfSource & { pagesPerSheet: PagesPerSheet }; output: PdfOutput };
  'images-to-pdf': { input: { paths: string[]; pageSize: 'a4' | 'image' }; output: PdfOutput };
  /** Puts a card's sides on one A4 page, at the size of an ID card or enlarged. */
  'card-sheet': { input: { paths: string[]; isEnlarged: boolean }; output: PdfOutput };
  'pdf-to-images': {
    input: PdfSource & { pageIndices: number[]; dotsPerInch: number };
    output: ImageOutput[];
  };
  'remove-password': { input: PdfSource; output: PdfOutput };
  'add-password': { input: PdfSource & { newPassword: string }; output: PdfOutput };
}
