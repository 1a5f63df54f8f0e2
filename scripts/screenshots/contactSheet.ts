import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

function createFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure style="margin:0"><img width="360" src="${source}"><figcaption>${path.parse(imagePath).name}</figcaption></figure>`;
}

/** Writes `<pathPrefix>.1.png` and so on, each with up to ten labelled screenshots. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<void> {
  const page = await browser.newPage();
  for (let sheetIndex = 0; sheetIndex * IMAGES_PER_SHEET < imagePaths.length; sheetIndex++) {
    const sheetPaths = imagePaths.slice(sheetIndex * IMAGES_PER_SHEET).slice(0, IMAGES_PER_SHEET);
    const columnCount = Math.min(COLUMN_COUNT, sheetPaths.length);
    await page.setContent(
      `<main style="display:inline-grid;grid-template-columns:repeat(${columnCount},360px);gap:12px;padding:12px;background:#bbb;font:13px sans-serif">${sheetPaths.map(createFigure).join('')}</main>`,
    );
    await page.locator('main').screenshot({ path: `${pathPrefix}.${sheetIndex + 1}.png` });
  }
  await page.close();
}
