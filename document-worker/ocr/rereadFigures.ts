import type { Bbox, Line, Word } from 'tesseract.js';

import { INK_THRESHOLD } from '../imaging/lighting';
import { createGreyImage, type GreyImage, WHITE } from '../imaging/raster';

import type { LineReader } from './OcrEngine';

const PADDING_PX = 16;
/** In word heights. It is added between glyphs, and is narrower than a space. */
const EXTRA_GAP = 0.2;
const MAX_REREAD_COUNT = 15;
const FIGURE = /^\d[\d./]*$/;
const SHORT_NON_FIGURE = /^[a-z+|!]{1,2}$/i;

/** The columns at which ink begins after a blank column. */
function findGlyphStarts({ width, luminance }: GreyImage, { x0, y0, x1, y1 }: Bbox): number[] {
  const starts: number[] = [];
  let hadInk = false;
  for (let x = x0; x < x1; x++) {
    let hasInk = false;
    for (let y = y0; y < y1; y++) hasInk ||= (luminance[y * width + x] ?? WHITE) < INK_THRESHOLD;
    if (hasInk && !hadInk) starts.push(x);
    hadInk = hasInk;
  }
  return starts;
}

function cropWithWiderGaps(
  page: GreyImage,
  { x0, y0, x1, y1 }: Bbox,
  glyphStarts: number[],
): GreyImage {
  const gapPx = Math.round((y1 - y0) * EXTRA_GAP);
  const image = createGreyImage({
    width: x1 - x0 + glyphStarts.length * gapPx + 2 * PADDING_PX,
    height: y1 - y0 + 2 * PADDING_PX,
  });
  image.luminance.fill(WHITE);
  for (let x = x0; x < x1; x++) {
    // A glyph's grey fringe, one column before its ink, moves with it.
    const targetX =
      x - x0 + PADDING_PX + gapPx * glyphStarts.filter(start => start <= x + 1).length;
    for (let y = y0; y < y1; y++) {
      image.luminance[(y - y0 + PADDING_PX) * image.width + targetX] =
        page.luminance[y * page.width + x] ?? WHITE;
    }
  }
  return image;
}

function removeOnes(text: string): string {
  return text.replace(/1/g, '');
}

function isRowOfFigures({ words }: Line): boolean {
  return words.filter(word => FIGURE.test(word.text)).length > words.length / 2;
}

function isSuspect(word: Word, line: Line, glyphCount: number): boolean {
  // A thin slash breaks into several glyphs, so the count says nothing about such a figure.
  if (FIGURE.test(word.text)) return !word.text.includes('/') && glyphCount > word.text.length;
  return SHORT_NON_FIGURE.test(word.text) && isRowOfFigures(line);
}

/**
 * Tesseract merges narrow neighbours ("22611" into "2261") and takes a lone figure for a letter
 * ("11" for "n"). Such words in `lines` are read again as digits with their glyphs moved apart, and
 * the new reading is kept only if it has one character for each glyph. A figure can only gain 1s.
 */
export async function rereadFigures(
  page: GreyImage,
  lines: Line[],
  readLines: LineReader,
): Promise<void> {
  const suspects = lines.flatMap(line =>
    line.words
      .map(word => ({ word, glyphStarts: findGlyphStarts(page, word.bbox) }))
      .filter(({ word, glyphStarts }) => isSuspect(word, line, glyphStarts.length)),
  );
  for (const { word, glyphStarts } of suspects.slice(0, MAX_REREAD_COUNT)) {
    const [line] = await readLines(cropWithWiderGaps(page, word.bbox, glyphStarts), 'figure');
    const text = line?.text.replace(/\s/g, '') ?? '';
    const isCompatible = !FIGURE.test(word.text) || removeOnes(text) === removeOnes(word.text);
    if (FIGURE.test(text) && text.length === glyphStarts.length && isCompatible) word.text = text;
  }
}
