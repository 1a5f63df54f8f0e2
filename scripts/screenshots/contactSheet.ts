import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;
const GAP = 12;
const IMAGE_HEIGHT = 780;
const CELL_WIDTH = 360 + GAP;
const CELL_HEIGHT = IMAGE_HEIGHT + 2 * GAP;

function createOverlays(imagePath: string, imageIndex: number): OverlayOptions[] {
  const left = GAP + (imageIndex % COLUMN_COUNT) * CELL_WIDTH;
  const top = GAP + Math.floor(imageIndex / COLUMN_COUNT) * CELL_HEIGHT;
  const caption = { text: path.parse(imagePath).name, font: 'sans 14', rgba: true };
  return [
    { input: imagePath, left, top },
    { input: { text: caption }, left, top: top + IMAGE_HEIGHT + GAP / 3 },
  ];
}

async function removeContactSheets(pathPrefix: string): Promise<void> {
  const directory = path.dirname(pathPrefix);
  const sheetPaths = (await readdir(directory)).map(fileName => path.join(directory, fileName));
  for (const sheetPath of sheetPaths)
    if (sheetPath.startsWith(`${pathPrefix}.`)) await rm(sheetPath);
}

/** Replaces `<pathPrefix>.1.png` and so on, each with up to ten labelled screenshots. */
export async function writeContactSheets(imagePaths: string[], pathPrefix: string): Promise<void> {
  await mkdir(path.dirname(pathPrefix), { recursive: true });
  await removeContactSheets(pathPrefix);
  for (let sheetIndex = 0; sheetIndex * IMAGES_PER_SHEET < imagePaths.length; sheetIndex++) {
    const sheetPaths = imagePaths.slice(sheetIndex * IMAGES_PER_SHEET).slice(0, IMAGES_PER_SHEET);
    const width = GAP + Math.min(COLUMN_COUNT, sheetPaths.length) * CELL_WIDTH;
    const height = GAP + Math.ceil(sheetPaths.length / COLUMN_COUNT) * CELL_HEIGHT;
    await sharp({ create: { width, height, channels: 3, background: 'silver' } })
      .composite(sheetPaths.flatMap(createOverlays))
      .png({ compressionLevel: 3 })
      .toFile(`${pathPrefix}.${sheetIndex + 1}.png`);
  }
}
