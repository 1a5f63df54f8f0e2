import { differenceInHours } from 'date-fns/differenceInHours';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { formatDateTime } from '@/i18n/dates';
import type { Entitlement } from '@contracts/api/entitlements';

const HOURS_PER_DAY = 24;
/** With less time left than this, it is given in hours. */
const MIN_HOURS_SHOWN_AS_DAYS = 48;

export function ActivePeriod({ period, now }: { period: Entitlement; now: Date }): ReactElement {
  const { t } = useTranslation('passes');
  const endsAt = new Date(period.endsAt);
  const hourCount = differenceInHours(endsAt, now, { roundingMethod: 'ceil' });
  const timeLeft =
    hourCount < MIN_HOURS_SHOWN_AS_DAYS
      ? t('period.hoursLeft', { count: hourCount })
      : t('period.daysLeft', { count: Math.floor(hourCount / HOURS_PER_DAY) });
  const details = [
    t('period.until', { time: formatDateTime(endsAt) }),
    period.employeeCode && t('period.employeeCode', { code: period.employeeCode }),
  ];
  return (
    <Banner
      tone="primary"
      icon={BadgeCheck}
      title={t(period.isTrial ? 'period.trial' : 'period.paid', { timeLeft })}
      message={details.filter(Boolean).join('\n')}
    />
  );
}
