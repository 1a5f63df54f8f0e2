import type { i18n as I18n } from 'i18next';

import { divideIntoLots, type Division } from '@/domain/measurement/divideIntoLots';
import { measurePlot, type Plot, type PlotMetrics } from '@/domain/measurement/plot';
import { LENGTH_UNIT_M } from '@/domain/units';
import type { Language } from '@/i18n/languages';

import { createPlotFormatter, type PlotFormatter } from './plotFormatter';
import type { SketchInput } from './sketch/types';
import type { PlotRecord } from './types';

/** Everything that is derived from a plot in order to show it in one language. */
export interface PlotAnalysis {
  plot: Plot;
  metrics: PlotMetrics;
  division: Division | null;
  formatter: PlotFormatter;
  sketchInput: SketchInput;
}

export function analyzePlot(
  i18n: I18n,
  language: Language,
  { plot, bighaM2 }: Pick<PlotRecord, 'plot' | 'bighaM2'>,
): PlotAnalysis {
  const metrics = measurePlot(plot);
  const division = divideIntoLots(plot, metrics);
  const formatter = createPlotFormatter(i18n, language, { plot, bighaM2 });
  const sketchInput: SketchInput = {
    points: metrics.planarPoints,
    shape: plot.shape,
    division,
    lotLabels: (division?.lots ?? []).map((lot, index) => [
      formatter.formatLotName(lot, index),
      formatter.formatHectares(lot.areaM2),
    ]),
    formatLength: formatter.formatLength,
    lengthUnitM: LENGTH_UNIT_M[plot.lengthUnit],
    northLabel: plot.mode === 'tape' ? null : i18n.getFixedT(language, 'measure')('north'),
    highlightedSideIndex: null,
  };
  return { plot, metrics, division, formatter, sketchInput };
}
