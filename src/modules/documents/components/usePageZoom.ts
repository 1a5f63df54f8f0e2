import { useLayoutEffect, useRef, useState } from 'react';
import { type PinchGesture, usePinchGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@contracts/documentWorker/files';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

export interface Offset {
  x: number;
  y: number;
}

interface PageZoom {
  zoom: number;
  /** Multiplies the zoom, keeping the content at `focus` in the viewport where it is. */
  zoomBy: (factor: number, focus?: Offset) => void;
  pinch: PinchGesture;
  pinchStyle: ReturnType<typeof useAnimatedStyle>;
  recordScroll: (offset: Partial<Offset>) => void;
  /** Returns, once, the scroll offset that the last zoom asks for on this axis. */
  takeTargetOffset: (axis: keyof Offset) => number | undefined;
}

function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** A pinch scales the view on the UI thread. When it ends, the pages are laid out at the new size. */
export function usePageZoom(viewport: Size): PageZoom {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const scrollOffset = useRef<Offset>({ x: 0, y: 0 });
  const targetOffset = useRef<Partial<Offset>>({});
  const pinchScale = useSharedValue(1);
  const pinchFocus = useSharedValue<Offset>({ x: 0, y: 0 });
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  useLayoutEffect(() => pinchScale.set(1), [pinchScale, zoom]);

  function zoomBy(factor: number, focus = center): void {
    const newZoom = clampZoom(zoom * factor);
    if (newZoom === zoom) return;
    const getTarget = (axis: keyof Offset) =>
      Math.max(0, ((scrollOffset.current[axis] + focus[axis]) * newZoom) / zoom - focus[axis]);
    targetOffset.current = { x: getTarget('x'), y: getTarget('y') };
    setZoom(newZoom);
  }

  const pinch = usePinchGesture({
    onActivate: event => {
      'worklet';
      pinchFocus.set({ x: event.focalX, y: event.focalY });
    },
    onUpdate: event => {
      'worklet';
      pinchScale.set(clampZoom(zoom * event.scale) / zoom);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(zoomBy, pinchScale.get(), pinchFocus.get());
    },
  });
  const pinchStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (pinchFocus.get().x - center.x) * (1 - pinchScale.get()) },
      { translateY: (pinchFocus.get().y - center.y) * (1 - pinchScale.get()) },
      { scale: pinchScale.get() },
    ],
  }));

  return {
    zoom,
    zoomBy,
    pinch,
    pinchStyle,
    recordScroll: offset => Object.assign(scrollOffset.current, offset),
    takeTargetOffset: axis => {
      const offset = targetOffset.current[axis];
      targetOffset.current[axis] = undefined;
      return offset;
    },
  };
}
