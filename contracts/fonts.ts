/** The bundled font files by PostScript name, as module specifiers of their npm packages. */
export const FONT_FILES = {
  'AnekDevanagari-SemiBold':
    '@expo-google-fonts/anek-devanagari/600SemiBold/AnekDevanagari_600SemiBold.ttf',
  'NotoSansDevanagari-Regular':
    '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
  'NotoSansDevanagari-SemiBold':
    '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
  // Supplies ² ± ½ and other signs that Noto Sans Devanagari lacks.
  'NotoSans-Regular': '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
} as const;
