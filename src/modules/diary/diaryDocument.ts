import type { TFunction } from 'i18next';

import { parseDayKey } from '@/domain/dates/dayKey';
import { createI18n } from '@/i18n/createI18n';
import { formatDate, formatMonthName, formatWeekday } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import { createDataTable } from '@/modules/documents/blocks';
import type { ComposedDocument } from '@/modules/documents/composeDocument';
import { createOfficialSignature, describeOfficial } from '@/modules/forms/officialDetails';
import { listPrintedFields } from '@/modules/forms/printedSections';
import type { Field } from '@/modules/forms/types';
import type { Profile } from '@/modules/profile';

import { DIARY_FORMATS, ORDERS_RECEIVED, PENDING_ITEMS, VILLAGES, WORK_DONE } from './diaryFormats';
import type { DiaryEntry } from './diaryService';

const COLUMN_FIELDS = [VILLAGES, WORK_DONE, ORDERS_RECEIVED, PENDING_ITEMS];

export function formatMonth(t: TFunction, month: Date): string {
  return `${formatMonthName(t, month)} ${month.getFullYear()}`;
}

/** The text of each register column. The format and its own fields open the `work` column. */
export function describeEntry(
  { formatId, values }: DiaryEntry,
  language: Language,
): Record<'villages' | 'work' | 'orders' | 'pending', string> {
  const format = DIARY_FORMATS[formatId];
  const printedFields = listPrintedFields(format.fields, values, language);
  const getText = ({ id }: Field) =>
    printedFields.find(({ field }) => field.id === id)?.value ?? '';
  const details = printedFields
    .filter(({ field }) => !COLUMN_FIELDS.some(({ id }) => id === field.id))
    .map(({ label, value }) => `${label}: ${value}`);
  const formatLine = formatId === 'general' ? '' : [format.title[language], ...details].join(' · ');
  return {
    villages: getText(VILLAGES),
    work: [formatLine, getText(WORK_DONE)].filter(Boolean).join('\n'),
    orders: getText(ORDERS_RECEIVED),
    pending: getText(PENDING_ITEMS),
  };
}

/** The month as a register with one row a day. */
export function createDiaryDocument(
  month: Date,
  entries: DiaryEntry[],
  profile: Profile,
  language: Language,
): ComposedDocument {
  const i18n = createI18n(language);
  const t = i18n.getFixedT(language, 'diary');
  const commonT = i18n.getFixedT(language, 'common');
  const rows = entries.map(entry => {
    const date = parseDayKey(entry.day);
    const { villages, work, orders, pending } = describeEntry(entry, language);
    return [
      `${formatDate(date)}\n${formatWeekday(commonT, date)}`,
      villages,
      work,
      orders,
      pending,
    ];
  });
  return {
    language,
    title: t('pdf.title'),
    subtitle: [profile.name, describeOfficial(profile, language)].filter(Boolean).join(', '),
    dateLine: formatMonth(commonT, month),
    pageOrientation: 'landscape',
    content: [
      createDataTable({
        columns: [
          { title: t('date'), width: 'auto' },
          { title: VILLAGES.label[language], width: '12%' },
          { title: WORK_DONE.label[language] },
          { title: ORDERS_RECEIVED.label[language], width: '19%' },
          { title: PENDING_ITEMS.label[language], width: '19%' },
        ],
        rows,
      }),
      createOfficialSignature(profile, language, null),
    ],
  };
}
