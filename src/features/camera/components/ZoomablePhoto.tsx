import { type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp, fitSize, type Point, type Size } from '@/imaging/geometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface Transform extends Point {
  scale: number;
}

interface ZoomablePhotoProps {
  uri: string;
  imageSize: Size;
  viewportSize: Size;
  label: string;
}

/** Pinch, pan and double tap, with the photo's edges kept against the viewport's. */
export function ZoomablePhoto({
  uri,
  imageSize,
  viewportSize,
  label,
}: ZoomablePhotoProps): ReactElement {
  const fittedSize = fitSize(imageSize, viewportSize);
  const transform = useSharedValue<Transform>({ x: 0, y: 0, scale: 1 });

  function constrain({ x, y, scale }: Transform): Transform {
    'worklet';
    const maxX = Math.max(0, (fittedSize.width * scale - viewportSize.width) / 2);
    const maxY = Math.max(0, (fittedSize.height * scale - viewportSize.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  }

  /** The point of the photo under `focus` stays there. */
  function zoomAround(focus: Point, scale: number): Transform {
    'worklet';
    const current = transform.get();
    const growth = scale / current.scale;
    const focusX = focus.x - viewportSize.width / 2;
    const focusY = focus.y - viewportSize.height / 2;
    return constrain({
      x: focusX - (focusX - current.x) * growth,
      y: focusY - (focusY - current.y) * growth,
      scale,
    });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(zoomAround({ x: focalX, y: focalY }, scale));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(constrain({ x: x + changeX, y: y + changeY, scale }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming({ ...zoomAround({ x, y }, scale) }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={animatedStyle}>
          {/* Android would otherwise decode at the unzoomed size. */}
          <Image source={{ uri }} alt={label} resizeMethod="none" style={fittedSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
