import { useEffect, useMemo, useState } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import { createPlacedCorner } from '@/domain/measurement/editPlot';
import type { Corner, MapPlot } from '@/domain/measurement/plot';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { PlotAnalysis } from '@/modules/measurements';
import { useBighaM2 } from '@/modules/units';

import type { MeasureStart } from '../services/measureDraft';
import { type CornerActions, useCornerActions } from './useCornerActions';
import { type CornerRecorder, useCornerRecorder } from './useCornerRecorder';
import { getFix, type GpsState, useGps } from './useGps';
import { type MapCameraControl, useMapCamera } from './useMapCamera';
import { type Neighbours, useNeighbours } from './useNeighbours';
import { usePlotAnalysis } from './usePlotAnalysis';
import { type PlotEditor, usePlotEditor } from './usePlotEditor';

export interface CornerDrag {
  index: number;
  position: LatLng;
}

/** The state of the Measure screen. */
export interface MeasureSession {
  start: MeasureStart;
  editor: PlotEditor;
  corners: CornerActions;
  recorder: CornerRecorder;
  camera: MapCameraControl;
  neighbours: Neighbours;
  gps: GpsState;
  /** Place while the location permission is missing, whatever the plot's own mode. */
  mode: MapPlot['mode'];
  bighaM2: number;
  /** The plot with the corner that is being dragged at its current position. */
  livePlot: MapPlot;
  analysis: PlotAnalysis;
  setDrag(drag: CornerDrag | null): void;
  locateUser(): void;
}

export function useMeasureSession(start: MeasureStart): MeasureSession {
  const editor = usePlotEditor(start);
  const { plot } = editor;
  const [hasLocatedUser, setHasLocatedUser] = useState(false);
  const gps = useGps(plot.mode === 'walk' || hasLocatedUser);
  const mode = gps.status === 'blocked' ? 'place' : plot.mode;
  const camera = useMapCamera(getFix(gps));
  const neighbours = useNeighbours(start);
  const snapTargets = useMemo(
    () => neighbours.shownPlots.flatMap(shown => shown.points),
    [neighbours],
  );
  const corners = useCornerActions(editor, camera, snapTargets);

  function handleRecorded(corner: Corner): void {
    corners.putCorner(corner);
    if (plot.points.length > 0) camera.canvasRef.current?.fitPoints([...plot.points, corner]);
  }
  const recorder = useCornerRecorder(getFix(gps), handleRecorded);
  // A recording belongs to the corner for which it was started.
  const { cancel: cancelRecording } = recorder;
  useEffect(cancelRecording, [cancelRecording, corners.selectedIndex, plot.points, mode]);

  useWakeLock(mode === 'walk' && gps.status !== 'off');

  const { showUser } = camera;
  const isStartingWalk = mode === 'walk' && plot.points.length === 0;
  useEffect(() => {
    if (isStartingWalk) showUser();
  }, [isStartingWalk, showUser]);

  const [drag, setDrag] = useState<CornerDrag | null>(null);
  const livePlot = useMemo(() => {
    const points = plot.points.map((corner, index) =>
      index === drag?.index ? createPlacedCorner(drag.position) : corner,
    );
    // The lots are not shown here, and are too slow to derive on every frame of a drag.
    return { ...plot, points, partition: null };
  }, [plot, drag]);

  const currentBighaM2 = useBighaM2();
  const bighaM2 = start.saved?.bighaM2 ?? currentBighaM2;
  return {
    start,
    editor,
    corners,
    recorder,
    camera,
    neighbours,
    gps,
    mode,
    bighaM2,
    livePlot,
    analysis: usePlotAnalysis(livePlot, bighaM2),
    setDrag,
    locateUser: () => {
      setHasLocatedUser(true);
      showUser();
    },
  };
}
