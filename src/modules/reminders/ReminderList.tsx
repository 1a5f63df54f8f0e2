import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';

import { AgendaBrowser } from './AgendaBrowser';

export function NewReminderButton(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  return <Button label={t('add')} icon={Plus} onPress={() => navigation.navigate('Reminder')} />;
}

/** The Work tab's section for reminders. */
export function ReminderList(): ReactElement {
  return (
    <>
      <AgendaBrowser />
      <ActionBar>
        <NewReminderButton />
      </ActionBar>
    </>
  );
}
