import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/theme';

/** A bar with its percentage, to go inside a `StateView`. */
export function TransferProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  return (
    <Column gap="sm" style={styles.progress}>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="captionStrong" color="textSecondary" align="center">
        {`${Math.round(fraction * 100)}%`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', marginTop: spacing.md } });
