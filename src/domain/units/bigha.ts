import {
  formatNumber,
  parseCount,
  parseNumber,
  truncateNumber,
  truncateToInteger,
} from '../numbers';

export const BIGHA_PRESET_IDS = [
  'pakka',
  'kachchaThird',
  'kachchaQuarter',
  'farrukhabadi',
  'saharanpuri',
  'fatehpuri',
] as const;

export type BighaPresetId = (typeof BIGHA_PRESET_IDS)[number];

export const BIGHA_PRESET_M2: Record<BighaPresetId, number> = {
  pakka: 2529.3,
  kachchaThird: 843.1,
  kachchaQuarter: 632.325,
  farrukhabadi: 2304.576,
  saharanpuri: 2048.721,
  fatehpuri: 1618.743,
};

export const DEFAULT_BIGHA_M2 = BIGHA_PRESET_M2.pakka;
export const MIN_BIGHA_M2 = 100;
export const MAX_BIGHA_M2 = 20_000;
export const BIGHA_FRACTION_DIGIT_COUNT = 3;

/** Bigha, biswa, biswansi and kachwansi are each one twentieth of the unit before. */
export const SUBUNITS_PER_UNIT = 20;
const BISWANSI_PER_BIGHA = SUBUNITS_PER_UNIT * SUBUNITS_PER_UNIT;

export interface BighaParts {
  bigha: number;
  biswa: number;
  biswansi: number;
}

export function findBighaPresetId(bighaM2: number): BighaPresetId | undefined {
  return BIGHA_PRESET_IDS.find(presetId => BIGHA_PRESET_M2[presetId] === bighaM2);
}

/** Truncates, so that the result never states more land than `areaM2`. */
export function formatBigha(areaM2: number, bighaM2: number): string {
  const bigha = truncateNumber(areaM2 / bighaM2, BIGHA_FRACTION_DIGIT_COUNT);
  return formatNumber(bigha, BIGHA_FRACTION_DIGIT_COUNT);
}

/** Truncates to whole biswansi. */
export function countBiswansi(areaM2: number, bighaM2: number): number {
  return truncateToInteger((areaM2 / bighaM2) * BISWANSI_PER_BIGHA);
}

function splitBiswansi(biswansiCount: number): BighaParts {
  return {
    bigha: Math.floor(biswansiCount / BISWANSI_PER_BIGHA),
    biswa: Math.floor(biswansiCount / SUBUNITS_PER_UNIT) % SUBUNITS_PER_UNIT,
    biswansi: biswansiCount % SUBUNITS_PER_UNIT,
  };
}

export function getBighaParts(areaM2: number, bighaM2: number): BighaParts {
  return splitBiswansi(countBiswansi(areaM2, bighaM2));
}

/** The notation of older records: `2-13-10`. */
export function formatBiswansiCount(biswansiCount: number): string {
  const { bigha, biswa, biswansi } = splitBiswansi(biswansiCount);
  return `${bigha}-${biswa}-${biswansi}`;
}

export function formatBighaNotation(areaM2: number, bighaM2: number): string {
  return formatBiswansiCount(countBiswansi(areaM2, bighaM2));
}

/**
 * Parses `2-13`, `2-13-10` or `2-13-10-5` to a number of bigha. A trailing hyphen is ignored, so
 * that the text stays valid while it is typed. Returns null if a subunit is 20 or more.
 */
export function parseBighaNotation(text: string): number | null {
  const segments = text.split(/[-–—]/);
  if (segments.length < 2 || segments.length > 4) {
    return null;
  }
  if (segments.at(-1)?.trim() === '') {
    segments.pop();
  }
  let bigha = 0;
  for (const [index, segment] of segments.entries()) {
    const isLastSegment = index === segments.length - 1;
    const value = isLastSegment ? parseNumber(segment) : parseCount(segment);
    if (value === null || (index > 0 && value >= SUBUNITS_PER_UNIT)) {
      return null;
    }
    bigha += value / SUBUNITS_PER_UNIT ** index;
  }
  return bigha;
}
