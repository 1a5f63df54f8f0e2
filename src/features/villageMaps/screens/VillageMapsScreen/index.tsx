import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Banner, Button, Card, Column, Screen, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useVillageMaps } from '@/modules/map';
import { CodedVillageField, useBhuNaksha } from '@/modules/portals';
import { type CodedVillage, findVillageByName, useCodedVillages } from '@/modules/villages';
import { useWorkFile } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';

import { useSheetDownload } from '../../hooks/useSheetDownload';
import { DownloadProgress } from './DownloadProgress';
import { SavedMaps } from './SavedMaps';

export function VillageMapsScreen({ navigation, route }: ScreenProps<'VillageMaps'>): ReactElement {
  const workFileId = route.params?.workFileId;
  const { t } = useTranslation('villageMaps');
  const getErrorMessage = useErrorMessage();
  const { data: workFile } = useWorkFile(workFileId);
  const { data: villages = [] } = useCodedVillages();
  const mapsQuery = useVillageMaps();
  const { request, webView } = useBhuNaksha();
  const download = useSheetDownload(request, workFile);
  const [chosenVillage, setChosenVillage] = useState<CodedVillage>();
  useDiscardGuard(download.isRunning, {
    title: t('download.stopTitle'),
    message: t('download.stopMessage'),
    confirmLabel: t('download.stop'),
    cancelLabel: t('download.keepGoing'),
  });

  const defaultVillage = workFileId
    ? findVillageByName(villages, workFile?.village ?? null)
    : villages[0];
  const village = chosenVillage ?? defaultVillage;
  const isSaved = mapsQuery.data?.some(
    ({ villageSheet }) => villageSheet.villageCode === village?.villageCode,
  );
  const openMap = ({ id }: { id: string }): void =>
    navigation.navigate('VillageMap', { overlayId: id, workFileId });
  const handleVillageChange = (nextVillage: CodedVillage): void => {
    download.reset();
    setChosenVillage(nextVillage);
  };

  return (
    <Screen title={t('title')} subtitle={workFile?.title} onBack={navigation.goBack}>
      <Card>
        {download.isRunning && village ? (
          <DownloadProgress villageName={village.name} download={download} />
        ) : (
          <Column gap="md">
            <CodedVillageField value={village ?? null} onChange={handleVillageChange} />
            {workFile && village && workFile.village !== village.name && (
              <Banner message={t('download.setsVillage', { name: village.name })} />
            )}
            {download.error && <Banner tone="danger" message={getErrorMessage(download.error)} />}
            <Button
              icon={CloudDownload}
              variant={isSaved ? 'secondary' : 'primary'}
              label={t(isSaved ? 'download.again' : 'download.start')}
              isDisabled={!village}
              onPress={() => village && download.start(village, openMap)}
            />
          </Column>
        )}
      </Card>
      <QueryView query={mapsQuery}>
        {villageMaps => <SavedMaps villageMaps={villageMaps} onOpen={openMap} />}
      </QueryView>
      <Text variant="caption" color="textSecondary">
        {t('disclaimer')}
      </Text>
      {webView}
    </Screen>
  );
}
