import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import { equalizeShares } from '@/domain/measurement/editHolders';
import type { PartitionPlan, Plot } from '@/domain/measurement/plot';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Measurement, type PlotAnalysis, useSaveMeasurement } from '@/modules/measurements';

import type { PlotDetails } from '../components/PlotDetailsSheet';
import { usePlotAnalysis } from './usePlotAnalysis';

export interface PartitionEditorState {
  plot: Plot;
  plan: PartitionPlan;
  /** May lag `plan` by a render, so that typing stays smooth on a plot with many corners. */
  analysis: PlotAnalysis;
  isSaving: boolean;
  changeDetails(details: PlotDetails): void;
  changePlan(changes: Partial<PartitionPlan>): void;
  save(): void;
}

function createDefaultPlan({ holderName }: Plot): PartitionPlan {
  return {
    holders: equalizeShares([holderName, ''].map(name => ({ name, share: '' }))),
    direction: { kind: 'perpendicular', sideIndex: 0 },
  };
}

export function usePartitionEditor(measurement: Measurement): PartitionEditorState {
  const navigation = useNavigation();
  const { mutate, isPending } = useSaveMeasurement();
  const [initialPlot] = useState(() => ({
    ...measurement.plot,
    partition: measurement.plot.partition ?? createDefaultPlan(measurement.plot),
  }));
  const [plot, setPlot] = useState(initialPlot);
  const releaseGuard = useDiscardGuard(plot !== initialPlot);

  return {
    plot,
    plan: plot.partition,
    analysis: usePlotAnalysis(useDeferredValue(plot), measurement.bighaM2),
    isSaving: isPending,
    changeDetails: details => setPlot(current => ({ ...current, ...details })),
    changePlan: changes =>
      setPlot(current => ({ ...current, partition: { ...current.partition, ...changes } })),
    save: () => {
      const onSuccess = (): void => {
        releaseGuard();
        navigation.goBack();
      };
      mutate({ ...measurement, plot }, { onSuccess });
    },
  };
}
