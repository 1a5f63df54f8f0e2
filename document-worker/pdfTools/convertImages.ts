import { grayscale, type PDFDocument, type PDFImage } from '@cantoo/pdf-lib';

import type { Size } from '@contracts/documentWorker/files';
import { A4_SIZE } from '@contracts/documentWorker/layout';

import { EncoderPool } from '../encoding/EncoderPool';
import { encodeImage, hasTransparency, scaleSize } from '../images/canvas';
import { decodeImage } from '../images/decodeImage';
import { releaseImage } from '../imaging/raster';
import { fitRectangle } from '../pdf/geometry';
import { createEmptyPdf } from '../pdf/loadPdf';
import { writePdf } from '../pdf/savePdf';
import { checkPageCount, openPdf } from '../pdfium/openPdf';
import type { JobContext } from '../runtime/JobContext';
import { trackProgress } from '../runtime/trackProgress';
import type { ToolHandler } from './types';

const POINTS_PER_INCH = 72;
/** A4 at 240 dots per inch. */
const MAX_PAGE_SIDE_PX = 2800;
const MAX_CARD_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;
const PHOTO_MARGIN = 18;
/** The ID-1 format of ISO/IEC 7810, 85.6 mm wide, in points. */
const CARD_LONG_SIDE = 242.6;
const ENLARGED_CARD_BOX = { width: 480, height: 340 };
const CARD_TOP_MARGIN = 60;
const CARD_GAP = 32;

async function embedImage(
  pdf: PDFDocument,
  path: string,
  maxSidePx: number,
  context: JobContext,
): Promise<PDFImage> {
  const image = await decodeImage(
    await context.readFile(path),
    size => maxSidePx / Math.max(size.width, size.height),
    { allowScaledDecoding: true },
  );
  const embedded = hasTransparency(image)
    ? await pdf.embedPng(encodeImage(image, 'image/png'))
    : await pdf.embedJpg(encodeImage(image, 'image/jpeg', JPEG_QUALITY));
  releaseImage(image);
  // Writes it now, which frees a PNG's decoded pixels.
  await embedded.embed();
  return embedded;
}

function getA4Page({ width, height }: Size): Size {
  return width > height ? { width: A4_SIZE.height, height: A4_SIZE.width } : A4_SIZE;
}

export const convertImagesToPdf: ToolHandler<'images-to-pdf'> = async (
  { paths, pageSize },
  context,
) => {
  checkPageCount(paths.length);
  const pdf = await createEmptyPdf();
  for (const [pathIndex, path] of paths.entries()) {
    await context.reportProgress(pathIndex / paths.length);
    const image = await embedImage(pdf, path, MAX_PAGE_SIDE_PX, context);
    const a4Page = getA4Page(image);
    const { width, height } =
      pageSize === 'a4' ? a4Page : fitRectangle(image, { x: 0, y: 0, ...a4Page });
    const margin = pageSize === 'a4' ? PHOTO_MARGIN : 0;
    const area = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
    pdf.addPage([width, height]).drawImage(image, fitRectangle(image, area));
  }
  return writePdf(context, pdf);
};

export const createCardSheet: ToolHandler<'card-sheet'> = async (
  { paths, isEnlarged },
  context,
) => {
  const pdf = await createEmptyPdf();
  const page = pdf.addPage([A4_SIZE.width, A4_SIZE.height]);
  const box = isEnlarged ? ENLARGED_CARD_BOX : { width: CARD_LONG_SIDE, height: CARD_LONG_SIDE };
  let top = A4_SIZE.height - CARD_TOP_MARGIN;
  for (const [pathIndex, path] of paths.entries()) {
    await context.reportProgress(pathIndex / paths.length);
    const image = await embedImage(pdf, path, MAX_CARD_SIDE_PX, context);
    const { width, height } = image.scaleToFit(box.width, box.height);
    const area = { x: (A4_SIZE.width - width) / 2, y: top - height, width, height };
    page.drawImage(image, area);
    page.drawRectangle({ ...area, borderWidth: 0.4, borderColor: grayscale(0.7) });
    top -= height + CARD_GAP;
  }
  return writePdf(context, pdf);
};

export const convertPdfToImages: ToolHandler<'pdf-to-images'> = async (input, context) => {
  const pdf = await openPdf(context, input);
  const pool = new EncoderPool(context);
  const options = { quality: 100 * JPEG_QUALITY, hasColour: true, prefersSpeed: true };
  const tasks = input.pageIndices.map((pageIndex, outputIndex) => {
    const size = scaleSize(pdf.getPageSize(pageIndex), input.dotsPerInch / POINTS_PER_INCH);
    const render = () => pdf.renderPage(pageIndex, size.width);
    return pool.run(size, render, async (image, encodeJpeg) => {
      const { width, height } = image;
      const jpeg = await encodeJpeg(image, options);
      return { ...(await context.writeOutput(`${outputIndex + 1}.jpg`, jpeg)), width, height };
    });
  });
  return trackProgress(tasks, context.reportProgress);
};
