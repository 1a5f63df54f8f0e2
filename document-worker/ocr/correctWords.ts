import type { Bbox, Line, Word } from 'tesseract.js';

import { INK_THRESHOLD } from '../imaging/lighting';
import { createGreyImage, type GreyImage, WHITE } from '../imaging/raster';
import type { LineReader } from './OcrEngine';

/** The unbroken stroke along a Devanagari word, as a fraction of its width. No Latin word has one. */
const MIN_HEADLINE_FRACTION = 0.7;
const PADDING_PX = 16;
/** Bounds the extra time on a page of handwriting. */
const MAX_REREAD_COUNT = 30;
/** In digit heights. A space between two numbers is about 0.5. */
const MAX_DIGIT_GAP = 0.35;
const MAX_SLASH_GAP = 1;

function listRows({ width, luminance }: GreyImage, { x0, y0, x1, y1 }: Bbox): Uint8ClampedArray[] {
  return Array.from({ length: y1 - y0 }, (_, index) =>
    luminance.subarray((y0 + index) * width + x0, (y0 + index) * width + x1),
  );
}

function measureLongestInkRun(row: Uint8ClampedArray): number {
  let runLength = 0;
  return row.reduce((longest, value) => {
    runLength = value < INK_THRESHOLD ? runLength + 1 : 0;
    return Math.max(longest, runLength);
  }, 0);
}

function isMisreadHindi(page: GreyImage, { text, bbox }: Word): boolean {
  if (!/[a-z\d]{2}/i.test(text) || /\p{Script=Devanagari}/u.test(text)) return false;
  const rows = listRows(page, bbox);
  return rows
    .slice(0, rows.length / 2)
    .some(row => measureLongestInkRun(row) >= row.length * MIN_HEADLINE_FRACTION);
}

function cropWithPadding(page: GreyImage, box: Bbox): GreyImage {
  const image = createGreyImage({
    width: box.x1 - box.x0 + 2 * PADDING_PX,
    height: box.y1 - box.y0 + 2 * PADDING_PX,
  });
  image.luminance.fill(WHITE);
  for (const [y, row] of listRows(page, box).entries()) {
    image.luminance.set(row, (y + PADDING_PX) * image.width + PADDING_PX);
  }
  return image;
}

/**
 * Tesseract keeps whichever language's reading it trusts more, and so turns some short Hindi words
 * into Latin ones, "गाटा" into "mer". Such words in `lines` get the Hindi model's reading instead.
 */
export async function rereadHindiWords(
  page: GreyImage,
  lines: Line[],
  readLines: LineReader,
): Promise<void> {
  const words = lines.flatMap(line => line.words).filter(word => isMisreadHindi(page, word));
  for (const word of words.slice(0, MAX_REREAD_COUNT)) {
    const [line] = await readLines(cropWithPadding(page, word.bbox), 'hindiWord');
    if (line && /\p{Script=Devanagari}/u.test(line.text)) word.text = line.text.trim();
  }
}

function isSplitNumber(first: Word, second: Word): boolean {
  const gap = second.bbox.x0 - first.bbox.x1;
  const height = first.bbox.y1 - first.bbox.y0;
  // No number starts or ends with a slash, so a wider gap beside one is still inside the number.
  const hasSlash = first.text.endsWith('/') || second.text.startsWith('/');
  const maxGap = height * (hasSlash ? MAX_SLASH_GAP : MAX_DIGIT_GAP);
  return /\d\/?$/.test(first.text) && /^[./]?\d/.test(second.text) && gap < maxGap;
}

/** The wide margins of the digit 1 make Tesseract read "214/2" as "21 4/2". */
export function joinSplitNumbers(words: Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const previous = joined[joined.length - 1];
    if (previous && isSplitNumber(previous, word)) {
      const bbox = { ...previous.bbox, x1: word.bbox.x1 };
      joined[joined.length - 1] = { ...previous, text: previous.text + word.text, bbox };
    } else {
      joined.push(word);
    }
  }
  return joined;
}
