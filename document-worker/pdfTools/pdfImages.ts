import {
  PDFArray,
  PDFBool,
  type PDFDocument,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib';

import type { Size } from '@contracts/documentWorker/files';

import { createImageStream } from '../encoding/createImageStream';
import type { EncodedImage } from '../encoding/encodePage';
import { hasSubtype } from '../pdf/flattenAnnotations';
import { findReachableRefs } from '../pdf/savePdf';

/** A JPEG's own tables take about half a kilobyte, so smaller images gain nothing. */
const MIN_IMAGE_BYTES = 2_000;
/** A mask may differ in size from its image, so it carries over unchanged. */
const MASK_KEYS = [PDFName.of('SMask'), PDFName.of('Mask')];
export const KEPT_KEYS = [...MASK_KEYS, PDFName.of('OC')];

export interface PdfImage extends Size {
  ref: PDFRef;
  stream: PDFRawStream;
  isBilevel: boolean;
  hasMask: boolean;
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
    const isBilevel = readNumber(stream, 'BitsPerComponent') === 1;
    const hasMask = MASK_KEYS.some(key => stream.dict.has(key));
    return [{ ref, stream, width, height, isBilevel, hasMask }];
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
