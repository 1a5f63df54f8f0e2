import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import { containsPosition } from '@/domain/maps/mercator';
import type { GeoBounds, MapCamera } from '@/domain/maps/types';
import { useLatest } from '@/hooks/useLatest';
import type { MapCanvasHandle } from '@/modules/map';

import type { Viewport } from '../services/selectAnnotations';

export interface MapCameraControl {
  canvasRef: RefObject<MapCanvasHandle | null>;
  viewport: Viewport | null;
  handleCameraSettle(camera: MapCamera, bounds: GeoBounds): void;
  /** Centres the map on the user now, or at the next fix. */
  showUser(): void;
  /** Moves the map only if `position` is out of view. */
  revealPosition(position: LatLng): void;
}

/** Tracks the viewport, and follows a user who walks out of it but not one who has panned away. */
export function useMapCamera(userPosition: LatLng | null): MapCameraControl {
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isUserRequested, setIsUserRequested] = useState(false);
  const previousPositionRef = useRef<LatLng | null>(null);

  const isInView = (position: LatLng) => !viewport || containsPosition(viewport.bounds, position);
  const isInViewRef = useLatest(isInView);

  useEffect(() => {
    const previousPosition = previousPositionRef.current;
    previousPositionRef.current = userPosition;
    if (!userPosition) return;
    const hasWalkedOut =
      previousPosition &&
      isInViewRef.current(previousPosition) &&
      !isInViewRef.current(userPosition);
    if (isUserRequested || hasWalkedOut) canvasRef.current?.centerOn(userPosition);
    setIsUserRequested(false);
  }, [userPosition, isUserRequested, isInViewRef]);

  return {
    canvasRef,
    viewport,
    handleCameraSettle: ({ zoom }, bounds) => setViewport({ zoom, bounds }),
    showUser: useCallback(() => setIsUserRequested(true), []),
    revealPosition: position => {
      if (!isInView(position)) canvasRef.current?.centerOn(position);
    },
  };
}
