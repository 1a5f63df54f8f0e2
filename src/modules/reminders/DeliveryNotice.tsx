import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { usePorts } from '@/ports/PortsContext';

/** Undefined until the first check completes. Checked again on return from the settings app. */
export function useCanScheduleExactAlarms(): boolean | undefined {
  const { notifications } = usePorts();
  return useQuery({
    queryKey: ['canScheduleExactAlarms'],
    queryFn: () => notifications.canScheduleExactAlarms(),
    refetchOnWindowFocus: true,
  }).data;
}

/** Explains a missing permission that would stop or delay notifications. */
export function DeliveryNotice(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { notifications } = usePorts();
  const permission = usePermission('notifications');
  const canScheduleExactAlarms = useCanScheduleExactAlarms();

  // Android reports a permanent refusal only when asked again, without showing a prompt.
  const enableNotifications = async (): Promise<void> => {
    if ((await permission.request()) !== 'granted') permission.openSettings();
  };

  if (permission.status && permission.status !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('delivery.offTitle')}
        message={t('delivery.offMessage')}
        action={{ label: t('delivery.allow'), onPress: enableNotifications }}
      />
    );
  }
  if (canScheduleExactAlarms !== false) return null;
  return (
    <Banner
      tone="warning"
      title={t('delivery.lateTitle')}
      message={t('delivery.lateMessage')}
      action={{ label: t('delivery.allowAlarms'), onPress: notifications.openExactAlarmSettings }}
    />
  );
}
