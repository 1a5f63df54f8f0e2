import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { ChoiceProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

const UNDERLINE_HEIGHT = 3;

/** Switches between the sections of a screen, under its header. Large text wraps, so no tab is hidden. */
export function SectionTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="tablist" style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text
              variant={hasLargeText ? 'captionStrong' : 'subheading'}
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {option.label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  underline: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: UNDERLINE_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
