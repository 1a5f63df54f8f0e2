import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

export const MONTHS_PER_YEAR = 12;

export interface CalendarDuration {
  years: number;
  months: number;
  days: number;
}

/** Whole years and months from `start`, then the days left. `start` must not be after `end`. */
export function getCalendarDuration(start: Date, end: Date): CalendarDuration {
  const countDaysAfter = (monthCount: number) =>
    differenceInCalendarDays(end, addMonths(start, monthCount));
  const calendarMonthCount = differenceInCalendarMonths(end, start);
  const wholeMonthCount =
    countDaysAfter(calendarMonthCount) < 0 ? calendarMonthCount - 1 : calendarMonthCount;
  return {
    years: Math.floor(wholeMonthCount / MONTHS_PER_YEAR),
    months: wholeMonthCount % MONTHS_PER_YEAR,
    days: countDaysAfter(wholeMonthCount),
  };
}
