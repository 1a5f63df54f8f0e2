import { max } from 'date-fns/max';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { formatDateTime } from '@/i18n/dates';
import type { Account } from '@contracts/api/accounts';
import type { PassKind } from '@contracts/api/entitlements';

interface EndedPeriodProps {
  account: Account | null;
  /** Null is Pro. */
  passKind: PassKind | null;
}

/** Says when the last period ended, if the account has had one. */
export function EndedPeriod({ account, passKind }: EndedPeriodProps): ReactElement | null {
  const { t } = useTranslation('passes');
  const periods = account?.entitlements.filter(period => period.passKind === passKind) ?? [];
  if (periods.length === 0) return null;
  const time = formatDateTime(max(periods.map(period => period.endsAt)));
  return <Banner tone="warning" icon={TimerOff} message={t('period.ended', { time })} />;
}
