import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '@/theme';

import { OptionPills } from './OptionPills';
import type { ChoiceProps } from './options';

/** A choice among two to four short options, all visible at once. They wrap when text is large. */
export function SegmentedControl<Value extends string | number>(
  choiceProps: ChoiceProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      <OptionPills variant="segment" {...choiceProps} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
}));
