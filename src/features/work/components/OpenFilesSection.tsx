import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, ListRow, RowGroup, StateView } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useItemCounts } from '@/modules/items';
import { NewWorkFileSheet } from '@/modules/workFiles';

import { WorkFileList } from './WorkFileList';

export function OpenFilesSection(): ReactElement {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const newFileSheet = useDisclosure();
  const { data: kindCounts = [] } = useItemCounts(null);
  const unfiledCount = kindCounts.reduce((total, { itemCount }) => total + itemCount, 0);
  const openWorkFile = (workFileId: string | null): void =>
    navigation.navigate('WorkFile', { workFileId });
  return (
    <>
      <WorkFileList
        archived={false}
        header={
          <RowGroup>
            <ListRow
              icon={Inbox}
              tone="info"
              title={t('unfiled.title')}
              subtitle={
                unfiledCount > 0
                  ? t('items.count', { count: unfiledCount })
                  : t('unfiled.description')
              }
              onPress={() => openWorkFile(null)}
            />
          </RowGroup>
        }
        emptyState={
          <StateView
            icon={FolderOpen}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
      <ActionBar>
        <Button icon={FolderPlus} label={t('file.new')} onPress={newFileSheet.open} />
      </ActionBar>
      <NewWorkFileSheet
        isVisible={newFileSheet.isOpen}
        onClose={newFileSheet.close}
        onCreated={workFile => openWorkFile(workFile.id)}
      />
    </>
  );
}
