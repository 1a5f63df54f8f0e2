import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Row, Text } from '@/components/ui';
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
  if (!props.isVisible) return null;
  return (
    <DialogFrame>
      <Text variant="heading">{props.title}</Text>
      <Text color="textSecondary">{props.message}</Text>
      <Row>
        <Button isFlexible variant="text" label={props.cancelLabel} onPress={props.onCancel} />
        <Button
          isFlexible
          variant={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          onPress={props.onConfirm}
        />
      </Row>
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
