import { readFile } from 'node:fs/promises';

import type { FileSystem } from '@/ports/files';
import type { HtmlPrinter } from '@/ports/portals';
import { launchChromium } from '@dev/node/launchChromium';

const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Runs in the page. It stands in for a phone's system font, which this machine may lack. */
function addDevanagariFont(base64: string): void {
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  document.fonts.add(new FontFace('Devanagari', bytes, { unicodeRange: 'U+0900-097F' }));
  document.querySelector('main')?.style.setProperty('font-family', 'Devanagari, sans-serif');
}

/** Prints with the engine that Android's web view has. */
export function createChromiumPrinter(files: FileSystem): HtmlPrinter {
  return {
    async print({ html, widthPt, heightPt, marginPt, outputPath }) {
      const browser = await launchChromium();
      try {
        const page = await browser.newPage({ offline: true });
        await page.setContent(`${html}<style>@page{margin:${marginPt}pt}</style>`);
        await page.evaluate(addDevanagariFont, await readFile(FONT_PATH, 'base64'));
        const size = { width: formatInches(widthPt), height: formatInches(heightPt) };
        await files.write(outputPath, await page.pdf(size));
      } finally {
        await browser.close();
      }
    },
  };
}
