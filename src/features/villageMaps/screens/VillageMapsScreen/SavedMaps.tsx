import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader, StateView } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { formatByteSize } from '@/i18n/quantities';
import type { VillageMap } from '@/modules/map';

interface SavedMapsProps {
  villageMaps: VillageMap[];
  onOpen: (villageMap: VillageMap) => void;
}

function describeMap({ villageSheet, createdAt, sizeBytes }: VillageMap): string {
  return [villageSheet.villageCode, formatDate(createdAt), formatByteSize(sizeBytes)].join(' · ');
}

export function SavedMaps({ villageMaps, onOpen }: SavedMapsProps): ReactElement {
  const { t } = useTranslation('villageMaps');
  if (villageMaps.length === 0) {
    return <StateView icon={LandPlot} title={t('saved.empty')} message={t('saved.emptyHint')} />;
  }
  return (
    <>
      <SectionHeader title={t('saved.title')} />
      <RowGroup>
        {villageMaps.map(villageMap => (
          <ListRow
            key={villageMap.id}
            icon={LandPlot}
            title={villageMap.name}
            subtitle={describeMap(villageMap)}
            onPress={() => onOpen(villageMap)}
          />
        ))}
      </RowGroup>
    </>
  );
}
