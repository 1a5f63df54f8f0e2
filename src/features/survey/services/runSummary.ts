import type { TFunction } from 'i18next';

import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { formatNumber, parseNumber } from '@/domain/numbers';
import { formatDateTime } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import { createCsv, escapeCsvText } from '@/modules/csv';
import { createDataTable, createFigurePanel, createNotice } from '@/modules/documents/blocks';
import type { ComposedDocument } from '@/modules/documents/composeDocument';
import { COLUMNS, GATA_STATES } from '@contracts/survey/gatas';

import { resolveGataValues } from '../engine';
import { formatColumn } from './columns';
import { formatFailure, formatRows, formatState, formatStateName } from './describeGata';

type Translate = TFunction<'survey'>;

function formatMessage(t: Translate, { failure }: SurveyGata): string {
  return failure ? formatFailure(t, failure) : '';
}

/** An area stays a number, so that the spreadsheet can add it up. */
function escapeValue(column: string, text: string): string {
  const isNumber = column === COLUMNS.area && parseNumber(text) !== null;
  return isNumber ? text : escapeCsvText(text);
}

/** One line for each crop or holder, with the common values filled in. */
export function createSummaryCsv(t: Translate, job: SurveyJob, gatas: SurveyGata[]): string {
  const header = [
    ...[COLUMNS.no, COLUMNS.code, ...job.columns].map(column => formatColumn(t, column)),
    t('summary.state'),
    t('summary.message'),
  ];
  const records = gatas.flatMap(gata =>
    resolveGataValues(job, gata).rows.map(row => [
      escapeCsvText(gata.no),
      escapeCsvText(gata.code ?? ''),
      ...job.columns.map(column => escapeValue(column, row[column] ?? '')),
      formatState(t, gata, job.passKind),
      escapeCsvText(formatMessage(t, gata)),
    ]),
  );
  return createCsv([header.map(escapeCsvText), ...records]);
}

export function createSummaryDocument(
  t: Translate,
  job: SurveyJob,
  gatas: SurveyGata[],
  { language, now }: { language: Language; now: Date },
): ComposedDocument {
  const figures = GATA_STATES.map(state => ({
    label: formatStateName(t, state, job.passKind),
    value: formatNumber(gatas.filter(gata => gata.state === state).length, 0),
  }));
  const rows = gatas.map((gata, index) => [
    String(index + 1),
    [gata.no, gata.code].filter(Boolean).join('\n'),
    formatRows(t, job.columns, resolveGataValues(job, gata).rows),
    formatState(t, gata, job.passKind),
    formatMessage(t, gata),
  ]);
  return {
    language,
    title: t('summary.title', { kind: t(`kinds.${job.passKind}.title`) }),
    subtitle: job.title,
    dateLine: formatDateTime(now),
    content: [
      createFigurePanel([
        { label: t('summary.total'), value: formatNumber(gatas.length, 0) },
        ...figures,
      ]),
      createNotice(t('summary.notice')),
      createDataTable({
        columns: [
          { title: t('summary.serial'), width: '8%', alignment: 'right' },
          { title: t('columns.no'), width: '21%' },
          { title: t('summary.values'), width: '34%' },
          { title: t('summary.state'), width: '13%' },
          { title: t('summary.message'), width: '24%' },
        ],
        rows,
      }),
    ],
  };
}
