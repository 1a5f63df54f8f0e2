import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, IconButton, PressableField, Row } from '@/components/ui';
import type { ItemKind } from '@/database/schema/items';
import { useItemCounts } from '@/modules/items';

import { ITEM_FILTERS, type ItemFilterName } from '../services/itemListRows';

interface ItemFilterBarProps {
  workFileId: string | null;
  value: ItemFilterName | 'all';
  onChange: (value: ItemFilterName | 'all') => void;
  onSelectItems: () => void;
}

/** Search, selection and a chip for each kind that the work file holds. Nothing if it is empty. */
export function ItemFilterBar({
  workFileId,
  value,
  onChange,
  onSelectItems,
}: ItemFilterBarProps): ReactElement | null {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const { data: kindCounts = [] } = useItemCounts(workFileId);
  if (kindCounts.length === 0 && value === 'all') return null;

  const countItems = (kinds?: readonly ItemKind[]): number =>
    kindCounts
      .filter(({ kind }) => kinds?.includes(kind) ?? true)
      .reduce((total, { itemCount }) => total + itemCount, 0);
  const options = (['all', ...Object.keys(ITEM_FILTERS)] as ItemFilterBarProps['value'][])
    .map(name => ({ name, itemCount: countItems(name === 'all' ? undefined : ITEM_FILTERS[name]) }))
    .filter(({ name, itemCount }) => itemCount > 0 || name === value || name === 'all')
    .map(({ name, itemCount }) => ({ value: name, label: `${t(`filters.${name}`)} ${itemCount}` }));

  return (
    <Column gap="xs">
      <Row>
        <PressableField
          isFlexible
          isLabelHidden
          label={t('file.search')}
          placeholder={t('file.search')}
          valueText={null}
          icon={Search}
          onPress={() => navigation.navigate('Search', { workFileId })}
        />
        <IconButton
          variant="outlined"
          icon={ListChecks}
          label={t('items.select')}
          onPress={onSelectItems}
        />
      </Row>
      <ChipGroup options={options} value={value} onChange={onChange} />
    </Column>
  );
}
