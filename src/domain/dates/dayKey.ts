import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The local date as `2027-01-14`, which sorts as text and does not shift with the time zone. */
export function formatDayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. */
export function parseDayKey(dayKey: string): Date {
  return parseISO(dayKey);
}
