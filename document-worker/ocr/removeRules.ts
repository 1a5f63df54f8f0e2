import { createGreyImage, type GreyImage, releaseImage, WHITE } from '../imaging/raster';

/** Lighter than the ink threshold, so that a rule's blurred fringe goes with it. */
const RULE_THRESHOLD = 215;
/** In word heights. A rule is longer than the headline or the stem of any word, even in a title. */
const MIN_HORIZONTAL_LENGTH = 12;
const MIN_VERTICAL_LENGTH = 3.5;
/** The ragged edge of a rule would otherwise remain as a row of dots. */
const FRINGE_OFFSETS = [-1, 0, 1];

interface Axis {
  lineCount: number;
  lineLength: number;
  /** The offsets between neighbouring pixels along a line and across lines. */
  alongStep: number;
  acrossStep: number;
}

/** Marks dark runs of at least `minLength`. A run may wander by a pixel to either side. */
function markRuns(
  luminance: Uint8ClampedArray,
  axis: Axis,
  minLength: number,
  mask: Uint8ClampedArray,
) {
  const { lineCount, lineLength, alongStep, acrossStep } = axis;
  const isDark = (offset: number) => (luminance[offset] ?? WHITE) < RULE_THRESHOLD;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    let runStart = 0;
    for (let position = 0; position <= lineLength; position++) {
      const offset = lineIndex * acrossStep + position * alongStep;
      const isInRun = isDark(offset) || isDark(offset - acrossStep) || isDark(offset + acrossStep);
      if (position < lineLength && isInRun) continue;
      if (position - runStart >= minLength) {
        for (let index = runStart; index < position; index++) {
          const runOffset = lineIndex * acrossStep + index * alongStep;
          for (const side of FRINGE_OFFSETS) mask[runOffset + side * acrossStep] = 1;
        }
      }
      runStart = position + 1;
    }
  }
}

/**
 * Whitens the rules of tables and forms, in place. Tesseract otherwise reads them as `|` and `1`,
 * and skips the cells that they enclose.
 */
export function removeRules({ width, height, luminance }: GreyImage, wordHeightPx: number): void {
  const mask = createGreyImage({ width, height });
  const rows = { lineCount: height, lineLength: width, alongStep: 1, acrossStep: width };
  const columns = { lineCount: width, lineLength: height, alongStep: width, acrossStep: 1 };
  markRuns(luminance, rows, wordHeightPx * MIN_HORIZONTAL_LENGTH, mask.luminance);
  markRuns(luminance, columns, wordHeightPx * MIN_VERTICAL_LENGTH, mask.luminance);
  for (let offset = 0; offset < luminance.length; offset++) {
    if (mask.luminance[offset]) luminance[offset] = WHITE;
  }
  releaseImage(mask);
}
