import { createRectangle, type Quad, turnQuad } from '../imaging/homography';
import { INK_THRESHOLD } from '../imaging/lighting';
import type { GreyImage } from '../imaging/raster';
import { warpGrey } from '../imaging/warp';
import type { LineReader } from './OcrEngine';

const SAMPLE_SIDE_PX = 600;
const CONFIDENT_WORD_SCORE = 80;
/** The fractions of characters in confident words that end the search, and that count as text. */
const CERTAIN_FRACTION = 0.6;
const LEGIBLE_FRACTION = 0.25;
const MIN_CONFIDENT_CHARACTER_COUNT = 8;
const QUARTER_TURNS_BY_LIKELIHOOD = [0, 1, 3, 2];

export interface Orientation {
  /** The clockwise turns that make the text upright. */
  quarterTurns: number;
  wordHeightPx: number;
}

/** Counts the changes between ink and paper, which print has more of than seals or portraits. */
function countTransitions({ width, height, luminance }: GreyImage, left: number, top: number) {
  const isInk = (offset: number) => (luminance[offset] ?? 0) < INK_THRESHOLD;
  let transitionCount = 0;
  for (let y = top; y < Math.min(height, top + SAMPLE_SIDE_PX); y += 5) {
    for (let x = left + 2; x < Math.min(width, left + SAMPLE_SIDE_PX); x += 2) {
      if (isInk(y * width + x) !== isInk(y * width + x - 2)) transitionCount++;
    }
  }
  return transitionCount;
}

function findDensestSquare(page: GreyImage): Quad {
  let best = { left: 0, top: 0, transitionCount: 0 };
  for (let top = 0; top < page.height; top += SAMPLE_SIDE_PX / 2) {
    for (let left = 0; left < page.width; left += SAMPLE_SIDE_PX / 2) {
      const transitionCount = countTransitions(page, left, top);
      if (transitionCount > best.transitionCount) best = { left, top, transitionCount };
    }
  }
  return createRectangle(
    best.left,
    best.top,
    best.left + SAMPLE_SIDE_PX,
    best.top + SAMPLE_SIDE_PX,
  );
}

function countCharacters(words: { text: string }[]): number {
  return words.reduce((sum, word) => sum + word.text.length, 0);
}

/**
 * Reads a small, dense sample in each direction, because Tesseract's own orientation detection
 * needs its legacy engine and another 10 MB model. Returns null if no direction gives legible print.
 */
export async function detectOrientation(
  page: GreyImage,
  readLines: LineReader,
): Promise<Orientation | null> {
  const square = findDensestSquare(page);
  const sampleSize = { width: SAMPLE_SIDE_PX, height: SAMPLE_SIDE_PX };
  let best: Orientation | null = null;
  let bestFraction = LEGIBLE_FRACTION;
  for (const quarterTurns of QUARTER_TURNS_BY_LIKELIHOOD) {
    const sample = warpGrey(page, turnQuad(square, quarterTurns), sampleSize);
    const words = (await readLines(sample, 'block')).flatMap(line => line.words);
    // Rules and single strokes read confidently in every direction.
    const longWords = words.filter(word => word.text.length > 1);
    const confidentWords = longWords.filter(word => word.confidence >= CONFIDENT_WORD_SCORE);
    const confidentCount = countCharacters(confidentWords);
    const fraction = confidentCount / countCharacters(longWords);
    if (confidentCount < MIN_CONFIDENT_CHARACTER_COUNT || fraction <= bestFraction) continue;

    const heights = confidentWords
      .map(({ bbox }) => bbox.y1 - bbox.y0)
      .sort((first, second) => first - second);
    best = { quarterTurns, wordHeightPx: heights[heights.length >> 1] ?? 0 };
    bestFraction = fraction;
    if (fraction >= CERTAIN_FRACTION) break;
  }
  return best;
}
