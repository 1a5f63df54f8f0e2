import type { ImageOutput, PdfOutput, PdfSource, Size } from './files';

export interface Point {
  x: number;
  y: number;
}

/** Corners in clockwise order, starting with the one that becomes the top left. */
export type Quad = [Point, Point, Point, Point];

export const WHOLE_PHOTO: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export const SCAN_FILTERS = ['colour', 'grey', 'blackAndWhite', 'original'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** A photo and the edits that turn it into a page. */
export interface ScanPage {
  path: string;
  /** Fractions of the upright photo's width and height. */
  corners: Quad;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  filter: ScanFilter;
}

export type ScanSize =
  | { kind: 'original' }
  | { kind: 'medium' }
  /** If no quality is within `targetBytes`, the file is the smallest that could be made. */
  | { kind: 'target'; targetBytes: number };

export interface ScanOutput extends PdfOutput {
  /** The new pages at full resolution, whatever the PDF's size: the input for recognition. */
  pageImagePaths: string[];
}

export type RecognitionSource =
  /** An element of `pageImagePaths`. */
  | { kind: 'scanPage'; path: string }
  /** Any image. It is cropped if it shows a page, and yields no layout. */
  | { kind: 'photo'; path: string }
  | ({ kind: 'pdfPage'; pageIndex: number } & PdfSource);

export interface TextLine {
  baseline: number;
  height: number;
  words: { text: string; left: number; right: number }[];
}

/** Where the words are. Coordinates are pixels from the top left of the levelled, upright text. */
export interface TextLayout extends Size {
  /** The corners of that `width` by `height` area, as fractions of the displayed page. */
  frame: Quad;
  lines: TextLine[];
}

export interface PageLayout {
  pageIndex: number;
  layout: TextLayout;
}

export interface ScanOperations {
  /** `corners` is null if no page outline is found. The size is the photo's, reduced. */
  'detect-page': { input: { path: string }; output: Size & { corners: Quad | null } };
  /** Writes a screen-sized JPEG of the finished page. */
  'preview-page': { input: ScanPage; output: ImageOutput };
  /** Writes a PDF with no text layer, starting with the pages of `existingPdfPath` if given. */
  scan: {
    input: { pages: ScanPage[]; size: ScanSize; existingPdfPath?: string };
    output: ScanOutput;
  };
  /** `layout` is null if the text needs no layer: it was embedded already, or is from a photo. */
  'recognize-page': {
    input: RecognitionSource;
    output: { text: string; layout: TextLayout | null };
  };
  'add-text-layer': {
    input: PdfSource & { pages: PageLayout[] };
    output: PdfOutput;
  };
}
