import { Skia, type SkParagraph, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { CameraPorts, FontName } from '@/ports/camera';
import { fontFamilies } from '@/theme/typography';

const FALLBACK_FONT: FontName = 'NotoSans-Regular';
const LINE_HEIGHT = 1.45;

export type ImageFonts = SkTypefaceFontProvider;

export interface ImageTextStyle {
  color: string;
  fontSize: number;
  isStrong?: boolean;
  maxLineCount?: number;
}

export async function loadImageFonts(readFont: CameraPorts['readFont']): Promise<ImageFonts> {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const name of [fontFamilies.regular, fontFamilies.semiBold, FALLBACK_FONT]) {
    const data = Skia.Data.fromBytes(await readFont(name));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`Cannot parse the font ${name}.`);
    fonts.registerFont(typeface, name);
  }
  return fonts;
}

/** Paragraphs shape Devanagari conjuncts and vowel signs; `canvas.drawText` does not. */
export function layOutText(
  text: string,
  style: ImageTextStyle,
  maxWidth: number,
  fonts: ImageFonts,
): SkParagraph {
  const paragraphStyle = style.maxLineCount ? { maxLines: style.maxLineCount, ellipsis: '…' } : {};
  const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, fonts)
    .pushStyle({
      color: Skia.Color(style.color),
      fontFamilies: [style.isStrong ? fontFamilies.semiBold : fontFamilies.regular, FALLBACK_FONT],
      fontSize: style.fontSize,
      heightMultiplier: LINE_HEIGHT,
    })
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  return paragraph;
}
