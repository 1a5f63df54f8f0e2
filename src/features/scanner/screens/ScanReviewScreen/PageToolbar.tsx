import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { usePageEditor } from '../../hooks/useScanDraft';
import type { DraftPage, ScanDestination } from '../../services/scanDraft';

interface PageToolbarProps {
  destination: ScanDestination;
  page: DraftPage;
  pageIndex: number;
  pageCount: number;
}

export function PageToolbar({
  destination,
  page,
  pageIndex,
  pageCount,
}: PageToolbarProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const { changePage, changePages } = usePageEditor(destination);

  function deletePage(): void {
    changePages(pages => pages.filter(({ path }) => path !== page.path));
    const restorePage = (): void =>
      changePages(pages => [...pages.slice(0, pageIndex), page, ...pages.slice(pageIndex)]);
    showToast({
      message: t('review.deleted', { pageNumber: pageIndex + 1 }),
      action: { label: t('common:undo'), onPress: restorePage },
    });
  }

  const tools = [
    {
      icon: Crop,
      label: t('review.crop'),
      onPress: () => navigation.navigate('ScanCrop', { destination, page }),
    },
    {
      icon: RotateCw,
      label: t('review.rotate'),
      onPress: () =>
        changePage(page.path, ({ quarterTurns }) => ({ quarterTurns: (quarterTurns + 1) % 4 })),
    },
    {
      icon: Camera,
      label: t('review.retake'),
      onPress: () => navigation.navigate('ScanCamera', { destination, replacedPath: page.path }),
    },
    {
      icon: ArrowUpDown,
      label: t('review.reorder'),
      onPress: () => navigation.navigate('ScanReorder', { destination }),
      isDisabled: pageCount < 2,
    },
    { icon: Trash, label: t('common:delete'), onPress: deletePage },
  ];
  return (
    <Row gap="xxs" align="flex-start">
      {tools.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable key={label} disabled={isDisabled} onPress={() => onPress()} style={styles.tool}>
          <Icon icon={icon} color="primary" />
          <Text
            variant="caption"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** Five labels must fit side by side on a 320 dp screen. */
const MAX_LABEL_FONT_SIZE = 15;

const useStyles = createStyleHook(({ typography }) => ({
  tool: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: spacing.xxs },
  label: { fontSize: Math.min(typography.caption.fontSize, MAX_LABEL_FONT_SIZE) },
}));
