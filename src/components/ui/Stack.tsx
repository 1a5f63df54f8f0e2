import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  const rowStyle = [styles.row, isWrapping && styles.wrapping, style];
  return <Column gap={gap} align={align} style={rowStyle} {...stackProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
