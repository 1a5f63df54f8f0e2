import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<Tone, IconComponent> = {
  primary: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: CircleX,
};

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const background = { backgroundColor: colors[`${tone}Tint`] };
  return (
    <Row gap="md" align="flex-start" aria-live="polite" style={[styles.banner, background]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} color={tone} size={20} />
      <Column isFlexible>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.card },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
