/** PostScript names, which are also the Android asset names. The weight is part of the family. */
export const fontFamilies = {
  heading: 'AnekDevanagari-SemiBold',
  regular: 'NotoSansDevanagari-Regular',
  semiBold: 'NotoSansDevanagari-SemiBold',
} as const;

// Line heights leave room for Devanagari vowel signs above and below the letters.
const BASE_TYPOGRAPHY = {
  figure: { fontFamily: fontFamilies.heading, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: fontFamilies.heading, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 23 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 23 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 20 },
};

export type Typography = typeof BASE_TYPOGRAPHY;
export type TextVariant = keyof Typography;

export const TEXT_SCALES = [1, 1.15, 1.3, 1.5] as const;

/** As on Android, text larger than the body grows only by as many points as the body does. */
export function scaleTypography(scale: number): Typography {
  const entries = Object.entries(BASE_TYPOGRAPHY).map(([variant, style]) => {
    const growth = Math.min(style.fontSize, BASE_TYPOGRAPHY.body.fontSize) * (scale - 1);
    const fontSize = Math.round(style.fontSize + growth);
    const lineHeight = Math.round((style.lineHeight * fontSize) / style.fontSize);
    return [variant, { ...style, fontSize, lineHeight }];
  });
  return Object.fromEntries(entries) as Typography;
}
