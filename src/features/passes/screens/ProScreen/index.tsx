import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Banner, Button, Card, Screen, SectionHeader } from '@/components/ui';
import { useAccount } from '@/modules/account';
import { ProBenefits, useAccountTime } from '@/modules/entitlements';
import { type Account, getCurrentDevice, MAX_PRO_DEVICE_COUNT } from '@contracts/api/accounts';
import { listActivePeriods } from '@contracts/api/entitlements';
import type { ProductId } from '@contracts/api/purchases';

import { ActivePeriod } from '../../components/ActivePeriod';
import { EndedPeriod } from '../../components/EndedPeriod';
import { PurchaseTerms } from '../../components/PurchaseTerms';
import { StoreNotices } from '../../components/StoreNotices';
import { useCheckout } from '../../hooks/useCheckout';
import { usePlan } from '../../hooks/usePlan';
import { PriceCard } from './PriceCard';

export function ProScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  return (
    <QueryScreen query={useAccount()} title={t('pro.title')} onBack={navigation.goBack}>
      {account => <ProOffer account={account} />}
    </QueryScreen>
  );
}

function ProOffer({ account }: { account: Account | null }): ReactElement {
  const { t } = useTranslation(['passes', 'account']);
  const navigation = useNavigation();
  const checkout = useCheckout();
  const now = useAccountTime(account);
  const period = listActivePeriods(account?.entitlements ?? [], now).find(
    ({ tier }) => tier === 'pro',
  );
  const [productId, setProductId] = useState<ProductId>('pro_30_days');
  const plan = usePlan(productId, period !== undefined);
  const buyButton = (
    <Button
      label={plan.isOnSale ? `${plan.action} · ${plan.priceText}` : plan.action}
      isDisabled={checkout.isDisabled || !plan.isOnSale}
      isBusy={checkout.busyProductId !== null}
      onPress={() => void checkout.buy({ productId, employeeCode: null })}
    />
  );

  return (
    <Screen
      title={t('pro.title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      footer={buyButton}
    >
      <StoreNotices isSignedIn={account !== null} />
      {period ? (
        <ActivePeriod period={period} now={now} />
      ) : (
        <EndedPeriod account={account} passKind={null} />
      )}
      {period && !getCurrentDevice(account)?.hasProSlot && (
        <Banner
          tone="warning"
          title={t('account:devices.limitTitle', { limit: MAX_PRO_DEVICE_COUNT })}
          message={t('pro.noSlotMessage')}
          action={{ label: t('pro.showPhones'), onPress: () => navigation.navigate('Account') }}
        />
      )}
      <PriceCard productId={productId} plan={plan} onChange={setProductId} />
      <SectionHeader title={t('pro.benefits')} />
      <Card>
        <ProBenefits />
      </Card>
      <PurchaseTerms isSignedIn={account !== null} />
    </Screen>
  );
}
