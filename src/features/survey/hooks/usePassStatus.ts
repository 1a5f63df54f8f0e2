import { differenceInHours } from 'date-fns/differenceInHours';
import { useTranslation } from 'react-i18next';

import { useActivePass } from '@/modules/entitlements';
import { usePorts } from '@/ports/PortsContext';
import type { PassKind } from '@contracts/api/entitlements';

const HOURS_PER_DAY = 24;

export function usePassStatus(passKind: PassKind): { hasPass: boolean; label: string } {
  const { t } = useTranslation('survey');
  const { clock } = usePorts();
  const pass = useActivePass(passKind);
  if (!pass) return { hasPass: false, label: t('pass.none') };
  const hourCount = differenceInHours(pass.endsAt, clock.now(), { roundingMethod: 'ceil' });
  const label =
    hourCount < HOURS_PER_DAY
      ? t('pass.hours', { count: hourCount })
      : t('pass.days', { count: Math.round(hourCount / HOURS_PER_DAY) });
  return { hasPass: true, label };
}
