import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { ConfirmOptions } from './useConfirm';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is left with unsaved changes. Returns a function to call after a save,
 * just before navigating away, which turns the question off.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  wording?: Partial<ConfirmOptions>,
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(wording);
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
