import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { NewWorkFileSheet, useWorkFiles, WorkFileRow } from '@/modules/workFiles';

const RECENT_FILE_COUNT = 3;

export function RecentFiles(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { navigate } = useNavigation();
  const newFileSheet = useDisclosure();
  const query = useWorkFiles({ archived: false, limit: RECENT_FILE_COUNT });
  return (
    <>
      <SectionHeader
        title={t('recentFiles')}
        action={{ label: t('common:seeAll'), onPress: () => navigate('Tabs', { screen: 'Work' }) }}
      />
      <QueryView query={query}>
        {workFiles => (
          <RowGroup>
            {workFiles.map(workFile => (
              <WorkFileRow key={workFile.id} workFile={workFile} />
            ))}
            {workFiles.length === 0 && (
              <ListRow
                icon={FolderPlus}
                title={t('firstFile')}
                subtitle={t('firstFileHint')}
                onPress={newFileSheet.open}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      <NewWorkFileSheet
        isVisible={newFileSheet.isOpen}
        onClose={newFileSheet.close}
        onCreated={({ id }) => navigate('WorkFile', { workFileId: id })}
      />
    </>
  );
}
