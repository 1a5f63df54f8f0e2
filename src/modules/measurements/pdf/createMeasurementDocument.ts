import { createI18n } from '@/i18n/createI18n';
import { formatDateTime } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import type { ComposedDocument } from '@/modules/documents/composeDocument';
import type { Profile } from '@/modules/profile';

import { analyzePlot } from '../analyzePlot';
import type { PlotRecord } from '../types';
import { createLotBlocks } from './lotBlocks';
import { createCornerTable, createSummaryBlocks } from './measurementBlocks';

export function createMeasurementDocument(
  record: PlotRecord,
  language: Language,
  profile: Pick<Profile, 'name' | 'post'>,
): ComposedDocument {
  const i18n = createI18n(language);
  const t = i18n.getFixedT(language, 'measure');
  const analysis = analyzePlot(i18n, language, record);
  const measuredBy = profile.name && [profile.name, profile.post].filter(Boolean).join(', ');
  const village = record.village && t('village', { name: record.village });
  return {
    language,
    title: t(analysis.division ? 'pdf.partitionTitle' : 'pdf.title'),
    subtitle: [record.title, village].filter(Boolean).join(' · '),
    dateLine: formatDateTime(record.measuredAt),
    content: [
      createSummaryBlocks(t, analysis, [{ label: t('pdf.measuredBy'), value: measuredBy }]),
      createLotBlocks(i18n.getFixedT(language, 'partition'), analysis),
      createCornerTable(t, analysis),
    ],
  };
}
