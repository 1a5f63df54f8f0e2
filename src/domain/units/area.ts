import { formatNumber, formatTrimmedNumber, parseNumber, truncateNumber } from '../numbers';
import { BIGHA_FRACTION_DIGIT_COUNT, parseBighaNotation, SUBUNITS_PER_UNIT } from './bigha';

export const AREA_UNITS = [
  'hectare',
  'bigha',
  'squareMetre',
  'acre',
  'biswa',
  'biswansi',
  'kachwansi',
  'decimal',
  'squareYard',
  'squareFoot',
] as const;

export type AreaUnit = (typeof AREA_UNITS)[number];

export const M2_PER_HECTARE = 10_000;
export const HECTARE_FRACTION_DIGIT_COUNT = 4;

type AreaUnitDefinition = { fractionDigitCount: number } & (
  { sizeM2: number } | { countPerBigha: number }
);

const AREA_UNIT_DEFINITIONS: Record<AreaUnit, AreaUnitDefinition> = {
  hectare: { sizeM2: M2_PER_HECTARE, fractionDigitCount: HECTARE_FRACTION_DIGIT_COUNT },
  squareMetre: { sizeM2: 1, fractionDigitCount: 2 },
  acre: { sizeM2: 4046.8564224, fractionDigitCount: 4 },
  decimal: { sizeM2: 40.468564224, fractionDigitCount: 2 },
  squareYard: { sizeM2: 0.83612736, fractionDigitCount: 2 },
  squareFoot: { sizeM2: 0.09290304, fractionDigitCount: 2 },
  bigha: { countPerBigha: 1, fractionDigitCount: BIGHA_FRACTION_DIGIT_COUNT },
  biswa: { countPerBigha: SUBUNITS_PER_UNIT, fractionDigitCount: BIGHA_FRACTION_DIGIT_COUNT },
  biswansi: { countPerBigha: SUBUNITS_PER_UNIT ** 2, fractionDigitCount: 0 },
  kachwansi: { countPerBigha: SUBUNITS_PER_UNIT ** 3, fractionDigitCount: 0 },
};

export function getAreaUnitM2(unit: AreaUnit, bighaM2: number): number {
  const definition = AREA_UNIT_DEFINITIONS[unit];
  return 'sizeM2' in definition ? definition.sizeM2 : bighaM2 / definition.countPerBigha;
}

export function convertToM2(value: number, unit: AreaUnit, bighaM2: number): number {
  return value * getAreaUnitM2(unit, bighaM2);
}

export function convertFromM2(areaM2: number, unit: AreaUnit, bighaM2: number): number {
  return areaM2 / getAreaUnitM2(unit, bighaM2);
}

/** Parses a non-negative area typed in `unit`. Bigha also accepts the `2-13-10` notation. */
export function parseAreaM2(text: string, unit: AreaUnit, bighaM2: number): number | null {
  const value = parseNumber(text) ?? (unit === 'bigha' ? parseBighaNotation(text) : null);
  return value === null || value < 0 ? null : convertToM2(value, unit, bighaM2);
}

/** Rounded to 4 decimals, as in a Khatauni. The unit name is not included. */
export function formatHectares(areaM2: number): string {
  return formatNumber(areaM2 / M2_PER_HECTARE, HECTARE_FRACTION_DIGIT_COUNT);
}

/** Bigha and its subunits are truncated; other units are rounded. The unit name is not included. */
export function formatAreaValue(areaM2: number, unit: AreaUnit, bighaM2: number): string {
  const definition = AREA_UNIT_DEFINITIONS[unit];
  const { fractionDigitCount } = definition;
  const value = convertFromM2(areaM2, unit, bighaM2);
  if ('countPerBigha' in definition) {
    return formatNumber(truncateNumber(value, fractionDigitCount), fractionDigitCount);
  }
  return unit === 'squareMetre'
    ? formatTrimmedNumber(value, fractionDigitCount)
    : formatNumber(value, fractionDigitCount);
}
