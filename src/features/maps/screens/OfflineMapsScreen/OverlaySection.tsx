import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { formatByteSize } from '@/i18n/quantities';
import { useMapPreferences, useOverlays } from '@/modules/map';

import { MapSection, type SectionProps } from './MapSection';

export function OverlaySection({ isImporting, onImport }: SectionProps): ReactElement {
  const { t } = useTranslation('maps');
  const navigation = useNavigation();
  const { overlayId } = useMapPreferences();

  return (
    <QueryView query={useOverlays()}>
      {overlays => (
        <MapSection
          title={t('offline.overlaySection')}
          icon={LandPlot}
          emptyTitle={t('offline.noOverlays')}
          emptyMessage={t('offline.noOverlaysHint')}
          addLabel={t('offline.addOverlay')}
          isImporting={isImporting}
          rows={overlays.map(({ id, name, sizeBytes }) => ({
            id,
            title: name,
            subtitle: `${t(id === overlayId ? 'offline.shown' : 'offline.hidden')} · ${formatByteSize(sizeBytes)}`,
            onPress: () => navigation.navigate('MapOverlay', { overlayId: id }),
          }))}
          actions={[
            {
              icon: Image,
              label: t('offline.pickPhoto'),
              description: t('offline.pickPhotoHint'),
              onPress: () => onImport('overlayPhoto'),
            },
            {
              icon: FileUp,
              label: t('offline.pickFile'),
              description: t('offline.overlayFormats'),
              onPress: () => onImport('overlayFile'),
            },
          ]}
        />
      )}
    </QueryView>
  );
}
