import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among chips, which scroll sideways or, in a form, wrap. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  isWrapping = false,
}: ChoiceProps<Value> & { isWrapping?: boolean }): ReactElement {
  const styles = useStyles();
  const chips = options.map(option => {
    const isSelected = option.value === value;
    const color = isSelected ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        disabled={option.isDisabled}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
          {option.icon && <Icon icon={option.icon} color={color} size={16} />}
          <Text variant="captionStrong" color={color}>
            {option.label}
          </Text>
        </Row>
      </Touchable>
    );
  });
  if (isWrapping) return <View style={styles.wrapping}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // Scrolls under the screen padding, so that chips run to the edge of the display.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
