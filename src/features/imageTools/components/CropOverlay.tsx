import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ThirdsGrid } from '@/components/ThirdsGrid';
import type { Point, Rect, Size } from '@/imaging/geometry';
import { radii } from '@/theme';
import { imageColors } from '@/theme/imageColors';

import { type CropHandle, dragCrop, findCropHandle, HANDLE_REACH } from '../services/cropGeometry';

const KNOB_SIZE = 20;
const KNOB_OFFSET = -KNOB_SIZE / 2;
const KNOB_POSITIONS = [
  { top: KNOB_OFFSET, left: KNOB_OFFSET },
  { top: KNOB_OFFSET, right: KNOB_OFFSET },
  { bottom: KNOB_OFFSET, left: KNOB_OFFSET },
  { bottom: KNOB_OFFSET, right: KNOB_OFFSET },
];

interface CropOverlayProps {
  frameSize: Size;
  /** In fractions of `frameSize`. */
  crop: Rect;
  /** Called when a drag ends. The drag itself runs on the UI thread. */
  onChange: (crop: Rect) => void;
}

export function CropOverlay({ frameSize, crop, onChange }: CropOverlayProps): ReactElement {
  const { width, height } = frameSize;
  const liveCrop = useSharedValue(crop);
  const handle = useSharedValue<CropHandle>({ x: null, y: null });
  const touchDownPoint = useSharedValue<Point>({ x: 0, y: 0 });
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const pan = usePanGesture({
    testID: 'crop-pan',
    minDistance: 1,
    onBegin: ({ x, y }) => {
      touchDownPoint.set({ x, y });
      const touch = { x: x - HANDLE_REACH, y: y - HANDLE_REACH };
      handle.set(findCropHandle(crop, touch, { width, height }));
    },
    onUpdate: ({ x, y }) => {
      const start = touchDownPoint.get();
      const offset = { x: (x - start.x) / width, y: (y - start.y) / height };
      liveCrop.set(dragCrop(crop, handle.get(), offset));
    },
    onDeactivate: () => scheduleOnRN(onChange, liveCrop.get()),
  });

  const shadeStyle = useAnimatedStyle(() => {
    const rect = liveCrop.get();
    return {
      borderLeftWidth: rect.x * width,
      borderTopWidth: rect.y * height,
      borderRightWidth: Math.max(0, 1 - rect.x - rect.width) * width,
      borderBottomWidth: Math.max(0, 1 - rect.y - rect.height) * height,
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <View testID="crop-area" style={styles.touchArea}>
        <Animated.View style={[styles.shade, shadeStyle]}>
          <View style={styles.window}>
            <ThirdsGrid />
            {KNOB_POSITIONS.map((position, index) => (
              <View key={index} style={[styles.knob, position]} />
            ))}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, margin: -HANDLE_REACH, padding: HANDLE_REACH },
  shade: { flex: 1, borderColor: imageColors.dimmed },
  window: { flex: 1, borderWidth: 1, borderColor: imageColors.white },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 3,
    borderColor: imageColors.accent,
    borderRadius: radii.pill,
    backgroundColor: imageColors.white,
  },
});
