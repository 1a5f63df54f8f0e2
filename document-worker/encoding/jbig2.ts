import type { GreyImage } from '../imaging/raster';
import { ArithmeticEncoder } from './ArithmeticEncoder';

const PAGE_INFORMATION_SEGMENT = 48;
const IMMEDIATE_GENERIC_REGION_SEGMENT = 38;
/** Template 0's adaptive pixels at their nominal offsets, as signed (x, y) bytes. */
const ADAPTIVE_PIXEL_OFFSETS = [3, -1, -3, -1, 2, -2, -2, -2];
const CONTEXT_COUNT = 1 << 16;

function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff];
}

function encodeSegmentHeader(segmentNumber: number, type: number, dataLength: number): number[] {
  const referredSegmentCount = 0;
  const pageNumber = 1;
  return [
    ...encodeUint32(segmentNumber),
    type,
    referredSegmentCount,
    pageNumber,
    ...encodeUint32(dataLength),
  ];
}

/** Codes each pixel in the context of 5 pixels two rows up, 7 one row up and 4 to its left. */
function encodePixels({ width, height, luminance }: GreyImage, threshold: number): number[] {
  const encoder = new ArithmeticEncoder(CONTEXT_COUNT);
  const getBit = (x: number, y: number) =>
    y >= 0 && x < width && (luminance[y * width + x] ?? 0) < threshold ? 1 : 0;

  for (let y = 0; y < height; y++) {
    let twoRowsUp = (getBit(0, y - 2) << 1) | getBit(1, y - 2);
    let oneRowUp = (getBit(0, y - 1) << 2) | (getBit(1, y - 1) << 1) | getBit(2, y - 1);
    let currentRow = 0;
    for (let x = 0; x < width; x++) {
      twoRowsUp = ((twoRowsUp << 1) | getBit(x + 2, y - 2)) & 0b11111;
      oneRowUp = ((oneRowUp << 1) | getBit(x + 3, y - 1)) & 0b1111111;
      const bit = getBit(x, y);
      encoder.encodeBit((twoRowsUp << 11) | (oneRowUp << 4) | currentRow, bit);
      currentRow = ((currentRow << 1) | bit) & 0b1111;
    }
  }
  return encoder.finish();
}

/**
 * Encodes pixels darker than `threshold` as black, in one JBIG2 generic region (ITU-T T.88) for
 * PDF's JBIG2Decode filter. It is lossless: no symbol matching, so no digit can be substituted.
 */
export function encodeJbig2(image: GreyImage, threshold: number): Uint8Array {
  const size = [...encodeUint32(image.width), ...encodeUint32(image.height)];
  const zeroPair = [...encodeUint32(0), ...encodeUint32(0)];
  // Size, unknown resolution, "lossless" flag, no striping.
  const pageInformation = [...size, ...zeroPair, 1, 0, 0];
  // Size, position, OR operator, arithmetic coding with template 0.
  const regionHeader = [...size, ...zeroPair, 0, 0, ...ADAPTIVE_PIXEL_OFFSETS];
  const region = regionHeader.concat(encodePixels(image, threshold));
  return Uint8Array.from([
    ...encodeSegmentHeader(0, PAGE_INFORMATION_SEGMENT, pageInformation.length),
    ...pageInformation,
    ...encodeSegmentHeader(1, IMMEDIATE_GENERIC_REGION_SEGMENT, region.length),
    ...region,
  ]);
}
