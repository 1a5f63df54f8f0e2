import { PageSizes, type PDFDocument } from '@cantoo/pdf-lib';

import type { ImageOutput } from '@contracts/documentWorker/files';
import type { ScanOperations, ScanSize } from '@contracts/documentWorker/scanOperations';

import { createImageStream } from '../encoding/createImageStream';
import { encodeBilevelPage, type EncodedImage, encodePage } from '../encoding/encodePage';
import { fitToBudget } from '../encoding/fitToBudget';
import { jpegEncoder } from '../encoding/jpegEncoder';
import { BEST_QUALITY, MEDIUM_QUALITY, type QualityLevel } from '../encoding/qualityLevels';
import { releaseImage } from '../imaging/raster';
import { drawXObject } from '../pdf/drawXObject';
import { createEmptyPdf, loadPdf } from '../pdf/loadPdf';
import { writePdf } from '../pdf/savePdf';
import type { Handler, JobContext } from '../runtime/JobContext';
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
  page: PageImage,
  level: QualityLevel,
): Promise<EncodedImage> {
  if (level === BEST_QUALITY && !page.isBilevel) {
    const { width, height } = page;
    return { format: 'colourJpeg', width, height, bytes: await context.readFile(page.path) };
  }
  await context.getResource(jpegEncoder);
  const sidePx = level.bilevelSidePx ?? (page.isBilevel ? PAGE_SIDE_PX : level.maxSidePx);
  const image = await readImage(context, page.path, sidePx);
  const encoded = page.isBilevel
    ? encodeBilevelPage(image, sidePx)
    : await encodePage(image, level);
  releaseImage(image);
  return encoded;
}

async function encodePageImages(
  context: JobContext,
  pages: PageImage[],
  size: ScanSize,
  reportProgress: ProgressReporter,
): Promise<EncodedImage[]> {
  if (size.kind === 'target') {
    const budgetBytes = size.targetBytes - FILE_OVERHEAD_BYTES - pages.length * PAGE_OVERHEAD_BYTES;
    const encoders = pages.map(
      page => (level: QualityLevel) => encodePageImage(context, page, level),
    );
    return (await fitToBudget(encoders, budgetBytes, reportProgress)).images;
  }
  const images: EncodedImage[] = [];
  for (const page of pages) {
    await reportProgress(images.length / pages.length);
    images.push(
      await encodePageImage(context, page, size.kind === 'medium' ? MEDIUM_QUALITY : BEST_QUALITY),
    );
  }
  return images;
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
