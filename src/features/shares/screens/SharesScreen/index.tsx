import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Banner, Button, Screen, SegmentedControl } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { AccountGate } from '@/modules/account';
import { usePorts } from '@/ports/PortsContext';
import type { Account } from '@contracts/api/accounts';
import { findShareLink } from '@contracts/shareAccess';

import { useShareList } from '../../hooks/useShareList';
import { ReceivedShares } from './ReceivedShares';
import { SentShares } from './SentShares';

const TABS = ['sent', 'received'] as const;

function PasteLinkButton(): ReactElement {
  const { t } = useTranslation('shares');
  const { navigate } = useNavigation();
  const { clipboard } = usePorts();
  const showToast = useToast();

  async function openCopiedLink(): Promise<void> {
    const address = findShareLink(await clipboard.getText());
    if (address) navigate('ShareViewer', { address });
    else showToast({ message: t('list.nothingCopied'), isError: true });
  }

  return (
    <Button
      variant="secondary"
      icon={ClipboardPaste}
      label={t('list.paste')}
      onPress={() => void openCopiedLink()}
    />
  );
}

function ShareTabs({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const query = useShareList(account.uid);
  const [tab, setTab] = useState<(typeof TABS)[number]>('sent');
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: RefreshCw,
          label: t('list.refresh'),
          isDisabled: query.isFetching,
          onPress: () => void query.refetch(),
        },
      ]}
      footer={<PasteLinkButton />}
    >
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`list.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {query.isRefetchError && <Banner tone="warning" message={getErrorMessage(query.error)} />}
      <QueryView query={query}>
        {({ active, ended, received }) =>
          tab === 'sent' ? (
            <SentShares active={active} ended={ended} />
          ) : (
            <ReceivedShares shares={received} colleagueCode={account.colleagueCode} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function SharesScreen(): ReactElement {
  const { t } = useTranslation('shares');
  return (
    <AccountGate
      title={t('title')}
      reason={t('signInReason')}
      signedOutFooter={<PasteLinkButton />}
    >
      {account => <ShareTabs account={account} />}
    </AccountGate>
  );
}
