import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConfirmOptions, useConfirm } from './useConfirm';

/**
 * Asks before the screen is left with unsaved changes. Returns a function to call after a save,
 * just before navigating away, which turns the question off.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  wording?: Partial<ConfirmOptions>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
        isDestructive: true,
        ...wording,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
