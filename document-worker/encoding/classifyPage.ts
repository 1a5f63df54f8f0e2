import { convertToGrey, getLuminance, getQuantile, type RgbaImage } from '../imaging/raster';
import { sampleRgba } from '../imaging/resize';

const SAMPLE_SIDE_PX = 400;
const PAPER_SAMPLE_SIDE_PX = 200;
const MAX_GREY_CHROMA = 16;
const MIN_COLOURED_FRACTION = 0.0002;
const MAX_PAPER_CHROMA = 60;
const MIN_PAPER_LEVEL = 120;
const MIN_PAPER_FRACTION = 0.65;

/** The difference between the largest and smallest channel of the pixel at `offset`. */
function getChroma(data: Uint8ClampedArray, offset: number): number {
  const red = data[offset] ?? 0;
  const green = data[offset + 1] ?? 0;
  const blue = data[offset + 2] ?? 0;
  return Math.max(red, green, blue) - Math.min(red, green, blue);
}

function getPixelFraction({ data }: RgbaImage, isCounted: (offset: number) => boolean): number {
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) if (isCounted(offset)) pixelCount++;
  return pixelCount / (data.length / 4);
}

function getColouredFraction(image: RgbaImage, minChroma: number): number {
  return getPixelFraction(image, offset => getChroma(image.data, offset) > minChroma);
}

function getPaperFraction(image: RgbaImage): number {
  const { data } = image;
  const brightLevel = getQuantile(convertToGrey(image).luminance, 0.95);
  const minLevel = Math.max(MIN_PAPER_LEVEL, 0.75 * brightLevel);
  return getPixelFraction(
    image,
    offset => getLuminance(data, offset) >= minLevel && getChroma(data, offset) <= MAX_PAPER_CHROMA,
  );
}

export interface PageClass {
  /** False if greyscale loses nothing. One small seal is enough to make it true. */
  hasColour: boolean;
  /** Mostly bright, pale paper, with any amount of coloured ink. */
  isPaper: boolean;
  /** Mostly bright paper with almost no colour, which survives conversion to black and white. */
  isText: boolean;
}

export function classifyPage(image: RgbaImage): PageClass {
  const sample = sampleRgba(image, SAMPLE_SIDE_PX);
  const { luminance } = convertToGrey(sample);
  const paperLevel = getQuantile(luminance, 0.95);
  const isMostlyBright = paperLevel > 150 && getQuantile(luminance, 0.35) > paperLevel * 0.75;
  return {
    hasColour: getColouredFraction(sample, MAX_GREY_CHROMA) > MIN_COLOURED_FRACTION,
    isPaper: getPaperFraction(sampleRgba(sample, PAPER_SAMPLE_SIDE_PX)) >= MIN_PAPER_FRACTION,
    isText: isMostlyBright && getColouredFraction(sample, MAX_PAPER_CHROMA) < 0.03,
  };
}
