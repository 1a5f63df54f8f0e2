import { Marker, ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeSyntheticEvent, View } from 'react-native';

import { fromLngLat, toLngLat } from '@/domain/maps/mercator';
import type { MapMarkerProps } from '@/ports/map';

/** A marker's press bubbles up to the map's `onPress` unless it is stopped. */
function consumePress(event: NativeSyntheticEvent<unknown>, onPress: MapMarkerProps['onPress']) {
  event.stopPropagation();
  onPress?.();
}

function DraggableMarker({
  position,
  accessibilityLabel,
  onPress,
  onDrag,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const annotationRef = useRef<ViewAnnotationRef>(null);
  const hasLayout = useRef(false);
  // Remounting returns the annotation to `position` when a drag leaves that value unchanged.
  const [dragCount, setDragCount] = useState(0);

  // Android draws the children into a bitmap, which it redraws by itself only when resized.
  // A refresh before the first layout throws.
  useEffect(() => {
    if (hasLayout.current) annotationRef.current?.refresh();
  }, [children]);

  return (
    <ViewAnnotation
      key={dragCount}
      ref={annotationRef}
      lngLat={toLngLat(position)}
      draggable
      onPress={event => consumePress(event, onPress)}
      onDrag={({ nativeEvent }) => onDrag?.(fromLngLat(nativeEvent.lngLat))}
      onDragEnd={({ nativeEvent }) => {
        hasLayout.current = false;
        setDragCount(count => count + 1);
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
  if (onDragEnd) return <DraggableMarker {...props} />;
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
