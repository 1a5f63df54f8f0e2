import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useMeasurement } from '@/modules/measurements';
import type { ScreenProps } from '@/navigation/types';

import { PartitionEditor } from './PartitionEditor';

export function PartitionScreen({ route, navigation }: ScreenProps<'Partition'>): ReactElement {
  const { t } = useTranslation('partition');
  const query = useMeasurement(route.params.itemId);
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {measurement => <PartitionEditor measurement={measurement} />}
    </QueryScreen>
  );
}
