import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useAccountTime } from '@/modules/entitlements';
import { type Account, MAX_PRO_DEVICE_COUNT } from '@contracts/api/accounts';
import { hasActivePro } from '@contracts/api/entitlements';

/** Says why this phone cannot back up, and what the user can do instead. */
export function ProNotice({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['backup', 'account', 'entitlements']);
  const navigation = useNavigation();
  const { entitlements } = account;
  const now = useAccountTime(account);

  if (hasActivePro(entitlements, now)) {
    return (
      <Banner
        tone="warning"
        title={t('account:devices.limitTitle', { limit: MAX_PRO_DEVICE_COUNT })}
        message={t('pro.noSlotMessage')}
        action={{ label: t('pro.showPhones'), onPress: () => navigation.navigate('Account') }}
      />
    );
  }
  const reason = entitlements.some(({ tier }) => tier === 'pro') ? 'ended' : 'free';
  return (
    <>
      <Banner
        icon={CloudOff}
        title={t(`pro.${reason}Title`)}
        message={t(`pro.${reason}Message`)}
        action={{ label: t('pro.export'), onPress: () => navigation.navigate('DataExport') }}
      />
      <Button
        label={t('entitlements:lock.showPrices')}
        onPress={() => navigation.navigate('Pro')}
      />
    </>
  );
}
