import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

import { normalizeDigits } from '../numbers';

const SEPARATED_DATE = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+([1-9]\d{3})$/;
const UNSEPARATED_DATE = /^(\d{2})(\d{2})([1-9]\d{3})$/;

/**
 * Parses `14/01/2027`, `14-1-2027`, `14.01.2027` or `14012027` to local midnight. A two-digit year
 * is refused, because land records span more than a century.
 */
export function parseDayFirstDate(text: string): Date | null {
  const normalizedText = normalizeDigits(text).trim();
  const match = SEPARATED_DATE.exec(normalizedText) ?? UNSEPARATED_DATE.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [day, monthIndex, year] = [Number(match[1]), Number(match[2]) - 1, Number(match[3])];
  return isExists(year, monthIndex, day) ? new Date(year, monthIndex, day) : null;
}

/** `14/01/2027`, in local time. */
export function formatDayFirstDate(date: Date): string {
  return lightFormat(date, 'dd/MM/yyyy');
}
