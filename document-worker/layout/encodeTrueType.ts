import type { Font, PathCommand } from 'fontkit';

export interface Outline {
  /** Lines and quadratic curves, in font units. */
  commands: PathCommand[];
  advanceWidth: number;
}

interface Point {
  x: number;
  y: number;
  isOnCurve: boolean;
}

// Tables are built as lists of big-endian 16-bit words; the layouts are those of the OpenType
// specification's head, hhea, maxp, hmtx, loca and glyf tables.
const toWords = (value: number) => [value >>> 16, value & 0xffff];
const repeatZero = (count: number) => Array<number>(count).fill(0);
const padWords = (words: number[]) => words.concat(repeatZero(words.length % 2));

function packBytes(bytes: number[]): number[] {
  return Array.from(
    { length: Math.ceil(bytes.length / 2) },
    (_, index) => ((bytes[2 * index] ?? 0) << 8) | (bytes[2 * index + 1] ?? 0),
  );
}

function getContours(commands: PathCommand[]): Point[][] {
  const contours: Point[][] = [];
  for (const { command, args } of commands) {
    if (command === 'moveTo') contours.push([]);
    for (let index = 0; index < args.length; index += 2) {
      const [x = 0, y = 0] = args.slice(index, index + 2).map(Math.round);
      contours[contours.length - 1]?.push({ x, y, isOnCurve: index === args.length - 2 });
    }
  }
  return contours;
}

function getDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeGlyph(contours: Point[][]): { words: number[]; minX: number } {
  const points = contours.flat();
  if (points.length === 0) return { words: [], minX: 0 };
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const minX = Math.min(...xs);
  const endPointIndices = contours.map(
    (_, index) => contours.slice(0, index + 1).flat().length - 1,
  );
  const flags = points.map(point => Number(point.isOnCurve));
  const coordinates = [...getDeltas(xs), ...getDeltas(ys)].flatMap(delta => [
    (delta >> 8) & 0xff,
    delta & 0xff,
  ]);
  const header = [contours.length, minX, Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  const instructionCount = 0;
  const words = [
    ...header,
    ...endPointIndices,
    instructionCount,
    ...packBytes([...flags, ...coordinates]),
  ];
  return { words: padWords(words), minX };
}

function getChecksum(words: number[]): number {
  return words.reduce(
    (sum, word, index) => (sum + (word & 0xffff) * (index % 2 ? 1 : 0x10000)) >>> 0,
    0,
  );
}

/** `tables` must be in tag order. */
function encodeFile(tables: Record<string, number[]>): Uint8Array {
  const entries = Object.entries(tables);
  const [searchRange, entrySelector] = [64, 2];
  const header = [
    1,
    0,
    entries.length,
    searchRange,
    entrySelector,
    entries.length * 16 - searchRange,
  ];
  let byteOffset = 12 + entries.length * 16;
  const directory = entries.flatMap(([tag, words]) => {
    const tagWords = packBytes(Array.from(tag, character => character.charCodeAt(0)));
    const record = [
      ...tagWords,
      ...[getChecksum(words), byteOffset, words.length * 2].flatMap(toWords),
    ];
    byteOffset += padWords(words).length * 2;
    return record;
  });
  const words = [header, directory, ...entries.map(([, table]) => padWords(table))].flat();
  const view = new DataView(new ArrayBuffer(words.length * 2));
  words.forEach((word, index) => view.setUint16(index * 2, word));
  return new Uint8Array(view.buffer);
}

/** Writes the tables that a font embedded in a PDF needs, with one unhinted glyph per outline. */
export function encodeTrueType(font: Font, outlines: Outline[]): Uint8Array {
  const contoursByGlyph = outlines.map(outline => getContours(outline.commands));
  const glyphs = contoursByGlyph.map(encodeGlyph);
  const glyphOffsets = [0];
  glyphs.forEach(({ words }, index) =>
    glyphOffsets.push((glyphOffsets[index] ?? 0) + words.length * 2),
  );
  const { minX, minY, maxX, maxY } = font.bbox;
  const version = [1, 0];
  const magicNumber = toWords(0x5f0f3cf5);
  const longOffsetFormat = 1;
  const maxAdvanceWidth = Math.max(...outlines.map(outline => outline.advanceWidth));
  const maxPointCount = Math.max(...contoursByGlyph.map(contours => contours.flat().length));
  const maxContourCount = Math.max(...contoursByGlyph.map(contours => contours.length));
  // prettier-ignore
  return encodeFile({
    glyf: glyphs.flatMap(glyph => glyph.words),
    head: [
      ...version, ...version, 0, 0, ...magicNumber, 3, font.unitsPerEm, ...repeatZero(8),
      minX, minY, maxX, maxY, 0, 6, 2, longOffsetFormat, 0,
    ],
    hhea: [
      ...version, font.ascent, font.descent, font.lineGap, maxAdvanceWidth, minX, 0, maxX, 1,
      ...repeatZero(7), glyphs.length,
    ],
    hmtx: outlines.flatMap((outline, index) => [outline.advanceWidth, glyphs[index]?.minX ?? 0]),
    loca: glyphOffsets.flatMap(toWords),
    maxp: [...version, glyphs.length, maxPointCount, maxContourCount, 0, 0, 1, ...repeatZero(8)],
  });
}
