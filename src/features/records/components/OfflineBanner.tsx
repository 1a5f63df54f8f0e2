import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('records');
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('browser.failures.offline.title')}
      message={t('browser.failures.offline.message')}
    />
  );
}
