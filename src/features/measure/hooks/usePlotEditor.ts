import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { MapPlot } from '@/domain/measurement/plot';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { type MeasureStart, storeDraft } from '../services/measureDraft';

const MAX_UNDO_STEP_COUNT = 200;

export interface PlotEditor {
  plot: MapPlot;
  canUndo: boolean;
  /** Applies an edit that can be undone. If `edit` throws, shows why and returns null. */
  applyEdit(edit: (plot: MapPlot) => MapPlot): MapPlot | null;
  undo(): void;
  setMode(mode: MapPlot['mode']): void;
}

/** The plot being measured. Every change is written to the draft at once. */
export function usePlotEditor(start: MeasureStart): PlotEditor {
  const services = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState({
    plot: start.draftPlot ?? start.basePlot,
    history: [] as MapPlot[],
  });
  // Two taps can arrive before the next render, and a toast's action outlives its render.
  const stateRef = useRef(state);
  const { mutate: writeDraft } = useMutation({
    mutationFn: (plot: MapPlot) => storeDraft(services, start, plot),
  });

  function commit(plot: MapPlot, history: MapPlot[]): void {
    stateRef.current = { plot, history };
    setState(stateRef.current);
    writeDraft(plot);
  }

  function applyEdit(edit: (plot: MapPlot) => MapPlot): MapPlot | null {
    const { plot, history } = stateRef.current;
    try {
      const editedPlot = edit(plot);
      commit(editedPlot, [...history, plot].slice(-MAX_UNDO_STEP_COUNT));
      return editedPlot;
    } catch (error) {
      services.ports.haptics.trigger('warning');
      showToast({ message: getErrorMessage(error) });
      return null;
    }
  }

  function undo(): void {
    const { plot, history } = stateRef.current;
    const previousPlot = history.at(-1);
    if (previousPlot) commit({ ...previousPlot, mode: plot.mode }, history.slice(0, -1));
  }

  return {
    plot: state.plot,
    canUndo: state.history.length > 0,
    applyEdit,
    undo,
    setMode: mode => commit({ ...stateRef.current.plot, mode }, stateRef.current.history),
  };
}
