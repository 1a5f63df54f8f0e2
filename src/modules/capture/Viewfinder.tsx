import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { FittedFrame } from '@/components/FittedFrame';
import { ThirdsGrid } from '@/components/ThirdsGrid';
import { StateView, Text, Touchable } from '@/components/ui';
import { formatTrimmedNumber } from '@/domain/numbers';
import type { Point, Size } from '@/imaging/geometry';
import { usePorts } from '@/ports/PortsContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { imageColors } from '@/theme/imageColors';

import type { Camera } from './useCamera';

const PHOTO_PROPORTIONS = { width: 3, height: 4 };
const ZOOM_STEPS = [2, 4];
const FOCUS_RING_SIZE = 64;
const FOCUS_RING_DURATION_MS = 1200;

interface ViewfinderProps {
  camera: Camera;
  hasGrid?: boolean;
  /** Draws over the preview, whose size it receives. */
  renderOverlay?: (frameSize: Size) => ReactNode;
}

/** The live preview in the photo's proportions, with tap to focus and pinch to zoom. */
export function Viewfinder({ camera, hasGrid, renderOverlay }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  if (camera.status === 'unavailable') {
    return (
      <ScrollView contentContainerStyle={styles.unavailable}>
        <StateView
          icon={CameraOff}
          tone="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('common:retry'), onPress: camera.retry }}
        />
      </ScrollView>
    );
  }
  return (
    <FittedFrame contentSize={PHOTO_PROPORTIONS}>
      {frameSize => (
        <>
          <FocusablePreview camera={camera} />
          {hasGrid && <ThirdsGrid />}
          {renderOverlay?.(frameSize)}
          {camera.capabilities.maxZoom > 1 && <ZoomButton camera={camera} />}
        </>
      )}
    </FittedFrame>
  );
}

function FocusablePreview({ camera }: { camera: Camera }): ReactElement {
  const { CameraView } = usePorts();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      camera.focus({ x, y });
      setFocusPoint({ x, y });
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange }) => camera.scaleZoom(scaleChange),
  });
  const gesture = useCompetingGestures(pinch, tap);

  useEffect(() => {
    if (!focusPoint) return;
    const timer = setTimeout(() => setFocusPoint(null), FOCUS_RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.preview}>
        <CameraView {...camera.viewProps} />
        {focusPoint && (
          <View style={[styles.focusRing, { left: focusPoint.x, top: focusPoint.y }]} />
        )}
      </View>
    </GestureDetector>
  );
}

function ZoomButton({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation('camera');
  const { zoom } = camera.viewProps;
  const factor = `${formatTrimmedNumber(zoom, 1)}×`;
  const nextZoom = ZOOM_STEPS.find(step => step > zoom && step <= camera.capabilities.maxZoom) ?? 1;
  return (
    <Touchable
      aria-label={t('controls.zoom', { factor })}
      onPress={() => camera.setZoom(nextZoom)}
      style={styles.zoomButton}
    >
      <Text variant="captionStrong">{factor}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1, padding: spacing.lg },
  preview: { flex: 1, overflow: 'hidden' },
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderWidth: 2,
    borderColor: imageColors.accent,
    borderRadius: radii.pill,
  },
  zoomButton: {
    position: 'absolute',
    top: '45%',
    right: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: imageColors.dimmed,
  },
});
