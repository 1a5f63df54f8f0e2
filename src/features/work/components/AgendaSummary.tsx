import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup } from '@/components/ui';
import { applications } from '@/database/schema/applications';
import { reminders } from '@/database/schema/reminders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay } from '@/i18n/dates';
import { ApplicationRow } from '@/modules/applications/ApplicationRow';
import { AgendaRow } from '@/modules/reminders/AgendaRow';
import { useDatabaseQuery } from '@/modules/services';

import { readWorkFileAgenda } from '../services/workFileAgenda';

/** One row for the work file's open reminders and applications, which expands to list them. */
export function AgendaSummary({ workFileId }: { workFileId: string }): ReactElement | null {
  const { t } = useTranslation('work');
  const { t: translateCommon } = useTranslation();
  const today = useToday();
  const list = useDisclosure();
  const { data: agenda } = useDatabaseQuery({
    key: ['workFileAgenda', workFileId],
    tables: [reminders, applications],
    read: ({ database }) => readWorkFileAgenda(database, workFileId),
  });
  if (!agenda) return null;
  const count = agenda.entries.length + agenda.applications.length;
  if (count === 0) return null;

  const [nextEntry] = agenda.entries;
  const nextText =
    nextEntry &&
    `${formatRelativeDay(translateCommon, nextEntry.dueAt, today)} · ${nextEntry.title}`;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarClock}
        tone="warning"
        title={t('file.pending', { count })}
        subtitle={list.isOpen ? undefined : nextText}
        aria-expanded={list.isOpen}
        trailing={
          <Icon icon={list.isOpen ? ChevronUp : ChevronDown} color="textSecondary" size={20} />
        }
        onPress={list.isOpen ? list.close : list.open}
      />
      {list.isOpen &&
        agenda.entries.map(entry => (
          <AgendaRow key={entry.id} entry={entry} today={today} showsDay />
        ))}
      {list.isOpen &&
        agenda.applications.map(application => (
          <ApplicationRow key={application.id} application={application} today={today} />
        ))}
    </RowGroup>
  );
}
