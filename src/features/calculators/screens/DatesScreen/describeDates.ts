import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { TFunction } from 'i18next';

import { getCalendarDuration } from '@/domain/dates';
import { formatNumber, parseCount } from '@/domain/numbers';
import { formatDate, formatDayAndMonth, formatWeekday } from '@/i18n/dates';

import {
  type CalculatorResult,
  type CalculatorTranslator,
  formatCalendarDuration,
} from '../../calculatorResult';

export const DIRECTIONS = ['after', 'before'] as const;
export const MAX_DAY_COUNT = 100_000;
const DAYS_PER_WEEK = 7;

export function parseDayCount(text: string): number | null {
  const dayCount = parseCount(text);
  return dayCount !== null && dayCount <= MAX_DAY_COUNT ? dayCount : null;
}

/** The dates may be in either order. */
export function describeDifference(t: CalculatorTranslator, dates: [Date, Date]): CalculatorResult {
  const [start, end] = [min(dates), max(dates)];
  const dayCount = differenceInCalendarDays(end, start);
  const formatDays = (count: number): string =>
    `${formatNumber(count, 0)} ${t('dates.dayUnit', { count })}`;
  const weekText = t('dates.weekCount', { count: Math.floor(dayCount / DAYS_PER_WEEK) });
  const extraDayCount = dayCount % DAYS_PER_WEEK;
  return {
    figure: formatNumber(dayCount, 0),
    unit: t('dates.dayUnit', { count: dayCount }),
    detail: formatCalendarDuration(t, getCalendarDuration(start, end)),
    rows: [
      { label: t('dates.inclusiveCount'), value: formatDays(dayCount + 1) },
      {
        label: t('dates.weeks'),
        value: extraDayCount > 0 ? `${weekText} ${formatDays(extraDayCount)}` : weekText,
      },
    ],
    steps: [`${formatDate(end)} − ${formatDate(start)} = ${formatDays(dayCount)}`],
    note: t('dates.firstDayNote'),
  };
}

export function describeOffset(
  t: CalculatorTranslator,
  translateCommon: TFunction,
  start: Date,
  dayOffset: number,
): CalculatorResult {
  const date = addDays(start, dayOffset);
  const operation = `${dayOffset < 0 ? '−' : '+'} ${t('duration.days', { count: Math.abs(dayOffset) })}`;
  return {
    figure: formatDate(date),
    detail: `${formatWeekday(translateCommon, date)}, ${formatDayAndMonth(translateCommon, date)} ${date.getFullYear()}`,
    steps: [`${formatDate(start)} ${operation} = ${formatDate(date)}`],
    note: t('dates.firstDayNote'),
  };
}
