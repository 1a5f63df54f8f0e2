import CheckCheck from 'lucide-react-native/icons/check-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, type HeaderProps, Row, Screen, StateView } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ITEM_ICONS } from '@/modules/items';
import { RecognitionBanner } from '@/modules/recognition/RecognitionBanner';
import { describeWorkFile, useWorkFile } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';

import { AddItemSheet } from '../../components/AddItemSheet';
import { ItemFilterBar } from '../../components/ItemFilterBar';
import { ItemList } from '../../components/ItemList';
import { SelectionActions } from '../../components/SelectionActions';
import { WorkFileMenu } from '../../components/WorkFileMenu';
import { useItemSelection } from '../../hooks/useItemSelection';
import { usePagedItems } from '../../hooks/usePagedItems';
import { ITEM_FILTERS, type ItemFilterName } from '../../services/itemListRows';
import { WorkFileOverview } from './WorkFileOverview';

export function WorkFileScreen({ navigation, route }: ScreenProps<'WorkFile'>): ReactElement {
  const { t } = useTranslation(['work', 'shares', 'common']);
  const { workFileId } = route.params;
  const isUnfiled = workFileId === null;
  const { data: workFile } = useWorkFile(workFileId);
  const [filterName, setFilterName] = useState<ItemFilterName | 'all'>('all');
  const filter = { workFileId, kinds: filterName === 'all' ? undefined : ITEM_FILTERS[filterName] };
  const pagedItems = usePagedItems(filter);
  const selection = useItemSelection();
  const menu = useDisclosure();
  const addSheet = useDisclosure();

  // A notification or a screen lower in the stack can lead to a work file that is now in the trash.
  if (!isUnfiled && workFile === null) {
    return (
      <Screen title={t('file.label')} onBack={navigation.goBack}>
        <StateView
          icon={Trash}
          tone="info"
          title={t('file.deletedTitle')}
          message={t('trash.description')}
          action={{ label: t('trash.open'), onPress: () => navigation.navigate('Trash') }}
        />
      </Screen>
    );
  }

  const selectionHeader: HeaderProps = {
    title: t('items.selected', { count: selection.selectedItems.length }),
    onBack: selection.end,
    actions: [
      { icon: CheckCheck, label: t('items.selectAll'), onPress: () => selection.selectAll(filter) },
    ],
  };
  const fileHeader: HeaderProps = {
    title: isUnfiled ? t('unfiled.title') : (workFile?.title ?? ''),
    subtitle: workFile ? describeWorkFile(t, workFile) : undefined,
    onBack: navigation.goBack,
    actions: workFile
      ? [
          {
            icon: Share2,
            label: t('shares:action'),
            onPress: () => navigation.navigate('ShareCreate', { workFileId: workFile.id }),
          },
          { icon: EllipsisVertical, label: t('common:more'), onPress: menu.open },
        ]
      : [],
  };
  const fileActions = (
    <Row>
      <Button
        isFlexible
        variant={isUnfiled ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('common:add')}
        onPress={addSheet.open}
      />
      {!isUnfiled && (
        <Button
          isFlexible
          icon={ITEM_ICONS.report}
          label={t('file.report')}
          onPress={() => navigation.navigate('Report', { workFileId })}
        />
      )}
    </Row>
  );

  return (
    <Screen
      isScrollable={false}
      footer={selection.isActive ? <SelectionActions selection={selection} /> : fileActions}
      {...(selection.isActive ? selectionHeader : fileHeader)}
    >
      <ItemList
        pagedItems={pagedItems}
        selection={selection}
        header={
          <Column gap="md">
            <RecognitionBanner />
            {workFile && <WorkFileOverview workFile={workFile} />}
            <ItemFilterBar
              workFileId={workFileId}
              value={filterName}
              onChange={setFilterName}
              onSelectItems={selection.start}
            />
          </Column>
        }
        emptyState={
          <StateView
            icon={isUnfiled ? Inbox : FolderOpen}
            title={t('file.emptyTitle')}
            message={t(isUnfiled ? 'unfiled.emptyMessage' : 'file.emptyMessage')}
          />
        }
      />
      <AddItemSheet sheet={addSheet} workFileId={workFileId} />
      {workFile && <WorkFileMenu menu={menu} workFile={workFile} />}
    </Screen>
  );
}
