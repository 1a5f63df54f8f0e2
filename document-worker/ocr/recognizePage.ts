import type { ScanOperations } from '@contracts/documentWorker/scanOperations';

import { consumeImage, convertToGrey, type GreyImage } from '../imaging/raster';
import { reduceRgba } from '../imaging/resize';
import type { Handler, JobContext } from '../runtime/JobContext';
import { cropPage } from '../scan/cleanPage';
import { detectPage } from '../scan/detectPage';
import { PAGE_SIDE_PX, PHOTO_SIDE_PX, readImage } from '../scan/readImage';
import { isEmbeddedTextUsable } from './embeddedText';
import { type LineReader, ocrEngine } from './OcrEngine';
import { getLayoutText, recognizeLayout } from './recognizeLayout';

async function readPhotoPage(context: JobContext, path: string): Promise<GreyImage> {
  const photo = await readImage(context, path, PHOTO_SIDE_PX);
  const corners = detectPage(photo);
  const page = consumeImage(photo, image =>
    corners ? cropPage(image, corners, 0, PAGE_SIDE_PX) : reduceRgba(image, PAGE_SIDE_PX),
  );
  return consumeImage(page, convertToGrey);
}

async function recognizeImage(context: JobContext, page: GreyImage) {
  const engine = await context.getResource(ocrEngine);
  const readLines: LineReader = (image, mode) => engine.readLines(image, mode, context.signal);
  const layout = await recognizeLayout(page, readLines, context.reportProgress);
  await engine.finishPage();
  return { text: getLayoutText(layout), layout };
}

export const recognizePage: Handler<ScanOperations['recognize-page']> = async (source, context) => {
  if (source.kind === 'scanPage') {
    const page = consumeImage(await readImage(context, source.path, PAGE_SIDE_PX), convertToGrey);
    return recognizeImage(context, page);
  }
  if (source.kind === 'photo') {
    const { text } = await recognizeImage(context, await readPhotoPage(context, source.path));
    return { text, layout: null };
  }

  const { openPdf } = await import('../pdfium/openPdf');
  const pdf = await openPdf(context, source);
  const embeddedText = pdf.getPageText(source.pageIndex);
  if (isEmbeddedTextUsable(embeddedText)) return { text: embeddedText, layout: null };
  const { width, height } = pdf.getPageSize(source.pageIndex);
  const widthPx = (PAGE_SIDE_PX * width) / Math.max(width, height);
  return recognizeImage(
    context,
    consumeImage(pdf.renderPage(source.pageIndex, widthPx), convertToGrey),
  );
};
