import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useDisclosure } from '@/hooks/useDisclosure';
import { moveItems, useItemActions, useShareAction } from '@/modules/items';
import { useServices } from '@/modules/services';
import { WorkFilePicker } from '@/modules/workFiles';

interface PhotoMenuProps {
  isVisible: boolean;
  item: Item;
  onClose: () => void;
}

export function PhotoMenu({ isVisible, item, onClose }: PhotoMenuProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const { saveItemToPhone, deleteItems } = useItemActions();
  const shareAction = useShareAction({ itemIds: [item.id] });
  const workFilePicker = useDisclosure();
  const move = useMutation({
    mutationFn: (workFileId: string | null) => moveItems(services, [item.id], workFileId),
  });

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={item.title}
        onClose={onClose}
        actions={[
          shareAction,
          { icon: FolderInput, label: t('viewer.move'), onPress: workFilePicker.open },
          {
            icon: ScanText,
            label: t('viewer.readText'),
            onPress: () => navigation.navigate('ReadText', { itemId: item.id }),
          },
          { icon: Download, label: t('common:saveToPhone'), onPress: () => saveItemToPhone(item) },
          {
            icon: Trash2,
            label: t('common:delete'),
            isDestructive: true,
            onPress: () => {
              deleteItems([item.id]);
              navigation.goBack();
            },
          },
        ]}
      />
      <WorkFilePicker
        isVisible={workFilePicker.isOpen}
        value={item.workFileId}
        onChange={move.mutate}
        onClose={workFilePicker.close}
      />
    </>
  );
}
