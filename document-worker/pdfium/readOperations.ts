import type { CoreOperations } from '@contracts/documentWorker/coreOperations';

import { encodeImage } from '../images/canvas';
import type { Handler } from '../runtime/JobContext';
import { openPdf } from './openPdf';

const PAGE_JPEG_QUALITY = 0.85;

export const readInfo: Handler<CoreOperations['read-info']> = async (source, context) => {
  const pdf = await openPdf(context, source);
  return {
    pageSizes: Array.from({ length: pdf.pageCount }, (_, pageIndex) => pdf.getPageSize(pageIndex)),
    sizeBytes: (await context.locateFile(source.path)).sizeBytes,
    isEncrypted: pdf.isEncrypted,
    isRestricted: pdf.isRestricted,
    isDigitallySigned: pdf.isDigitallySigned,
  };
};

export const renderPage: Handler<CoreOperations['render-page']> = async (input, context) => {
  const pdf = await openPdf(context, input);
  const image = pdf.renderPage(input.pageIndex, input.widthPx);
  const jpeg = encodeImage(image, 'image/jpeg', PAGE_JPEG_QUALITY);
  const file = await context.writeOutput('page.jpg', jpeg);
  return { ...file, width: image.width, height: image.height };
};

export const extractText: Handler<CoreOperations['extract-text']> = async (source, context) => {
  const pdf = await openPdf(context, source);
  const pageTexts: string[] = [];
  for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex++) {
    await context.reportProgress(pageIndex / pdf.pageCount);
    pageTexts.push(pdf.getPageText(pageIndex));
  }
  return { pageTexts };
};
