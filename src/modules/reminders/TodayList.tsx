import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Icon, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useDatabaseQuery } from '@/modules/services';

import { AGENDA_TABLES, readHomeAgenda } from './agenda';
import { AgendaRow } from './AgendaRow';

/** Home's sections for what is due or overdue, and for the coming week. */
export function TodayList(): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['homeAgenda', today],
    tables: AGENDA_TABLES,
    read: ({ database }) => readHomeAgenda(database, today),
    keepsPreviousData: true,
  });
  const openReminders = (): void => navigation.navigate('Reminders');

  return (
    <>
      <SectionHeader
        title={t('today.title')}
        action={{ label: t('common:seeAll'), onPress: openReminders }}
      />
      <QueryView query={query}>
        {({ entries, omittedCount, upcomingEntries }) => (
          <>
            <RowGroup>
              {entries.map(entry => (
                <AgendaRow key={entry.id} entry={entry} today={today} />
              ))}
              {omittedCount > 0 && (
                <ListRow title={t('today.more', { count: omittedCount })} onPress={openReminders} />
              )}
              {entries.length === 0 && (
                <ListRow
                  icon={CalendarCheck}
                  title={t('today.emptyTitle')}
                  subtitle={t('today.emptyMessage')}
                  trailing={<Icon icon={Plus} color="primary" />}
                  onPress={() => navigation.navigate('Reminder')}
                />
              )}
            </RowGroup>
            {upcomingEntries.length > 0 && (
              <>
                <SectionHeader title={t('today.upcoming')} />
                <RowGroup>
                  {upcomingEntries.map(entry => (
                    <AgendaRow key={entry.id} entry={entry} today={today} showsDay />
                  ))}
                </RowGroup>
              </>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
