import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StateView } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { WorkFileList } from '../../components/WorkFileList';

export function ArchivedFilesScreen({ navigation }: ScreenProps<'ArchivedFiles'>): ReactElement {
  const { t } = useTranslation('work');
  return (
    <Screen title={t('list.archive')} onBack={navigation.goBack} isScrollable={false}>
      <WorkFileList
        archived
        emptyState={
          <StateView
            icon={Archive}
            title={t('list.archiveEmptyTitle')}
            message={t('list.archiveEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
