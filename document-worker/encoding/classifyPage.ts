import { convertToGrey, getQuantile, type RgbaImage } from '../imaging/raster';
import { reduceRgba } from '../imaging/resize';

const SAMPLE_SIDE_PX = 400;

/** The fraction of pixels whose largest and smallest channel differ by more than `minChroma`. */
function getColouredFraction({ data }: RgbaImage, minChroma: number): number {
  let colouredCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const channels = [data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0];
    if (Math.max(...channels) - Math.min(...channels) > minChroma) colouredCount++;
  }
  return colouredCount / (data.length / 4);
}

export interface PageClass {
  /** False if greyscale loses nothing. One small seal is enough to make it true. */
  hasColour: boolean;
  /** Mostly bright, unsaturated paper, which survives conversion to black and white. */
  isText: boolean;
}

export function classifyPage(image: RgbaImage): PageClass {
  const sample = reduceRgba(image, SAMPLE_SIDE_PX);
  const { luminance } = convertToGrey(sample);
  const paperLevel = getQuantile(luminance, 0.95);
  const isMostlyPaper = paperLevel > 150 && getQuantile(luminance, 0.35) > paperLevel * 0.75;
  return {
    hasColour: getColouredFraction(sample, 16) > 0.0002,
    isText: isMostlyPaper && getColouredFraction(sample, 60) < 0.03,
  };
}
