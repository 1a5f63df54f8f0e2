import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { MapPlot } from '@/domain/measurement/plot';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { type MeasureDraft, type MeasureStart, storeDraft } from '../services/measureDraft';

const MAX_UNDO_STEP_COUNT = 200;

export interface PlotEditor extends MeasureDraft {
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
    draft: start.draft ?? { plot: start.basePlot, visitId: start.visitId },
    history: [] as MeasureDraft[],
  });
  // Two taps can arrive before the next render, and a toast's action outlives its render.
  const stateRef = useRef(state);
  const { mutate: writeDraft } = useMutation({
    mutationFn: (draft: MeasureDraft) => storeDraft(services, start, draft),
  });

  function commit(draft: MeasureDraft, history: MeasureDraft[]): void {
    stateRef.current = { draft, history };
    setState(stateRef.current);
    writeDraft(draft);
  }

  function applyEdit(edit: (plot: MapPlot) => MapPlot): MapPlot | null {
    const { draft, history } = stateRef.current;
    try {
      const plot = edit(draft.plot);
      // A plot that starts over no longer belongs to the visit of the draft that was resumed.
      const visitId = plot.points.length === 0 ? start.visitId : draft.visitId;
      commit({ plot, visitId }, [...history, draft].slice(-MAX_UNDO_STEP_COUNT));
      return plot;
    } catch (error) {
      services.ports.haptics.trigger('warning');
      showToast({ message: getErrorMessage(error) });
      return null;
    }
  }

  function commitWithMode(draft: MeasureDraft, mode: MapPlot['mode'], history: MeasureDraft[]) {
    commit({ ...draft, plot: { ...draft.plot, mode } }, history);
  }

  function undo(): void {
    const { draft, history } = stateRef.current;
    const previousDraft = history.at(-1);
    if (previousDraft) commitWithMode(previousDraft, draft.plot.mode, history.slice(0, -1));
  }

  return {
    ...state.draft,
    canUndo: state.history.length > 0,
    applyEdit,
    undo,
    setMode: mode => commitWithMode(stateRef.current.draft, mode, stateRef.current.history),
  };
}
