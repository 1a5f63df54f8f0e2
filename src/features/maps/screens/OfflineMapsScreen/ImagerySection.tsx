import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { formatByteSize } from '@/i18n/quantities';
import { useMapPreferences, useTilePacks } from '@/modules/map';

import { describeArea } from '../../components/describeArea';
import { MapSection, type SectionProps } from './MapSection';

export function ImagerySection({ isImporting, onImport }: SectionProps): ReactElement {
  const { t } = useTranslation('maps');
  const navigation = useNavigation();
  const { server } = useMapPreferences();

  return (
    <QueryView query={useTilePacks()}>
      {packs => (
        <MapSection
          title={t('offline.imagerySection')}
          icon={Satellite}
          emptyTitle={t('offline.noPacks')}
          emptyMessage={t('offline.noPacksHint')}
          addLabel={t('offline.addImagery')}
          isImporting={isImporting}
          rows={packs.map(pack => ({
            id: pack.id,
            title: pack.name,
            subtitle: `${describeArea(t, pack.bounds)} · ${formatByteSize(pack.sizeBytes)}`,
            onPress: () => navigation.navigate('TilePack', { packId: pack.id }),
          }))}
          actions={[
            {
              icon: CloudDownload,
              label: t('download.title'),
              description: t(server ? 'offline.downloadHint' : 'offline.downloadNeedsServer'),
              onPress: () => navigation.navigate(server ? 'AreaDownload' : 'TileServer'),
            },
            {
              icon: FileUp,
              label: t('offline.pickFile'),
              description: t('offline.packFormats'),
              onPress: () => onImport('imagery'),
            },
          ]}
        />
      )}
    </QueryView>
  );
}
