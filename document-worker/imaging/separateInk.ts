import { INK_THRESHOLD, sharpenInk } from './lighting';
import { spreadDark } from './morphology';
import { type Area, listAreaRows } from './pictures';
import { type GreyImage, limitSize, WHITE } from './raster';
import { resizeGrey } from './resize';

/** Anything this light is paper grain or the print on the other side of the sheet. */
const MIN_PAPER_LEVEL = 235;

export interface PageLayers {
  /** Black where there is a stroke, and white elsewhere. */
  ink: GreyImage;
  /** Everything else, smaller: pictures, faint seals and pencil. */
  shades: GreyImage;
}

/** Splits a page whose lighting is flattened. `page` becomes the ink layer. */
export function separateInk(page: GreyImage, pictures: Area[], shadeSidePx: number): PageLayers {
  const reduced = resizeGrey(page, limitSize(page, shadeSidePx));
  const shades = { ...reduced, luminance: reduced.luminance.slice() };
  sharpenInk(page);
  const { luminance } = page;
  for (let index = 0; index < luminance.length; index++) {
    luminance[index] = (luminance[index] ?? WHITE) < INK_THRESHOLD ? 0 : WHITE;
  }
  listAreaRows(page, pictures).forEach(row => row.fill(WHITE));

  // The grey fringe of each stroke goes with it. A JPEG would spend most of its bytes there.
  const inkSurroundings = spreadDark(resizeGrey(page, shades), 1).luminance;
  shades.luminance = shades.luminance.map((level, index) =>
    level >= MIN_PAPER_LEVEL || inkSurroundings[index] !== WHITE ? WHITE : level,
  );
  return { ink: page, shades };
}
