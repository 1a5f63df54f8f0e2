import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, PixelRatio, StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, spacing, useTheme } from '@/theme';
import type { PdfSource, Size } from '@contracts/documentWorker/files';

/** A few fixed widths, so that zooming reuses pictures instead of rendering at every step. */
const RENDER_WIDTHS_PX = [360, 1100];
const MAX_RENDER_WIDTH_PX = 2200;

interface PdfPageImageProps {
  source: PdfSource;
  pageIndex: number;
  /** On the screen. */
  size: Size;
}

/** Renders its page when mounted, and cancels the job if it is unmounted first. */
export function PdfPageImage({ source, pageIndex, size }: PdfPageImageProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { colors } = useTheme();
  const { documentWorker, files } = usePorts();
  const neededWidthPx = PixelRatio.getPixelSizeForLayoutSize(size.width);
  const widthPx = RENDER_WIDTHS_PX.find(width => width >= neededWidthPx) ?? MAX_RENDER_WIDTH_PX;
  const image = useQuery({
    queryKey: ['pdfPage', source.path, pageIndex, widthPx],
    queryFn: ({ signal }) =>
      documentWorker.run(
        'render-page',
        { path: source.path, password: source.password, pageIndex, widthPx },
        { signal },
      ),
    // A path's content never changes, and the picture stays on disk until the next launch.
    staleTime: Infinity,
    gcTime: Infinity,
    placeholderData: keepPreviousData,
  });

  return (
    <View style={[styles.page, size]}>
      {image.data && (
        <Image
          accessible
          aria-label={t('page', { page: pageIndex + 1 })}
          source={{ uri: files.getUri(image.data.path) }}
          resizeMode="stretch"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {image.isPending && <ActivityIndicator color={colors.textSecondary} />}
      {image.isLoadingError && (
        <Touchable onPress={() => image.refetch()} style={styles.retry}>
          <Text variant="caption" color="textSecondary" align="center">
            {t('pageFailed')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  page: { justifyContent: 'center', backgroundColor: colors.surface, boxShadow: shadows.floating },
  retry: { flex: 1, justifyContent: 'center', padding: spacing.sm },
}));
