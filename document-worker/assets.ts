import { FONT_FILES } from '@contracts/fonts';

/** Files that the build copies beside the page: module specifiers by target name. */
export const CORE_ASSETS = {
  'pdfium.wasm': '@embedpdf/pdfium/dist/pdfium.wasm',
  'zxing.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
  // Noto Sans has the letters of Noto Sans Devanagari and also ² ± ½, which SVG labels need.
  'body.ttf': FONT_FILES['NotoSans-Regular'],
  'body-bold.ttf': '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  'heading.ttf': FONT_FILES['AnekDevanagari-SemiBold'],
  'symbols.ttf': '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf',
};
