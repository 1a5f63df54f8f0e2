import { PageSizes, type PDFDocument } from '@cantoo/pdf-lib';

import type { ImageOutput } from '@contracts/documentWorker/files';
import type { ScanOperations, ScanSize } from '@contracts/documentWorker/scanOperations';

import { classifyPage } from '../encoding/classifyPage';
import { createImageStream } from '../encoding/createImageStream';
import { encodeBilevelPage, type EncodedImage, encodeJpegPage } from '../encoding/encodePage';
import { EncoderPool } from '../encoding/EncoderPool';
import { fitToBudget } from '../encoding/fitToBudget';
import { BEST_QUALITY, MEDIUM_QUALITY, type QualityLevel } from '../encoding/qualityLevels';
import { limitSize } from '../imaging/raster';
import { drawXObject } from '../pdf/drawXObject';
import { createEmptyPdf, loadPdf } from '../pdf/loadPdf';
import { writePdf } from '../pdf/savePdf';
import type { Handler, JobContext } from '../runtime/JobContext';
import { trackProgress } from '../runtime/trackProgress';
import { writePageImage } from './pageOperations';
import { PAGE_SIDE_PX, readImage } from './readImage';

/** Upper bounds of the PDF's own structure, without images. */
const FILE_OVERHEAD_BYTES = 900;
const PAGE_OVERHEAD_BYTES = 450;

interface PageImage extends ImageOutput {
  isBilevel: boolean;
}

type ProgressReporter = (fraction: number) => Promise<void>;

async function encodePageImage(
  context: JobContext,
  pool: EncoderPool,
  page: PageImage,
  level: QualityLevel,
): Promise<EncodedImage> {
  if (level === BEST_QUALITY && !page.isBilevel) {
    const { width, height } = page;
    return { format: 'colourJpeg', width, height, bytes: await context.readFile(page.path) };
  }
  const sidePx = level.bilevelSidePx ?? (page.isBilevel ? PAGE_SIDE_PX : level.maxSidePx);
  const decode = () => readImage(context, page.path, sidePx);
  return pool.run(limitSize(page, sidePx), decode, (image, encodeJpeg) => {
    const { hasColour, isText } = classifyPage(image);
    return page.isBilevel || (isText && level.bilevelSidePx)
      ? encodeBilevelPage(image, sidePx)
      : encodeJpegPage(image, level, hasColour, encodeJpeg);
  });
}

async function encodePageImages(
  context: JobContext,
  pages: PageImage[],
  size: ScanSize,
  reportProgress: ProgressReporter,
): Promise<EncodedImage[]> {
  const pool = new EncoderPool(context);
  if (size.kind !== 'target') {
    const level = size.kind === 'medium' ? MEDIUM_QUALITY : BEST_QUALITY;
    return trackProgress(
      pages.map(page => encodePageImage(context, pool, page, level)),
      reportProgress,
    );
  }
  const budgetBytes = size.targetBytes - FILE_OVERHEAD_BYTES - pages.length * PAGE_OVERHEAD_BYTES;
  const encoders = pages.map(page => async (level: QualityLevel) => {
    const image = await encodePageImage(context, pool, page, level);
    return { ...image, sizeBytes: image.bytes.length };
  });
  return (await fitToBudget(encoders, budgetBytes, reportProgress)).images;
}

/** The page has the image's proportions and just fits on A4, upright or sideways. */
function addImagePage(pdf: PDFDocument, image: EncodedImage): void {
  const [shortSide, longSide] = PageSizes.A4;
  const pointsPerPixel = Math.min(
    shortSide / Math.min(image.width, image.height),
    longSide / Math.max(image.width, image.height),
  );
  const width = Math.max(1, Math.round(image.width * pointsPerPixel));
  const height = Math.max(1, Math.round(image.height * pointsPerPixel));
  const imageRef = pdf.context.register(createImageStream(pdf.context, image));
  drawXObject(pdf.addPage([width, height]), imageRef, [width, 0, 0, height, 0, 0]);
}

export const createScanPdf: Handler<ScanOperations['scan']> = async (input, context) => {
  const cleaningShare = input.size.kind === 'original' ? 0.9 : 0.4;
  const pages: PageImage[] = [];
  for (const [pageIndex, page] of input.pages.entries()) {
    await context.reportProgress((cleaningShare * pageIndex) / input.pages.length);
    // Recognition reads grey more accurately, so the threshold is applied only for the PDF.
    const isBilevel = page.filter === 'blackAndWhite';
    const filter = isBilevel ? 'grey' : page.filter;
    const image = await writePageImage(
      context,
      { ...page, filter },
      PAGE_SIDE_PX,
      `page-${pageIndex}.jpg`,
    );
    pages.push({ ...image, isBilevel });
  }
  const images = await encodePageImages(context, pages, input.size, fraction =>
    context.reportProgress(cleaningShare + (1 - cleaningShare) * fraction),
  );

  const path = input.existingPdfPath;
  const pdf = await (path ? loadPdf(context, { path }) : createEmptyPdf());
  images.forEach(image => addImagePage(pdf, image));
  return { ...(await writePdf(context, pdf)), pageImagePaths: pages.map(page => page.path) };
};
