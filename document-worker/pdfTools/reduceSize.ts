import type { PDFDocument } from '@cantoo/pdf-lib';

import type { PdfSource } from '@contracts/documentWorker/files';
import type { CompressionLevel, ReducedPdf } from '@contracts/documentWorker/pdfToolOperations';

import { MEDIUM_QUALITY, type QualityLevel } from '../encoding/qualityLevels';
import { loadPdf } from '../pdf/loadPdf';
import type { JobContext } from '../runtime/JobContext';
import { compressPdf, fitPdf, type ReducedBytes } from './fitPdf';
import type { ToolHandler } from './types';

const QUALITY_BY_LEVEL: Record<CompressionLevel, QualityLevel> = {
  light: { maxSidePx: 2339, jpegQuality: 70 },
  medium: { ...MEDIUM_QUALITY, bilevelSidePx: 2650 },
  strong: { maxSidePx: 1300, jpegQuality: 38, bilevelSidePx: 2100 },
};

/** A smaller gain does not justify losing a form or a digital signature. */
const MIN_GAIN_FRACTION = 0.02;

/** Writes `reduced`, or a copy of the input if there is none. */
async function writeResult(
  source: PdfSource,
  pdf: PDFDocument,
  reduced: ReducedBytes | undefined,
  context: JobContext,
): Promise<ReducedPdf> {
  const content = reduced?.segments ?? (await context.readFile(source.path));
  return {
    ...(await context.writeOutput('document.pdf', content)),
    pageCount: pdf.getPageCount(),
    isUnchanged: !reduced,
    isClearerAsBilevel: reduced?.hasBlurredText ?? false,
  };
}

export const compress: ToolHandler<'compress'> = async (input, context) => {
  const { sizeBytes } = await context.locateFile(input.path);
  const pdf = await loadPdf(context, input);
  const reduced = await compressPdf(pdf, QUALITY_BY_LEVEL[input.level], input.colorMode, context);
  const hasGain = reduced.sizeBytes < sizeBytes * (1 - MIN_GAIN_FRACTION);
  return writeResult(input, pdf, hasGain ? reduced : undefined, context);
};

export const fitToSize: ToolHandler<'fit-to-size'> = async (input, context) => {
  const { targetBytes, colorMode } = input;
  const { sizeBytes } = await context.locateFile(input.path);
  const pdf = await loadPdf(context, input);
  const needsWork = sizeBytes > targetBytes || colorMode !== 'color';
  const reduced = needsWork
    ? await fitPdf(pdf, Math.min(targetBytes, sizeBytes), colorMode, context)
    : undefined;
  const hasGain = reduced && reduced.sizeBytes < sizeBytes;
  const output = await writeResult(input, pdf, hasGain ? reduced : undefined, context);
  return { ...output, isWithinTarget: output.sizeBytes <= targetBytes };
};
