import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useToday } from '@/hooks/useToday';
import { createReminder } from '@/modules/reminders';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { ReminderForm } from '../../components/ReminderForm';
import { useDeliverySetup } from '../../hooks/useDeliverySetup';
import { useReminder } from '../../hooks/useReminder';
import { ReminderDetails } from './ReminderDetails';

const OFFICE_OPENING_HOUR = 10;

type Props = ScreenProps<'Reminder'>;

export function ReminderScreen(props: Props): ReactElement {
  const reminderId = props.route.params?.reminderId;
  return reminderId ? (
    <SavedReminder {...props} reminderId={reminderId} />
  ) : (
    <NewReminder {...props} />
  );
}

function NewReminder({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const today = useToday();
  const { mutate: setUpDelivery } = useMutation({ mutationFn: useDeliverySetup() });
  const { workFileId, hearing } = route.params ?? {};
  return (
    <ReminderForm
      title={t('add')}
      initialFields={{
        kind: hearing ? 'hearing' : 'task',
        title: hearing?.title ?? '',
        caseRef: hearing?.caseRef,
        court: hearing?.court,
        dueAt: setHours(hearing?.dayMs ?? addDays(today, 1), OFFICE_OPENING_HOUR),
        workFileId,
      }}
      save={fields => createReminder(services, fields)}
      onSaved={(reminderId, { kind }) => {
        setUpDelivery(kind);
        navigation.setParams({ reminderId });
      }}
    />
  );
}

function SavedReminder({ navigation, reminderId }: Props & { reminderId: string }): ReactElement {
  const { t } = useTranslation('reminders');
  const query = useReminder(reminderId);
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {data => <ReminderDetails key={reminderId} navigation={navigation} {...data} />}
    </QueryScreen>
  );
}
