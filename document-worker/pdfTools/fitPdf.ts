import { type PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import type { ColorMode } from '@contracts/documentWorker/pdfToolOperations';

import { EncoderPool } from '../encoding/EncoderPool';
import { fitToBudget } from '../encoding/fitToBudget';
import type { QualityLevel } from '../encoding/qualityLevels';
import { savePdfSegments } from '../pdf/savePdf';
import type { JobContext } from '../runtime/JobContext';
import { countBytes } from '../runtime/segments';
import { trackProgress } from '../runtime/trackProgress';
import { findImages, type PdfImage, replaceImage } from './pdfImages';
import { type RecompressedImage, recompressImage } from './recompressImage';

/** For the digits of an image's length, size and offset, which a placeholder lacks. */
const SLACK_BYTES_PER_IMAGE = 24;
const MIN_SIDE_SCALE = 0.4;
const MAX_FIT_ATTEMPT_COUNT = 3;
/** Page thumbnails and editors' private data, which readers do not need. */
const REDUNDANT_KEYS = [PDFName.of('Thumb'), PDFName.of('PieceInfo')];

export interface ReducedBytes {
  segments: Uint8Array[];
  sizeBytes: number;
  hasBlurredText: boolean;
}

function reduceLosslessly(pdf: PDFDocument): void {
  for (const dictionary of [pdf.catalog, ...pdf.getPages().map(page => page.node)]) {
    REDUNDANT_KEYS.forEach(key => dictionary.delete(key));
  }
  for (const [ref, object] of pdf.context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFRawStream) || object.dict.has(PDFName.of('Filter'))) continue;
    // XMP metadata is meant to stay readable without a PDF parser.
    if (object.dict.lookup(PDFName.Type) === PDFName.of('Metadata')) continue;
    object.dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
    pdf.context.assign(ref, PDFRawStream.of(object.dict, zlibSync(object.contents)));
  }
}

/** Levels are meant for images that fill a page. Several to a page each need fewer pixels. */
function createEncoders(
  pdf: PDFDocument,
  images: PdfImage[],
  colorMode: ColorMode,
  context: JobContext,
) {
  const imagesPerPage = images.length / pdf.getPageCount();
  const sideScale = Math.min(1, Math.max(MIN_SIDE_SCALE, Math.sqrt(2 / imagesPerPage)));
  const pool = new EncoderPool(context);
  return images.map(image => {
    // Many levels share one black and white resolution, and so one result.
    const bilevelResults = new Map<number | undefined, RecompressedImage>();
    return async (level: QualityLevel) => {
      const maxSidePx = Math.ceil(level.maxSidePx * sideScale);
      const result =
        bilevelResults.get(level.bilevelSidePx) ??
        (await recompressImage(
          image,
          { level: { ...level, maxSidePx }, colorMode },
          pool,
          context,
        ));
      if (result.encoded?.format === 'bilevel') bilevelResults.set(level.bilevelSidePx, result);
      return result;
    };
  });
}

async function saveWithImages(
  pdf: PDFDocument,
  images: PdfImage[],
  results: RecompressedImage[],
): Promise<ReducedBytes> {
  images.forEach((image, index) => replaceImage(image, results[index]?.encoded));
  const segments = await savePdfSegments(pdf);
  return {
    segments,
    sizeBytes: countBytes(segments),
    hasBlurredText: results.some(result => result.isBlurredText),
  };
}

async function measureBytesWithoutImages(pdf: PDFDocument, images: PdfImage[]): Promise<number> {
  const placeholder = { format: 'greyJpeg', width: 1, height: 1, bytes: new Uint8Array() } as const;
  images.forEach(image => replaceImage(image, placeholder));
  return countBytes(await savePdfSegments(pdf)) + images.length * SLACK_BYTES_PER_IMAGE;
}

/** Encodes the images of `pdf` again at one level. Text and vector content are untouched. */
export async function compressPdf(
  pdf: PDFDocument,
  level: QualityLevel,
  colorMode: ColorMode,
  context: JobContext,
): Promise<ReducedBytes> {
  reduceLosslessly(pdf);
  const images = findImages(pdf);
  const tasks = createEncoders(pdf, images, colorMode, context).map(encode => encode(level));
  return saveWithImages(pdf, images, await trackProgress(tasks, context.reportProgress));
}

/** Returns `pdf` at the best image quality within `targetBytes`, or else at its smallest. */
export async function fitPdf(
  pdf: PDFDocument,
  targetBytes: number,
  colorMode: ColorMode,
  context: JobContext,
): Promise<ReducedBytes> {
  reduceLosslessly(pdf);
  const images = findImages(pdf);
  let result = await saveWithImages(pdf, images, []);
  if (images.length === 0 || (colorMode === 'color' && result.sizeBytes <= targetBytes)) {
    return result;
  }

  const encoders = createEncoders(pdf, images, colorMode, context);
  let budgetBytes = targetBytes - (await measureBytesWithoutImages(pdf, images));
  // An image that is kept also keeps its colour profile, which the budget did not count.
  for (let attemptIndex = 0; attemptIndex < MAX_FIT_ATTEMPT_COUNT; attemptIndex++) {
    const fit = await fitToBudget(encoders, budgetBytes, context.reportProgress);
    result = await saveWithImages(pdf, images, fit.images);
    if (!fit.isWithinBudget || result.sizeBytes <= targetBytes) break;
    budgetBytes = fit.totalBytes - (result.sizeBytes - targetBytes);
  }
  return result;
}
