import type { PDFPage, PDFRef } from '@cantoo/pdf-lib';

import type { Size } from '@contracts/documentWorker/files';
import type {
  ScanOperations,
  TextLayout,
  TextLine,
} from '@contracts/documentWorker/scanOperations';

import { mapQuad } from '../imaging/homography';
import { drawXObject } from '../pdf/drawXObject';
import { getPageView, type Matrix } from '../pdf/geometry';
import { loadPdf } from '../pdf/loadPdf';
import { getPage } from '../pdf/PageCopier';
import { writePdf } from '../pdf/savePdf';
import type { Handler } from '../runtime/JobContext';
import { CHARACTER_WIDTH, encodeCharacters, registerTextLayerFont } from './textLayerFont';

/** Positions are whole multiples of about one point, which keeps the layer small. */
const PIXELS_PER_UNIT = 4;
const INVISIBLE_RENDERING_MODE = 3;

function convertToUnits(pixels: number): number {
  return Math.round(pixels / PIXELS_PER_UNIT);
}

/** Maps units from the layout's bottom left to points from the displayed page's bottom left. */
function computeMatrix(layout: TextLayout, pageSize: Size): Matrix {
  const [topLeft, , bottomRight, bottomLeft] = mapQuad(layout.frame, ({ x, y }) => ({
    x: x * pageSize.width,
    y: (1 - y) * pageSize.height,
  }));
  const widthUnits = layout.width / PIXELS_PER_UNIT;
  const heightUnits = layout.height / PIXELS_PER_UNIT;
  return [
    (bottomRight.x - bottomLeft.x) / widthUnits,
    (bottomRight.y - bottomLeft.y) / widthUnits,
    (topLeft.x - bottomLeft.x) / heightUnits,
    (topLeft.y - bottomLeft.y) / heightUnits,
    bottomLeft.x,
    bottomLeft.y,
  ];
}

function formatString(codes: number[]): string {
  return `(${String.fromCharCode(...codes).replace(/[()\\]/g, '\\$&')})`;
}

/** Each word is stretched over its printed width and followed by a space. */
function formatLine(line: TextLine, layoutHeight: number): string {
  const fontSize = Math.max(1, convertToUnits(line.height));
  let previousLeft = 0;
  const words = line.words.map(word => {
    const codes = encodeCharacters(`${word.text} `);
    const naturalWidth = Math.max(1, codes.length - 1) * CHARACTER_WIDTH * fontSize;
    const stretchPercent = Math.round(
      (100 * (word.right - word.left)) / PIXELS_PER_UNIT / naturalWidth,
    );
    const advance = convertToUnits(word.left) - previousLeft;
    previousLeft += advance;
    return `${advance} 0 Td ${Math.max(1, stretchPercent)} Tz${formatString(codes)}Tj`;
  });
  const baseline = convertToUnits(layoutHeight - line.baseline);
  return `BT /Text ${fontSize} Tf 0 ${baseline} Td ${words.join(' ')} ET`;
}

function drawTextLayer(page: PDFPage, layout: TextLayout, font: PDFRef): void {
  const { context } = page.doc;
  const lines = layout.lines.map(line => formatLine(line, layout.height));
  const form = context.flateStream(`${INVISIBLE_RENDERING_MODE} Tr\n${lines.join('\n')}`, {
    Subtype: 'Form',
    BBox: [0, 0, convertToUnits(layout.width), convertToUnits(layout.height)],
    Resources: { Font: { Text: font } },
  });
  const { size, viewToPage } = getPageView(page);
  drawXObject(page, context.register(form), viewToPage, computeMatrix(layout, size));
}

export const addTextLayer: Handler<ScanOperations['add-text-layer']> = async (input, context) => {
  const pdf = await loadPdf(context, input);
  const font = registerTextLayerFont(pdf.context);
  for (const { pageIndex, layout } of input.pages) {
    await context.reportProgress(pageIndex / pdf.getPageCount());
    drawTextLayer(getPage(pdf, pageIndex), layout, font);
  }
  return writePdf(context, pdf);
};
