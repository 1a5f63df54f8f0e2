import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Column } from '@/components/ui';
import { MAX_GOOD_ACCURACY_M } from '@/domain/location/freshness';
import type { LocationFix } from '@/ports/location';

import type { StampLocation } from '../hooks/useStampLocation';

export function LocationStatus({ location }: { location: StampLocation }): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const { isDenied, isApproximate, failure } = location;

  if (isDenied || isApproximate) {
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        message={t(isDenied ? 'gps.denied' : 'gps.approximate')}
        action={{ label: t('common:openSettings'), onPress: location.openSettings }}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        message={t(failure === 'servicesDisabled' ? 'gps.disabled' : 'gps.unavailable')}
        action={{ label: t('common:retry'), onPress: location.retry }}
      />
    );
  }
  return (
    <Column align="center" pointerEvents="none">
      <FixBadge fix={location.fix} />
    </Column>
  );
}

function FixBadge({ fix }: { fix: LocationFix | null }): ReactElement {
  const { t } = useTranslation('camera');
  if (!fix) return <Badge tone="warning" icon={Satellite} label={t('gps.searching')} />;
  if (fix.isMocked) return <Badge tone="danger" icon={TriangleAlert} label={t('gps.mocked')} />;

  const metres = Math.ceil(fix.accuracyM);
  return fix.accuracyM > MAX_GOOD_ACCURACY_M ? (
    <Badge tone="warning" icon={TriangleAlert} label={t('gps.weak', { metres })} />
  ) : (
    <Badge icon={LocateFixed} label={t('gps.good', { metres })} />
  );
}
