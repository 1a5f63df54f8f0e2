import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';

const DEVANAGARI_START = 0x900;
const DEVANAGARI_FIRST_CODE = 0x80;
const ASCII_EQUIVALENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** The advance of every character, in text sizes. */
export const CHARACTER_WIDTH = 0.6;

const TO_UNICODE_CMAP = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CMapName /ScanText def /CMapType 2 def
1 begincodespacerange <00> <FF> endcodespacerange
2 beginbfrange <20> <7E> <0020> <80> <FF> <0900> endbfrange
endcmap CMapName currentdict /CMap defineresource pop end end`;

/**
 * The text is never painted, so its font needs no Devanagari glyphs and no embedding: it is the
 * standard Courier, whose upper 128 codes are declared to mean the Devanagari block.
 */
export function registerTextLayerFont(context: PDFContext): PDFRef {
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Courier',
      Encoding: 'WinAnsiEncoding',
      FirstChar: 0x20,
      LastChar: 0xff,
      Widths: Array.from({ length: 0xe0 }, () => CHARACTER_WIDTH * 1000),
      ToUnicode: context.register(context.flateStream(TO_UNICODE_CMAP)),
    }),
  );
}

/** One code per character. Characters outside ASCII and Devanagari are left out. */
export function encodeCharacters(text: string): number[] {
  return [...text].flatMap(character => {
    const codePoint = (ASCII_EQUIVALENTS[character] ?? character).charCodeAt(0);
    if (codePoint >= 0x20 && codePoint <= 0x7e) return [codePoint];
    const offset = codePoint - DEVANAGARI_START;
    return offset >= 0 && offset < 0x80 ? [DEVANAGARI_FIRST_CODE + offset] : [];
  });
}
