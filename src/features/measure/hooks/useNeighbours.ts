import { useMemo, useState } from 'react';

import type { MapPlot } from '@/domain/measurement/plot';
import { useWorkFileMeasurements } from '@/modules/measurements';

import type { MeasureStart } from '../services/measureDraft';

export interface Neighbours {
  /** True if the work file has any, shown or not. */
  isAvailable: boolean;
  isShown: boolean;
  setIsShown(isShown: boolean): void;
  shownPlots: MapPlot[];
}

/** The work file's other measurements that have a position. */
export function useNeighbours({ workFileId, saved }: MeasureStart): Neighbours {
  const { data: measurements } = useWorkFileMeasurements(workFileId);
  const [isShown, setIsShown] = useState(true);
  return useMemo(() => {
    const plots = (measurements ?? []).flatMap(({ itemId, plot }) =>
      itemId === saved?.itemId || plot.mode === 'tape' ? [] : plot,
    );
    return { isAvailable: plots.length > 0, isShown, setIsShown, shownPlots: isShown ? plots : [] };
  }, [measurements, saved, isShown]);
}
