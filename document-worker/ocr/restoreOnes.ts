import type { Bbox } from 'tesseract.js';

import { INK_THRESHOLD } from '../imaging/lighting';
import { type GreyImage, WHITE } from '../imaging/raster';

/** In word heights. Every other digit is wider than this, and a decimal point is shorter. */
const MAX_ONE_WIDTH = 0.48;
const MIN_ONE_HEIGHT = 0.75;

/** A run of columns that all have ink. */
export interface Glyph {
  left: number;
  width: number;
  /** The most ink in one of its columns. */
  strokeHeight: number;
}

export function findGlyphs({ width, luminance }: GreyImage, { x0, y0, x1, y1 }: Bbox): Glyph[] {
  const glyphs: Glyph[] = [];
  for (let x = x0; x < x1; x++) {
    let inkCount = 0;
    for (let y = y0; y < y1; y++)
      if ((luminance[y * width + x] ?? WHITE) < INK_THRESHOLD) inkCount++;
    if (inkCount === 0) continue;
    const last = glyphs[glyphs.length - 1];
    if (last && last.left + last.width === x) {
      last.width++;
      last.strokeHeight = Math.max(last.strokeHeight, inkCount);
    } else {
      glyphs.push({ left: x, width: 1, strokeHeight: inkCount });
    }
  }
  return glyphs;
}

/**
 * Puts a 1 at each narrow, full-height glyph and the other characters of `figure` at the rest.
 * Returns null unless those characters and glyphs pair up exactly.
 */
export function restoreOnes(figure: string, glyphs: Glyph[], wordHeight: number): string | null {
  const isOne = ({ width, strokeHeight }: Glyph): boolean =>
    width < wordHeight * MAX_ONE_WIDTH && strokeHeight > wordHeight * MIN_ONE_HEIGHT;
  const otherCharacters = [...figure.replace(/1/g, '')];
  if (glyphs.filter(glyph => !isOne(glyph)).length !== otherCharacters.length) return null;
  return glyphs.map(glyph => (isOne(glyph) ? '1' : otherCharacters.shift())).join('');
}
