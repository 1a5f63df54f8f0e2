import type { TFunction } from 'i18next';

import { formatDateTime } from '@/i18n/dates';
import { createTemporaryPath, type Services } from '@/modules/services';
import { A4_SIZE } from '@contracts/documentWorker/layout';
import type { PageCapture } from '@contracts/portalScripts/browser';

import type { PortalSource } from './portalPdfService';

const MARGIN_PT = 24;
const FOOTER_HEIGHT_PT = 68;
const PIXELS_PER_POINT = 96 / 72;
/** A table that barely fits in portrait has one word to a line, so it turns sooner. */
const MAX_PORTRAIT_FILL = 0.7;
const MAX_FOOTER_LINE_LENGTH = 160;

export const PRINT_STYLE_SHEET = `
  main { font: 12px/1.5 sans-serif; color: black; }
  h1, h2, h3, h4, h5, h6 { margin: 6px 0; font-size: 15px; }
  table { width: 100%; margin: 6px 0; border-collapse: collapse; font: inherit; }
  td, th { padding: 3px 5px; border: 1px solid gray; vertical-align: top; }
  tr { break-inside: avoid; }
  img { max-width: 100%; }`;

/** The converter runs scripts and can read files, so the policy forbids both a second time. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function getContentWidthPx(pageWidthPt: number): number {
  return (pageWidthPt - 2 * MARGIN_PT) * PIXELS_PER_POINT;
}

function createFooterLines(t: TFunction<'records'>, source: PortalSource): string[] {
  const portal = t(`portals.${source.sourcePortal}`);
  return [
    t('stamp.source', { portal, time: formatDateTime(source.fetchedAt) }),
    source.sourceUrl,
    source.query && t('stamp.query', { query: source.query }),
    t('stamp.notice'),
  ]
    .filter(Boolean)
    .map(line => line.slice(0, MAX_FOOTER_LINE_LENGTH));
}

/** Prints the capture on A4 with its source on every page. Resolves to a temporary path. */
export async function printCapture(
  services: Services,
  t: TFunction<'records'>,
  { html, minWidthPx }: PageCapture,
  source: PortalSource,
): Promise<string> {
  const { htmlPrinter, documentWorker, files } = services.ports;
  const isLandscape = minWidthPx > MAX_PORTRAIT_FILL * getContentWidthPx(A4_SIZE.width);
  const { width, height } = isLandscape
    ? { width: A4_SIZE.height, height: A4_SIZE.width }
    : A4_SIZE;
  const zoom = Math.min(1, getContentWidthPx(width) / minWidthPx);
  const printedPath = createTemporaryPath(services, 'pdf');
  try {
    await htmlPrinter.print({
      html: `<!doctype html><html><head><meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <style>${PRINT_STYLE_SHEET} body { margin: 0; } main { zoom: ${zoom}; }</style>
        </head><body><main>${html}</main></body></html>`,
      widthPt: Math.round(width),
      heightPt: Math.round(height - FOOTER_HEIGHT_PT),
      marginPt: MARGIN_PT,
      outputPath: printedPath,
    });
    const { path } = await documentWorker.run('stamp-footer', {
      path: printedPath,
      lines: createFooterLines(t, source),
      pageTemplate: '{page} / {pageCount}',
      height: FOOTER_HEIGHT_PT,
    });
    return path;
  } finally {
    await files.remove(printedPath);
  }
}
