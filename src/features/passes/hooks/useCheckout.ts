import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useAccount, useAccountMutation } from '@/modules/account';
import type { PassKind } from '@contracts/api/entitlements';
import type { ProductId, PurchaseRequest, TrialRequest } from '@contracts/api/purchases';

import { buyProduct, startTrial } from '../services/purchaseService';
import { useIsStoreReachable, useStoreMutation } from './useStore';

export interface Checkout {
  buy: (request: PurchaseRequest) => Promise<void>;
  startTrial: (request: TrialRequest) => void;
  /** True while offline, and while a purchase or a trial start is under way. */
  isDisabled: boolean;
  busyProductId: ProductId | null;
  busyTrialKind: PassKind | null;
}

/** For a user who is signed out, each action opens the sign-in screen instead. */
export function useCheckout(): Checkout {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: account } = useAccount();
  const isStoreReachable = useIsStoreReachable();
  const purchase = useStoreMutation(buyProduct, {
    onSuccess: status => {
      if (status === 'granted') showToast({ message: t('granted') });
      if (status === 'pending') showToast({ message: t('errors.paymentPending') });
    },
  });
  const trial = useAccountMutation(startTrial, {
    onSuccess: () => showToast({ message: t('trial.started') }),
  });

  async function buy(request: PurchaseRequest): Promise<void> {
    if (!account) return navigation.navigate('SignIn');
    const isConfirmed =
      request.employeeCode === null ||
      (await confirm({
        title: t('employeeCode.confirmTitle', { code: request.employeeCode }),
        message: t('employeeCode.confirmMessage'),
        confirmLabel: t('employeeCode.confirm'),
      }));
    if (isConfirmed) purchase.mutate(request);
  }

  return {
    buy,
    startTrial: request => (account ? trial.mutate(request) : navigation.navigate('SignIn')),
    isDisabled: !isStoreReachable || purchase.isPending || trial.isPending,
    busyProductId: purchase.isPending ? purchase.variables.productId : null,
    busyTrialKind: trial.isPending ? trial.variables.passKind : null,
  };
}
