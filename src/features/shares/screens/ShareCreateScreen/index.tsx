import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { AccountGate } from '@/modules/account';
import { useDatabaseQuery } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { readSelectedWork } from '../../services/sharedRows';
import { ShareForm } from './ShareForm';

export function ShareCreateScreen({ navigation, route }: ScreenProps<'ShareCreate'>): ReactElement {
  const { t } = useTranslation('shares');
  const selection = route.params;
  const query = useDatabaseQuery({
    key: ['shareSelection', JSON.stringify(selection)],
    tables: [],
    read: ({ database }) => readSelectedWork(database, selection),
  });
  return (
    <AccountGate title={t('action')} reason={t('signInReason')}>
      {() => (
        <QueryScreen query={query} title={t('action')} onBack={navigation.goBack}>
          {work => <ShareForm selection={selection} work={work} />}
        </QueryScreen>
      )}
    </AccountGate>
  );
}
