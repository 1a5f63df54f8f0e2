import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useDatabaseQuery } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { loadMeasureStart } from '../../services/measureDraft';
import { MeasureEditor } from './MeasureEditor';

export function MeasureScreen({ route, navigation }: ScreenProps<'Measure'>): ReactElement {
  const { t } = useTranslation('measure');
  const { itemId, workFileId, visitId } = route.params ?? {};
  // It is read once: from then on the editor owns the plot.
  const startQuery = useDatabaseQuery({
    key: ['measureStart', route.key, itemId, workFileId, visitId],
    tables: [],
    read: services => loadMeasureStart(services, { itemId, workFileId, visitId }),
  });
  return (
    <QueryScreen query={startQuery} title={t('title')} onBack={navigation.goBack}>
      {start => <MeasureEditor start={start} />}
    </QueryScreen>
  );
}
