import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { QueryView } from './QueryView';
import { GroupedRow } from './ui';

interface GroupedListProps<Entry> {
  query: UseQueryResult<Entry[]>;
  /** Lists only the entries that pass, as a search field does. */
  isListed?: (entry: Entry) => boolean;
  renderRow: (entry: Entry) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised card of rows that fills a screen, with its loading, error and empty states. */
export function GroupedList<Entry extends { id: string }>({
  query,
  isListed = () => true,
  renderRow,
  emptyState,
  header,
  onEndReached,
}: GroupedListProps<Entry>): ReactElement {
  const entries = query.data?.filter(isListed) ?? [];
  return (
    <FlatList
      data={entries}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { marginBottom: spacing.md },
});
