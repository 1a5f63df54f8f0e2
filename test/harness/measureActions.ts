import { screen } from '@testing-library/react-native';

import type { LatLng } from '@/domain/geometry/types';
import { createPlacedCorner } from '@/domain/measurement/editPlot';
import { EMPTY_PLOT, type Plot } from '@/domain/measurement/plot';
import { DEFAULT_BIGHA_M2 } from '@/domain/units';
import { saveMeasurement } from '@/modules/measurements';
import type { Services } from '@/modules/services';

import { SQUARE } from '../fixtures/plots';
import type { renderApp } from './renderApp';

export type App = Awaited<ReturnType<typeof renderApp>>;

export async function openMeasure(app: App, params?: object) {
  await app.navigate('Measure', params);
  await screen.findByTestId('map-view');
}

export function placeCorners(app: App, positions: LatLng[]) {
  positions.forEach(app.ports.map.press);
}

/** Saves the 100 m square, changed by `plotFields`, and returns its item's id. */
export function saveSquare(
  services: Services,
  plotFields: Partial<Plot> = {},
  workFileId: string | null = null,
) {
  const plot = { ...EMPTY_PLOT, points: SQUARE.map(createPlacedCorner), ...plotFields } as Plot;
  return saveMeasurement(services, {
    title: 'Square',
    workFileId,
    plot,
    bighaM2: DEFAULT_BIGHA_M2,
  });
}
