import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { AutosavedState } from '@/hooks/useAutosavedState';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

type SaveState = Pick<AutosavedState<unknown>, 'status' | 'saveAndRun'>;

/** After a failed autosave, offers a retry and asks before the screen is left. */
export function SaveFailureBanner({ status, saveAndRun }: SaveState): ReactElement | null {
  const { t } = useTranslation(['forms', 'common']);
  useDiscardGuard(status === 'error');
  if (status !== 'error') return null;
  return (
    <Banner
      tone="danger"
      message={t('saveFailed')}
      action={{ label: t('common:retry'), onPress: () => saveAndRun(() => undefined) }}
    />
  );
}
