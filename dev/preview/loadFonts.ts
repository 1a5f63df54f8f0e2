import headingUrl from '@expo-google-fonts/anek-devanagari/600SemiBold/AnekDevanagari_600SemiBold.ttf?url';
import fallbackUrl from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf?url';
import regularUrl from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf?url';
import semiBoldUrl from '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf?url';

import { fontFamilies } from '@/theme/typography';

const FONT_URLS = {
  [fontFamilies.heading]: headingUrl,
  [fontFamilies.regular]: regularUrl,
  [fontFamilies.semiBold]: semiBoldUrl,
};

/** Each family gets a second face for the signs that a phone draws from its system font. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONT_URLS).flatMap(([family, url]) => [
    new FontFace(family, `url(${fallbackUrl})`),
    new FontFace(family, `url(${url})`),
  ]);
  for (const face of await Promise.all(faces.map(face => face.load()))) document.fonts.add(face);
}
