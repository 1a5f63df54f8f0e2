import type { PDFDocument } from '@cantoo/pdf-lib';
import type { Font } from 'fontkit';

import type { Size } from '@contracts/documentWorker/files';
import type { Content } from '@contracts/documentWorker/layoutContent';

import { createPdf, prepareContent } from '../layout/createPdf';
import { fontFamilies } from '../layout/fonts';
import { parsePdf } from '../pdf/loadPdf';
import { PageCopier, type PageForm } from '../pdf/PageCopier';
import type { JobContext } from '../runtime/JobContext';

// pdf-lib's drawText cannot shape Devanagari, so text is laid out by pdfmake and drawn as a form.

export interface TextPage {
  size: Size;
  /** Must fit on the page. */
  content: Content;
}

/** The width of one line at a font size of 1 point. */
export function measureText(text: string, font: Font): number {
  return font.layout(text).advanceWidth / font.unitsPerEm;
}

/** Lays out `pages` and returns them as forms of `target`, all sharing one embedded font. */
export async function embedTextPages(
  target: PDFDocument,
  pages: TextPage[],
  context: JobContext,
): Promise<PageForm[]> {
  if (pages.length === 0) return [];
  const families = await context.getResource(fontFamilies);
  const sections = pages.map(({ size, content }) => ({
    section: prepareContent(content, families),
    pageSize: size,
    pageOrientation: size.width > size.height ? ('landscape' as const) : ('portrait' as const),
  }));
  const pdf = await parsePdf(await createPdf({ content: sections, pageMargins: 0 }, context));
  if (pdf.getPageCount() !== pages.length) {
    throw new Error(`Text for ${pages.length} pages overflowed onto ${pdf.getPageCount()}.`);
  }
  const copier = new PageCopier(pdf, target);
  return pages.map((_, pageIndex) => copier.embedPage(pageIndex));
}
