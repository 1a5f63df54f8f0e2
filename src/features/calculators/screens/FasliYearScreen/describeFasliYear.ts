import {
  FASLI_YEAR_OFFSET,
  getCropSeason,
  getFasliYear,
  getFasliYearRange,
  parseDayFirstDate,
} from '@/domain/dates';
import { parseCount } from '@/domain/numbers';
import { formatDate } from '@/i18n/dates';

import type { CalculatorResult, CalculatorTranslator } from '../../calculatorResult';

/** Wide enough for any settlement record; narrow enough to refuse a Gregorian year typed by mistake. */
export const FASLI_YEAR_RANGE = { min: 1000, max: 1600 };

function formatRange(t: CalculatorTranslator, fasliYear: number): string {
  const { start, end } = getFasliYearRange(fasliYear);
  return t('fasli.range', { start: formatDate(start), end: formatDate(end) });
}

export function describeDate(t: CalculatorTranslator, dateText: string): CalculatorResult | null {
  const date = parseDayFirstDate(dateText);
  if (!date) return null;
  const fasliYear = getFasliYear(date);
  const year = date.getFullYear();
  return {
    figure: String(fasliYear),
    unit: t('fasli.unit'),
    detail: formatRange(t, fasliYear),
    rows: [{ label: t('fasli.season'), value: t(`fasli.seasons.${getCropSeason(date)}`) }],
    steps: [`${formatDate(date)}: ${year} − ${year - fasliYear} = ${fasliYear}`],
    note: t('fasli.rule'),
  };
}

export function describeFasliYear(
  t: CalculatorTranslator,
  yearText: string,
): CalculatorResult | null {
  const fasliYear = parseCount(yearText);
  if (fasliYear === null || fasliYear < FASLI_YEAR_RANGE.min || fasliYear > FASLI_YEAR_RANGE.max)
    return null;
  const startYear = fasliYear + FASLI_YEAR_OFFSET;
  return {
    figure: `${startYear}–${String(startYear + 1).slice(-2)}`,
    detail: formatRange(t, fasliYear),
    steps: [`${fasliYear} ${t('fasli.unit')} + ${FASLI_YEAR_OFFSET} = ${startYear}`],
    note: t('fasli.rule'),
  };
}
