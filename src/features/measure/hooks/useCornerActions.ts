import { useState } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import {
  createPlacedCorner,
  deleteCorner,
  getMidpoint,
  insertCorner,
  moveCorner,
} from '@/domain/measurement/editPlot';
import { type Corner, isCornerInaccurate } from '@/domain/measurement/plot';
import { usePorts } from '@/ports/PortsContext';

import { findSnapTarget } from '../services/selectAnnotations';
import type { MapCameraControl } from './useMapCamera';
import type { PlotEditor } from './usePlotEditor';

export interface CornerActions {
  selectedIndex: number | null;
  selectCorner(index: number | null): void;
  /** A corner placed by hand, snapped to a nearby corner of another measurement. */
  snapCorner(position: LatLng): Corner;
  /** Moves the corner at `index`, by default the selected one; with none, adds a corner. */
  putCorner(corner: Corner, index?: number | null): void;
  /** Inserts a corner in the middle of the side after the selected one, and selects it. */
  splitSide(): void;
  deleteSelectedCorner(): void;
}

export function useCornerActions(
  { plot, applyEdit }: PlotEditor,
  camera: MapCameraControl,
  snapTargets: Corner[],
): CornerActions {
  const { haptics } = usePorts();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex =
    chosenIndex !== null && chosenIndex < plot.points.length ? chosenIndex : null;

  function selectCorner(index: number | null): void {
    setChosenIndex(index);
    const corner = index === null ? undefined : plot.points[index];
    if (corner) camera.revealPosition(corner);
  }

  function snapCorner(position: LatLng): Corner {
    const target = camera.viewport && findSnapTarget(position, snapTargets, camera.viewport.zoom);
    return target ?? createPlacedCorner(position);
  }

  function putCorner(corner: Corner, index = selectedIndex): void {
    const editedPlot = applyEdit(current =>
      index === null
        ? insertCorner(current, current.points.length, corner)
        : moveCorner(current, index, corner),
    );
    if (!editedPlot) return;
    setChosenIndex(null);
    if (corner.acc === null) haptics.trigger('tick');
    else haptics.trigger(isCornerInaccurate(corner) || corner.isMocked ? 'warning' : 'success');
  }

  function splitSide(): void {
    if (selectedIndex === null) return;
    const start = plot.points[selectedIndex];
    const end = plot.points[(selectedIndex + 1) % plot.points.length];
    if (!start || !end) return;
    const corner = createPlacedCorner(getMidpoint(start, end));
    if (!applyEdit(current => insertCorner(current, selectedIndex + 1, corner))) return;
    setChosenIndex(selectedIndex + 1);
    camera.revealPosition(corner);
  }

  function deleteSelectedCorner(): void {
    if (selectedIndex === null) return;
    applyEdit(current => deleteCorner(current, selectedIndex));
    setChosenIndex(null);
  }

  return { selectedIndex, selectCorner, snapCorner, putCorner, splitSide, deleteSelectedCorner };
}
