import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ConfirmDialogProps } from '@/ports/dialogs';
import { createStyleHook, spacing } from '@/theme';

function DialogFrame({ children }: { children: ReactElement[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.scrim}>
      <Card role="dialog" testID="dialog">
        {children}
      </Card>
    </View>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  if (!props.isVisible) return null;
  const ButtonGroup = hasLargeText ? Column : Row;
  return (
    <DialogFrame>
      <Text variant="heading">{props.title}</Text>
      <Text color="textSecondary">{props.message}</Text>
      <ButtonGroup>
        <Button
          isFlexible={!hasLargeText}
          variant="text"
          label={props.cancelLabel}
          onPress={props.onCancel}
        />
        <Button
          isFlexible={!hasLargeText}
          variant={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          onPress={props.onConfirm}
        />
      </ButtonGroup>
    </DialogFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
}));
