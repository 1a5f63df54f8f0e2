import type { FileSystem } from '@/ports/files';
import type { HtmlPrinter } from '@/ports/portals';
import { launchChromium } from '@dev/node/launchChromium';

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints with the engine that Android's web view has. */
export function createChromiumPrinter(files: FileSystem): HtmlPrinter {
  return {
    async print({ html, widthPt, heightPt, marginPt, outputPath }) {
      const browser = await launchChromium();
      try {
        const page = await browser.newPage({ offline: true });
        await page.setContent(`${html}<style>@page{margin:${marginPt}pt}</style>`);
        const size = { width: formatInches(widthPt), height: formatInches(heightPt) };
        await files.write(outputPath, await page.pdf(size));
      } finally {
        await browser.close();
      }
    },
  };
}
