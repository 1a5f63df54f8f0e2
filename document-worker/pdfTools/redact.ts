import type { PDFDocument } from '@cantoo/pdf-lib';
import type { Font } from 'fontkit';

import type { Size } from '@contracts/documentWorker/files';
import type { Content } from '@contracts/documentWorker/layoutContent';
import type { PageBox, PageRegion } from '@contracts/documentWorker/pdfToolOperations';

import { classifyPage } from '../encoding/classifyPage';
import { createImageStream } from '../encoding/createImageStream';
import { type EncodedImage, encodeJpegPage } from '../encoding/encodePage';
import { EncoderPool } from '../encoding/EncoderPool';
import { scaleSize } from '../images/canvas';
import { fontFamilies } from '../layout/fonts';
import { drawPageForm } from '../pdf/drawPageForm';
import { drawXObject } from '../pdf/drawXObject';
import { createEmptyPdf, prepareForEditing } from '../pdf/loadPdf';
import { getPage, PageCopier } from '../pdf/PageCopier';
import { pruneResources } from '../pdf/pruneResources';
import { writePdf } from '../pdf/savePdf';
import { readPdf, withPdfium } from '../pdfium/openPdf';
import type { PdfiumDocument } from '../pdfium/PdfiumDocument';
import { readWords, uniteBoxes, type Word } from '../pdfium/readWords';
import type { JobContext } from '../runtime/JobContext';
import { trackProgress } from '../runtime/trackProgress';
import { embedTextPages, measureText, type TextPage } from './textPages';
import type { ToolHandler } from './types';

/** A4 at 200 dots per inch. */
const PAGE_QUALITY = { maxSidePx: 2339, jpegQuality: 70 };
/** RGBA bytes, read as one little-endian word. */
const OPAQUE_BLACK = 0xff000000;
/** The body font's line height over its font size. */
const LINE_HEIGHT = 1.5;

/** Touching counts, because invisible OCR text can have boxes with no area. */
function areTouching(first: PageBox, second: PageBox): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** Blackens every pixel that a box touches, so that nothing shows through at its edges. */
function paintBoxes({ data, width, height }: ImageData, boxes: PageBox[]): void {
  const pixels = new Uint32Array(data.buffer);
  for (const box of boxes) {
    const left = Math.max(0, Math.floor(box.x * width));
    const right = Math.min(width, Math.ceil((box.x + box.width) * width));
    const bottom = Math.min(height, Math.ceil((box.y + box.height) * height));
    for (let y = Math.max(0, Math.floor(box.y * height)); y < bottom; y++) {
      pixels.fill(OPAQUE_BLACK, y * width + left, y * width + right);
    }
  }
}

/** Joins the visible words that no box touches into runs, which end at a line's end or a box. */
function getRemainingRuns(words: Word[], boxes: PageBox[]): Word[] {
  const runs: Word[] = [];
  let currentRun: Word | undefined;
  for (const word of words) {
    const isOnPage = areTouching(word.box, { x: 0, y: 0, width: 1, height: 1 });
    if (!isOnPage || boxes.some(box => areTouching(word.box, box))) {
      currentRun = undefined;
    } else if (currentRun && !word.isFirstInLine) {
      currentRun.text += ` ${word.text}`;
      currentRun.box = uniteBoxes(currentRun.box, word.box);
    } else {
      currentRun = { ...word };
      runs.push(currentRun);
    }
  }
  return runs;
}

function createInvisibleText(runs: Word[], size: Size, font: Font): TextPage {
  const content = runs.map(({ text, box }): Content => {
    const fittingSize = (box.width * size.width) / Math.max(measureText(text, font), 0.1);
    const fontSize = Math.max(1, Math.min(fittingSize, size.height / 10));
    const lineHeight = LINE_HEIGHT * fontSize;
    const top = (box.y + box.height / 2) * size.height - lineHeight / 2;
    const absolutePosition = {
      x: box.x * size.width,
      y: Math.min(top, size.height - lineHeight - 1),
    };
    return { text, fontSize, opacity: 0, noWrap: true, absolutePosition };
  });
  return { size, content: ['', ...content] };
}

function encodeRedactedPage(
  reader: PdfiumDocument,
  pageIndex: number,
  boxes: PageBox[],
  pool: EncoderPool,
): Promise<EncodedImage> {
  const size = reader.getPageSize(pageIndex);
  const pixelSize = scaleSize(size, PAGE_QUALITY.maxSidePx / Math.max(size.width, size.height));
  const render = () => reader.renderPage(pageIndex, pixelSize.width);
  return pool.run(pixelSize, render, (image, encodeJpeg) => {
    paintBoxes(image, boxes);
    return encodeJpegPage(image, PAGE_QUALITY, classifyPage(image).hasColour, encodeJpeg);
  });
}

function appendImagePage(pdf: PDFDocument, image: EncodedImage, size: Size): void {
  const stream = createImageStream(pdf.context, image);
  const page = pdf.addPage([size.width, size.height]);
  drawXObject(page, pdf.context.register(stream), [size.width, 0, 0, size.height, 0, 0]);
}

async function redactPages(
  source: PDFDocument,
  reader: PdfiumDocument,
  regions: PageRegion[],
  context: JobContext,
): Promise<PDFDocument> {
  const { Body } = await context.getResource(fontFamilies);
  const getBoxes = (pageIndex: number) =>
    regions.filter(region => region.pageIndex === pageIndex).map(region => region.box);
  const pool = new EncoderPool(context);
  const markedIndices = [...new Set(regions.map(region => region.pageIndex))];
  const images = await trackProgress(
    markedIndices.map(index => encodeRedactedPage(reader, index, getBoxes(index), pool)),
    context.reportProgress,
  );

  const redacted = await createEmptyPdf();
  const copier = new PageCopier(source, redacted);
  const textLayers: { pageIndex: number; textPage: TextPage }[] = [];
  for (const pageIndex of source.getPageIndices()) {
    const image = images[markedIndices.indexOf(pageIndex)];
    if (!image) {
      copier.appendPage(pageIndex);
      continue;
    }
    const size = reader.getPageSize(pageIndex);
    appendImagePage(redacted, image, size);
    const runs = getRemainingRuns(readWords(reader, pageIndex), getBoxes(pageIndex));
    if (runs.length > 0)
      textLayers.push({ pageIndex, textPage: createInvisibleText(runs, size, Body.normal) });
  }

  const forms = await embedTextPages(
    redacted,
    textLayers.map(layer => layer.textPage),
    context,
  );
  textLayers.forEach(({ pageIndex }, layerIndex) => {
    const form = forms[layerIndex];
    if (form) drawPageForm(getPage(redacted, pageIndex), form);
  });
  return redacted;
}

/**
 * Replaces each marked page with a picture of it in which the boxes are black, plus invisible text
 * for the words outside them. No object of a marked page, and no metadata, reaches the output.
 */
export const redact: ToolHandler<'redact'> = async (input, context) => {
  const bytes = await readPdf(context, input.path);
  const source = await prepareForEditing(context, input, bytes);
  input.regions.forEach(region => getPage(source, region.pageIndex));
  pruneResources(source);
  const redacted = await withPdfium(context, bytes, input.password, reader =>
    redactPages(source, reader, input.regions, context),
  );
  return writePdf(context, redacted);
};
