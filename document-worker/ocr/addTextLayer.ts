import { PDFDocument, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';

import type {
  ScanOperations,
  TextLayout,
  TextLine,
} from '@contracts/documentWorker/scanOperations';

import { computeHomography, createRectangle, mapQuad, turnQuad } from '../imaging/homography';
import { readPdfBytes } from '../pdfium/readPdfBytes';
import type { Handler } from '../runtime/JobContext';

import { CHARACTER_WIDTH, encodeCharacters, registerTextLayerFont } from './textLayerFont';

/** Positions are whole multiples of about one point, which keeps the layer small. */
const PIXELS_PER_UNIT = 4;
const INVISIBLE_RENDERING_MODE = 3;

function convertToUnits(pixels: number): number {
  return Math.round(pixels / PIXELS_PER_UNIT);
}

/** Maps units from the layout's bottom left to the user space of a cropped and rotated page. */
function computeMatrix(page: PDFPage, layout: TextLayout): number[] {
  const { x, y, width, height } = page.getCropBox();
  const quarterTurns = ((Math.round(page.getRotation().angle / 90) % 4) + 4) % 4;
  const displayed = turnQuad(createRectangle(x, y + height, x + width, y), quarterTurns);
  const { a, b, c, d, e, f } = computeHomography(displayed);
  const [topLeft, , bottomRight, bottomLeft] = mapQuad(layout.frame, corner => ({
    x: a * corner.x + b * corner.y + c,
    y: d * corner.x + e * corner.y + f,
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
function formatLine(line: TextLine, layoutHeight: number, fontName: string): string {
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
  return `BT ${fontName} ${fontSize} Tf 0 ${baseline} Td ${words.join(' ')} ET`;
}

function drawTextLayer(page: PDFPage, layout: TextLayout, font: PDFRef): void {
  const { context } = page.doc;
  // It also wraps the existing content in a saved graphics state.
  const fontName = page.node.newFontDictionary('ScanText', font).asString();
  const matrix = computeMatrix(page, layout).map(value => value.toFixed(4));
  const lines = layout.lines.map(line => formatLine(line, layout.height, fontName));
  const content = `q ${matrix.join(' ')} cm ${INVISIBLE_RENDERING_MODE} Tr\n${lines.join('\n')}\nQ`;
  page.node.addContentStream(context.register(context.flateStream(content)));
}

export const addTextLayer: Handler<ScanOperations['add-text-layer']> = async (input, context) => {
  const bytes = await readPdfBytes(await context.locateFile(input.path));
  const pdf = await PDFDocument.load(bytes, {
    password: input.password ?? '',
    updateMetadata: false,
    parseSpeed: Infinity,
  });
  const font = registerTextLayerFont(pdf.context);
  for (const { pageIndex, layout } of input.pages) {
    await context.reportProgress(pageIndex / pdf.getPageCount());
    drawTextLayer(pdf.getPage(pageIndex), layout, font);
  }
  const file = await context.writeOutput(
    'searchable.pdf',
    await pdf.save({ objectsPerTick: Infinity }),
  );
  return { ...file, pageCount: pdf.getPageCount() };
};
