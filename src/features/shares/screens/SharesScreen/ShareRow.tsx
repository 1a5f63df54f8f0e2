import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import type { ShareSummary } from '@contracts/api/shares';

interface ShareRowProps {
  share: ShareSummary;
  title: string;
  detail: string;
  onPress?: () => void;
}

export function ShareRow({ share, title, detail, onPress }: ShareRowProps): ReactElement {
  const { t } = useTranslation('shares');
  const { status, hasPin, recipientName, endsAt } = share;
  const statusText =
    status === 'active'
      ? t('until', { date: formatDate(new Date(endsAt)) })
      : t(`statuses.${status}`);
  return (
    <ListRow
      icon={recipientName === null ? Link : UserRound}
      tone={status === 'active' ? 'primary' : 'warning'}
      title={title}
      subtitle={`${hasPin ? `${detail} · ${t('pin.label')}` : detail}\n${statusText}`}
      onPress={onPress}
    />
  );
}
