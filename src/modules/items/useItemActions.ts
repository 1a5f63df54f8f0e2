import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/database/schema/items';
import { AppError } from '@/domain/AppError';
import { createFileName, getExtension, getMimeType } from '@/domain/fileNames';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import type { OutgoingFile } from '@/ports/exchange';

import { ITEM_ROUTES } from './itemKinds';
import { restoreItems, trashItems } from './itemService';

export function toOutgoingFile({ id, path, title }: Item): OutgoingFile {
  if (!path) throw new AppError('fileMissing', `Item "${id}" has no path.`);
  return { path, name: createFileName(title, getExtension(path)), mimeType: getMimeType(path) };
}

export interface ItemActions {
  openItem: (item: Pick<Item, 'id' | 'kind'>) => void;
  /** Every item must have a file. */
  sendItems: (items: Item[]) => void;
  saveItemToPhone: (item: Item) => void;
  /** Moves the items to the trash and offers Undo. */
  deleteItems: (itemIds: string[]) => void;
}

export function useItemActions(): ItemActions {
  const { t } = useTranslation(['work', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const { pickers, shareSheet } = services.ports;

  const send = useMutation({
    mutationFn: async (items: Item[]) => shareSheet.sendFiles(items.map(toOutgoingFile)),
  });
  const saveToPhone = useMutation({
    mutationFn: async (item: Item) => pickers.saveFile(toOutgoingFile(item)),
    onSuccess: isSaved => isSaved && showToast({ message: t('common:savedToPhone') }),
  });
  const restore = useMutation({ mutationFn: (ids: string[]) => restoreItems(services, ids) });
  const trash = useMutation({
    mutationFn: (ids: string[]) => trashItems(services, ids),
    onSuccess: (_result, ids) =>
      showToast({
        message: t('items.trashed', { count: ids.length }),
        action: { label: t('common:undo'), onPress: () => restore.mutate(ids) },
      }),
  });

  return {
    openItem: item => navigation.navigate(ITEM_ROUTES[item.kind], { itemId: item.id }),
    sendItems: send.mutate,
    saveItemToPhone: saveToPhone.mutate,
    deleteItems: trash.mutate,
  };
}
