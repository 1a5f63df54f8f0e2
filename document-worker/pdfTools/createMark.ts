import { colorString, LineCapStyle } from '@cantoo/pdf-lib';
import type { Content } from 'pdfmake/interfaces';

import { INK_COLORS, type MarkContent } from '@contracts/documentWorker/pdfToolOperations';

import { encodeImage, hasTransparency } from '../images/canvas';
import { decodeImage } from '../images/decodeImage';
import { createPdf, prepareContent } from '../layout/createPdf';
import { fontFamilies } from '../layout/fonts';
import { createEmptyPdf } from '../pdf/loadPdf';
import { savePdf } from '../pdf/savePdf';
import { withPdfium } from '../pdfium/openPdf';
import type { JobContext } from '../runtime/JobContext';
import { extractInk } from './extractInk';
import { measureText } from './textPages';
import type { ToolHandler } from './types';

type ContentOfKind<Kind> = Extract<MarkContent, { kind: Kind }>;

const FONT_SIZE = 14;
const MAX_TEXT_WIDTH = 460;
const STAMP_BORDER_WIDTH = 1.5;
const STAMP_PADDING = 7;
/** The natural width of a signature or seal, in points. */
const INK_WIDTH = 130;
const STROKE_WIDTH = 2.5;
const MAX_PHOTO_SIDE_PX = 1000;
const PREVIEW_WIDTH_PX = 900;

async function createTextMark(
  { text, color, isStamp }: ContentOfKind<'text'>,
  context: JobContext,
): Promise<Uint8Array> {
  const families = await context.getResource(fontFamilies);
  const font = isStamp ? families.Body.bold : families.Body.normal;
  const lineWidth = Math.max(...text.split('\n').map(line => measureText(line, font))) * FONT_SIZE;
  // Half a letter of slack, because pdfmake measures word by word and fallback glyphs differ.
  const textWidth = Math.min(lineWidth + FONT_SIZE / 2, MAX_TEXT_WIDTH);
  const paragraph = prepareContent(
    {
      text,
      fontSize: FONT_SIZE,
      color: INK_COLORS[color],
      bold: isStamp,
      alignment: isStamp ? 'center' : 'left',
    },
    families,
  );
  const stamp: Content = {
    table: { widths: [textWidth], body: [[paragraph]] },
    layout: {
      hLineWidth: () => STAMP_BORDER_WIDTH,
      vLineWidth: () => STAMP_BORDER_WIDTH,
      hLineColor: () => INK_COLORS[color],
      vLineColor: () => INK_COLORS[color],
      paddingLeft: () => STAMP_PADDING,
      paddingRight: () => STAMP_PADDING,
    },
  };
  const frameWidth = isStamp ? 2 * (STAMP_PADDING + STAMP_BORDER_WIDTH) : 0;
  const margin = 2;
  return createPdf(
    {
      pageSize: { width: textWidth + frameWidth + 2 * margin, height: 'auto' },
      pageMargins: margin,
      content: isStamp ? stamp : paragraph,
    },
    context,
  );
}

async function createStrokeMark({ pathData, color, width, height }: ContentOfKind<'strokes'>) {
  const pdf = await createEmptyPdf();
  const scale = INK_WIDTH / Math.max(width, height);
  const padding = STROKE_WIDTH * scale;
  const page = pdf.addPage([width * scale + 2 * padding, height * scale + 2 * padding]);
  page.drawSvgPath(pathData, {
    x: padding,
    y: page.getHeight() - padding,
    scale,
    borderColor: colorString(INK_COLORS[color]).rgb,
    borderWidth: STROKE_WIDTH,
    borderLineCap: LineCapStyle.Round,
  });
  return savePdf(pdf);
}

async function createPhotoMark({ path }: ContentOfKind<'photo'>, context: JobContext) {
  const photo = await decodeImage(
    await context.readFile(path),
    size => MAX_PHOTO_SIDE_PX / Math.max(size.width, size.height),
  );
  const pdf = await createEmptyPdf();
  const image = await pdf.embedPng(
    encodeImage(hasTransparency(photo) ? photo : extractInk(photo), 'image/png'),
  );
  const size = image.scaleToFit(INK_WIDTH, INK_WIDTH);
  pdf.addPage([size.width, size.height]).drawImage(image, size);
  return savePdf(pdf);
}

function createMarkPdf(content: MarkContent, context: JobContext): Promise<Uint8Array> {
  switch (content.kind) {
    case 'text':
      return createTextMark(content, context);
    case 'strokes':
      return createStrokeMark(content);
    case 'photo':
      return createPhotoMark(content, context);
  }
}

export const createMark: ToolHandler<'create-mark'> = async (content, context) => {
  const bytes = await createMarkPdf(content, context);
  const { size, image } = await withPdfium(context, bytes, undefined, document => ({
    size: document.getPageSize(0),
    image: document.renderPage(0, PREVIEW_WIDTH_PX, 'transparent'),
  }));
  const pdf = await context.writeOutput('mark.pdf', bytes);
  const preview = await context.writeOutput('mark.png', encodeImage(image, 'image/png'));
  return { pdfPath: pdf.path, previewPath: preview.path, size };
};
