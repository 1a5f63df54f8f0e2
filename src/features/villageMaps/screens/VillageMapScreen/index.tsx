import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen, StateView } from '@/components/ui';
import { useVillageMaps } from '@/modules/map';
import type { ScreenProps } from '@/navigation/types';

import { SheetViewer } from './SheetViewer';

export function VillageMapScreen({ navigation, route }: ScreenProps<'VillageMap'>): ReactElement {
  const { overlayId, workFileId } = route.params;
  const { t } = useTranslation(['villageMaps', 'maps']);
  return (
    <QueryScreen query={useVillageMaps()} title={t('title')} onBack={navigation.goBack}>
      {villageMaps => {
        const villageMap = villageMaps.find(({ id }) => id === overlayId);
        return villageMap ? (
          <SheetViewer key={overlayId} villageMap={villageMap} workFileId={workFileId} />
        ) : (
          <Screen title={t('title')} onBack={navigation.goBack}>
            <StateView icon={LandPlot} title={t('maps:deletion.done')} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
