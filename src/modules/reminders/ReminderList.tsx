import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import {
  Button,
  Column,
  GroupedRow,
  SectionHeader,
  SegmentedControl,
  StateView,
} from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay, formatWeekday } from '@/i18n/dates';
import { useDatabaseQuery } from '@/modules/services';
import { spacing } from '@/theme';

import { AGENDA_TABLES, type AgendaEntry, convertReminder, listAgenda } from './agenda';
import { AgendaRow } from './AgendaRow';
import { DeliveryNotice } from './DeliveryNotice';
import { listRecentlyFinished } from './reminderService';

const PAGE_SIZE = 50;
const FILTERS = ['open', 'done'] as const;

type Filter = (typeof FILTERS)[number];

/** Fills its parent with the open or finished reminders, and the button that adds one. */
export function ReminderList(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>('open');
  return (
    <Column isFlexible>
      <View style={styles.filter}>
        <SegmentedControl
          options={FILTERS.map(value => ({ value, label: t(`list.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <Column isFlexible>
        <FilteredList key={filter} filter={filter} />
      </Column>
      <View style={styles.footer}>
        <Button label={t('add')} icon={Plus} onPress={() => navigation.navigate('Reminder')} />
      </View>
    </Column>
  );
}

function FilteredList({ filter }: { filter: Filter }): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['reminders', filter, limit],
    tables: AGENDA_TABLES,
    read: async ({ database }) =>
      filter === 'open'
        ? listAgenda(database, { limit })
        : (await listRecentlyFinished(database, limit)).map(convertReminder),
    keepsPreviousData: true,
  });

  if (!query.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        <QueryView query={query}>{() => <EmptyState filter={filter} />}</QueryView>
      </ScrollView>
    );
  }
  return (
    <EntryList
      entries={query.data}
      header={filter === 'open' ? <DeliveryNotice /> : null}
      onEndReached={() => query.data.length === limit && setLimit(limit + PAGE_SIZE)}
    />
  );
}

function EmptyState({ filter }: { filter: Filter }): ReactElement {
  const { t } = useTranslation('reminders');
  return filter === 'open' ? (
    <StateView icon={BellRing} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
  ) : (
    <StateView
      icon={CircleCheck}
      title={t('list.noneDoneTitle')}
      message={t('list.noneDoneMessage')}
    />
  );
}

interface EntryListProps {
  entries: AgendaEntry[];
  header: ReactElement | null;
  onEndReached: () => void;
}

function EntryList({ entries, header, onEndReached }: EntryListProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const today = useToday();
  const headings = entries.map(({ dueAt, isDone }) => {
    if (isDone) return '';
    if (dueAt < today) return t('list.overdue');
    return `${formatRelativeDay(tCommon, dueAt, today)} · ${formatWeekday(tCommon, dueAt)}`;
  });

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.id}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const heading = headings[index];
        const isFirst = heading !== headings[index - 1];
        return (
          <>
            {isFirst && heading ? (
              <View style={styles.heading}>
                <SectionHeader title={heading} />
              </View>
            ) : null}
            <GroupedRow isFirst={isFirst} isLast={heading !== headings[index + 1]}>
              <AgendaRow entry={item} today={today} />
            </GroupedRow>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  state: { flexGrow: 1, paddingHorizontal: spacing.lg },
  heading: { paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
