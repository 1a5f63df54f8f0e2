import pdfMake from 'pdfmake';
import type { CustomTableLayout, TDocumentDefinitions, TFontDictionary } from 'pdfmake/interfaces';

import { PRINT_COLORS } from '@contracts/documentWorker/layout';
import type { Content, ImageNode } from '@contracts/documentWorker/layoutContent';

import type { JobContext } from '../runtime/JobContext';
import { applyFontFallback, fontFamilies, type FontFamilies } from './fonts';

const HAIRLINE_WIDTH = 0.5;
const CHILD_KEYS = new Set(['text', 'stack', 'columns', 'ul', 'ol', 'table', 'body']);

function createPadding(horizontal: number, vertical: number): CustomTableLayout {
  return {
    paddingLeft: () => horizontal,
    paddingRight: () => horizontal,
    paddingTop: () => vertical,
    paddingBottom: () => vertical,
  };
}

const TABLE_LAYOUTS: Record<string, CustomTableLayout> = {
  grid: {
    ...createPadding(5, 3),
    hLineWidth: () => HAIRLINE_WIDTH,
    vLineWidth: () => HAIRLINE_WIDTH,
    hLineColor: () => PRINT_COLORS.rule,
    vLineColor: () => PRINT_COLORS.rule,
  },
  rows: {
    ...createPadding(0, 3.5),
    hLineWidth: lineIndex => (lineIndex === 0 ? 0 : HAIRLINE_WIDTH),
    vLineWidth: () => 0,
    hLineColor: () => PRINT_COLORS.rule,
  },
  innerRules: {
    ...createPadding(0, 2),
    hLineWidth: (lineIndex, { table }) =>
      lineIndex === 0 || lineIndex === table.body.length ? 0 : HAIRLINE_WIDTH,
    vLineWidth: () => 0,
    hLineColor: () => PRINT_COLORS.textSecondary,
  },
  panel: { ...createPadding(12, 8), hLineWidth: () => 0, vLineWidth: () => 0 },
};

/** Returns pdfmake content with fallback fonts applied, and lists its images in `imageNodes`. */
export function prepareContent(
  content: Content,
  families: FontFamilies,
  imageNodes: ImageNode[] = [],
): TDocumentDefinitions['content'] {
  function prepareValue(value: unknown): unknown {
    if (typeof value === 'string') return applyFontFallback(value, families);
    if (Array.isArray(value)) return value.map(prepareValue);
    const node = value as object;
    if ('image' in node) imageNodes.push(node as ImageNode);
    return Object.fromEntries(
      Object.entries(node).map(([key, child]) => [
        key,
        CHILD_KEYS.has(key) ? prepareValue(child) : child,
      ]),
    );
  }
  return prepareValue(content) as TDocumentDefinitions['content'];
}

/** Runs pdfmake with the app's fonts and table layouts. */
export async function createPdf(
  definition: TDocumentDefinitions,
  context: JobContext,
): Promise<Uint8Array> {
  // PDFKit accepts fontkit fonts as well as files, which pdfmake's declarations do not say.
  pdfMake.setFonts((await context.getResource(fontFamilies)) as unknown as TFontDictionary);
  pdfMake.setTableLayouts(TABLE_LAYOUTS);
  return pdfMake
    .createPdf({
      ...definition,
      version: '1.4',
      info: { creator: 'Sihadda', producer: 'Sihadda', ...definition.info },
      defaultStyle: { font: 'Body', fontSize: 10.5, lineHeight: 1.1, color: PRINT_COLORS.text },
    })
    .getBuffer();
}
