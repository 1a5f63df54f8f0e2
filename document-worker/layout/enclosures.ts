import { type Enclosure, PAGE_MARGIN, PRINT_COLORS } from '@contracts/documentWorker/layout';
import type { Content } from '@contracts/documentWorker/layoutContent';

import { drawPageForm } from '../pdf/drawPageForm';
import { fitRectangle } from '../pdf/geometry';
import { loadPdf, parsePdf } from '../pdf/loadPdf';
import { getPage, PageCopier } from '../pdf/PageCopier';
import { savePdf } from '../pdf/savePdf';
import { checkPageCount, openPdf } from '../pdfium/openPdf';
import type { JobContext } from '../runtime/JobContext';
import { FOOTER_HEIGHT } from './createFooter';

const LABEL_TOP = 22;
const SIDE_MARGIN = 24;

/** One labelled, otherwise empty page for each page of the enclosures, so that all are numbered. */
export async function createEnclosurePages(
  enclosures: Enclosure[],
  context: JobContext,
): Promise<Content[]> {
  const pages: Content[] = [];
  for (const { path, label } of enclosures) {
    const pdf = await openPdf(context, { path });
    for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex++) {
      const { width, height } = pdf.getPageSize(pageIndex);
      pages.push({
        text: label,
        bold: true,
        noWrap: true,
        color: PRINT_COLORS.accent,
        margin: [0, LABEL_TOP - PAGE_MARGIN, 0, 0],
        pageBreak: 'before',
        pageOrientation: width > height ? 'landscape' : 'portrait',
      });
    }
  }
  checkPageCount(pages.length);
  return pages;
}

/** Draws the enclosures on the pages that `createEnclosurePages` reserved. */
export async function drawEnclosures(
  documentBytes: Uint8Array,
  firstPageIndex: number,
  enclosures: Enclosure[],
  context: JobContext,
): Promise<Uint8Array> {
  const pdf = await parsePdf(documentBytes);
  let pageIndex = firstPageIndex;
  for (const { path } of enclosures) {
    const enclosure = await loadPdf(context, { path });
    const copier = new PageCopier(enclosure, pdf);
    for (const enclosurePageIndex of enclosure.getPageIndices()) {
      await context.reportProgress(pageIndex / pdf.getPageCount());
      const page = getPage(pdf, pageIndex++);
      const form = copier.embedPage(enclosurePageIndex);
      const area = {
        x: SIDE_MARGIN,
        y: FOOTER_HEIGHT,
        width: page.getWidth() - 2 * SIDE_MARGIN,
        height: page.getHeight() - FOOTER_HEIGHT - PAGE_MARGIN,
      };
      drawPageForm(page, form, fitRectangle(form.size, area));
    }
  }
  return savePdf(pdf);
}
