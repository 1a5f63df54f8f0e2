import { Marker } from 'maplibre-gl';
import { type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '@/ports/map';

import { GlMapContext } from './GlMapContext';

function createMarker(getProps: () => MapMarkerProps): Marker {
  const marker = new Marker({ element: document.createElement('div') });
  const getPosition = () => ({ lat: marker.getLngLat().lat, lng: marker.getLngLat().lng });
  marker.on('drag', () => getProps().onDrag?.(getPosition()));
  marker.on('dragend', () => {
    const position = getPosition();
    marker.setLngLat(getProps().position);
    getProps().onDragEnd?.(position);
  });
  marker.getElement().addEventListener('click', event => {
    const { onPress, onDragEnd } = getProps();
    if (onPress || onDragEnd) event.stopPropagation();
    onPress?.();
  });
  return marker.setLngLat(getProps().position);
}

export function MapMarker(props: MapMarkerProps): ReactElement {
  const map = useContext(GlMapContext);
  const propsRef = useRef(props);
  propsRef.current = props;
  const [marker] = useState(() => createMarker(() => propsRef.current));
  const { lat, lng } = props.position;
  const isDraggable = props.onDragEnd !== undefined;

  useEffect(() => {
    if (!map) return;
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat({ lat, lng }).setDraggable(isDraggable);
  }, [marker, lat, lng, isDraggable]);

  return createPortal(
    <div data-testid={`map-marker-${props.id}`} aria-label={props.accessibilityLabel}>
      {props.children}
    </div>,
    marker.getElement(),
  );
}
