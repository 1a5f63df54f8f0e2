import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useDatabaseQuery } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { loadPartitionStart } from '../../services/partitionDraft';
import { PartitionEditor } from './PartitionEditor';

export function PartitionScreen({ route, navigation }: ScreenProps<'Partition'>): ReactElement {
  const { t } = useTranslation('partition');
  const { itemId } = route.params;
  // It is read once: from then on the editor owns the plan.
  const query = useDatabaseQuery({
    key: ['partitionStart', route.key, itemId],
    tables: [],
    read: services => loadPartitionStart(services, itemId),
  });
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {start => <PartitionEditor key={itemId} start={start} />}
    </QueryScreen>
  );
}
