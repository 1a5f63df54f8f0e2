import fontDataUrl from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf?inline';

/** Stands in for a phone's system font, which a development machine may lack. */
export const DEVANAGARI_STYLE = `<style>
  @font-face { font-family: Devanagari; src: url(${fontDataUrl}); unicode-range: U+0900-097F; }
  * { font-family: Devanagari, sans-serif !important; }</style>`;
