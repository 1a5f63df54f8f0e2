import type { Line } from 'tesseract.js';

import type { TextLayout, TextLine } from '@contracts/documentWorker/scanOperations';

import { scaleSize } from '../images/canvas';
import { mapQuad, turnQuad } from '../imaging/homography';
import { flattenGreyLighting } from '../imaging/lighting';
import { type GreyImage, releaseImage, WHITE } from '../imaging/raster';
import { resizeGrey } from '../imaging/resize';
import { warpGrey } from '../imaging/warp';
import type { JobContext } from '../runtime/JobContext';
import { joinSplitNumbers, rereadHindiWords } from './correctWords';
import { hasProseColumns } from './hasProseColumns';
import type { LineReader } from './OcrEngine';
import { detectOrientation } from './orientation';
import { removeRules } from './removeRules';
import { rereadFigures } from './rereadFigures';
import { estimateSkew, getSkewedFrame } from './skew';

/** Smaller images are enlarged, by at most `MAX_ENLARGEMENT`, which helps Tesseract's thresholding. */
const MIN_SIDE_PX = 2000;
const MAX_ENLARGEMENT = 2;
const BORDER_FRACTION = 0.006;
/** Below this, a lone sign or a whole line is noise: a signature, a seal or the edge of the page. */
const MIN_WORD_SCORE = 60;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** A crop leaves slivers of the background along its edges, which would be read as letters. */
function clearBorder({ width, height, luminance }: GreyImage): void {
  const borderPx = Math.floor(Math.min(width, height) * BORDER_FRACTION);
  luminance.fill(WHITE, 0, borderPx * width);
  luminance.fill(WHITE, (height - borderPx) * width);
  for (let y = 1; y < height; y++)
    luminance.fill(WHITE, y * width - borderPx, y * width + borderPx);
}

function isLegible(line: Line): boolean {
  return line.words.some(
    word => word.confidence >= MIN_WORD_SCORE && LETTER_OR_DIGIT.test(word.text),
  );
}

function convertLine({ baseline, rowAttributes, words }: Line): TextLine {
  return {
    baseline: Math.round((baseline.y0 + baseline.y1) / 2),
    height: Math.round(rowAttributes.rowHeight),
    words: joinSplitNumbers(words)
      .filter(word => word.confidence >= MIN_WORD_SCORE || LETTER_OR_DIGIT.test(word.text))
      // The Hindi model emits a zero-width joiner after some viramas.
      .map(({ text, bbox }) => ({
        text: text.replace(/[\u200c\u200d]/g, '').trim(),
        left: bbox.x0,
        right: bbox.x1,
      }))
      .filter(word => word.text !== ''),
  };
}

/** Reads a page at any right angle and a slight skew. `source` is unusable afterwards. */
export async function recognizeLayout(
  source: GreyImage,
  readLines: LineReader,
  reportProgress: JobContext['reportProgress'],
): Promise<TextLayout> {
  await reportProgress(0.05);
  const enlargement = MIN_SIDE_PX / Math.max(source.width, source.height);
  const page = resizeGrey(
    source,
    scaleSize(source, Math.min(MAX_ENLARGEMENT, Math.max(1, enlargement))),
  );
  flattenGreyLighting(page);
  clearBorder(page);
  await reportProgress(0.1);

  const orientation = await detectOrientation(page, readLines);
  const quarterTurns = orientation?.quarterTurns ?? 0;
  const skewed = getSkewedFrame(page, estimateSkew(page));
  const frame = turnQuad(skewed.frame, quarterTurns);
  const size =
    quarterTurns % 2 === 0 ? skewed.size : { width: skewed.size.height, height: skewed.size.width };
  await reportProgress(0.3);
  const upright = warpGrey(page, frame, size);
  releaseImage(page);

  await reportProgress(0.35);
  const hasColumns = orientation && hasProseColumns(upright, orientation.wordHeightPx);
  if (orientation) removeRules(upright, orientation.wordHeightPx);
  await reportProgress(0.4);
  const lines = await readLines(upright, orientation && !hasColumns ? 'block' : 'page');
  await rereadFigures(upright, lines, readLines);
  await rereadHindiWords(upright, lines, readLines);
  releaseImage(upright);
  return {
    ...size,
    frame: mapQuad(frame, ({ x, y }) => ({ x: x / page.width, y: y / page.height })),
    lines: lines.filter(isLegible).map(convertLine),
  };
}

export function getLayoutText({ lines }: TextLayout): string {
  return lines.map(line => line.words.map(word => word.text).join(' ')).join('\n');
}
