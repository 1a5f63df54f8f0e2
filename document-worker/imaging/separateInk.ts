import { INK_THRESHOLD, sharpenInk } from './lighting';
import { removeDarkDetail, spreadDark } from './morphology';
import { type GreyImage, limitSize, releaseImage, WHITE } from './raster';
import { resizeGrey } from './resize';

const PICTURE_MAP_SIDE_PX = 500;
/** About 3 mm of an A4 page. A mark that is solid over this width is a picture, not a stroke. */
const PICTURE_RADIUS_PX = 2;
const PICTURE_MARGIN_PX = 4;
const MAX_PICTURE_LEVEL = 170;
/** Anything this light is paper grain or the print on the other side of the sheet. */
const MIN_PAPER_LEVEL = 235;

export interface PageLayers {
  /** Black where there is a stroke, and white elsewhere. */
  ink: GreyImage;
  /** Everything else, smaller: portraits, faint seals and pencil. */
  shades: GreyImage;
}

/** Darker than `MAX_PICTURE_LEVEL` in and around the page's pictures. */
function mapPictures(page: GreyImage): GreyImage {
  const reduced = resizeGrey(page, limitSize(page, PICTURE_MAP_SIDE_PX));
  const solidAreas = removeDarkDetail(reduced, PICTURE_RADIUS_PX);
  return resizeGrey(spreadDark(solidAreas, PICTURE_MARGIN_PX), page);
}

/** Splits a page whose lighting is flattened. `page` becomes the ink layer. */
export function separateInk(page: GreyImage, shadeSidePx: number): PageLayers {
  const reduced = resizeGrey(page, limitSize(page, shadeSidePx));
  const shades = { ...reduced, luminance: reduced.luminance.slice() };
  const pictures = mapPictures(page);
  sharpenInk(page);
  const { luminance } = page;
  for (let index = 0; index < luminance.length; index++) {
    const isInPicture = (pictures.luminance[index] ?? WHITE) < MAX_PICTURE_LEVEL;
    luminance[index] = !isInPicture && (luminance[index] ?? WHITE) < INK_THRESHOLD ? 0 : WHITE;
  }
  releaseImage(pictures);

  // The grey fringe of each stroke goes with it. A JPEG would spend most of its bytes there.
  const inkSurroundings = spreadDark(resizeGrey(page, shades), 1).luminance;
  shades.luminance = shades.luminance.map((level, index) =>
    level >= MIN_PAPER_LEVEL || inkSurroundings[index] !== WHITE ? WHITE : level,
  );
  return { ink: page, shades };
}
