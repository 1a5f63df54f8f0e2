import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { useAccount } from '@/modules/account';
import { usePorts } from '@/ports/PortsContext';

import { restorePurchases } from '../services/purchaseService';
import { useStoreMutation } from './useStore';

/** Completes unfinished purchases at launch, on reconnecting, on return and when the store reports one. */
export function usePurchaseSync(): void {
  const { t } = useTranslation('passes');
  const { billing, backend } = usePorts();
  const showToast = useToast();
  const isSignedIn = Boolean(useAccount().data && backend);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  // The Passes and Pro screens show whatever stays unfinished, so a failure needs no toast.
  const { mutate: restore } = useStoreMutation(restorePurchases, {
    meta: { isErrorShownInline: true },
    onSuccess: grantedCount => grantedCount > 0 && showToast({ message: t('granted') }),
  });

  useEffect(() => {
    if (!isSignedIn || !isOnline || !isInForeground) return;
    restore();
    return billing.subscribe(restore);
  }, [billing, isSignedIn, isOnline, isInForeground, restore]);
}
