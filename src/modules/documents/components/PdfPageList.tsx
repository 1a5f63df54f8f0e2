import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FlatList, GestureDetector, ScrollView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Column, IconButton, Text } from '@/components/ui';
import { createStyleHook, radii, spacing } from '@/theme';
import type { PdfSource, Size } from '@contracts/documentWorker/files';

import { PdfPageImage } from './PdfPageImage';
import { MAX_ZOOM, MIN_ZOOM, usePageZoom } from './usePageZoom';

const ZOOM_STEP = 1.6;
/** Lets the last page scroll clear of the floating controls. */
const END_SPACE = 72;

interface PageRow {
  size: Size;
  offset: number;
  length: number;
}

/** The gaps scale with the pages, so that zooming multiplies every offset alike. */
function layOutRows(pageSizes: Size[], listWidth: number, gap: number): PageRow[] {
  let offset = 0;
  return pageSizes.map(pageSize => {
    const width = listWidth - 2 * gap;
    const size = { width, height: (width * pageSize.height) / pageSize.width };
    const row = { size, offset, length: size.height + gap };
    offset += row.length;
    return row;
  });
}

/** A scrolling, zoomable column of pages. Only those near the viewport are rendered. */
export function PdfPageList({
  source,
  pageSizes,
}: {
  source: PdfSource;
  pageSizes: Size[];
}): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(window);
  const [currentPage, setCurrentPage] = useState(1);
  const horizontalRef = useRef<ScrollView>(null);
  const listRef = useRef<FlatList<PageRow>>(null);
  const { zoom, zoomBy, pinch, pinchStyle, recordScroll, takeTargetOffset } = usePageZoom(viewport);
  const listWidth = viewport.width * zoom;
  const rows = useMemo(
    () => layOutRows(pageSizes, listWidth, spacing.md * zoom),
    [pageSizes, listWidth, zoom],
  );

  function handleVerticalScroll(y: number): void {
    recordScroll({ y });
    setCurrentPage(Math.max(1, rows.filter(row => row.offset <= y + viewport.height / 3).length));
  }

  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.viewport} onLayout={event => setViewport(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, pinchStyle]}>
          <ScrollView
            ref={horizontalRef}
            horizontal
            bounces={false}
            simultaneousWith={pinch}
            scrollEventThrottle={32}
            onScroll={event => recordScroll({ x: event.nativeEvent.contentOffset.x })}
            onContentSizeChange={() => {
              const x = takeTargetOffset('x');
              if (x !== undefined) horizontalRef.current?.scrollTo({ x, animated: false });
            }}
          >
            <FlatList
              ref={listRef}
              data={rows}
              style={{ width: listWidth, height: viewport.height }}
              contentContainerStyle={styles.pages}
              simultaneousWith={pinch}
              initialNumToRender={2}
              maxToRenderPerBatch={2}
              windowSize={5}
              scrollEventThrottle={32}
              getItemLayout={(_, index) => ({ offset: 0, length: 0, ...rows[index], index })}
              onScroll={event => handleVerticalScroll(event.nativeEvent.contentOffset.y)}
              onContentSizeChange={() => {
                const offset = takeTargetOffset('y');
                if (offset !== undefined)
                  listRef.current?.scrollToOffset({ offset, animated: false });
              }}
              renderItem={({ item: row, index }) => (
                <View style={[styles.row, { height: row.length }]}>
                  <PdfPageImage source={source} pageIndex={index} size={row.size} />
                </View>
              )}
            />
          </ScrollView>
        </Animated.View>
        {rows.length > 1 && (
          <Text variant="captionStrong" color="onHeader" style={styles.pageNumber}>
            {t('pageOfCount', { page: currentPage, pageCount: rows.length })}
          </Text>
        )}
        <Column gap="sm" style={styles.zoomButtons}>
          {zoom > MIN_ZOOM && (
            <IconButton
              icon={ZoomOut}
              label={t('zoomOut')}
              variant="floating"
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
          )}
          <IconButton
            icon={ZoomIn}
            label={t('zoomIn')}
            variant="floating"
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </Column>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.divider },
  fill: { flex: 1 },
  pages: { paddingBottom: END_SPACE },
  row: { alignItems: 'center', justifyContent: 'flex-end' },
  pageNumber: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    // Pages are white in both colour schemes, so the label is dark in both.
    backgroundColor: colors.header,
  },
  zoomButtons: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
}));
