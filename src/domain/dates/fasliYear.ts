export type CropSeason = 'kharif' | 'rabi' | 'zaid';

/** Zero-based month indexes, as `Date` uses. */
const APRIL = 3;
const JUNE = 5;
const JULY = 6;
const NOVEMBER = 10;

/** Subtracted from the Gregorian year in which a Fasli year starts. */
export const FASLI_YEAR_OFFSET = 592;

/** A Fasli year runs from 1 July to 30 June, in local time. */
export function getFasliYear(date: Date): number {
  const startYear = date.getMonth() >= JULY ? date.getFullYear() : date.getFullYear() - 1;
  return startYear - FASLI_YEAR_OFFSET;
}

export function getFasliYearRange(fasliYear: number): { start: Date; end: Date } {
  const startYear = fasliYear + FASLI_YEAR_OFFSET;
  return { start: new Date(startYear, JULY, 1), end: new Date(startYear + 1, JUNE, 30) };
}

/** Kharif is July to October, rabi November to March, and zaid April to June. */
export function getCropSeason(date: Date): CropSeason {
  const month = date.getMonth();
  if (month >= APRIL && month <= JUNE) {
    return 'zaid';
  }
  return month >= JULY && month < NOVEMBER ? 'kharif' : 'rabi';
}
