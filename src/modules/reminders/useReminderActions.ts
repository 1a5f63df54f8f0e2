import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { updateReminder } from './reminderService';

export type ReminderActions = Record<
  'finishReminder' | 'reopenReminder' | 'deleteReminder',
  (reminderId: string) => void
>;

interface TimestampChange {
  reminderId: string;
  column: 'doneAt' | 'deletedAt';
  isSet: boolean;
}

/** Finishing and deleting each offer Undo. */
export function useReminderActions(): ReminderActions {
  const { t } = useTranslation(['reminders', 'common']);
  const services = useServices();
  const showToast = useToast();
  const { mutate: applyChange } = useMutation({
    mutationFn: ({ reminderId, column, isSet }: TimestampChange) =>
      updateReminder(services, reminderId, { [column]: isSet ? services.ports.clock.now() : null }),
    onSuccess: (_result, change): void => {
      if (!change.isSet) return;
      showToast({
        message: t(change.column === 'doneAt' ? 'finished' : 'deleted'),
        action: {
          label: t('common:undo'),
          onPress: () => applyChange({ ...change, isSet: false }),
        },
      });
    },
  });
  return {
    finishReminder: reminderId => applyChange({ reminderId, column: 'doneAt', isSet: true }),
    reopenReminder: reminderId => applyChange({ reminderId, column: 'doneAt', isSet: false }),
    deleteReminder: reminderId => applyChange({ reminderId, column: 'deletedAt', isSet: true }),
  };
}
