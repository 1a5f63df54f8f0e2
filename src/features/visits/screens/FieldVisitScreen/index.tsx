import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useDatabaseQuery } from '@/modules/services';
import { readVisit, type Visit } from '@/modules/visits';
import type { ScreenProps } from '@/navigation/types';

import { createNewVisit } from '../../services/visitService';
import { VisitForm } from './VisitForm';

export function FieldVisitScreen({ navigation, route }: ScreenProps<'FieldVisit'>): ReactElement {
  const { t } = useTranslation('visits');
  const { itemId, workFileId = null } = route.params ?? {};
  // Read once: from then on the editor holds the visit.
  const query = useDatabaseQuery<Visit>({
    key: ['visit', route.key, itemId],
    tables: [],
    read: services =>
      itemId ? readVisit(services.database, itemId) : createNewVisit(services, workFileId),
  });
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {visit => <VisitForm key={visit.id} initialVisit={visit} />}
    </QueryScreen>
  );
}
