import { formatPageLabel, PRINT_COLORS } from '@contracts/documentWorker/layout';
import type { Content } from '@contracts/documentWorker/layoutContent';

import { fontFamilies } from '../layout/fonts';
import { drawPageForm } from '../pdf/drawPageForm';
import { loadPdf } from '../pdf/loadPdf';
import { getPage } from '../pdf/PageCopier';
import { writePdf } from '../pdf/savePdf';
import { embedTextPages, measureText, type TextPage } from './textPages';
import type { ToolHandler } from './types';

const FONT_SIZE = 8;
const SIDE_MARGIN = 24;
const PAGE_LABEL_WIDTH = 70;

export const stampFooter: ToolHandler<'stamp-footer'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  const { Body } = await context.getResource(fontFamilies);
  const footers = pdf.getPages().map((page, pageIndex): TextPage => {
    const textWidth = page.getWidth() - 2 * SIDE_MARGIN - PAGE_LABEL_WIDTH;
    const lines = input.lines.map((text, lineIndex) => ({
      text,
      noWrap: true,
      bold: lineIndex === 0,
      fontSize: Math.min(FONT_SIZE, textWidth / measureText(text, Body.bold)),
    }));
    const pageLabel = formatPageLabel(input.pageTemplate, pageIndex + 1, pdf.getPageCount());
    const content: Content = {
      color: PRINT_COLORS.textSecondary,
      margin: [SIDE_MARGIN, 2, SIDE_MARGIN, 0],
      columns: [
        { stack: lines, width: textWidth },
        { text: pageLabel, fontSize: FONT_SIZE, alignment: 'right' },
      ],
    };
    return { size: { width: page.getWidth(), height: input.height }, content };
  });
  const forms = await embedTextPages(pdf, footers, context);
  forms.forEach((form, pageIndex) => {
    const page = getPage(pdf, pageIndex);
    const { x, y, width, height } = page.getMediaBox();
    page.setMediaBox(x, y - input.height, width, height + input.height);
    page.setCropBox(x, y - input.height, width, height + input.height);
    drawPageForm(page, form, { x: 0, y: 0, width, height: input.height });
  });
  return writePdf(context, pdf);
};
