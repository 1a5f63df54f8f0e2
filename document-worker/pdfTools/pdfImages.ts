import {
  PDFArray,
  PDFBool,
  type PDFDocument,
  PDFName,
  PDFNumber,
  PDFObjectCopier,
  PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib';

import type { Size } from '@contracts/documentWorker/files';

import { createImageStream } from '../encoding/createImageStream';
import type { EncodedImage } from '../encoding/encodePage';
import { drawXObject } from '../pdf/drawXObject';
import { hasSubtype } from '../pdf/flattenAnnotations';
import { createEmptyPdf } from '../pdf/loadPdf';
import { findReachableRefs, savePdf } from '../pdf/savePdf';
import { withPdfium } from '../pdfium/openPdf';
import type { JobContext } from '../runtime/JobContext';

/** A JPEG's own tables take about half a kilobyte, so smaller images gain nothing. */
const MIN_IMAGE_BYTES = 2_000;
/** A mask may differ in size from its image, so it carries over unchanged. */
const MASK_KEYS = [PDFName.of('SMask'), PDFName.of('Mask')];
const KEPT_KEYS = [...MASK_KEYS, PDFName.of('OC')];

export interface PdfImage extends Size {
  ref: PDFRef;
  stream: PDFRawStream;
  isBilevel: boolean;
}

function readNumber({ dict }: PDFRawStream, key: string): number {
  const value = dict.lookup(PDFName.of(key));
  return value instanceof PDFNumber ? value.asNumber() : 0;
}

/** Stencils, colour-key masks and pre-blended images depend on exact sample values. */
function canRecompress({ dict }: PDFRawStream): boolean {
  const softMask = dict.lookup(PDFName.of('SMask'));
  return (
    dict.lookup(PDFName.of('ImageMask')) !== PDFBool.True &&
    !(dict.lookup(PDFName.of('Mask')) instanceof PDFArray) &&
    !dict.has(PDFName.of('SMaskInData')) &&
    !(softMask instanceof PDFRawStream && softMask.dict.has(PDFName.of('Matte')))
  );
}

/** The images that are worth encoding again. */
export function findImages({ context }: PDFDocument): PdfImage[] {
  const images = [...findReachableRefs(context)].flatMap(ref => {
    const stream = context.lookup(ref);
    if (!(stream instanceof PDFRawStream) || !hasSubtype(stream.dict, 'Image')) return [];
    const [width, height] = [readNumber(stream, 'Width'), readNumber(stream, 'Height')];
    return [
      { ref, stream, width, height, isBilevel: readNumber(stream, 'BitsPerComponent') === 1 },
    ];
  });
  const maskRefs = new Set(
    images.flatMap(({ stream }) => MASK_KEYS.map(key => stream.dict.get(key))),
  );
  return images.filter(
    ({ ref, stream, width, height }) =>
      width * height > 0 &&
      stream.contents.length >= MIN_IMAGE_BYTES &&
      !maskRefs.has(ref) &&
      canRecompress(stream),
  );
}

/** Decodes through PDFium, which knows every filter and colour space, as a page of one image. */
export async function decodePdfImage(
  image: PdfImage,
  maxSidePx: number,
  context: JobContext,
): Promise<ImageData> {
  const { width, height, stream } = image;
  const dictionary = stream.dict.clone();
  KEPT_KEYS.forEach(key => dictionary.delete(key));
  const pdf = await createEmptyPdf();
  const copier = PDFObjectCopier.for(stream.dict.context, pdf.context);
  const ref = pdf.context.register(PDFRawStream.of(copier.copy(dictionary), stream.contents));
  drawXObject(pdf.addPage([width, height]), ref, [width, 0, 0, height, 0, 0]);
  const widthPx = width * Math.min(1, maxSidePx / Math.max(width, height));
  return withPdfium(context, await savePdf(pdf), undefined, document =>
    document.renderPage(0, widthPx),
  );
}

/** Without `encoded`, the original image is put back. */
export function replaceImage({ ref, stream }: PdfImage, encoded?: EncodedImage): void {
  const { context } = stream.dict;
  const replacement = encoded ? createImageStream(context, encoded) : stream;
  for (const key of KEPT_KEYS) {
    const value = stream.dict.get(key);
    if (value) replacement.dict.set(key, value);
  }
  context.assign(ref, replacement);
}
