import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import {
  AccountGate,
  deleteAccount,
  signOut,
  useAccountMutation,
  useAccountRefresh,
} from '@/modules/account';
import type { Account } from '@contracts/api/accounts';

import { DeviceList } from '../../components/DeviceList';
import { IdentityCard } from '../../components/IdentityCard';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <AccountGate title={t('title')} reason={t('gate.reason')}>
      {account => <AccountDetails account={account} />}
    </AccountGate>
  );
}

function AccountDetails({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { mutate: refresh, error: refreshError } = useAccountRefresh();
  const mutations = {
    signOut: useAccountMutation(ports => signOut(ports, account)),
    deleteAccount: useAccountMutation(deleteAccount),
  };
  useEffect(() => refresh(), [refresh]);

  async function confirmAction(action: keyof typeof mutations): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action === 'deleteAccount',
    });
    if (isConfirmed) mutations[action].mutate();
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {refreshError && (
        <Banner
          tone="warning"
          message={getErrorMessage(refreshError)}
          action={{ label: t('common:retry'), onPress: refresh }}
        />
      )}
      <IdentityCard account={account} />
      <DeviceList account={account} />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('signOut.confirm')}
        isBusy={mutations.signOut.isPending}
        onPress={() => void confirmAction('signOut')}
      />
      <Button
        variant="danger"
        label={t('deleteAccount.confirm')}
        isBusy={mutations.deleteAccount.isPending}
        onPress={() => void confirmAction('deleteAccount')}
      />
    </Screen>
  );
}
