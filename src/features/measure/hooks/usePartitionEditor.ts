import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartitionPlan, PlotDetails } from '@/domain/measurement/plot';
import { useToast } from '@/hooks/useToast';
import type { PlotAnalysis } from '@/modules/measurements';
import { useServices } from '@/modules/services';

import {
  applyPartitionChanges,
  type PartitionChanges,
  type PartitionedPlot,
  type PartitionStart,
  savePartition,
  storePartitionDraft,
} from '../services/partitionDraft';
import { useDraftKeptToast } from './useDraftKeptToast';
import { usePlotAnalysis } from './usePlotAnalysis';

export interface PartitionEditorState {
  plot: PartitionedPlot;
  /** May lag `plot` by a render, so that typing stays smooth on a plot with many corners. */
  analysis: PlotAnalysis;
  hasChanges: boolean;
  isSaving: boolean;
  changeDetails(details: PlotDetails): void;
  changePlan(changes: Partial<PartitionPlan>): void;
  /** Returns to the saved measurement, and offers Undo. */
  discardChanges(): void;
  save(): void;
}

/** Every change is written to the draft at once. */
export function usePartitionEditor({ measurement, draft }: PartitionStart): PartitionEditorState {
  const { t } = useTranslation(['partition', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const [changes, setChanges] = useState(draft);
  // A toast's action outlives its render.
  const changesRef = useRef(changes);
  const plot = useMemo(
    () => applyPartitionChanges(measurement.plot, changes),
    [measurement, changes],
  );
  const markSaved = useDraftKeptToast(() => changes !== null, t('draft.kept'));

  const { mutate: writeDraft } = useMutation({
    mutationFn: (newChanges: PartitionChanges | null) =>
      storePartitionDraft(services, measurement.itemId, newChanges),
  });
  const saving = useMutation({
    mutationFn: () => savePartition(services, { ...measurement, plot }),
    onSuccess: () => {
      markSaved();
      navigation.goBack();
    },
  });

  function commit(newChanges: PartitionChanges | null): void {
    changesRef.current = newChanges;
    setChanges(newChanges);
    writeDraft(newChanges);
  }

  function changePlan(planChanges: Partial<PartitionPlan>): void {
    const { partition } = applyPartitionChanges(measurement.plot, changesRef.current);
    commit({ ...changesRef.current, plan: { ...partition, ...planChanges } });
  }

  function discardChanges(): void {
    commit(null);
    const action = { label: t('common:undo'), onPress: () => commit(changes) };
    showToast({ message: t('draft.discarded'), action });
  }

  return {
    plot,
    analysis: usePlotAnalysis(useDeferredValue(plot), measurement.bighaM2),
    hasChanges: changes !== null,
    isSaving: saving.isPending,
    changeDetails: details => commit({ ...changesRef.current, details }),
    changePlan,
    discardChanges,
    save: () => saving.mutate(),
  };
}
