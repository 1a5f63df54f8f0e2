import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen, StateView } from '@/components/ui';
import { usePorts } from '@/ports/PortsContext';
import type { Account } from '@contracts/api/accounts';

import { useAccount } from './useAccount';

interface AccountGateProps {
  title: string;
  /** Says what signing in is needed for. */
  reason: string;
  /** An action that works without an account. */
  signedOutFooter?: ReactNode;
  children: (account: Account) => ReactNode;
}

/** Renders a screen that needs an account, or asks the user to sign in first. */
export function AccountGate({
  title,
  reason,
  signedOutFooter,
  children,
}: AccountGateProps): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { backend } = usePorts();
  const signedOutScreen = (
    <Screen title={title} onBack={navigation.goBack} footer={backend && signedOutFooter}>
      {backend ? (
        <StateView
          icon={UserRound}
          title={t('gate.title')}
          message={reason}
          action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
        />
      ) : (
        <StateView
          icon={CloudOff}
          tone="info"
          title={t('gate.unavailable')}
          message={t('errors.backendNotConfigured')}
        />
      )}
    </Screen>
  );
  return (
    <QueryScreen query={useAccount()} title={title} onBack={navigation.goBack}>
      {account => (account ? children(account) : signedOutScreen)}
    </QueryScreen>
  );
}
