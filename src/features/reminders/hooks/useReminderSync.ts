import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { applications } from '@/database/schema/applications';
import { reminders } from '@/database/schema/reminders';
import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useLockMode } from '@/modules/lock';
import { useCanScheduleExactAlarms } from '@/modules/reminders';
import { useDatabaseQuery } from '@/modules/services';
import { useSettings } from '@/modules/settings';
import { usePorts } from '@/ports/PortsContext';

import { applySyncState, readSyncState, type SyncState } from '../services/reminderSync';
import { useExternalNavigation } from './useExternalNavigation';

/** Keeps notifications and widgets in step with the data from launch on, and follows their taps. */
export function useReminderSync(): void {
  const { t } = useTranslation('reminders');
  const ports = usePorts();
  const showToast = useToast();
  const { lang } = useSettings();
  const { lockMode } = useLockMode();
  const today = useToday();
  const permissionStatus = usePermission('notifications').status;
  const canScheduleExactAlarms = useCanScheduleExactAlarms();

  const { data: syncState } = useDatabaseQuery({
    // The permissions are in the key because triggers must be set again once one is granted.
    key: ['reminderSync', lang, lockMode, today, permissionStatus, canScheduleExactAlarms],
    tables: [reminders, applications],
    read: services => readSyncState(services, lang, lockMode),
    isEnabled: permissionStatus !== undefined && canScheduleExactAlarms !== undefined,
  });
  const { mutate: applyState } = useMutation({
    scope: { id: 'reminderSync' },
    meta: { isErrorShownInline: true },
    mutationFn: (state: SyncState) => applySyncState(ports, state),
    onError: () => {
      // iOS refuses triggers without the permission, which DeliveryNotice already explains.
      if (permissionStatus === 'granted')
        showToast({ message: t('delivery.failed'), isError: true });
    },
  });
  useEffect(() => {
    if (syncState) applyState(syncState);
  }, [applyState, syncState]);

  useExternalNavigation();
}
