import { strToU8, zlibSync } from 'fflate';

import type { LocatedGata, SheetTile } from '@/domain/maps/villageSheet';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const LINE_WIDTH_PX = 2;
const DOT_SIZE_PX = 3;
/** The digits 0 to 9, each as five rows of three dots. */
const DIGIT_DOTS = [
  '111101101101111',
  '010110010010111',
  '111001111100111',
  '111001111001111',
  '101101111001001',
  '111100111001111',
  '111100111101111',
  '111001001001001',
  '111101111101111',
  '111101111001111',
];

function toUint32Bytes(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}

function computeCrc32(bytes: number[]): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc;
}

function createChunk(type: string, data: Iterable<number>): number[] {
  const body = [...strToU8(type), ...data];
  return [...toUint32Bytes(body.length - 4), ...body, ...toUint32Bytes(computeCrc32(body))];
}

/** Palette index 0 is transparent and 1 is black. Each scanline starts with its filter byte. */
function encodePng(scanlines: Uint8Array, width: number, height: number): Uint8Array<ArrayBuffer> {
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...createChunk('IHDR', [...toUint32Bytes(width), ...toUint32Bytes(height), 8, 3, 0, 0, 0]),
    ...createChunk('PLTE', [0, 0, 0, 0, 0, 0]),
    ...createChunk('tRNS', [0, 255]),
    ...createChunk('IDAT', zlibSync(scanlines, { level: 1 })),
    ...createChunk('IEND', []),
  ]);
}

/** Draws outlines and numbers without a canvas, since a replica runs in Node and the browser. */
export function drawSheetTile(
  plots: LocatedGata[],
  { box, width, height }: SheetTile,
): Uint8Array<ArrayBuffer> {
  const scanlines = new Uint8Array((width + 1) * height);
  const toColumn = (x: number) => Math.round(((x - box.minX) / (box.maxX - box.minX)) * width);
  const toRow = (y: number) => Math.round(((box.maxY - y) / (box.maxY - box.minY)) * height);

  function fillRect(left: number, top: number, rectWidth: number, rectHeight: number): void {
    const start = Math.max(0, left);
    const end = Math.min(width, left + rectWidth);
    if (start >= end) return;
    for (let row = Math.max(0, top); row < Math.min(height, top + rectHeight); row++) {
      const rowStart = row * (width + 1) + 1;
      scanlines.fill(1, rowStart + start, rowStart + end);
    }
  }

  function drawDigit(digit: string, left: number, top: number): void {
    [...(DIGIT_DOTS[Number(digit)] ?? '')].forEach((dot, index) => {
      const x = left + (index % 3) * DOT_SIZE_PX;
      const y = top + Math.floor(index / 3) * DOT_SIZE_PX;
      if (dot === '1') fillRect(x, y, DOT_SIZE_PX, DOT_SIZE_PX);
    });
  }

  for (const plot of plots) {
    const [left, right] = [toColumn(plot.box.minX), toColumn(plot.box.maxX)];
    const [top, bottom] = [toRow(plot.box.maxY), toRow(plot.box.minY)];
    for (const row of [top, bottom]) fillRect(left, row, right - left, LINE_WIDTH_PX);
    for (const column of [left, right]) fillRect(column, top, LINE_WIDTH_PX, bottom - top);
    const textLeft = Math.round((left + right) / 2) - plot.number.length * 2 * DOT_SIZE_PX;
    const textTop = Math.round((top + bottom) / 2) - 2 * DOT_SIZE_PX;
    [...plot.number].forEach((digit, index) =>
      drawDigit(digit, textLeft + index * 4 * DOT_SIZE_PX, textTop),
    );
  }
  return encodePng(scanlines, width, height);
}
