import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/modules/services';

import { discardScanDraft } from '../services/scanDraft';

/** Returns a function that asks, and then deletes the draft with its photos. */
export function useDiscardScan(onDiscarded: () => unknown): () => Promise<void> {
  const { t } = useTranslation(['scanner', 'common']);
  const services = useServices();
  const confirm = useConfirm();
  const { mutate } = useMutation({ mutationFn: discardScanDraft, onSuccess: () => onDiscarded() });
  return async () => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(services);
  };
}
