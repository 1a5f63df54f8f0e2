import { type ReactElement, useState } from 'react';
import Dialog from 'react-native-dialog';

import type { ConfirmDialogProps } from '@/ports/dialogs';

/** Disappears at once when hidden, since its window would fade out above the lock screen. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  return props.isVisible ? <OpenDialog {...props} /> : null;
}

/**
 * Reports the answer only after fading out. Before that, the library would hide the next dialog
 * too, and iOS would dismiss a share sheet or picker together with this one.
 */
function OpenDialog(props: ConfirmDialogProps): ReactElement {
  const { colors } = props;
  const [answer, setAnswer] = useState<'onConfirm' | 'onCancel' | null>(null);
  const confirm = (): void => setAnswer(firstAnswer => firstAnswer ?? 'onConfirm');
  const cancel = (): void => setAnswer(firstAnswer => firstAnswer ?? 'onCancel');
  const reportAnswer = (): void => {
    setAnswer(null);
    if (answer) props[answer]();
  };

  // The container passes this on to the library's modal, but its typings leave it out.
  const modalProps = { onHide: reportAnswer };
  const surfaceStyle = { backgroundColor: colors.surface };
  const textStyle = { color: colors.text };
  return (
    <Dialog.Container
      visible={answer === null}
      contentStyle={surfaceStyle}
      blurStyle={surfaceStyle}
      onBackdropPress={cancel}
      onRequestClose={cancel}
      {...modalProps}
    >
      <Dialog.Title style={textStyle}>{props.title}</Dialog.Title>
      <Dialog.Description style={textStyle}>{props.message}</Dialog.Description>
      <Dialog.Button label={props.cancelLabel} color={colors.primary} onPress={cancel} />
      <Dialog.Button
        bold
        label={props.confirmLabel}
        color={props.isDestructive ? colors.danger : colors.primary}
        onPress={confirm}
      />
    </Dialog.Container>
  );
}
