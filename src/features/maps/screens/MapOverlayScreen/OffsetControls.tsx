import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, SegmentedControl, Text } from '@/components/ui';
import type { MapOverlay } from '@/database/schema/maps';
import type { GroundOffset } from '@/domain/maps/types';
import { formatDistance, shiftOverlay, updateOverlay } from '@/modules/map';
import { useServices } from '@/modules/services';

const STEPS_M = [0.5, 2, 10];
const DIRECTIONS = [
  { name: 'west', icon: ArrowLeft, east: -1, north: 0 },
  { name: 'north', icon: ArrowUp, east: 0, north: 1 },
  { name: 'south', icon: ArrowDown, east: 0, north: -1 },
  { name: 'east', icon: ArrowRight, east: 1, north: 0 },
] as const;

function describeOffset(t: TFunction<'maps'>, { offsetEastM, offsetNorthM }: MapOverlay): string {
  const parts = DIRECTIONS.flatMap(({ name, east, north }) => {
    const distanceM = east * offsetEastM + north * offsetNorthM;
    if (distanceM <= 0) return [];
    return t(`overlay.offset.${name}`, { distance: formatDistance(t, distanceM) });
  });
  return parts.join(', ') || t('overlay.noOffset');
}

export function OffsetControls({ overlay }: { overlay: MapOverlay }): ReactElement {
  const { t } = useTranslation('maps');
  const services = useServices();
  const [stepM, setStepM] = useState(2);
  const { mutate: shift } = useMutation({
    mutationFn: (offset: GroundOffset) => shiftOverlay(services, overlay.id, offset),
  });
  const { mutate: resetOffset } = useMutation({
    mutationFn: () => updateOverlay(services, overlay.id, { offsetEastM: 0, offsetNorthM: 0 }),
  });

  return (
    <>
      <Row>
        <Text variant="captionStrong" color="textSecondary">
          {t('overlay.shift')}
        </Text>
        <Text variant="label" align="right" aria-live="polite" style={styles.offset}>
          {describeOffset(t, overlay)}
        </Text>
      </Row>
      <SegmentedControl
        options={STEPS_M.map(value => ({ value, label: formatDistance(t, value) }))}
        value={stepM}
        onChange={setStepM}
      />
      <Row style={styles.buttons}>
        {DIRECTIONS.map(({ name, icon, east, north }) => (
          <IconButton
            key={name}
            variant="outlined"
            icon={icon}
            label={t(`overlay.move.${name}`)}
            onPress={() => shift({ eastM: east * stepM, northM: north * stepM })}
          />
        ))}
        <IconButton
          icon={RotateCcw}
          label={t('overlay.resetOffset')}
          isDisabled={overlay.offsetEastM === 0 && overlay.offsetNorthM === 0}
          onPress={resetOffset}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  offset: { flex: 1 },
  buttons: { justifyContent: 'space-between' },
});
