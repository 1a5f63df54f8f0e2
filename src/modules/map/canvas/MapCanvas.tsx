import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import type { MapCamera, Size } from '@/domain/maps/types';
import { useStoredState } from '@/hooks/useStoredState';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

import { createBaseStyle } from '../style/baseStyle';
import type { MapCanvasProps } from '../types';
import { Crosshair } from './Crosshair';
import { MapCaptions } from './MapCaptions';
import { useCanvasCamera } from './useCanvasCamera';
import { useCanvasSources } from './useCanvasSources';

const MAX_ZOOM = 22;
const NO_INSETS = { top: 0, bottom: 0 };
const LUCKNOW_CAMERA = { center: { lat: 26.85, lng: 80.95 }, zoom: 17.5 };

const cameraSchema = z.object({
  center: z.object({ lat: z.number(), lng: z.number() }),
  zoom: z.number(),
});

interface LoadedCanvasProps extends MapCanvasProps {
  size: Size;
  isMeasured: boolean;
  lastCamera: MapCamera;
  saveCamera: (camera: MapCamera) => void;
}

function LoadedCanvas(props: LoadedCanvasProps) {
  const { size, insets = NO_INSETS, hasCrosshair, onPress, children } = props;
  const { MapView } = usePorts();
  const { colors } = useTheme();
  const { mapViewRef, camera, handleCameraChange } = useCanvasCamera({ ...props, insets });
  const { sources, attributions, imageryState } = useCanvasSources(props, camera, size);
  const base = useMemo(() => createBaseStyle(colors.background), [colors.background]);

  return (
    <>
      <MapView
        key={colors.background}
        ref={mapViewRef}
        mapStyle={{ base, sources }}
        initialCamera={camera}
        maxZoom={MAX_ZOOM}
        onPress={onPress}
        onCameraChange={handleCameraChange}
      >
        {children}
      </MapView>
      <View style={[styles.uncoveredArea, insets]}>
        {hasCrosshair && <Crosshair />}
        <MapCaptions camera={camera} imageryState={imageryState} attributions={attributions} />
      </View>
    </>
  );
}

/** Fills its parent with imagery or a metric grid, the cadastral overlay and the given shapes. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<Size | null>(null);
  const [lastCamera, saveCamera, isLoaded] = useStoredState(
    'mapCamera',
    cameraSchema,
    LUCKNOW_CAMERA,
  );

  return (
    <View
      style={styles.canvas}
      // A screen covered by another can be laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLayoutSize(layout)}
    >
      {isLoaded && (
        <LoadedCanvas
          {...props}
          size={layoutSize ?? windowSize}
          isMeasured={layoutSize !== null}
          lastCamera={lastCamera}
          saveCamera={saveCamera}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  uncoveredArea: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
