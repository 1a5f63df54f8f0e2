import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plot } from '@/domain/measurement/plot';
import { analyzePlot, type PlotAnalysis } from '@/modules/measurements';
import { useSettings } from '@/modules/settings';

export function usePlotAnalysis(plot: Plot, bighaM2: number): PlotAnalysis {
  const { i18n } = useTranslation();
  const { lang } = useSettings();
  return useMemo(() => analyzePlot(i18n, lang, { plot, bighaM2 }), [i18n, lang, plot, bighaM2]);
}
