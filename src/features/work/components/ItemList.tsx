import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { GroupedRow, SectionHeader } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay } from '@/i18n/dates';
import { useItemActions } from '@/modules/items';
import { ItemRow } from '@/modules/itemViews';
import { spacing } from '@/theme';

import type { ItemSelection } from '../hooks/useItemSelection';
import type { PagedItems } from '../hooks/usePagedItems';
import { createItemListRows, type ItemListRow } from '../services/itemListRows';
import { PhotoTiles } from './PhotoTiles';

interface ItemListProps {
  pagedItems: PagedItems;
  selection: ItemSelection;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** Items under day headings. A long press starts a selection. */
export function ItemList({
  pagedItems,
  selection,
  header,
  emptyState,
}: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { openItem } = useItemActions();
  const { query, loadMore } = pagedItems;
  const rows = useMemo(() => createItemListRows(query.data ?? []), [query.data]);
  const handlePress = (item: Item): void =>
    selection.isActive ? selection.toggle(item) : openItem(item);

  function renderRow(row: ItemListRow): ReactElement {
    if (row.type === 'day') return <SectionHeader title={formatRelativeDay(t, row.date, today)} />;
    const { isFirst, isLast } = row;
    if (row.type === 'tiles') {
      return (
        <PhotoTiles items={row.items} onPress={handlePress} {...{ isFirst, isLast, selection }} />
      );
    }
    return (
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        <ItemRow
          item={row.item}
          isSelected={selection.isSelected(row.item)}
          onPress={() => handlePress(row.item)}
          onLongPress={() => selection.toggle(row.item)}
        />
      </GroupedRow>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={({ item: row }) => (
        <View style={(row.type === 'day' || row.isLast) && styles.spaced}>{renderRow(row)}</View>
      )}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  spaced: { marginBottom: spacing.md },
});
