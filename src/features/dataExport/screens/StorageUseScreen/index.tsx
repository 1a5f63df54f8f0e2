import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import MapIcon from 'lucide-react-native/icons/map';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import {
  Banner,
  Card,
  Column,
  type IconComponent,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  Text,
} from '@/components/ui';
import { items } from '@/database/schema/items';
import { mapOverlays, tilePacks } from '@/database/schema/maps';
import { formatByteSize } from '@/i18n/quantities';
import { ITEM_ICONS } from '@/modules/items';
import { useDatabaseQuery } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';
import { BYTES_PER_MB } from '@contracts/limits';

import {
  readStorageUse,
  STORAGE_CATEGORIES,
  type StorageCategory,
  type StorageUse,
} from '../../services/readStorageUse';

const LOW_FREE_BYTES = 500 * BYTES_PER_MB;

const CATEGORY_ICONS: Record<StorageCategory, IconComponent> = {
  photos: ITEM_ICONS.photo,
  documents: ITEM_ICONS.pdf,
  voiceNotes: ITEM_ICONS.voice,
  maps: MapIcon,
  trash: Trash2,
  other: Database,
};

/** The screens on which space can be freed. */
const CATEGORY_ROUTES: Partial<Record<StorageCategory, 'OfflineMaps' | 'Trash'>> = {
  maps: 'OfflineMaps',
  trash: 'Trash',
};

export function StorageUseScreen({ navigation }: ScreenProps<'StorageUse'>): ReactElement {
  const { t } = useTranslation('archive');
  const query = useDatabaseQuery({
    key: ['storageUse'],
    tables: [items, tilePacks, mapOverlays],
    read: readStorageUse,
  });
  return (
    <Screen title={t('storage.title')} onBack={navigation.goBack}>
      <QueryView query={query}>{storageUse => <StorageBreakdown {...storageUse} />}</QueryView>
    </Screen>
  );
}

function StorageBreakdown({ categories, usedBytes, freeBytes }: StorageUse): ReactElement {
  const { t } = useTranslation('archive');
  const navigation = useNavigation();

  const renderCategory = (category: StorageCategory): ReactElement => {
    const { sizeBytes, itemCount } = categories[category];
    const routeName = CATEGORY_ROUTES[category];
    const countText = itemCount && t('storage.itemCount', { count: itemCount });
    return (
      <ListRow
        key={category}
        icon={CATEGORY_ICONS[category]}
        title={t(`storage.categories.${category}`)}
        subtitle={[formatByteSize(sizeBytes), countText].filter(Boolean).join(' · ')}
        onPress={routeName && (() => navigation.navigate(routeName))}
      />
    );
  };

  return (
    <>
      <Card>
        <Column accessible>
          <Text variant="figure" color="primary">
            {formatByteSize(usedBytes)}
          </Text>
          <Text variant="label">{t('storage.used')}</Text>
        </Column>
        <ProgressBar fraction={usedBytes / (usedBytes + freeBytes)} label={t('storage.used')} />
        <Text variant="caption" color="textSecondary">
          {t('storage.free', { size: formatByteSize(freeBytes) })}
        </Text>
      </Card>
      {freeBytes < LOW_FREE_BYTES && (
        <Banner tone="warning" title={t('storage.lowTitle')} message={t('storage.lowMessage')} />
      )}
      <RowGroup>{STORAGE_CATEGORIES.map(renderCategory)}</RowGroup>
      <RowGroup>
        <ListRow
          icon={HardDriveDownload}
          title={t('export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
      </RowGroup>
    </>
  );
}
