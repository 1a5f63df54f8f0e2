import type { ReactElement } from 'react';
import Dialog from 'react-native-dialog';

import type { ConfirmDialogProps } from '@/ports/dialogs';

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { colors, onCancel } = props;
  const surfaceStyle = { backgroundColor: colors.surface };
  const textStyle = { color: colors.text };
  return (
    <Dialog.Container
      visible={props.isVisible}
      contentStyle={surfaceStyle}
      blurStyle={surfaceStyle}
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
    >
      <Dialog.Title style={textStyle}>{props.title}</Dialog.Title>
      <Dialog.Description style={textStyle}>{props.message}</Dialog.Description>
      <Dialog.Button label={props.cancelLabel} color={colors.primary} onPress={onCancel} />
      <Dialog.Button
        bold
        label={props.confirmLabel}
        color={props.isDestructive ? colors.danger : colors.primary}
        onPress={props.onConfirm}
      />
    </Dialog.Container>
  );
}
