import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Badge, Row, Screen, Text } from '@/components/ui';
import type { TilePack } from '@/database/schema/maps';
import { getBoundsCenter, getBoundsCorners, getMetersPerPoint } from '@/domain/maps/mercator';
import { getVisibleCorners } from '@/domain/maps/tileGrid';
import { formatTrimmedNumber } from '@/domain/numbers';
import { formatByteSize } from '@/i18n/quantities';
import {
  LocatingCanvas,
  deleteTilePack,
  type MapCanvasHandle,
  type MapShape,
  useTilePacks,
} from '@/modules/map';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';
import { useTheme } from '@/theme';

import { describeArea } from '../../components/describeArea';
import { MissingMapScreen } from '../../components/MissingMapScreen';
import { useDeleteMap } from '../../hooks/useDeleteMap';

function PackView({ pack, onBack }: { pack: TilePack; onBack: () => void }) {
  const { t } = useTranslation(['maps', 'common']);
  const { colors } = useTheme();
  const services = useServices();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const deletePack = useDeleteMap(pack.name, () => deleteTilePack(services, pack));
  const shapes = useMemo<MapShape[]>(() => {
    const points = getBoundsCorners(pack.bounds);
    return [{ kind: 'polygon', points, color: colors.mapOutline, fillOpacity: 0 }];
  }, [pack, colors]);
  const pixelSizeM = getMetersPerPoint({
    center: getBoundsCenter(pack.bounds),
    zoom: pack.maxZoom - 1,
  });

  return (
    <Screen
      title={pack.name}
      onBack={onBack}
      actions={[{ icon: Trash, label: t('common:delete'), onPress: deletePack }]}
      isScrollable={false}
      footer={
        <>
          <Text variant="heading">{describeArea(t, pack.bounds)}</Text>
          <Row isWrapping>
            <Badge icon={WifiOff} label={t('pack.worksOffline')} />
            <Badge
              icon={Ruler}
              tone="info"
              label={t('pack.resolution', { value: formatTrimmedNumber(pixelSizeM, 1) })}
            />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t('pack.storage', { size: formatByteSize(pack.sizeBytes) })}
          </Text>
        </>
      }
    >
      <LocatingCanvas ref={canvasRef} shapes={shapes} initialPoints={getVisibleCorners(pack)} />
    </Screen>
  );
}

export function TilePackScreen({ navigation, route }: ScreenProps<'TilePack'>): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <QueryScreen query={useTilePacks()} title={t('offline.title')} onBack={navigation.goBack}>
      {packs => {
        const pack = packs.find(({ id }) => id === route.params.packId);
        return pack ? <PackView pack={pack} onBack={navigation.goBack} /> : <MissingMapScreen />;
      }}
    </QueryScreen>
  );
}
