import { trackProgress } from '../runtime/trackProgress';
import { QUALITY_LEVELS, type QualityLevel } from './qualityLevels';

/** Decodes one page and encodes it at `level`, when there is memory for its pixels. */
export type PageEncoder<Encoded> = (level: QualityLevel) => Promise<Encoded>;

export interface FitResult<Encoded> {
  /** In the order of the encoders; at the lowest level if no level is within the budget. */
  images: Encoded[];
  totalBytes: number;
  isWithinBudget: boolean;
}

const SAMPLE_PAGE_COUNT = 3;
const LAST_LEVEL_INDEX = QUALITY_LEVELS.length - 1;
/** A projection from the sample may be too high by this factor. */
const PROJECTION_TOLERANCE = 1.02;

function cacheByLevelIndex<Encoded>(encode: PageEncoder<Encoded>) {
  const results = new Map<number, Promise<Encoded>>();
  return (levelIndex: number) => {
    const result = results.get(levelIndex) ?? encode(QUALITY_LEVELS[levelIndex] as QualityLevel);
    results.set(levelIndex, result);
    return result;
  };
}

/**
 * Finds the best quality level at which all pages together take at most `budgetBytes`. A binary
 * search over a few evenly spaced pages finds the neighbourhood; whole passes then confirm it.
 * `onProgress` gets a fraction that never decreases, and may throw to cancel.
 */
export async function fitToBudget<Encoded extends { sizeBytes: number }>(
  pageEncoders: PageEncoder<Encoded>[],
  budgetBytes: number,
  onProgress: (fraction: number) => void | Promise<void> = () => {},
): Promise<FitResult<Encoded>> {
  const encoders = pageEncoders.map(cacheByLevelIndex);
  const sampleStep = Math.ceil(encoders.length / SAMPLE_PAGE_COUNT);
  const sampleEncoders = encoders.filter((_, pageIndex) => pageIndex % sampleStep === 0);
  const expectedStepCount = sampleEncoders.length * 5 + encoders.length * 1.2;
  let stepCount = 0;

  async function encodePages(selected: typeof encoders, levelIndex: number) {
    const images = await trackProgress(
      selected.map(encode => encode(levelIndex)),
      () => onProgress(Math.min(0.99, ++stepCount / expectedStepCount)),
    );
    const totalBytes = images.reduce((sum, image) => sum + image.sizeBytes, 0);
    return { images, totalBytes, isWithinBudget: totalBytes <= budgetBytes };
  }

  const measureSample = async (index: number) =>
    (await encodePages(sampleEncoders, index)).totalBytes;

  let levelIndex = 0;
  let upperIndex = LAST_LEVEL_INDEX;
  while (levelIndex < upperIndex) {
    const middleIndex = Math.floor((levelIndex + upperIndex) / 2);
    const projectedBytes =
      ((await measureSample(middleIndex)) * encoders.length) / sampleEncoders.length;
    if (projectedBytes <= budgetBytes) upperIndex = middleIndex;
    else levelIndex = middleIndex + 1;
  }

  let result = await encodePages(encoders, levelIndex);
  while (!result.isWithinBudget && levelIndex < LAST_LEVEL_INDEX) {
    result = await encodePages(encoders, ++levelIndex);
  }
  while (levelIndex > 0) {
    const growth = (await measureSample(levelIndex - 1)) / (await measureSample(levelIndex));
    if (result.totalBytes * growth > budgetBytes * PROJECTION_TOLERANCE) break;
    const betterResult = await encodePages(encoders, --levelIndex);
    if (!betterResult.isWithinBudget) break;
    result = betterResult;
  }
  return result;
}
