import { removeDarkDetail } from './morphology';
import {
  convertToGrey,
  getQuantile,
  type GreyImage,
  limitSize,
  releaseImage,
  type RgbaImage,
  WHITE,
} from './raster';
import { resizeGrey, sampleRgba } from './resize';

const ILLUMINATION_SIDE_PX = 500;
/** About 3.5 mm of an A4 page: wider than any pen stroke, narrower than a hand's shadow. */
const CLOSING_RADIUS_PX = 6;
/** Areas darker than this fraction of the paper are content, such as a portrait, not shadow. */
const MIN_ILLUMINATION_RATIO = 0.4;
/** Reflectances at and above this become white, which removes paper grain and sensor noise. */
const WHITE_POINT = 0.9;
const MAX_BLACK_POINT = 0.45;
const SHARPENING_SIDE_PX = 700;
const SHARPENING_AMOUNT = 1.5;

/** The luminance that blank paper would have at each pixel. */
function estimateIllumination(page: GreyImage): GreyImage {
  const reduced = resizeGrey(page, limitSize(page, ILLUMINATION_SIDE_PX));
  const paper = removeDarkDetail(reduced, CLOSING_RADIUS_PX);
  const minimum = Math.max(1, getQuantile(paper.luminance, 0.9) * MIN_ILLUMINATION_RATIO);
  const luminance = paper.luminance.map(value => Math.max(value, minimum));
  return resizeGrey({ ...paper, luminance }, page);
}

/** The reflectance of the darkest ink, so that faint print is stretched to full contrast. */
function estimateBlackPoint(page: GreyImage, illumination: GreyImage): number {
  const sampleStep = 7;
  const reflectances = new Uint8ClampedArray(Math.ceil(page.luminance.length / sampleStep));
  for (let index = 0; index < reflectances.length; index++) {
    const offset = index * sampleStep;
    reflectances[index] =
      (WHITE * (page.luminance[offset] ?? 0)) / (illumination.luminance[offset] ?? 1);
  }
  return Math.min(MAX_BLACK_POINT, getQuantile(reflectances, 0.002) / WHITE);
}

/** Maps each reflectance from `blackPoint` to `WHITE_POINT` onto black to white, in place. */
function stretchChannel(
  values: Uint8ClampedArray,
  { luminance }: GreyImage,
  blackPoint: number,
  tint = 1,
): void {
  const channelCount = Math.ceil(values.length / luminance.length);
  const gain = WHITE / (WHITE_POINT - blackPoint);
  const blackLevel = gain * blackPoint;
  const factors = Float64Array.from({ length: WHITE + 1 }, (_, level) => gain / (level * tint));
  for (let index = 0; index < luminance.length; index++) {
    const offset = index * channelCount;
    values[offset] = (values[offset] ?? 0) * (factors[luminance[index] ?? WHITE] ?? 0) - blackLevel;
  }
}

/** The paper's red, green and blue relative to its luminance: the colour cast of the light. */
function estimatePaperTint(page: RgbaImage): number[] {
  const { data } = sampleRgba(page, 100);
  const medians = [0, 1, 2].map(channel => {
    const values = data.filter((_, offset) => offset % 4 === channel);
    return Math.max(1, getQuantile(values, 0.6));
  });
  const [red = 1, green = 1, blue = 1] = medians;
  return medians.map(median => median / (0.299 * red + 0.587 * green + 0.114 * blue));
}

/** Makes the paper white and the ink black under uneven light, in place. */
export function flattenGreyLighting(page: GreyImage): void {
  const illumination = estimateIllumination(page);
  stretchChannel(page.luminance, illumination, estimateBlackPoint(page, illumination));
  releaseImage(illumination);
}

/** Like `flattenGreyLighting`, and keeps the colours of seals and signatures. */
export function flattenColourLighting(page: RgbaImage): void {
  const grey = convertToGrey(page);
  const illumination = estimateIllumination(grey);
  const blackPoint = estimateBlackPoint(grey, illumination);
  for (const [channel, tint] of estimatePaperTint(page).entries()) {
    stretchChannel(page.data.subarray(channel), illumination, blackPoint, tint);
  }
  [grey, illumination].forEach(releaseImage);
}

/** After flattening, a pixel darker than this is ink. */
export const INK_THRESHOLD = 150;

/** Unsharp masking in place. Defocus greys thin strokes and dots, which a threshold would drop. */
export function sharpenInk(page: GreyImage): void {
  const blurred = resizeGrey(resizeGrey(page, limitSize(page, SHARPENING_SIDE_PX)), page);
  const { luminance } = page;
  for (let index = 0; index < luminance.length; index++) {
    const value = luminance[index] ?? 0;
    luminance[index] = value + SHARPENING_AMOUNT * (value - (blurred.luminance[index] ?? 0));
  }
  if (blurred !== page) releaseImage(blurred);
}
