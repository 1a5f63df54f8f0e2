import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { formatByteSize, formatDuration } from '@/i18n/quantities';
import { useMeasurement } from '@/modules/measurements/measurementQueries';
import { useUnitFormatter } from '@/modules/units';

import { ItemThumbnail } from './ItemThumbnail';
import { SelectionMark } from './SelectionMark';

const THUMBNAIL_SIZE = 48;

function describeItem(t: TFunction<'work'>, item: Item): string {
  return [
    t(`kinds.${item.kind}`),
    item.pageCount && t('items.pageCount', { count: item.pageCount }),
    item.durationMs ? formatDuration(item.durationMs) : item.path && formatByteSize(item.sizeBytes),
    item.kind === 'note' && item.body?.split('\n').filter(Boolean)[1],
    item.ocrText && t('items.searchable'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface ItemRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'trailing' | 'onPress' | 'onLongPress'
> {
  item: Item;
  /** Shows a check mark; leave undefined outside a selection. */
  isSelected?: boolean;
}

export function ItemRow(props: ItemRowProps): ReactElement {
  return props.item.kind === 'measurement' ? (
    <MeasurementRow {...props} />
  ) : (
    <BasicRow {...props} />
  );
}

function MeasurementRow(props: ItemRowProps): ReactElement {
  const { t } = useTranslation('work');
  const { formatArea } = useUnitFormatter();
  const areaM2 = useMeasurement(props.item.id).data?.areaM2;
  const details = [t('kinds.measurement'), areaM2 && formatArea(areaM2, 'hectare')];
  return <BasicRow subtitle={details.filter(Boolean).join(' · ')} {...props} />;
}

function BasicRow({ item, isSelected, ...rowProps }: ItemRowProps): ReactElement {
  const { t } = useTranslation('work');
  const selectionProps = isSelected !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': isSelected,
    trailing: <SelectionMark isSelected={isSelected} />,
  };
  return (
    <ListRow
      title={item.title}
      subtitle={describeItem(t, item)}
      leading={<ItemThumbnail item={item} size={THUMBNAIL_SIZE} />}
      {...rowProps}
      {...selectionProps}
    />
  );
}
