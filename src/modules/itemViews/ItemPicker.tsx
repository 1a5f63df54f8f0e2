import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ChipGroup, Column, Sheet, Text } from '@/components/ui';
import type { Item, ItemKind } from '@/database/schema/items';
import { useItems } from '@/modules/items';
import { useWorkFiles } from '@/modules/workFiles';
import { spacing } from '@/theme';

import { ItemRow } from './ItemRow';

const PAGE_SIZE = 30;
const ALL_FILES_VALUE = 'all';

interface ItemPickerProps {
  isVisible: boolean;
  title: string;
  kinds: readonly ItemKind[];
  /** The work file that is shown first; the user can look in the others. */
  workFileId?: string | null;
  isMultiple?: boolean;
  onClose: () => void;
  /** Receives the items in the order in which they were chosen. */
  onPick: (items: Item[]) => void;
}

/** A sheet for choosing saved items. It closes on selection. */
export function ItemPicker({ isVisible, ...sheetProps }: ItemPickerProps): ReactElement | null {
  return isVisible ? <ItemSheet {...sheetProps} /> : null;
}

function ItemSheet({
  title,
  kinds,
  workFileId,
  isMultiple = false,
  onClose,
  onPick,
}: Omit<ItemPickerProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const [scope, setScope] = useState(workFileId ?? ALL_FILES_VALUE);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [selectedItems, setSelectedItems] = useState<Item[]>([]);
  const { data: workFiles = [] } = useWorkFiles({ archived: false, limit: PAGE_SIZE });
  const { data: items } = useItems({
    kinds,
    limit,
    workFileId: scope === ALL_FILES_VALUE ? undefined : scope,
  });

  const pickItems = (pickedItems: Item[]): void => {
    onClose();
    onPick(pickedItems);
  };
  const isSelected = (item: Item): boolean => selectedItems.some(({ id }) => id === item.id);
  const toggleItem = (item: Item): void =>
    setSelectedItems(
      isSelected(item)
        ? selectedItems.filter(({ id }) => id !== item.id)
        : [...selectedItems, item],
    );

  const addButton = (
    <Button
      label={t('items.addSelected', { count: selectedItems.length })}
      isDisabled={selectedItems.length === 0}
      onPress={() => pickItems(selectedItems)}
    />
  );

  return (
    <Sheet
      isVisible
      isTall
      isFlush
      title={title}
      onClose={onClose}
      footer={isMultiple && addButton}
    >
      <Column style={styles.padded}>
        <ChipGroup
          value={scope}
          onChange={setScope}
          options={[
            { value: ALL_FILES_VALUE, label: t('common:all') },
            ...workFiles.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      </Column>
      {items?.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          isSelected={isMultiple ? isSelected(item) : undefined}
          onPress={() => (isMultiple ? toggleItem(item) : pickItems([item]))}
        />
      ))}
      {items?.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.padded}>
          {t('items.noneToPick')}
        </Text>
      )}
      {items?.length === limit && (
        <Button
          variant="text"
          label={t('common:showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
