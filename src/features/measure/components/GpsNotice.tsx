import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import { MAX_GOOD_ACCURACY_M } from '@/domain/location/freshness';
import type { LocationFix } from '@/ports/location';

import type { GpsState } from '../hooks/useGps';
import { MapNotice } from './MapNotice';

function AccuracyBadge({ fix }: { fix: LocationFix }): ReactElement {
  const { t } = useTranslation('measure');
  const accuracy = Math.ceil(fix.accuracyM);
  if (fix.isMocked) return <Badge tone="danger" icon={TriangleAlert} label={t('gps.mocked')} />;
  return fix.accuracyM > MAX_GOOD_ACCURACY_M ? (
    <Badge tone="warning" icon={TriangleAlert} label={t('gps.weak', { accuracy })} />
  ) : (
    <Badge icon={LocateFixed} label={t('gps.good', { accuracy })} />
  );
}

function ProblemNotice({ gps }: { gps: GpsState }): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  if (gps.status !== 'blocked' && gps.status !== 'failed') {
    return (
      <MapNotice
        tone="info"
        icon={Satellite}
        title={t('gps.searching')}
        message={t('gps.searchingHint')}
      />
    );
  }
  const action =
    gps.status === 'blocked'
      ? { label: t('common:openSettings'), onPress: gps.openSettings }
      : { label: t('common:retry'), onPress: gps.retry };
  return (
    <MapNotice tone="warning" icon={LocateOff} message={t(`gps.${gps.reason}`)} action={action} />
  );
}

/** The live accuracy, the wait for a first fix, or why there is none. */
export function GpsNotice({ gps }: { gps: GpsState }): ReactElement | null {
  if (gps.status === 'off') return null;
  return (
    <View style={gps.status === 'fixed' && styles.badge}>
      {gps.status === 'fixed' ? <AccuracyBadge fix={gps.fix} /> : <ProblemNotice gps={gps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
});
