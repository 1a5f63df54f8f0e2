import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import Dialog from 'react-native-dialog';

import type { ConfirmDialogProps } from '@/ports/dialogs';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';

/** The characters of one label that fit beside the other label, at the smallest text size. */
const MAX_ROW_LABEL_LENGTH = 12;

/** Disappears at once when hidden, since its window would fade out above the lock screen. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  return props.isVisible ? <OpenDialog {...props} /> : null;
}

/**
 * Reports the answer only after fading out. Before that, the library would hide the next dialog
 * too, and iOS would dismiss a share sheet or picker together with this one.
 */
function OpenDialog(props: ConfirmDialogProps): ReactElement {
  const { colors, cancelLabel, confirmLabel } = props;
  const styles = useStyles();
  const { textScale, maxSystemFontScale } = useTheme();
  const [answer, setAnswer] = useState<'onConfirm' | 'onCancel' | null>(null);
  const confirm = (): void => setAnswer(firstAnswer => firstAnswer ?? 'onConfirm');
  const cancel = (): void => setAnswer(firstAnswer => firstAnswer ?? 'onCancel');
  const reportAnswer = (): void => {
    setAnswer(null);
    if (answer) props[answer]();
  };

  // The container passes this on to the library's modal, but its typings leave it out.
  const modalProps = { onHide: reportAnswer };
  const labelLength = Math.max(cancelLabel.length, confirmLabel.length);
  const surfaceStyle = { backgroundColor: colors.surface };
  const textProps = { maxFontSizeMultiplier: maxSystemFontScale };
  const textStyle = { color: colors.text };
  return (
    <Dialog.Container
      visible={answer === null}
      verticalButtons={labelLength * textScale > MAX_ROW_LABEL_LENGTH}
      contentStyle={[styles.card, surfaceStyle]}
      blurStyle={surfaceStyle}
      onBackdropPress={cancel}
      onRequestClose={cancel}
      {...modalProps}
    >
      <Dialog.Title {...textProps} style={[styles.title, textStyle]}>
        {props.title}
      </Dialog.Title>
      <Dialog.Description {...textProps} style={[styles.message, textStyle]}>
        {props.message}
      </Dialog.Description>
      <Dialog.Button
        {...textProps}
        label={cancelLabel}
        color={colors.primary}
        style={styles.label}
        onPress={cancel}
      />
      <Dialog.Button
        {...textProps}
        label={confirmLabel}
        color={props.isDestructive ? colors.danger : colors.primary}
        style={styles.label}
        onPress={confirm}
      />
    </Dialog.Container>
  );
}

// The weight is part of the app's font families, so the library's own weights are unset.
const useStyles = createStyleHook(({ typography }) => ({
  card: { borderRadius: radii.card },
  title: { ...typography.heading, fontWeight: undefined },
  message: typography.detail,
  label: {
    ...typography.label,
    fontWeight: undefined,
    textTransform: 'none',
    // On Android a button is only as large as its label.
    ...(Platform.OS === 'android' && { padding: spacing.md + spacing.xxs }),
  },
}));
