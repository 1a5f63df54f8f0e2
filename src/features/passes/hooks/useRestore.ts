import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { refreshAccount } from '@/modules/account';

import { restorePurchases } from '../services/purchaseService';
import { useStoreMutation } from './useStore';

/** The user's own request to fetch purchases, which always ends in a message. */
export function useRestore(): UseMutationResult<number, Error, void> {
  const { t } = useTranslation('passes');
  const showToast = useToast();
  return useStoreMutation(
    async ports => {
      await refreshAccount(ports);
      return restorePurchases(ports);
    },
    {
      onSuccess: grantedCount =>
        showToast({ message: t(grantedCount > 0 ? 'granted' : 'restore.upToDate') }),
    },
  );
}
