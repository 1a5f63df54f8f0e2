import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { type ColorName, createStyleHook, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
}

const FOREGROUND_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'primary',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMuted = isDisabled && !isBusy && variant === 'primary';
  const color = isMuted ? 'textSecondary' : FOREGROUND_COLORS[variant];
  // A large label needs the icon's width.
  const hasRoomForIcon = !useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isFlexible && styles.flexible,
        isMuted && styles.muted,
        isBusy && styles.busy,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && hasRoomForIcon && !isBusy && <Icon icon={icon} color={color} size={20} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  text: { minHeight: MIN_TOUCH_SIZE },
  danger: { backgroundColor: colors.dangerTint },
  // These two replace the dimming of a disabled control, so that the label stays legible in the sun.
  muted: { opacity: 1, backgroundColor: colors.divider },
  busy: { opacity: 1 },
  flexible: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
}));
