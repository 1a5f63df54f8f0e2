import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui';
import type { WorkFile } from '@/database/schema/workFiles';
import { formatDate } from '@/i18n/dates';
import { useMapPreferences } from '@/modules/map';

import type { Readiness } from './readiness';

export interface ReadinessRow extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  isSaved: boolean;
  /** Opens what is saved, or the screen that fetches it. */
  onPress: () => void;
}

/** Returns the function that describes the Khatauni, the village map and the imagery. */
export function useReadinessRows(workFile: WorkFile): (readiness: Readiness) => ReadinessRow[] {
  const { t } = useTranslation('villageMaps', { keyPrefix: 'readiness' });
  const navigation = useNavigation();
  const { server } = useMapPreferences();
  const workFileId = workFile.id;
  const openVillageMaps = (): void => navigation.navigate('VillageMaps', { workFileId });

  function describeKhatauni({ khatauni }: Readiness): ReadinessRow {
    return {
      icon: FileText,
      title: t('khatauni'),
      subtitle: khatauni ? t('savedOn', { date: formatDate(khatauni.fetchedAt) }) : t('missing'),
      isSaved: khatauni !== undefined,
      onPress: () =>
        khatauni
          ? navigation.navigate('PdfViewer', { itemId: khatauni.itemId })
          : navigation.navigate('LandRecord', { kind: 'khatauni', workFileId }),
    };
  }

  function describeVillageMap({ villageMap, isVillageAmbiguous }: Readiness): ReadinessRow {
    const row = { icon: LandPlot, title: t('villageMap') };
    if (!villageMap) {
      const subtitle = t(isVillageAmbiguous ? 'ambiguous' : 'missing');
      return { ...row, subtitle, isSaved: false, onPress: openVillageMaps };
    }
    return {
      ...row,
      subtitle: t('savedOn', { date: formatDate(villageMap.createdAt) }),
      isSaved: true,
      onPress: () => navigation.navigate('VillageMap', { overlayId: villageMap.id, workFileId }),
    };
  }

  function describeImagery({ villageMap, imagery }: Readiness): ReadinessRow {
    const row = { icon: Satellite, title: t('imagery') };
    if (!villageMap || !imagery) {
      return { ...row, subtitle: t('needsMap'), isSaved: false, onPress: openVillageMaps };
    }
    const isSaved = imagery.status === 'saved';
    const area = { name: villageMap.name, bounds: imagery.villageBounds };
    return {
      ...row,
      subtitle: t(imagery.status),
      isSaved,
      onPress: () =>
        server && !isSaved
          ? navigation.navigate('AreaDownload', area)
          : navigation.navigate('OfflineMaps'),
    };
  }

  return readiness => [
    describeKhatauni(readiness),
    describeVillageMap(readiness),
    describeImagery(readiness),
  ];
}
