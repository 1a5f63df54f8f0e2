import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';

import type { EncodedImage } from './encodePage';

const FORMAT_ENTRIES = {
  colourJpeg: { Filter: 'DCTDecode', ColorSpace: 'DeviceRGB', BitsPerComponent: 8 },
  greyJpeg: { Filter: 'DCTDecode', ColorSpace: 'DeviceGray', BitsPerComponent: 8 },
  bilevel: { Filter: 'JBIG2Decode', ColorSpace: 'DeviceGray', BitsPerComponent: 1 },
};
const STENCIL_ENTRIES = { Filter: 'JBIG2Decode', ImageMask: true };
/** The two further objects of an image with an ink layer. */
const LAYER_OVERHEAD_BYTES = 400;

function listImageEntries({ width, height }: EncodedImage) {
  return { Type: 'XObject', Subtype: 'Image', Width: width, Height: height };
}

export function countImageBytes({ bytes, ink }: EncodedImage): number {
  return bytes.length + (ink ? ink.bytes.length + LAYER_OVERHEAD_BYTES : 0);
}

/**
 * An XObject that fills the unit square, for `context.register`, or for `context.assign` over an
 * existing image. With an ink layer it is a form that draws both.
 */
export function createImageStream(context: PDFContext, image: EncodedImage): PDFRawStream {
  const { bytes, format, ink } = image;
  const stream = context.stream(bytes, { ...listImageEntries(image), ...FORMAT_ENTRIES[format] });
  if (!ink) return stream;
  const stencil = context.stream(ink.bytes, { ...listImageEntries(ink), ...STENCIL_ENTRIES });
  return context.stream('/Shades Do 0 g /Ink Do', {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
    Resources: { XObject: { Shades: context.register(stream), Ink: context.register(stencil) } },
  });
}
