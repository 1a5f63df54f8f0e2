import { useNavigation } from '@react-navigation/native';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, type Tile, TileGrid } from '@/components/ui';
import type { LandRecordKind } from '@/domain/portals/landQuery';
import { PortalDirectory } from '@/modules/portals';

import { LOOKUP_ICONS } from '../../components/lookupIcons';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RecentLookups } from '../../components/RecentLookups';
import { SavedRecords } from '../../components/SavedRecords';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation('records');
  const { navigate } = useNavigation();
  const createLandTile = (kind: LandRecordKind): Tile => ({
    icon: LOOKUP_ICONS[kind],
    label: t(`kinds.${kind}.title`),
    onPress: () => navigate('LandRecord', { kind }),
  });
  const tiles: Tile[] = [
    createLandTile('khatauni'),
    createLandTile('dispute'),
    { icon: MapIcon, label: t('villageMap'), onPress: () => navigate('VillageMaps') },
    {
      icon: LOOKUP_ICONS.case,
      label: t('kinds.case.title'),
      onPress: () => navigate('CaseStatus'),
    },
    createLandTile('khasra'),
    createLandTile('r6'),
    createLandTile('certified'),
    {
      icon: IndianRupee,
      label: t('circleRates'),
      onPress: () => navigate('Portal', { portalId: 'circleRates' }),
    },
  ];
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <OfflineBanner />
      <TileGrid tiles={tiles} />
      <RecentLookups />
      <SavedRecords />
      <PortalDirectory groups={['weather', 'applications', 'staff', 'land', 'courts', 'others']} />
      <Banner message={t('unofficial')} />
    </Screen>
  );
}
