import { z } from 'zod';

import {
  type CalendarDuration,
  getCalendarDuration,
  MONTHS_PER_YEAR,
  parseDayFirstDate,
} from '@/domain/dates';
import {
  calculateInterest,
  DAYS_PER_INTEREST_YEAR,
  type InterestTerms,
  RATE_PERIODS,
} from '@/domain/interest';
import {
  formatNumber,
  formatTrimmedNumber,
  parseCount,
  parsePositiveNumber,
} from '@/domain/numbers';

import {
  type CalculatorResult,
  type CalculatorTranslator,
  formatCalendarDuration,
} from '../../calculatorResult';

export const INTEREST_KINDS = ['simple', 'compound'] as const;
export const TIME_MODES = ['duration', 'dates'] as const;
export const COMPOUNDING_COUNTS = [1, 2, 4, 12] as const;

/** Beyond this, a double no longer holds the paise. */
const MAX_TOTAL_RUPEES = 1e12;

export const interestInputSchema = z.object({
  kind: z.enum(INTEREST_KINDS),
  principalText: z.string(),
  rateText: z.string(),
  ratePeriod: z.enum(RATE_PERIODS),
  compoundingsPerYear: z.literal(COMPOUNDING_COUNTS),
  timeMode: z.enum(TIME_MODES),
  yearsText: z.string(),
  monthsText: z.string(),
  daysText: z.string(),
  startText: z.string(),
  endText: z.string(),
});

export type InterestInputs = z.infer<typeof interestInputSchema>;

/** An empty field counts as zero. */
export function parseDurationPart(text: string): number | null {
  return text.trim() === '' ? 0 : parseCount(text);
}

export function isEndBeforeStart({ startText, endText }: InterestInputs): boolean {
  const [start, end] = [parseDayFirstDate(startText), parseDayFirstDate(endText)];
  return start !== null && end !== null && end < start;
}

function parseDuration(inputs: InterestInputs): CalendarDuration | null {
  if (inputs.timeMode === 'dates') {
    const [start, end] = [parseDayFirstDate(inputs.startText), parseDayFirstDate(inputs.endText)];
    return start && end && start <= end ? getCalendarDuration(start, end) : null;
  }
  const years = parseDurationPart(inputs.yearsText);
  const months = parseDurationPart(inputs.monthsText);
  const days = parseDurationPart(inputs.daysText);
  if (years === null || months === null || days === null) return null;
  return years + months + days > 0 ? { years, months, days } : null;
}

export function parseInterestTerms(inputs: InterestInputs): InterestTerms | null {
  const principal = parsePositiveNumber(inputs.principalText);
  const ratePercent = parsePositiveNumber(inputs.rateText);
  const duration = parseDuration(inputs);
  if (principal === null || ratePercent === null || duration === null) return null;
  const compoundingsPerYear = inputs.kind === 'compound' ? inputs.compoundingsPerYear : null;
  return { principal, ratePercent, duration, compoundingsPerYear, ratePeriod: inputs.ratePeriod };
}

const formatRupees = (amount: number): string => `₹${formatNumber(amount, 2)}`;
const formatTerm = (value: number): string => formatTrimmedNumber(value, 6);

/** `2 + 3/12 + 10/365`. */
function formatYearSum({ duration: { years, months, days }, ratePeriod }: InterestTerms): string {
  const terms = [
    years > 0 && years,
    months > 0 && `${months}/${MONTHS_PER_YEAR}`,
    days > 0 && `${days}/${DAYS_PER_INTEREST_YEAR[ratePeriod]}`,
  ];
  return terms.filter(Boolean).join(' + ');
}

/** Returns null if the total is too large to state exactly. */
export function describeInterest(
  t: CalculatorTranslator,
  terms: InterestTerms,
): CalculatorResult | null {
  const { annualRatePercent, yearCount, interest, total } = calculateInterest(terms);
  if (total > MAX_TOTAL_RUPEES) return null;
  const { duration, compoundingsPerYear: count } = terms;
  const principal = formatTerm(terms.principal);
  const annualRate = formatTerm(annualRatePercent);
  const years = formatTerm(yearCount);
  const formula =
    count === null
      ? `${principal} × ${annualRate} × ${years} ÷ 100`
      : `${principal} × (1 + ${annualRate}/${100 * count})^${formatTerm(count * yearCount)} − ${principal}`;
  const steps = [
    duration.months + duration.days > 0 &&
      t('interest.timeStep', {
        duration: formatCalendarDuration(t, duration),
        formula: `${formatYearSum(terms)} = ${years}`,
      }),
    terms.ratePeriod === 'month' &&
      t('interest.rateStep', { monthlyRate: formatTerm(terms.ratePercent), annualRate }),
    `${t(`interest.results.${count === null ? 'simple' : 'compound'}`)} = ${formula} = ${formatRupees(interest)}`,
  ];
  return {
    figure: formatRupees(interest),
    unit: t('interest.unit'),
    detail: t('interest.total', { amount: formatRupees(total) }),
    steps: steps.filter(step => step !== false),
  };
}
