import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/theme';

import type { Camera } from './useCamera';

/** The sign that phone cameras use in every language. */
const AUTOMATIC_SIGN = 'A';

export function FlashButton({ camera }: { camera: Camera }): ReactElement | null {
  const { t } = useTranslation('camera');
  const { flashMode } = camera;
  if (!camera.capabilities.hasFlash) return null;
  return (
    <View>
      <IconButton
        icon={flashMode === 'off' ? ZapOff : Zap}
        color={flashMode === 'off' ? 'text' : 'mapOutline'}
        label={t(`controls.flash.${flashMode}`)}
        onPress={camera.cycleFlashMode}
      />
      {flashMode === 'auto' && (
        <Text aria-hidden variant="captionStrong" color="mapOutline" style={styles.sign}>
          {AUTOMATIC_SIGN}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sign is part of the icon, so it does not grow with the text size.
  sign: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xxs,
    fontSize: 13,
    lineHeight: 20,
    pointerEvents: 'none',
  },
});
