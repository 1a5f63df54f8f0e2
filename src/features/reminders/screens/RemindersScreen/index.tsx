import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { AgendaBrowser, NewReminderButton } from '@/modules/reminders';
import type { ScreenProps } from '@/navigation/types';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<NewReminderButton />}
    >
      <AgendaBrowser />
    </Screen>
  );
}
