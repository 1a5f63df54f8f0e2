import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { updateReminder } from '@/modules/reminders';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { ReminderForm } from '../../components/ReminderForm';
import { useReminder } from '../../hooks/useReminder';

export function EditReminderScreen({
  navigation,
  route,
}: ScreenProps<'EditReminder'>): ReactElement {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const query = useReminder(route.params.reminderId);
  return (
    <QueryScreen query={query} title={t('edit')} onBack={navigation.goBack}>
      {({ reminder }) => (
        <ReminderForm
          title={t('edit')}
          initialFields={reminder}
          save={fields => updateReminder(services, reminder.id, fields)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
