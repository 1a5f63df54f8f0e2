import type { i18n } from 'i18next';

import type { Database } from '@/database/createDatabase';
import { formatDayAndMonth, formatWeekday } from '@/i18n/dates';
import { readTodayAgenda } from '@/modules/reminders/agenda';
import { getAgendaStatus } from '@/modules/reminders/agendaStatus';
import type { WidgetContent } from '@/ports/reminders';

const MAX_ROW_COUNT = 10;
const QUICK_ACTIONS = ['measure', 'camera', 'scan', 'reminder'] as const;

/** A link takes no parameters, since any app or web page can open one. */
export const LINK_ROUTES = {
  reminders: 'Reminders',
  measure: 'Measure',
  camera: 'GpsCamera',
  scan: 'Scanner',
  reminder: 'Reminder',
} as const;

export function formatLink(linkName: string): string {
  return `sihadda://${linkName}`;
}

/** Times, kinds and counts only. `today` is the start of the local day. */
export async function readWidgetContent(
  database: Database,
  today: Date,
  translator: i18n,
): Promise<WidgetContent> {
  const t = translator.getFixedT(null, 'reminders');
  const agenda = await readTodayAgenda(database, today, MAX_ROW_COUNT);
  const counts = [
    agenda.dueTodayCount > 0 && t('widget.due', { count: agenda.dueTodayCount }),
    agenda.overdueCount > 0 && t('widget.overdue', { count: agenda.overdueCount }),
  ];
  return {
    today: {
      title: `${formatWeekday(translator.t, today)}, ${formatDayAndMonth(translator.t, today)}`,
      summary: counts.filter(Boolean).join(' · ') || t('today.emptyTitle'),
      rows: agenda.entries.map(entry => {
        const { label, tone } = getAgendaStatus(t, entry, today);
        return { label: t(`kinds.${entry.kind}`), time: label, tone };
      }),
      link: formatLink('reminders'),
    },
    quickActions: QUICK_ACTIONS.map(icon => ({
      icon,
      label: t(`widget.actions.${icon}`),
      link: formatLink(icon),
    })),
  };
}
