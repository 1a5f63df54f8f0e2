import { type RefObject, useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import {
  fitCamera,
  getBounds,
  getMetersPerPoint,
  getPositionAt,
  getScreenDistance,
  getViewBounds,
} from '@/domain/maps/mercator';
import type { MapCamera, Size } from '@/domain/maps/types';
import { useLatest } from '@/hooks/useLatest';
import type { MapViewHandle } from '@/ports/map';

import type { MapCanvasProps, MapInsets } from '../types';

const PLOT_ZOOM = 17.5;
const MAX_FIT_ZOOM = 20;
/** Leaves room for corner markers, side labels and the floating controls. */
const FIT_MARGIN = 80;
const MIN_FIT_SIZE = 96;
/** During a movement, the grid and the scale are redrawn after this much change. */
const REDRAW_ZOOM_CHANGE = 0.2;
const REDRAW_DISTANCE = 200;

interface CanvasCameraOptions extends Pick<
  MapCanvasProps,
  'ref' | 'initialPoints' | 'onCameraSettle'
> {
  size: Size;
  isMeasured: boolean;
  insets: MapInsets;
  lastCamera: MapCamera;
  saveCamera: (camera: MapCamera) => void;
}

interface CanvasCamera {
  mapViewRef: RefObject<MapViewHandle | null>;
  /** Follows a movement in coarse steps, and is exact once it has ended. */
  camera: MapCamera;
  handleCameraChange: (camera: MapCamera, isSettled: boolean) => void;
}

/** The map's camera is centred on the whole view. Callers see one centred on the uncovered area. */
export function useCanvasCamera(options: CanvasCameraOptions): CanvasCamera {
  const { ref, initialPoints = [], size, isMeasured, insets, lastCamera, saveCamera } = options;
  const uncoveredSize = { width: size.width, height: size.height - insets.top - insets.bottom };
  const focusOffsetY = (insets.top - insets.bottom) / 2;

  function shiftCamera(source: MapCamera, y: number): MapCamera {
    return { center: getPositionAt(source, { x: 0, y }), zoom: source.zoom };
  }
  const toFocusCamera = (viewCamera: MapCamera) => shiftCamera(viewCamera, focusOffsetY);
  const toViewCamera = (focusCamera: MapCamera) => shiftCamera(focusCamera, -focusOffsetY);

  function getFittedCamera(points: LatLng[]): MapCamera {
    const fitSize = {
      width: Math.max(MIN_FIT_SIZE, uncoveredSize.width - 2 * FIT_MARGIN),
      height: Math.max(MIN_FIT_SIZE, uncoveredSize.height - 2 * FIT_MARGIN),
    };
    const maxZoom = points.length === 1 ? PLOT_ZOOM : MAX_FIT_ZOOM;
    return toViewCamera(fitCamera(getBounds(points), fitSize, maxZoom));
  }

  const mapViewRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(() =>
    initialPoints.length > 0 ? getFittedCamera(initialPoints) : toViewCamera(lastCamera),
  );
  const liveCamera = useRef(camera);

  function fitPoints(points: LatLng[]) {
    if (points.length > 0) mapViewRef.current?.moveCamera(getFittedCamera(points));
  }

  function reportCamera() {
    const focusCamera = toFocusCamera(liveCamera.current);
    options.onCameraSettle?.(focusCamera, getViewBounds(focusCamera, uncoveredSize));
  }

  function handleCameraChange(nextCamera: MapCamera, isSettled: boolean) {
    liveCamera.current = nextCamera;
    const hasMovedFar =
      Math.abs(nextCamera.zoom - camera.zoom) > REDRAW_ZOOM_CHANGE ||
      getScreenDistance(camera, nextCamera.center) > REDRAW_DISTANCE;
    if (isSettled || hasMovedFar) setCamera(nextCamera);
    if (!isSettled) return;
    saveCamera(toFocusCamera(nextCamera));
    reportCamera();
  }

  // Before its first layout the canvas assumes the window's size, so the first fit can be off.
  const refitRef = useLatest(() => fitPoints(initialPoints));
  const wasMeasuredAtMount = useRef(isMeasured).current;
  useEffect(() => {
    if (isMeasured && !wasMeasuredAtMount) refitRef.current();
  }, [isMeasured, wasMeasuredAtMount, refitRef]);

  const reportCameraRef = useLatest(reportCamera);
  useEffect(
    () => reportCameraRef.current(),
    [uncoveredSize.width, uncoveredSize.height, reportCameraRef],
  );

  useImperativeHandle(ref, () => ({
    fitPoints,
    centerOn: center => {
      const zoom = Math.max(PLOT_ZOOM, liveCamera.current.zoom);
      mapViewRef.current?.moveCamera(toViewCamera({ center, zoom }));
    },
    getCenter: () => toFocusCamera(liveCamera.current).center,
    getMetersPerPoint: () => getMetersPerPoint(liveCamera.current),
  }));

  return { mapViewRef, camera, handleCameraChange };
}
