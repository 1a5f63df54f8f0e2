import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';

import type { EncodedImage } from './encodePage';

const FORMAT_ENTRIES = {
  colourJpeg: { Filter: 'DCTDecode', ColorSpace: 'DeviceRGB', BitsPerComponent: 8 },
  greyJpeg: { Filter: 'DCTDecode', ColorSpace: 'DeviceGray', BitsPerComponent: 8 },
  bilevel: { Filter: 'JBIG2Decode', ColorSpace: 'DeviceGray', BitsPerComponent: 1 },
};

/** An image XObject, for `context.register`, or for `context.assign` over an existing image. */
export function createImageStream(context: PDFContext, image: EncodedImage): PDFRawStream {
  return context.stream(image.bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.width,
    Height: image.height,
    ...FORMAT_ENTRIES[image.format],
  });
}
