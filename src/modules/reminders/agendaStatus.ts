import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { formatDate, formatTime } from '@/i18n/dates';

import type { AgendaEntry } from './agenda';

export interface AgendaStatus {
  label: string;
  tone: 'primary' | 'warning' | 'danger';
}

/** When an entry is due, in a few words that name no person or case. */
export function getAgendaStatus(
  t: TFunction<'reminders'>,
  { kind, dueAt, isDone }: Pick<AgendaEntry, 'kind' | 'dueAt' | 'isDone'>,
  today: Date,
): AgendaStatus {
  if (isDone) return { label: formatDate(dueAt), tone: 'primary' };
  const lateDayCount = differenceInCalendarDays(today, dueAt);
  if (lateDayCount > 0) return { label: t('daysLate', { count: lateDayCount }), tone: 'danger' };
  if (kind === 'application') {
    return { label: t(lateDayCount === 0 ? 'dueToday' : 'lastDay'), tone: 'warning' };
  }
  return { label: formatTime(dueAt), tone: kind === 'hearing' ? 'warning' : 'primary' };
}
