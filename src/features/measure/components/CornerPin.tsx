import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, lightColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const PIN_SIZE = 26;

interface CornerPinProps {
  label: string;
  /** `suspect` is square as well as red, so that colour is not the only sign. */
  variant: 'normal' | 'selected' | 'suspect';
}

/** Drawn over imagery, so its colours and size follow neither the theme nor the text size. */
export function CornerPin({ label, variant }: CornerPinProps): ReactElement {
  return (
    <View style={styles.target}>
      <View style={[styles.normal, styles[variant]]}>
        <Text
          allowFontScaling={false}
          style={[styles.label, variant !== 'normal' && styles.invertedLabel]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  normal: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: lightColors.mapOutline,
    backgroundColor: lightColors.surface,
  },
  selected: {
    minWidth: PIN_SIZE + spacing.sm,
    height: PIN_SIZE + spacing.sm,
    borderColor: lightColors.surface,
    backgroundColor: lightColors.primary,
  },
  suspect: {
    borderRadius: spacing.xs,
    borderColor: lightColors.surface,
    backgroundColor: lightColors.danger,
  },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 13,
    lineHeight: 20,
    color: lightColors.text,
  },
  invertedLabel: { color: lightColors.surface },
});
