import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePorts } from '@/ports/PortsContext';

import { useRestore } from '../hooks/useRestore';
import { useStoreProducts, useUnfinishedPurchases } from '../hooks/useStore';

/** Says what prevents a purchase, and what has become of an unfinished one. */
export function StoreNotices({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation(['passes', 'account', 'common']);
  const navigation = useNavigation();
  const { backend } = usePorts();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const products = useStoreProducts();
  const states = useUnfinishedPurchases().map(purchase => purchase.state);
  const restore = useRestore();

  if (!backend) return <Banner message={t('account:errors.backendNotConfigured')} />;
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      {isOnline && products.isError && (
        <Banner
          tone="warning"
          message={getErrorMessage(products.error)}
          action={{ label: t('common:retry'), onPress: products.refetch }}
        />
      )}
      {isOnline && !isSignedIn && (
        <Banner
          message={t('signInHint')}
          action={{
            label: t('account:signIn.title'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {states.includes('pending') && (
        <Banner icon={Hourglass} title={t('pending.title')} message={t('pending.message')} />
      )}
      {isSignedIn && states.includes('paid') && (
        <Banner
          tone="warning"
          icon={Hourglass}
          title={t('unconfirmed.title')}
          message={t('unconfirmed.message')}
          action={isOnline ? { label: t('common:retry'), onPress: restore.mutate } : undefined}
        />
      )}
    </>
  );
}
