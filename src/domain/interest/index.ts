import { type CalendarDuration, MONTHS_PER_YEAR } from '../dates';

export const RATE_PERIODS = ['year', 'month'] as const;
export type RatePeriod = (typeof RATE_PERIODS)[number];

/** A monthly rate counts 30-day months, so that 15 days earn half a month's interest. */
export const DAYS_PER_INTEREST_YEAR: Record<RatePeriod, number> = { year: 365, month: 360 };

export interface InterestTerms {
  principal: number;
  ratePercent: number;
  ratePeriod: RatePeriod;
  duration: CalendarDuration;
  /** Null for simple interest. */
  compoundingsPerYear: number | null;
}

export interface InterestResult {
  annualRatePercent: number;
  yearCount: number;
  interest: number;
  total: number;
}

/** Simple: P·r·t/100. Compound: P(1 + r/100n)^(nt) − P. In both, r is the annual percentage. */
export function calculateInterest(terms: InterestTerms): InterestResult {
  const { principal, ratePercent, ratePeriod, duration, compoundingsPerYear } = terms;
  const annualRatePercent = ratePeriod === 'month' ? ratePercent * MONTHS_PER_YEAR : ratePercent;
  const yearCount =
    duration.years +
    duration.months / MONTHS_PER_YEAR +
    duration.days / DAYS_PER_INTEREST_YEAR[ratePeriod];
  const annualRate = annualRatePercent / 100;
  const growthFactor =
    compoundingsPerYear === null
      ? annualRate * yearCount
      : (1 + annualRate / compoundingsPerYear) ** (compoundingsPerYear * yearCount) - 1;
  const interest = principal * growthFactor;
  return { annualRatePercent, yearCount, interest, total: principal + interest };
}
