import type { ReactElement } from 'react';

import { Column, Icon, type IconComponent, Row, Text, Touchable } from '@/components/ui';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing, type Tone, useTheme } from '@/theme';

interface MapNoticeProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A banner that hides as little of the map as it can: its action is beside the message. */
export function MapNotice({ tone, icon, title, message, action }: MapNoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={20} />
      <Column isFlexible style={styles.text}>
        {title && (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.card, boxShadow: shadows.floating },
  text: { paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
