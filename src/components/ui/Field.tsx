import type { ReactElement, ReactNode } from 'react';

import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
}

/** The label, hint and error around one form control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {note ? (
        <Text variant="caption" color={error ? 'danger' : 'textSecondary'} aria-live="polite">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export const useControlStyles = createStyleHook(({ colors }) => ({
  box: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
