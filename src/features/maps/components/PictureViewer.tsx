import { type ReactElement, type RefObject, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLng } from '@/domain/geometry/types';
import { fitCamera, getBounds, getBoundsCorners } from '@/domain/maps/mercator';
import type { MapCamera, PlanePoint, Size } from '@/domain/maps/types';
import { createBaseStyle, createImageSource, Crosshair } from '@/modules/map';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

import type { OverlayPicture } from '../services/importOverlay';
import { ControlPointMarkers } from './ControlPointMarkers';

// The picture is laid at the equator, where the projection is linear, to reuse the map's gestures.
const DEGREES_PER_PIXEL = 1e-5;
/** About eight screen points to a pixel. */
const MAX_ZOOM = 19;
const UNCHANGED = { opacity: 1, offset: { eastM: 0, northM: 0 } };

export function convertPixelToPosition({ x, y }: PlanePoint): LatLng {
  return { lat: -y * DEGREES_PER_PIXEL, lng: x * DEGREES_PER_PIXEL };
}

export function convertPositionToPixel({ lat, lng }: LatLng): PlanePoint {
  return { x: lng / DEGREES_PER_PIXEL, y: -lat / DEGREES_PER_PIXEL };
}

function getPictureBounds({ width, height }: Size) {
  return getBounds(
    [
      { x: 0, y: 0 },
      { x: width, y: height },
    ].map(convertPixelToPosition),
  );
}

/** The camera that shows the whole picture in a square of `viewWidth`. */
export function fitPicture(picture: Size, viewWidth: number): MapCamera {
  return fitCamera(getPictureBounds(picture), { width: viewWidth, height: viewWidth }, MAX_ZOOM);
}

interface PictureViewerProps {
  picture: OverlayPicture;
  markedPixels: PlanePoint[];
  /** Gives the first view and receives every change, so that the view outlives this component. */
  cameraRef: RefObject<MapCamera>;
}

/** A picture that pans and zooms under a crosshair. */
export function PictureViewer({
  picture,
  markedPixels,
  cameraRef,
}: PictureViewerProps): ReactElement {
  const { MapView, files } = usePorts();
  const { colors } = useTheme();
  const mapStyle = useMemo(() => {
    const image = { path: picture.path, corners: getBoundsCorners(getPictureBounds(picture)) };
    return {
      base: createBaseStyle(colors.divider),
      sources: [createImageSource(image, files.getUri(picture.path), UNCHANGED)],
    };
  }, [picture, files, colors]);

  return (
    <View style={styles.fill}>
      <MapView
        key={colors.divider}
        mapStyle={mapStyle}
        initialCamera={cameraRef.current}
        maxZoom={MAX_ZOOM}
        onCameraChange={camera => {
          cameraRef.current = camera;
        }}
      >
        <ControlPointMarkers positions={markedPixels.map(convertPixelToPosition)} />
      </MapView>
      <Crosshair />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
