import type { ReactElement } from 'react';

import { type ColorName, createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `outlined` sits beside a Button; `floating` sits over a map or a picture. */
  variant?: 'plain' | 'outlined' | 'floating';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: MIN_TOUCH_SIZE + spacing.xs,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  floating: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
