import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/ui';
import { useAccount } from '@/modules/account';
import type { ScreenProps } from '@/navigation/types';
import { PASS_KINDS } from '@contracts/api/entitlements';

import { PurchaseTerms } from '../../components/PurchaseTerms';
import { StoreNotices } from '../../components/StoreNotices';
import { useCheckout } from '../../hooks/useCheckout';
import { PassCard } from './PassCard';

export function PassesScreen({ navigation, route }: ScreenProps<'Passes'>): ReactElement {
  const { t } = useTranslation('passes');
  const checkout = useCheckout();
  const featuredKind = route.params?.passKind ?? 'survey';
  const passKinds = [featuredKind, ...PASS_KINDS.filter(kind => kind !== featuredKind)];
  return (
    <QueryScreen query={useAccount()} title={t('title')} onBack={navigation.goBack}>
      {account => (
        <Screen title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack}>
          <StoreNotices isSignedIn={account !== null} />
          {passKinds.map(passKind => (
            <PassCard
              key={passKind}
              passKind={passKind}
              account={account}
              checkout={checkout}
              isFeatured={passKind === featuredKind}
            />
          ))}
          <PurchaseTerms isSignedIn={account !== null} />
        </Screen>
      )}
    </QueryScreen>
  );
}
