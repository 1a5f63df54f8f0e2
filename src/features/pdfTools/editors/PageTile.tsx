import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { PdfPageImage } from '@/modules/documents';
import { createStyleHook, radii, spacing } from '@/theme';
import type { PdfSource, Size } from '@contracts/documentWorker/files';
import type { PageSelection } from '@contracts/documentWorker/pdfToolOperations';

interface PageTileProps {
  source: PdfSource;
  page: PageSelection;
  pageSize: Size;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PageTile({
  source,
  page,
  pageSize,
  width,
  isSelected,
  onPress,
}: PageTileProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const frameSide = width - 2 * spacing.sm;
  const scale = frameSide / Math.max(pageSize.width, pageSize.height);
  const rotation = { transform: [{ rotate: `${page.quarterTurnCount * 90}deg` }] };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('page', { page: page.pageIndex + 1 })}
      onPress={onPress}
      style={[styles.tile, { width }, isSelected && styles.selected]}
    >
      <View aria-hidden style={[styles.frame, { width: frameSide, height: frameSide }, rotation]}>
        <PdfPageImage
          source={source}
          pageIndex={page.pageIndex}
          size={{ width: pageSize.width * scale, height: pageSize.height * scale }}
        />
      </View>
      <Text variant="captionStrong">{page.pageIndex + 1}</Text>
      {isSelected && (
        <View style={styles.tick}>
          <Icon icon={Check} color="onPrimary" size={16} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  frame: { alignItems: 'center', justifyContent: 'center' },
  tick: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
