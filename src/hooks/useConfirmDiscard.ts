import { useTranslation } from 'react-i18next';

import { type ConfirmOptions, useConfirm } from './useConfirm';

/** Returns a function that asks whether unsaved changes may be discarded. */
export function useConfirmDiscard(wording?: Partial<ConfirmOptions>): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
      ...wording,
    });
}
