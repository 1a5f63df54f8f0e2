import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, IconTile, Row, Text } from '@/components/ui';
import { getCompassPoint, getGuidance, type Guidance } from '@/domain/geometry/guidance';
import type { LatLng } from '@/domain/geometry/types';
import type { PlotFormatter } from '@/modules/measurements';
import type { LocationFix } from '@/ports/location';
import { usePorts } from '@/ports/PortsContext';

const ARROW_SIZE = 72;
/** The user has arrived within the fix's accuracy, but a poor fix never counts from far away. */
const MIN_ARRIVAL_RADIUS_M = 1;
const MAX_ARRIVAL_RADIUS_M = 3;

interface GuidancePanelProps {
  fix: LocationFix | null;
  target: LatLng;
  formatter: PlotFormatter;
}

function isWithinReach({ distanceM }: Guidance, { accuracyM }: LocationFix): boolean {
  return distanceM <= Math.min(MAX_ARRIVAL_RADIUS_M, Math.max(MIN_ARRIVAL_RADIUS_M, accuracyM));
}

/** The live distance and direction. The arrow is north-up, like the map. */
export function GuidancePanel({ fix, target, formatter }: GuidancePanelProps): ReactElement {
  const { t } = useTranslation('partition');
  const { haptics } = usePorts();
  const guidance = fix && getGuidance(fix, target);
  const hasArrived = guidance !== null && fix !== null && isWithinReach(guidance, fix);

  useEffect(() => {
    if (hasArrived) haptics.trigger('success');
  }, [hasArrived, haptics]);

  if (!guidance) {
    return (
      <Row gap="lg" style={styles.panel}>
        <IconTile icon={Satellite} tone="info" size={ARROW_SIZE} isRound />
        <Column isFlexible>
          <Text variant="detail" color="textSecondary">
            {t('stakeOut.noFix')}
          </Text>
        </Column>
      </Row>
    );
  }

  const { distanceM, bearingDeg, eastM, northM } = guidance;
  const offsets = [
    `${formatter.formatLength(Math.abs(northM))} ${t(northM < 0 ? 'compass.S' : 'compass.N')}`,
    `${formatter.formatLength(Math.abs(eastM))} ${t(eastM < 0 ? 'compass.W' : 'compass.E')}`,
  ];
  const direction = t(`compass.${getCompassPoint(bearingDeg)}`);
  return (
    <Row gap="lg" style={styles.panel}>
      <View style={!hasArrived && { transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
        <IconTile
          icon={hasArrived ? MapPinCheck : Navigation2}
          tone={hasArrived ? 'primary' : 'info'}
          size={ARROW_SIZE}
          isRound
        />
      </View>
      <Column isFlexible>
        <Text variant="figure">{formatter.formatLength(distanceM)}</Text>
        <Text variant="label" color={hasArrived ? 'primary' : 'text'} aria-live="polite">
          {hasArrived ? t('stakeOut.arrived') : t('stakeOut.towards', { direction })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hasArrived ? t('stakeOut.useTape') : offsets.join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ panel: { minHeight: 88 } });
