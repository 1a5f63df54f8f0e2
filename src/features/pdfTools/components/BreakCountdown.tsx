import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Banner, Button, Column, Text } from '@/components/ui';
import { useWakeLock } from '@/hooks/useWakeLock';
import { BREAK_DURATION_SECONDS } from '@/modules/entitlements';
import { useTheme } from '@/theme';

const TIP_KEYS = ['gps', 'photo', 'scan', 'witness', 'backup'] as const;
const RING_SIZE = 200;
const RING_WIDTH = 12;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

export function BreakCountdown({
  remainingMs,
  onLeave,
}: {
  remainingMs: number;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation('entitlements');
  const { colors } = useTheme();
  const [tipKey] = useState(() => TIP_KEYS[Math.floor(Math.random() * TIP_KEYS.length)] ?? 'gps');
  const remainingSeconds = remainingMs / 1000;
  useWakeLock(true);
  return (
    <>
      <Column gap="lg" align="center" style={styles.countdown}>
        <View role="timer" accessible style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
            <Circle {...RING} stroke={colors.divider} />
            <Circle
              {...RING}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                (RING_LENGTH * remainingSeconds) / BREAK_DURATION_SECONDS,
                RING_LENGTH,
              ]}
            />
          </Svg>
          <Text variant="figure">{Math.ceil(remainingSeconds)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('break.secondsLeft')}
          </Text>
        </View>
        <Text variant="detail" color="textSecondary" align="center">
          {t('break.stay')}
        </Text>
      </Column>
      <Banner
        tone="primary"
        icon={Lightbulb}
        title={t('break.tipTitle')}
        message={t(`tips.${tipKey}`)}
      />
      <Button variant="text" label={t('break.leave')} onPress={onLeave} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, justifyContent: 'center' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
