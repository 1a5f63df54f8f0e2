import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, spacing, type Tone, useTheme } from '@/theme';

export function StepNumber({ number, tone }: { number: number; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="captionStrong" color={tone}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
