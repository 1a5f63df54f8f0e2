import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useMeasurement } from '@/modules/measurements';
import type { ScreenProps } from '@/navigation/types';

import { MeasurementView } from './MeasurementView';

export function MeasurementScreen({ route, navigation }: ScreenProps<'Measurement'>): ReactElement {
  const { t } = useTranslation('measure');
  const query = useMeasurement(route.params.itemId);
  return (
    <QueryScreen query={query} title={t('menu.title')} onBack={navigation.goBack}>
      {measurement => <MeasurementView measurement={measurement} />}
    </QueryScreen>
  );
}
