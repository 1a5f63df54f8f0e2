import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { items } from '@/database/schema/items';
import { measurements } from '@/database/schema/measurements';
import { workFiles } from '@/database/schema/workFiles';
import type { PlanarPoint } from '@/domain/geometry/types';
import { EMPTY_PLOT } from '@/domain/measurement/plot';
import { useDatabaseQuery, useServices } from '@/modules/services';
import { useBighaM2 } from '@/modules/units';

import {
  listMeasurements,
  type MeasurementInput,
  getMeasurement,
  saveMeasurement,
} from './measurementService';
import type { Measurement } from './types';

const TABLES = [measurements, items, workFiles];

export function useMeasurement(itemId: string): UseQueryResult<Measurement> {
  return useDatabaseQuery({
    key: ['measurement', itemId],
    tables: TABLES,
    read: ({ database }) => getMeasurement(database, itemId),
  });
}

/** Empty for Unfiled, whose measurements have nothing to do with each other. */
export function useWorkFileMeasurements(workFileId: string | null): UseQueryResult<Measurement[]> {
  return useDatabaseQuery({
    key: ['workFileMeasurements', workFileId],
    tables: TABLES,
    read: async ({ database }) => (workFileId ? listMeasurements(database, workFileId) : []),
  });
}

export function useSaveMeasurement(): UseMutationResult<string, Error, MeasurementInput> {
  const services = useServices();
  return useMutation({ mutationFn: input => saveMeasurement(services, input) });
}

export interface TapePlotInput extends Pick<MeasurementInput, 'title' | 'workFileId'> {
  /** In metres, in order along the boundary. */
  corners: PlanarPoint[];
}

/** Saves a plot that has no coordinates. The mutation resolves to the item's id. */
export function useSaveTapePlot(): UseMutationResult<string, Error, TapePlotInput> {
  const services = useServices();
  const bighaM2 = useBighaM2();
  return useMutation({
    mutationFn: ({ corners, ...fields }) =>
      saveMeasurement(services, {
        ...fields,
        bighaM2,
        plot: { ...EMPTY_PLOT, mode: 'tape', points: corners },
      }),
  });
}
