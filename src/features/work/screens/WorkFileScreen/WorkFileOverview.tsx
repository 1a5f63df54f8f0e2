import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import type { WorkFile } from '@/database/schema/workFiles';

import { AgendaSummary } from '../../components/AgendaSummary';

/** What a work file shows above its items: open work, and a prompt while it has no gatas. */
export function WorkFileOverview({ workFile }: { workFile: WorkFile }): ReactElement {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  return (
    <>
      <AgendaSummary workFileId={workFile.id} />
      {workFile.gatas.length === 0 && (
        <RowGroup>
          <ListRow
            icon={Table}
            title={t('file.details')}
            subtitle={t('file.detailsHint')}
            onPress={() => navigation.navigate('WorkFileDetails', { workFileId: workFile.id })}
          />
        </RowGroup>
      )}
    </>
  );
}
