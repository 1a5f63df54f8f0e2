import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, spacing, type Tone, useTheme } from '@/theme';

export function Card({ tone, style, ...viewProps }: ViewProps & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = tone && { backgroundColor: colors[`${tone}Tint`] };
  return <View style={[styles.card, styles.padded, tint, style]} {...viewProps} />;
}

/** A card of rows separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.card}>
      {rows.map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that adjacent rows look like a RowGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, isFirst ? styles.firstRow : styles.divided, isLast && styles.lastRow]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
