import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { formatDayFirstDate as formatDate } from '@/domain/dates';

type MonthIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11;
type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export { formatDate };

export function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

export function formatDateTime(date: Date): string {
  return `${formatDate(date)} ${formatTime(date)}`;
}

export function formatMonthName(t: TFunction, date: Date): string {
  return t(`months.${date.getMonth() as MonthIndex}`);
}

export function formatWeekday(t: TFunction, date: Date): string {
  return t(`weekdays.${date.getDay() as WeekdayIndex}`);
}

/** "14 January". */
export function formatDayAndMonth(t: TFunction, date: Date): string {
  return `${date.getDate()} ${formatMonthName(t, date)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "14 January", with the year when it is not the current one. */
export function formatRelativeDay(t: TFunction, date: Date, today: Date): string {
  const dayOffset = differenceInCalendarDays(date, today);
  if (dayOffset === 0) return t('today');
  if (dayOffset === -1) return t('yesterday');
  if (dayOffset === 1) return t('tomorrow');
  const yearSuffix = date.getFullYear() === today.getFullYear() ? '' : ` ${date.getFullYear()}`;
  return formatDayAndMonth(t, date) + yearSuffix;
}
