import { useTranslation } from 'react-i18next';

import { formatDateTime } from '@/i18n/dates';
import type { PlotRecord } from '@/modules/measurements';
import { useWorkFile } from '@/modules/workFiles';
import { usePorts } from '@/ports/PortsContext';

import type { MeasureSession } from './useMeasureSession';

/** The plot on the screen as its PDF prints it. Until it is saved, its gata or the time names it. */
export function usePlotRecord({ start, editor: { plot }, bighaM2 }: MeasureSession): PlotRecord {
  const { t } = useTranslation('measure');
  const now = usePorts().clock.now();
  const village = useWorkFile(start.workFileId).data?.village ?? null;
  if (start.saved) return { ...start.saved, plot };
  const title = plot.gataNumber
    ? t('gata', { number: plot.gataNumber })
    : t('defaultTitle', { date: formatDateTime(now) });
  return { plot, title, workFileId: start.workFileId, village, bighaM2, measuredAt: now };
}
