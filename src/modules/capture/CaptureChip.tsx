import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

interface CaptureChipProps {
  icon: IconComponent;
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
  onPress: () => void;
}

/** Shows a current choice on a camera screen, and changes it when pressed. */
export function CaptureChip({ icon, text, label, onPress }: CaptureChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label ?? text} onPress={() => onPress()} style={styles.target}>
      <Row style={[styles.chip, { backgroundColor: colors.primaryTint }]}>
        <Icon icon={icon} color="primary" size={16} />
        <Text variant="captionStrong" color="primary" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  chip: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
