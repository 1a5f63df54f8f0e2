import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, StateView } from '@/components/ui';
import { formatDateTime } from '@/i18n/dates';
import type { ShareSummary } from '@contracts/api/shares';

import { ShareRow } from './ShareRow';

interface ReceivedSharesProps {
  shares: ShareSummary[];
  colleagueCode: string;
}

export function ReceivedShares({ shares, colleagueCode }: ReceivedSharesProps): ReactElement {
  const { t } = useTranslation('shares');
  const { navigate } = useNavigation();
  if (shares.length === 0)
    return (
      <StateView
        icon={Inbox}
        title={t('list.noneReceived')}
        message={t('list.noneReceivedHint', { code: colleagueCode })}
      />
    );
  return (
    <RowGroup>
      {shares.map(share => (
        <ShareRow
          key={share.id}
          share={share}
          title={share.senderName || t('list.unnamedSender')}
          detail={formatDateTime(new Date(share.createdAt))}
          onPress={() => navigate('ShareViewer', { address: { shareId: share.id } })}
        />
      ))}
    </RowGroup>
  );
}
