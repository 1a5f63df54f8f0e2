import { PDFName, PDFObjectCopier, PDFRawStream } from '@cantoo/pdf-lib';

import { MAX_DECODED_PIXEL_COUNT } from '@contracts/limits';

import { decodeImage } from '../images/decodeImage';
import { drawXObject } from '../pdf/drawXObject';
import { createEmptyPdf } from '../pdf/loadPdf';
import { savePdf } from '../pdf/savePdf';
import { withPdfium } from '../pdfium/openPdf';
import type { JobContext } from '../runtime/JobContext';
import { KEPT_KEYS, type PdfImage } from './pdfImages';

const DEVICE_COLOR_SPACES: unknown[] = [PDFName.of('DeviceRGB'), PDFName.of('DeviceGray')];
/** EXIF data follows the start of the file, or a short JFIF segment. */
const EXIF_SEARCH_BYTES = 4096;

/** A JPEG that a web view shows as a PDF reader does. Readers ignore an EXIF orientation. */
function isPlainJpeg({ stream: { dict, contents }, width, height }: PdfImage): boolean {
  const header = new TextDecoder('latin1').decode(contents.subarray(0, EXIF_SEARCH_BYTES));
  return (
    dict.lookup(PDFName.of('Filter')) === PDFName.of('DCTDecode') &&
    DEVICE_COLOR_SPACES.includes(dict.lookup(PDFName.of('ColorSpace'))) &&
    !dict.has(PDFName.of('Decode')) &&
    !dict.has(PDFName.of('DecodeParms')) &&
    width * height <= MAX_DECODED_PIXEL_COUNT &&
    !header.includes('Exif')
  );
}

/** PDFium knows every filter and colour space. It gets the image as the only content of a page. */
async function renderImage(
  { width, height, stream }: PdfImage,
  widthPx: number,
  context: JobContext,
): Promise<ImageData> {
  const dictionary = stream.dict.clone();
  KEPT_KEYS.forEach(key => dictionary.delete(key));
  const pdf = await createEmptyPdf();
  const copier = PDFObjectCopier.for(stream.dict.context, pdf.context);
  const ref = pdf.context.register(PDFRawStream.of(copier.copy(dictionary), stream.contents));
  drawXObject(pdf.addPage([width, height]), ref, [width, 0, 0, height, 0, 0]);
  return withPdfium(context, await savePdf(pdf), undefined, document =>
    document.renderPage(0, widthPx),
  );
}

/** The web view's JPEG decoder is several times faster than PDFium's, which tolerates more damage. */
export function decodePdfImage(
  image: PdfImage,
  widthPx: number,
  context: JobContext,
): Promise<ImageData> {
  if (!isPlainJpeg(image)) return renderImage(image, widthPx, context);
  const bytes = new Uint8Array(image.stream.contents);
  return decodeImage(bytes, ({ width }) => widthPx / width, { allowScaledDecoding: true }).catch(
    () => renderImage(image, widthPx, context),
  );
}
