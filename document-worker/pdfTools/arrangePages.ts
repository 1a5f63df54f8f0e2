import { degrees, grayscale, type PDFDocument } from '@cantoo/pdf-lib';

import type { PdfOutput } from '@contracts/documentWorker/files';
import { A4_SIZE } from '@contracts/documentWorker/layout';
import type { PageSelection, PagesPerSheet } from '@contracts/documentWorker/pdfToolOperations';

import { checkOutputSize } from '../pdf/checkOutputSize';
import { drawPageForm } from '../pdf/drawPageForm';
import { fitRectangle, getPageView } from '../pdf/geometry';
import { createEmptyPdf, loadPdf, prepareForEditing } from '../pdf/loadPdf';
import { getPage, PageCopier } from '../pdf/PageCopier';
import { pruneResources } from '../pdf/pruneResources';
import { writePdf } from '../pdf/savePdf';
import { checkPageCount, readPdf } from '../pdfium/openPdf';
import type { ToolHandler } from './types';

const SHEET_MARGIN = 18;
const CELL_PADDING = 5;

/** For portrait pages. Landscape pages use the same grid turned on its side. */
const SHEET_GRIDS: Record<PagesPerSheet, { columnCount: number; rowCount: number }> = {
  2: { columnCount: 2, rowCount: 1 },
  4: { columnCount: 2, rowCount: 2 },
  6: { columnCount: 3, rowCount: 2 },
  9: { columnCount: 3, rowCount: 3 },
};

export const merge: ToolHandler<'merge'> = async ({ sources }, context) => {
  const locations = await Promise.all(sources.map(({ path }) => context.locateFile(path)));
  checkOutputSize(locations.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const merged = await createEmptyPdf();
  // The merged pages keep every file in memory anyway, so all are read at once.
  const inputs = await Promise.all(
    sources.map(async source => ({ source, bytes: await readPdf(context, source.path) })),
  );
  for (const [inputIndex, { source, bytes }] of inputs.entries()) {
    await context.reportProgress(inputIndex / inputs.length);
    const pdf = await prepareForEditing(context, source, bytes);
    checkPageCount(merged.getPageCount() + pdf.getPageCount());
    const copier = new PageCopier(pdf, merged);
    pdf.getPageIndices().forEach(pageIndex => copier.appendPage(pageIndex));
  }
  return writePdf(context, merged);
};

async function copySelection(pdf: PDFDocument, pages: PageSelection[]): Promise<PDFDocument> {
  checkPageCount(pages.length);
  const selection = await createEmptyPdf();
  const copier = new PageCopier(pdf, selection);
  for (const { pageIndex, quarterTurnCount } of pages) {
    const page = copier.appendPage(pageIndex);
    const totalTurnCount = Math.trunc(page.getRotation().angle / 90) + quarterTurnCount;
    page.setRotation(degrees((totalTurnCount & 3) * 90));
  }
  return selection;
}

export const selectPages: ToolHandler<'select-pages'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  pruneResources(pdf);
  await context.reportProgress(0.5);
  return writePdf(context, await copySelection(pdf, input.pages));
};

export const split: ToolHandler<'split'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  pruneResources(pdf);
  const outputs: PdfOutput[] = [];
  for (const [groupIndex, pageIndices] of input.pageGroups.entries()) {
    await context.reportProgress(groupIndex / input.pageGroups.length);
    const pages = pageIndices.map(pageIndex => ({ pageIndex, quarterTurnCount: 0 }));
    outputs.push(await writePdf(context, await copySelection(pdf, pages), `${groupIndex + 1}.pdf`));
  }
  return outputs;
};

function getSheetLayout(pagesPerSheet: PagesPerSheet, hasLandscapePages: boolean) {
  const grid = SHEET_GRIDS[pagesPerSheet];
  const { columnCount, rowCount } = hasLandscapePages
    ? { columnCount: grid.rowCount, rowCount: grid.columnCount }
    : grid;
  const isLandscape = columnCount === rowCount ? hasLandscapePages : columnCount > rowCount;
  const { width, height } = isLandscape
    ? { width: A4_SIZE.height, height: A4_SIZE.width }
    : A4_SIZE;
  const cellWidth = (width - 2 * SHEET_MARGIN) / columnCount;
  const cellHeight = (height - 2 * SHEET_MARGIN) / rowCount;
  const getCell = (cellIndex: number) => ({
    x: SHEET_MARGIN + (cellIndex % columnCount) * cellWidth + CELL_PADDING,
    y:
      height - SHEET_MARGIN - (Math.floor(cellIndex / columnCount) + 1) * cellHeight + CELL_PADDING,
    width: cellWidth - 2 * CELL_PADDING,
    height: cellHeight - 2 * CELL_PADDING,
  });
  return { width, height, getCell };
}

export const placePagesOnSheets: ToolHandler<'pages-per-sheet'> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  const firstPageSize = getPageView(getPage(pdf, 0)).size;
  const layout = getSheetLayout(input.pagesPerSheet, firstPageSize.width > firstPageSize.height);
  const sheets = await createEmptyPdf();
  const copier = new PageCopier(pdf, sheets);
  for (const pageIndex of pdf.getPageIndices()) {
    await context.reportProgress(pageIndex / pdf.getPageCount());
    const cellIndex = pageIndex % input.pagesPerSheet;
    if (cellIndex === 0) sheets.addPage([layout.width, layout.height]);
    const sheet = getPage(sheets, sheets.getPageCount() - 1);
    const form = copier.embedPage(pageIndex);
    const area = fitRectangle(form.size, layout.getCell(cellIndex));
    drawPageForm(sheet, form, area);
    sheet.drawRectangle({ ...area, borderWidth: 0.4, borderColor: grayscale(0.7) });
  }
  return writePdf(context, sheets);
};
