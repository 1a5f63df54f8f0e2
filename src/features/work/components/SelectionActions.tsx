import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { ActionSheet, Button, IconButton, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { moveItems, updateItem, useItemActions, useShareAction } from '@/modules/items';
import { useServices } from '@/modules/services';
import { MAX_TITLE_LENGTH, WorkFilePicker } from '@/modules/workFiles';

import type { ItemSelection } from '../hooks/useItemSelection';

/** Messaging apps refuse more files than this at once. */
const MAX_SENT_FILE_COUNT = 100;

/** The footer of a list in selection mode. */
export function SelectionActions({ selection }: { selection: ItemSelection }): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const services = useServices();
  const showToast = useToast();
  const { sendItems, saveItemToPhone, deleteItems } = useItemActions();
  const menu = useDisclosure();
  const movePicker = useDisclosure();
  const renameSheet = useDisclosure();

  const { selectedItems } = selection;
  const itemIds = selectedItems.map(item => item.id);
  const shareAction = useShareAction({ itemIds });
  const isEmpty = itemIds.length === 0;
  const onlyItem = selectedItems.length === 1 ? selectedItems[0] : undefined;

  const move = useMutation({
    mutationFn: (workFileId: string | null) => moveItems(services, itemIds, workFileId),
    onSuccess: () => {
      showToast({ message: t('items.moved', { count: itemIds.length }) });
      selection.end();
    },
  });
  const rename = useMutation({
    mutationFn: ({ id, title }: { id: string; title: string }) =>
      updateItem(services, id, { title }),
    onSuccess: selection.end,
  });
  const handleSend = (): void => {
    if (selectedItems.length > MAX_SENT_FILE_COUNT)
      showToast({ message: t('items.sendLimit', { max: MAX_SENT_FILE_COUNT }), isError: true });
    else if (selectedItems.some(item => !item.path))
      showToast({ message: t('items.sendNeedsFile'), isError: true });
    else sendItems(selectedItems);
  };
  const handleDelete = (): void => {
    deleteItems(itemIds);
    selection.end();
  };

  return (
    <Row>
      <IconButton
        variant="outlined"
        icon={Ellipsis}
        label={t('common:more')}
        isDisabled={isEmpty}
        onPress={menu.open}
      />
      <Button
        isFlexible
        variant="secondary"
        icon={FolderInput}
        isBusy={move.isPending}
        label={t('items.move')}
        isDisabled={isEmpty}
        onPress={movePicker.open}
      />
      <Button
        isFlexible
        icon={Send}
        label={t('common:send')}
        isDisabled={isEmpty}
        onPress={handleSend}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        title={onlyItem?.title ?? t('items.selected', { count: itemIds.length })}
        onClose={menu.close}
        actions={[
          shareAction,
          onlyItem !== undefined &&
            onlyItem.kind !== 'note' && {
              icon: Pencil,
              label: t('common:rename'),
              onPress: renameSheet.open,
            },
          onlyItem !== undefined &&
            onlyItem.path !== null && {
              icon: Download,
              label: t('common:saveToPhone'),
              onPress: () => saveItemToPhone(onlyItem),
            },
          { icon: Trash, label: t('common:delete'), isDestructive: true, onPress: handleDelete },
        ]}
      />
      <WorkFilePicker
        isVisible={movePicker.isOpen}
        title={t('items.moveTo')}
        value={undefined}
        onChange={move.mutate}
        onClose={movePicker.close}
      />
      {onlyItem && (
        <TextPromptSheet
          isVisible={renameSheet.isOpen}
          title={t('common:rename')}
          label={t('items.name')}
          initialText={onlyItem.title}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={title => rename.mutate({ id: onlyItem.id, title })}
          onClose={renameSheet.close}
        />
      )}
    </Row>
  );
}
