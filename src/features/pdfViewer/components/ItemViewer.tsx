import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useItem, useItemActions } from '@/modules/items';
import { PortalSourceNote } from '@/modules/portals';
import { convertItemToToolFile } from '@/modules/toolFlow';

import { ViewerLayout } from './ViewerLayout';

export function ItemViewer({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const itemQuery = useItem(itemId);
  const { deleteItems } = useItemActions();

  function deleteItem(): void {
    deleteItems([itemId]);
    navigation.goBack();
  }

  return (
    <QueryScreen query={itemQuery} title={t('viewer.title')} onBack={navigation.goBack}>
      {item => (
        <ViewerLayout
          file={convertItemToToolFile(item)}
          pageCount={item.pageCount}
          note={item.kind === 'portalPdf' && <PortalSourceNote itemId={itemId} />}
          menuActions={[
            item.kind === 'report' && {
              icon: Pencil,
              label: t('viewer.editReport'),
              onPress: () => navigation.navigate('ReportForm', { itemId }),
            },
            {
              icon: ScanText,
              label: t('viewer.readText'),
              onPress: () => navigation.navigate('ReadText', { itemId }),
            },
            item.kind === 'scan' && {
              icon: FilePlus,
              label: t('viewer.addPages'),
              onPress: () => navigation.navigate('Scanner', { itemId }),
            },
            { icon: Trash2, label: t('common:delete'), isDestructive: true, onPress: deleteItem },
          ]}
        />
      )}
    </QueryScreen>
  );
}
