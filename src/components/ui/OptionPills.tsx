import type { ReactElement } from 'react';

import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionPillsProps<Value> extends ChoiceProps<Value> {
  /** A chip has an outline of its own; a segment shares a track with its siblings. */
  variant: 'chip' | 'segment';
}

/** The options of a ChipGroup or a SegmentedControl. A touch target is taller than its pill. */
export function OptionPills<Value extends string | number>({
  options,
  value,
  onChange,
  variant,
}: OptionPillsProps<Value>): ReactElement[] {
  const styles = useStyles();
  const isChip = variant === 'chip';
  return options.map(option => {
    const isSelected = option.value === value;
    const color = isSelected ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        disabled={option.isDisabled}
        onPress={() => onChange(option.value)}
        style={[styles.target, !isChip && styles.segmentTarget]}
      >
        <Row gap="xs" style={[styles.pill, styles[variant], isSelected && styles.selected]}>
          {option.icon && <Icon icon={option.icon} color={color} size={isChip ? 16 : 18} />}
          <Text
            variant={isChip ? 'captionStrong' : 'label'}
            color={color}
            align="center"
            style={styles.label}
          >
            {option.label}
          </Text>
        </Row>
      </Touchable>
    );
  });
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  segmentTarget: { flexGrow: 1, flexShrink: 1 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.sheet - spacing.xs },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  segment: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
