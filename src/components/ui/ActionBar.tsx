import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing } from '@/theme';

interface ActionBarProps {
  bottomInset?: number;
  children: ReactNode;
}

/** The strip of main actions under a screen's content. */
export function ActionBar({ bottomInset = 0, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
