import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { OptionPills } from './OptionPills';
import type { ChoiceProps } from './options';

/** A single choice among chips, which scroll sideways or, in a form, wrap. */
export function ChipGroup<Value extends string | number>({
  isWrapping = false,
  ...choiceProps
}: ChoiceProps<Value> & { isWrapping?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" style={[styles.row, isWrapping ? styles.wrapping : styles.scrolled]}>
      <OptionPills variant="chip" {...choiceProps} />
    </View>
  );
  if (isWrapping) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrolled: { paddingHorizontal: spacing.lg },
  // Scrolls under the screen padding, so that chips run to the edge of the display.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
