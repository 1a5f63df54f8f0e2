import type { Font } from 'fontkit';

import type { Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';
import { createSearchableFont } from './createSearchableFont';

export type FontFamilies = Record<'Body' | 'Heading' | 'Symbols', { normal: Font; bold: Font }>;

/** Spaces, joiners and combining marks stay in the font of the letter before them. */
const ATTACHED_CHARACTER = /[\s\p{Cf}\p{M}]/u;

async function loadFont(assetName: string): Promise<Font> {
  return createSearchableFont(await loadBytes(assetName));
}

export const fontFamilies: Resource<FontFamilies> = {
  async load() {
    const [body, bodyBold, heading, symbols] = await Promise.all([
      loadFont('body.ttf'),
      loadFont('body-bold.ttf'),
      loadFont('heading.ttf'),
      loadFont('symbols.ttf'),
    ]);
    return {
      Body: { normal: body, bold: bodyBold },
      Heading: { normal: heading, bold: heading },
      Symbols: { normal: symbols, bold: symbols },
    };
  },
};

function findFallbackFamily(character: string, families: FontFamilies): string | undefined {
  const hasGlyph = (name: keyof FontFamilies) =>
    families[name].normal.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  if (ATTACHED_CHARACTER.test(character) || (hasGlyph('Body') && hasGlyph('Heading'))) {
    return undefined;
  }
  return (['Body', 'Symbols'] as const).find(hasGlyph);
}

/** pdfmake has no font fallback, so a character that a font lacks becomes a run in another. */
export function applyFontFallback(text: string, families: FontFamilies): string | object {
  const runs: { text: string; font?: string }[] = [];
  for (const character of text) {
    const font = findFallbackFamily(character, families);
    const lastRun = runs[runs.length - 1];
    if (lastRun && lastRun.font === font) lastRun.text += character;
    else runs.push(font ? { text: character, font } : { text: character });
  }
  return runs.some(run => run.font) ? { text: runs } : text;
}
