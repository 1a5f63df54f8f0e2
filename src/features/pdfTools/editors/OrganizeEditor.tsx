import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileOutput from 'lucide-react-native/icons/file-output';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Screen } from '@/components/ui';
import {
  deletePages,
  extractPages,
  movePagesEarlier,
  movePagesLater,
  rotatePages,
} from '@/domain/pdf/pageOrder';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ToolFormProps } from '@/modules/toolFlow';
import { spacing } from '@/theme';
import { A4_SIZE } from '@contracts/documentWorker/layout';

import { Toolbar } from '../components/Toolbar';
import { useOperation } from '../hooks/useOperation';
import { usePageOrder } from '../hooks/usePageOrder';
import { PageTile } from './PageTile';

const COLUMN_COUNT = 3;
const EDITS = [
  { key: 'earlier', icon: ArrowLeft, edit: movePagesEarlier, canTakeAll: false },
  { key: 'later', icon: ArrowRight, edit: movePagesLater, canTakeAll: false },
  { key: 'rotate', icon: RotateCw, edit: rotatePages, canTakeAll: true },
  { key: 'extract', icon: FileOutput, edit: extractPages, canTakeAll: false },
  { key: 'delete', icon: Trash2, edit: deletePages, canTakeAll: false },
] as const;

export function OrganizeEditor(props: ToolFormProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'common']);
  const navigation = useNavigation();
  const { source, pageSizes, hasResult } = props;
  const runOperation = useOperation(props);
  const { pages, selected, ...order } = usePageOrder(pageSizes.length);
  const tileWidth = (useWindowDimensions().width - (COLUMN_COUNT + 1) * spacing.sm) / COLUMN_COUNT;
  useDiscardGuard(order.isEdited && !hasResult);

  const actions = EDITS.map(({ key, icon, edit, canTakeAll }) => ({
    label: t(`organize.${key}`),
    icon,
    isDisabled: selected.size === 0 || (selected.size === pages.length && !canTakeAll),
    onPress: () => order.applyEdit(edit),
  }));
  return (
    <Screen
      title={t('tools.organize.title')}
      subtitle={
        selected.size > 0
          ? t('organize.selected', { selectedCount: selected.size })
          : t('organize.hint')
      }
      onBack={navigation.goBack}
      actions={[
        { icon: Undo2, label: t('common:undo'), isDisabled: !order.isEdited, onPress: order.undo },
        { icon: ListChecks, label: t('organize.selectAll'), onPress: order.toggleAll },
      ]}
      isScrollable={false}
      footer={
        <>
          <Toolbar actions={actions} />
          <Button
            label={t('tools.organize.action')}
            isDisabled={!order.isEdited}
            onPress={() => runOperation('select-pages', { ...source, pages })}
          />
        </>
      }
    >
      <FlatList
        data={pages}
        numColumns={COLUMN_COUNT}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={page => String(page.pageIndex)}
        contentContainerStyle={styles.grid}
        columnWrapperStyle={styles.row}
        renderItem={({ item: page }) => (
          <PageTile
            source={source}
            page={page}
            pageSize={pageSizes[page.pageIndex] ?? A4_SIZE}
            width={tileWidth}
            isSelected={selected.has(page.pageIndex)}
            onPress={() => order.togglePage(page.pageIndex)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm, padding: spacing.sm },
  row: { gap: spacing.sm },
});
