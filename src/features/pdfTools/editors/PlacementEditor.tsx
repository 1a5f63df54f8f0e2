import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, Screen, Text } from '@/components/ui';
import type { PagePoint } from '@/domain/pdf/pageBoxes';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import type { ToolFormProps } from '@/modules/toolFlow';
import { spacing } from '@/theme';

import { Toolbar, type ToolbarAction } from '../components/Toolbar';
import type { Placements } from '../hooks/usePlacements';
import { PageStage } from './PageStage';

export interface PlacementEditorProps {
  form: ToolFormProps;
  placements: Placements;
  hint: string;
  /** The toolbar's ways of adding a box. */
  addActions: ToolbarAction[];
  isBusy?: boolean;
  onPressPage: (point: PagePoint) => void;
  onSubmit: () => void;
}

/** The screen of the tools that put boxes on pages: sign, type text, stamp and redact. */
export function PlacementEditor({
  form,
  placements,
  hint,
  addActions,
  isBusy,
  onPressPage,
  onSubmit,
}: PlacementEditorProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'imageTools', 'documents']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { pageIndex, selected } = placements;
  const pageCount = form.pageSizes.length;
  useDiscardGuard(placements.all.length > 0 && !form.hasResult);

  const copyAction: ToolbarAction = {
    label: t('editor.allPages'),
    icon: Copy,
    isDisabled: !selected,
    onPress: () => {
      if (selected) placements.copyToOtherPages(selected);
      showToast({ message: t('editor.copied') });
    },
  };
  const removeAction: ToolbarAction = {
    label: t('editor.remove'),
    icon: Trash2,
    isDisabled: !selected,
    onPress: () => selected && placements.remove(selected),
  };
  return (
    <Screen
      title={t(`${form.tool.textKey}.title`)}
      subtitle={hint}
      onBack={navigation.goBack}
      actions={[{ icon: ZoomIn, label: t('editor.zoom'), onPress: placements.cycleZoom }]}
      isScrollable={false}
      footer={
        <>
          <Toolbar
            actions={[...addActions, ...(pageCount > 1 ? [copyAction] : []), removeAction]}
          />
          <Button
            label={t(`${form.tool.textKey}.action`)}
            isBusy={isBusy}
            isDisabled={placements.all.length === 0}
            onPress={onSubmit}
          />
        </>
      }
    >
      <PageStage source={form.source} placements={placements} onPressPage={onPressPage} />
      {pageCount > 1 && (
        <Row style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t('editor.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => placements.showPage(pageIndex - 1)}
          />
          <Text variant="label">
            {t('documents:pageOfCount', { page: pageIndex + 1, pageCount })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('editor.next')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => placements.showPage(pageIndex + 1)}
          />
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { justifyContent: 'space-between', paddingHorizontal: spacing.sm },
});
