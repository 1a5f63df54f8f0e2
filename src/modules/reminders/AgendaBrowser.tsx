import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Column, GroupedRow, SectionHeader, SegmentedControl, StateView } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay, formatWeekday } from '@/i18n/dates';
import { useDatabaseQuery } from '@/modules/services';
import { spacing } from '@/theme';

import { AGENDA_TABLES, type AgendaEntry, convertReminders, listAgenda } from './agenda';
import { AgendaRow } from './AgendaRow';
import { DeliveryNotice } from './DeliveryNotice';
import { listRecentlyFinished } from './reminderService';

const PAGE_SIZE = 50;
const FILTERS = ['open', 'done'] as const;
const EMPTY_ICONS = { open: BellRing, done: CircleCheck };

type Filter = (typeof FILTERS)[number];

interface Section {
  title: string;
  data: AgendaEntry[];
}

function groupAdjacentEntries(
  entries: AgendaEntry[],
  getTitle: (entry: AgendaEntry) => string,
): Section[] {
  const sections: Section[] = [];
  for (const entry of entries) {
    const title = getTitle(entry);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(entry);
    else sections.push({ title, data: [entry] });
  }
  return sections;
}

/** Fills its parent with what is still to do, by day, or with the finished reminders. */
export function AgendaBrowser(): ReactElement {
  const { t } = useTranslation('reminders');
  const [filter, setFilter] = useState<Filter>('open');
  const filterControl = (
    <SegmentedControl
      options={FILTERS.map(value => ({ value, label: t(`list.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );
  return <FilteredList key={filter} filter={filter} filterControl={filterControl} />;
}

interface FilteredListProps {
  filter: Filter;
  filterControl: ReactElement;
}

function FilteredList({ filter, filterControl }: FilteredListProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['reminders', filter, limit],
    tables: AGENDA_TABLES,
    read: async ({ database }) =>
      filter === 'open'
        ? listAgenda(database, { limit })
        : convertReminders(database, await listRecentlyFinished(database, limit)),
    keepsPreviousData: true,
  });
  const entries = query.data ?? [];

  function getSectionTitle({ dueAt, isDone }: AgendaEntry): string {
    if (isDone) return t('list.recentlyDone');
    if (dueAt < today) return t('list.overdue');
    return `${formatRelativeDay(tCommon, dueAt, today)}, ${formatWeekday(tCommon, dueAt)}`;
  }

  const emptyState = (
    <StateView
      icon={EMPTY_ICONS[filter]}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
    />
  );
  return (
    <SectionList
      sections={groupAdjacentEntries(entries, getSectionTitle)}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          <AgendaRow entry={item} today={today} />
        </GroupedRow>
      )}
      onEndReached={() => entries.length === limit && setLimit(limit + PAGE_SIZE)}
      ListHeaderComponent={
        <Column gap="md">
          {filterControl}
          {filter === 'open' && entries.length > 0 && <DeliveryNotice />}
        </Column>
      }
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
