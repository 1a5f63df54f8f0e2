import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { PagePoint } from '@/domain/pdf/pageBoxes';
import { PdfPageImage } from '@/modules/documents';
import { createStyleHook, spacing } from '@/theme';
import type { PdfSource, Size } from '@contracts/documentWorker/files';

import type { Placements } from '../hooks/usePlacements';
import { PlacementBox } from './PlacementBox';

/** A finger that travels further than this, in points, was not tapping. */
const MAX_TAP_DISTANCE = 10;

interface PageStageProps {
  source: PdfSource;
  placements: Placements;
  onPressPage: (point: PagePoint) => void;
}

/** The current page with its boxes. Zoomed in, it scrolls in both directions. */
export function PageStage({ source, placements, onPressPage }: PageStageProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const styles = useStyles();
  const window = useWindowDimensions();
  const [stageSize, setStageSize] = useState<Size>(window);
  const [isDragging, setIsDragging] = useState(false);
  const touchStart = useRef({ x: 0, y: 0 });
  const { pageIndex, pageSize, zoom } = placements;
  const scale =
    zoom *
    Math.min(
      (stageSize.width - 2 * spacing.md) / pageSize.width,
      (stageSize.height - 2 * spacing.md) / pageSize.height,
    );
  const frameSize = { width: pageSize.width * scale, height: pageSize.height * scale };

  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const distance = Math.hypot(locationX - touchStart.current.x, locationY - touchStart.current.y);
    if (distance <= MAX_TAP_DISTANCE)
      onPressPage({ x: locationX / frameSize.width, y: locationY / frameSize.height });
  }

  return (
    <View style={styles.stage} onLayout={event => setStageSize(event.nativeEvent.layout)}>
      <ScrollView scrollEnabled={!isDragging} bounces={false} contentContainerStyle={styles.fill}>
        <ScrollView
          horizontal
          scrollEnabled={!isDragging}
          bounces={false}
          contentContainerStyle={[styles.fill, styles.centered]}
        >
          <View style={frameSize}>
            <PdfPageImage key={pageIndex} source={source} pageIndex={pageIndex} size={frameSize} />
            <View
              testID="page-surface"
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderGrant={({ nativeEvent }) => {
                touchStart.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
              }}
              onResponderRelease={handleRelease}
            />
            {placements.all
              .filter(placement => placement.pageIndex === pageIndex)
              .map((placement, index) => (
                <PlacementBox
                  key={placement.id}
                  placement={placement}
                  label={t('editor.box', { number: index + 1 })}
                  frameSize={frameSize}
                  isSelected={placement === placements.selected}
                  onChange={box => placements.setBox(placement.id, box)}
                  onDragChange={isNowDragging => {
                    placements.select(placement.id);
                    setIsDragging(isNowDragging);
                  }}
                />
              ))}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.divider },
  fill: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', padding: spacing.md },
}));
