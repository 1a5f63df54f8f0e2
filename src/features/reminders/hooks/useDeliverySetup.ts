import { useTranslation } from 'react-i18next';

import type { ReminderKind } from '@/database/schema/reminders';
import { useConfirm } from '@/hooks/useConfirm';
import { usePermission } from '@/hooks/usePermission';
import { usePorts } from '@/ports/PortsContext';

import { hasRestrictiveBatteryManager } from '../services/batteryManagers';

const BATTERY_GUIDANCE_KEY = 'hasSeenBatteryGuidance';

/** Returns a function that asks for whatever a new reminder needs in order to notify. */
export function useDeliverySetup(): (kind: ReminderKind) => Promise<void> {
  const { t } = useTranslation(['reminders', 'common']);
  const { keyValueStore, notifications } = usePorts();
  const permission = usePermission('notifications');
  const confirm = useConfirm();

  async function offerBatteryGuidance(): Promise<void> {
    const manufacturer = notifications.getManufacturer();
    if (!hasRestrictiveBatteryManager(manufacturer)) return;
    if (await keyValueStore.getItem(BATTERY_GUIDANCE_KEY)) return;
    await keyValueStore.setItem(BATTERY_GUIDANCE_KEY, 'true');
    const isAccepted = await confirm({
      title: t('delivery.batteryTitle'),
      message: t('delivery.batteryMessage', { manufacturer }),
      confirmLabel: t('common:openSettings'),
      cancelLabel: t('delivery.notNow'),
    });
    if (isAccepted) await notifications.openBatterySettings();
  }

  return async kind => {
    if (permission.status === 'requestable') await permission.request();
    if (kind === 'hearing') await offerBatteryGuidance();
  };
}
