import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui';
import { getBoundsCorners, intersectBounds } from '@/domain/maps/mercator';
import type { GeoBounds } from '@/domain/maps/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/dates';
import {
  LocatingCanvas,
  type MapCanvasHandle,
  planDownload,
  useMapPreferences,
} from '@/modules/map';
import type { ScreenProps } from '@/navigation/types';

import { NameSheet } from '../../components/NameSheet';
import { useAreaDownload } from '../../hooks/useAreaDownload';
import { DownloadEstimate, DownloadProgress } from './DownloadPanels';

export function AreaDownloadScreen({
  navigation,
  route,
}: ScreenProps<'AreaDownload'>): ReactElement {
  const area = route.params;
  const { t } = useTranslation('maps');
  const today = useToday();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const nameSheet = useDisclosure();
  const { server } = useMapPreferences();
  const [bounds, setBounds] = useState<GeoBounds | null>(null);
  const plan = server && bounds && planDownload(server, bounds);

  const download = useAreaDownload(pack => {
    releaseGuard();
    navigation.replace('TilePack', { packId: pack.id });
  });
  const releaseGuard = useDiscardGuard(download.plan !== null, {
    title: t('download.stopTitle'),
    message: t('download.stopMessage'),
  });

  return (
    <Screen
      title={t('download.title')}
      subtitle={area?.name ?? t('download.subtitle')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        download.plan ? (
          <DownloadProgress download={download} />
        ) : (
          plan && <DownloadEstimate plan={plan} onStart={nameSheet.open} />
        )
      }
    >
      <View style={[styles.map, download.plan && styles.frozen]}>
        <LocatingCanvas
          ref={canvasRef}
          initialPoints={area && getBoundsCorners(area.bounds)}
          onCameraSettle={(_camera, view) =>
            setBounds(area ? intersectBounds(view, area.bounds) : view)
          }
        />
      </View>
      <NameSheet
        isVisible={nameSheet.isOpen}
        initialText={area?.name ?? t('download.defaultName', { date: formatDate(today) })}
        onSubmit={name => plan && download.start(plan, name)}
        onClose={nameSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 }, frozen: { pointerEvents: 'none' } });
