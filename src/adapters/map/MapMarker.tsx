import { Marker, ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeSyntheticEvent, Platform, View } from 'react-native';

import { fromLngLat, toLngLat } from '@/domain/maps/mercator';
import type { MapMarkerProps } from '@/ports/map';

/** A marker's press bubbles up to the map's `onPress` unless it is stopped. */
function consumePress(event: NativeSyntheticEvent<unknown>, onPress: () => void) {
  event.stopPropagation();
  onPress();
}

function AnnotationMarker({
  position,
  accessibilityLabel,
  onPress,
  onDrag,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const annotationRef = useRef<ViewAnnotationRef>(null);
  const hasLayout = useRef(false);
  const [remountCount, setRemountCount] = useState(0);

  function remountAnnotation() {
    hasLayout.current = false;
    setRemountCount(count => count + 1);
  }

  // Android draws the children into a bitmap, which it redraws by itself only when resized. It runs
  // a command before the same frame's view updates, and a refresh before the first layout throws.
  useEffect(() => {
    if (!hasLayout.current) return;
    const frameId = requestAnimationFrame(() => annotationRef.current?.refresh());
    return () => cancelAnimationFrame(frameId);
  }, [children]);

  return (
    <ViewAnnotation
      key={remountCount}
      ref={annotationRef}
      lngLat={toLngLat(position)}
      draggable={onDragEnd !== undefined}
      onPress={onPress && (event => consumePress(event, onPress))}
      // iOS reports the removal of a selected annotation as a press on the map, except directly
      // after the tap that selected it. Remounting then leaves no annotation selected.
      onSelect={Platform.OS === 'ios' ? remountAnnotation : undefined}
      onDrag={({ nativeEvent }) => onDrag?.(fromLngLat(nativeEvent.lngLat))}
      onDragEnd={({ nativeEvent }) => {
        // Returns the annotation to `position` when the drag leaves that value unchanged.
        remountAnnotation();
        onDragEnd?.(fromLngLat(nativeEvent.lngLat));
      }}
    >
      <View
        collapsable={false}
        accessible
        accessibilityLabel={accessibilityLabel}
        onLayout={() => {
          hasLayout.current = true;
        }}
      >
        {children}
      </View>
    </ViewAnnotation>
  );
}

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { position, accessibilityLabel, onPress, onDragEnd, children } = props;
  // On iOS the library's Marker is an annotation too, but has no `onSelect`.
  if (onDragEnd || Platform.OS === 'ios') return <AnnotationMarker {...props} />;
  return (
    <Marker
      lngLat={toLngLat(position)}
      onPress={onPress && (event => consumePress(event, onPress))}
    >
      <View collapsable={false} accessible accessibilityLabel={accessibilityLabel}>
        {children}
      </View>
    </Marker>
  );
}
