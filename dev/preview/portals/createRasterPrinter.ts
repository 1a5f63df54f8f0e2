import type { FileSystem } from '@/ports/files';
import type { HtmlPrinter, PrintJob } from '@/ports/portals';

import { DEVANAGARI_STYLE } from './devanagariStyle';

const PIXELS_PER_POINT = 96 / 72;
const RASTER_SCALE = 2;

/** Lays the document out in a hidden frame, and returns it as one tall picture. */
async function renderDocument(html: string, widthPx: number): Promise<HTMLImageElement> {
  // The document's policy would block the font. The sandbox forbids scripts in its place.
  const srcdoc = html.replace(/<meta http-equiv[^>]+>/, DEVANAGARI_STYLE);
  const frame = Object.assign(document.createElement('iframe'), { srcdoc });
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position:fixed;visibility:hidden;border:0;width:${widthPx}px`;
  await new Promise(resolve => document.body.appendChild(frame).addEventListener('load', resolve));
  const root = (frame.contentDocument as Document).documentElement;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${root.scrollHeight}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject></svg>`;
  frame.remove();
  const image = Object.assign(new Image(), {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  });
  await image.decode();
  return image;
}

async function createPdf({ html, widthPt, heightPt, marginPt }: PrintJob): Promise<Uint8Array> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const size = { width: widthPt - 2 * marginPt, height: heightPt - 2 * marginPt };
  const pageHeightPx = size.height * PIXELS_PER_POINT;
  const image = await renderDocument(html, size.width * PIXELS_PER_POINT);
  const pdf = await PDFDocument.create();
  for (let top = 0; top < image.height; top += pageHeightPx) {
    const canvas = document.createElement('canvas');
    canvas.width = image.width * RASTER_SCALE;
    canvas.height = pageHeightPx * RASTER_SCALE;
    const context = canvas.getContext('2d');
    context?.scale(RASTER_SCALE, RASTER_SCALE);
    context?.drawImage(image, 0, -top);
    const picture = await pdf.embedPng(canvas.toDataURL());
    pdf.addPage([widthPt, heightPt]).drawImage(picture, { x: marginPt, y: marginPt, ...size });
  }
  return pdf.save();
}

/** A web page cannot print to a file, so the preview's pages are pictures. */
export function createRasterPrinter(files: FileSystem): HtmlPrinter {
  return { print: async job => files.write(job.outputPath, await createPdf(job)) };
}
