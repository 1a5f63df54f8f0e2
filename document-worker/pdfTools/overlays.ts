import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '@contracts/documentWorker/files';
import { A4_SIZE, formatPageLabel } from '@contracts/documentWorker/layout';
import type { Content } from '@contracts/documentWorker/layoutContent';
import type { NumberPosition, PageBox } from '@contracts/documentWorker/pdfToolOperations';

import { fontFamilies } from '../layout/fonts';
import { drawPageForm } from '../pdf/drawPageForm';
import { drawXObject } from '../pdf/drawXObject';
import { getPageView, type Matrix, type Rectangle } from '../pdf/geometry';
import { loadPdf, parsePdf } from '../pdf/loadPdf';
import { getPage, PageCopier, type PageForm } from '../pdf/PageCopier';
import { writePdf } from '../pdf/savePdf';
import type { JobContext } from '../runtime/JobContext';
import { embedTextPages, measureText, type TextPage } from './textPages';
import type { ToolHandler } from './types';

const NUMBER_FONT_SIZE = 11;
const NUMBER_MARGIN = 22;
const WATERMARK_FONT_SIZE = 60;
const WATERMARK_COLOR = '#555555';
/** The part of the page's diagonal that a watermark may span. */
const WATERMARK_SPAN = 0.7;

function convertToRectangle(box: PageBox, { width, height }: Size): Rectangle {
  return {
    x: box.x * width,
    y: (1 - box.y - box.height) * height,
    width: box.width * width,
    height: box.height * height,
  };
}

async function embedMark(pdf: PDFDocument, markPath: string, context: JobContext) {
  return new PageCopier(await parsePdf(await context.readFile(markPath)), pdf).embedPage(0);
}

export const addMarks: ToolHandler<'add-marks'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  const formsByPath = new Map<string, PageForm>();
  for (const [placementIndex, { pageIndex, box, markPath }] of input.placements.entries()) {
    await context.reportProgress(placementIndex / input.placements.length);
    const form = formsByPath.get(markPath) ?? (await embedMark(pdf, markPath, context));
    formsByPath.set(markPath, form);
    const page = getPage(pdf, pageIndex);
    drawPageForm(page, form, convertToRectangle(box, getPageView(page).size));
  }
  return writePdf(context, pdf);
};

/** The overlay is laid out at A4 scale, so that the number suits a page of any size. */
function createNumberPage(label: string, position: NumberPosition, pageSize: Size): TextPage {
  const scale = A4_SIZE.width / Math.min(pageSize.width, pageSize.height);
  const size = { width: pageSize.width * scale, height: pageSize.height * scale };
  const top =
    position === 'top-right' ? NUMBER_MARGIN : size.height - NUMBER_MARGIN - 1.5 * NUMBER_FONT_SIZE;
  const content: Content = {
    text: label,
    fontSize: NUMBER_FONT_SIZE,
    alignment: position === 'bottom-center' ? 'center' : 'right',
    margin: [1.5 * NUMBER_MARGIN, top, 1.5 * NUMBER_MARGIN, 0],
  };
  return { size, content };
}

export const numberPages: ToolHandler<'number-pages'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  const lastNumber = input.firstNumber + pdf.getPageCount() - 1;
  const overlays = pdf.getPages().map((page, pageIndex) => {
    const label = formatPageLabel(input.template, input.firstNumber + pageIndex, lastNumber);
    return createNumberPage(label, input.position, getPageView(page).size);
  });
  await context.reportProgress(0.3);
  const forms = await embedTextPages(pdf, overlays, context);
  forms.forEach((form, pageIndex) => drawPageForm(getPage(pdf, pageIndex), form));
  await context.reportProgress(0.8);
  return writePdf(context, pdf);
};

/** Centres a form on a page and turns it along the diagonal that rises to the right. */
function getDiagonalMatrices(formSize: Size, pageSize: Size): Matrix[] {
  const diagonal = Math.hypot(pageSize.width, pageSize.height);
  const length = Math.min(
    WATERMARK_SPAN * diagonal,
    (formSize.width / formSize.height) * 0.2 * diagonal,
  );
  const scale = length / formSize.width;
  const cos = (scale * pageSize.width) / diagonal;
  const sin = (scale * pageSize.height) / diagonal;
  return [
    [cos, sin, -sin, cos, pageSize.width / 2, pageSize.height / 2],
    [1, 0, 0, 1, -formSize.width / 2, -formSize.height / 2],
  ];
}

export const addWatermark: ToolHandler<'watermark'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  const text = input.text.replace(/\s+/g, ' ');
  const { Body } = await context.getResource(fontFamilies);
  const size = {
    width: (measureText(text, Body.bold) + 1) * WATERMARK_FONT_SIZE,
    height: 1.6 * WATERMARK_FONT_SIZE,
  };
  const content: Content = {
    text,
    bold: true,
    noWrap: true,
    alignment: 'center',
    fontSize: WATERMARK_FONT_SIZE,
    color: WATERMARK_COLOR,
    opacity: input.opacity,
  };
  for (const form of await embedTextPages(pdf, [{ size, content }], context)) {
    for (const page of pdf.getPages()) {
      const view = getPageView(page);
      drawXObject(page, form.ref, view.viewToPage, ...getDiagonalMatrices(form.size, view.size));
    }
  }
  await context.reportProgress(0.8);
  return writePdf(context, pdf);
};
