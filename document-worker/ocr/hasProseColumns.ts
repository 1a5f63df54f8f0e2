import { INK_THRESHOLD } from '../imaging/lighting';
import { type GreyImage, WHITE } from '../imaging/raster';

// Lengths are in cells: squares of a third of a word's height.
const CELLS_PER_WORD_HEIGHT = 3;
/** Wider than the space between two words. */
const GUTTER_WIDTH = 3;
const GUTTER_RANGE = { start: 0.35, end: 0.65 };
/** About six lines. */
const MIN_PROSE_ROW_COUNT = 12;
/** The fraction of the page's width that a line of prose fills without a gap. A table's cell is narrower. */
const MIN_LINE_FRACTION = 0.27;
/** The fraction of a column's printed rows that are such lines. */
const MIN_PROSE_FRACTION = 0.3;

/** For each row of cells, whether each cell has ink. */
function mapInk({ width, height, luminance }: GreyImage, cellPx: number): Uint8Array[] {
  const rows = Array.from(
    { length: Math.ceil(height / cellPx) },
    () => new Uint8Array(Math.ceil(width / cellPx)),
  );
  for (let y = 0; y < height; y += 2) {
    const row = rows[Math.floor(y / cellPx)] ?? new Uint8Array();
    for (let x = 0; x < width; x++) {
      if ((luminance[y * width + x] ?? WHITE) < INK_THRESHOLD) row[Math.floor(x / cellPx)] = 1;
    }
  }
  return rows;
}

/** The longest stretch of ink, counting the spaces between words. */
function measureLongestLine(cells: Uint8Array): number {
  let longest = 0;
  let start = 0;
  let lastInk = -Infinity;
  for (const [index, hasInk] of cells.entries()) {
    if (!hasInk) continue;
    if (index - lastInk > GUTTER_WIDTH) start = index;
    lastInk = index;
    longest = Math.max(longest, index - start + 1);
  }
  return longest;
}

function isProse(rows: Uint8Array[], start: number, end?: number): boolean {
  const minLength = MIN_LINE_FRACTION * (rows[0]?.length ?? 0);
  const lengths = rows.map(row => measureLongestLine(row.subarray(start, end))).filter(Boolean);
  const proseRowCount = lengths.filter(length => length >= minLength).length;
  return proseRowCount >= Math.max(MIN_PROSE_ROW_COUNT, MIN_PROSE_FRACTION * lengths.length);
}

/** The runs of rows that have no ink in the gutter starting at `left`. */
function splitAtCrossings(rows: Uint8Array[], left: number): Uint8Array[][] {
  const runs: Uint8Array[][] = [[]];
  for (const row of rows) {
    if (row.subarray(left, left + GUTTER_WIDTH).includes(1)) runs.push([]);
    else runs[runs.length - 1]?.push(row);
  }
  return runs.filter(run => run.length >= MIN_PROSE_ROW_COUNT);
}

/**
 * Whether part of an upright page is running text on both sides of a blank gutter. A table is not:
 * its rules cross the gutter, or its cells are short.
 */
export function hasProseColumns(page: GreyImage, wordHeightPx: number): boolean {
  const rows = mapInk(page, Math.max(1, wordHeightPx / CELLS_PER_WORD_HEIGHT));
  const cellCount = rows[0]?.length ?? 0;
  const firstLeft = Math.floor(cellCount * GUTTER_RANGE.start);
  for (let left = firstLeft; left < cellCount * GUTTER_RANGE.end; left++) {
    const runs = splitAtCrossings(rows, left);
    if (runs.some(run => isProse(run, 0, left) && isProse(run, left))) return true;
  }
  return false;
}
