import { useMutation } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import { Button, IconButton, IconTile, ListRow, Screen, StateView } from '@/components/ui';
import { type Item, items } from '@/database/schema/items';
import { type WorkFile, workFiles } from '@/database/schema/workFiles';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { purgeTrash, restoreItems } from '@/modules/items';
import { ItemThumbnail } from '@/modules/itemViews';
import { useDatabaseQuery, useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { getRemainingDays, listTrash, restoreWorkFile } from '../../services/trash';

const THUMBNAIL_SIZE = 48;

export function TrashScreen({ navigation }: ScreenProps<'Trash'>): ReactElement {
  const { t } = useTranslation('work');
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const { clock } = services.ports;
  const query = useDatabaseQuery({
    key: ['trash'],
    tables: [items, workFiles],
    read: ({ database }) => listTrash(database),
  });
  const restore = useMutation({
    mutationFn: (record: WorkFile | Item) =>
      'kind' in record ? restoreItems(services, [record.id]) : restoreWorkFile(services, record.id),
    onSuccess: () => showToast({ message: t('trash.restored') }),
  });
  const purge = useMutation({ mutationFn: () => purgeTrash(services) });

  async function confirmPurge(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('trash.confirmTitle'),
      message: t('trash.confirmMessage'),
      confirmLabel: t('trash.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) purge.mutate();
  }

  function renderRow(record: WorkFile | Item): ReactElement {
    const isItem = 'kind' in record;
    const kindName = isItem ? t(`kinds.${record.kind}`) : t('file.label');
    const dayCount = getRemainingDays(record.deletedAt ?? clock.now(), clock.now());
    return (
      <ListRow
        title={record.title}
        subtitle={`${kindName} · ${t('trash.daysLeft', { count: dayCount })}`}
        leading={
          isItem ? (
            <ItemThumbnail item={record} size={THUMBNAIL_SIZE} />
          ) : (
            <IconTile icon={Folder} size={THUMBNAIL_SIZE} />
          )
        }
        trailing={
          <IconButton
            icon={RotateCcw}
            color="primary"
            label={t('trash.restore', { title: record.title })}
            onPress={() => restore.mutate(record)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('trash.title')}
      subtitle={t('trash.description')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        Boolean(query.data?.length) && (
          <Button
            variant="danger"
            icon={Trash}
            label={t('trash.empty')}
            isBusy={purge.isPending}
            onPress={() => void confirmPurge()}
          />
        )
      }
    >
      <GroupedList
        query={query}
        renderRow={renderRow}
        emptyState={
          <StateView icon={Trash} title={t('trash.emptyTitle')} message={t('trash.emptyMessage')} />
        }
      />
    </Screen>
  );
}
