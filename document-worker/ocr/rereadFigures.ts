import type { Bbox, Line, Word } from 'tesseract.js';

import { createGreyImage, type GreyImage, WHITE } from '../imaging/raster';
import type { LineReader } from './OcrEngine';
import { findGlyphs, restoreOnes } from './restoreOnes';

const PADDING_PX = 16;
/** In word heights. It is added between glyphs, and is narrower than a space. */
const EXTRA_GAP = 0.2;
const MAX_REREAD_COUNT = 15;
const FIGURE = /^\d[\d./]*$/;
const SHORT_NON_FIGURE = /^[a-z+|!]{1,2}$/i;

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
 * ("11" for "n"). Such words in `lines` get their 1s back from the glyphs' widths. Failing that, they
 * are read again as digits with their glyphs moved apart, and the
 * new reading is kept only if it has one character for each glyph. A figure can only gain 1s.
 */
export async function rereadFigures(
  page: GreyImage,
  lines: Line[],
  readLines: LineReader,
): Promise<void> {
  const suspects = lines.flatMap(line =>
    line.words
      .map(word => ({ word, glyphs: findGlyphs(page, word.bbox) }))
      .filter(({ word, glyphs }) => isSuspect(word, line, glyphs.length)),
  );
  for (const { word, glyphs } of suspects.slice(0, MAX_REREAD_COUNT)) {
    // A lone narrow stroke may be what is left of a table's rule, so it is never taken for a 1 unread.
    const digits = FIGURE.test(word.text) ? word.text : '';
    const restored = glyphs.length > 1 && restoreOnes(digits, glyphs, word.bbox.y1 - word.bbox.y0);
    if (restored) {
      word.text = restored;
      continue;
    }
    const glyphStarts = glyphs.map(glyph => glyph.left);
    const [line] = await readLines(cropWithWiderGaps(page, word.bbox, glyphStarts), 'figure');
    const text = line?.text.replace(/\s/g, '') ?? '';
    const isCompatible = !FIGURE.test(word.text) || removeOnes(text) === removeOnes(word.text);
    if (FIGURE.test(text) && text.length === glyphStarts.length && isCompatible) word.text = text;
  }
}
