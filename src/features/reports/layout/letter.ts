import type { Language } from '@/i18n/languages';
import { listPrintedFields, type PrintedField } from '@/modules/forms/printedSections';

import type { ReportContent } from '../reportContent';
import { TEMPLATES } from '../templates';
import { LOCATION_SECTION, REPORT_DATE } from '../templates/commonSections';

export const WORDING = {
  to: { hi: 'सेवा में,', en: 'To,' },
  salutation: { hi: 'महोदय,', en: 'Sir/Madam,' },
  date: { hi: 'दिनांक', en: 'Date' },
  enclosures: { hi: 'संलग्नक', en: 'Enclosures' },
  enclosure: { hi: 'संलग्नक', en: 'Enclosure' },
  photos: { hi: 'मौके के फोटो', en: 'Photographs' },
  photo: { hi: 'फोटो', en: 'Photo' },
  metres: { hi: 'मी', en: 'm' },
  mockLocation: { hi: 'नकली (mock) लोकेशन', en: 'mock location' },
  measurement: { hi: 'नजरी नक्शा', en: 'Sketch' },
  familyTree: { hi: 'वंशवृक्ष', en: 'Family tree' },
};

/** The opening of a report, shared by its PDF and its plain text. A missing part is empty. */
export interface Letter {
  dateLine: string;
  addressLines: string[];
  subjectLine: string;
  referenceLine: string;
  opening: string;
  location: PrintedField[];
}

function createOfficeLine(fields: PrintedField[]): string {
  return fields
    .filter(({ field }) => field.id === 'tehsil' || field.id === 'district')
    .map(({ label, value }) => `${label} ${value}`)
    .join(', ');
}

export function createLetter({ templateId, values, language }: ReportContent): Letter {
  const fields = listPrintedFields(
    [...TEMPLATES[templateId].letter.fields, ...LOCATION_SECTION.fields],
    values,
    language,
  );
  const findField = (fieldId: string) => fields.find(({ field }) => field.id === fieldId);
  const createLabelledLine = (fieldId: string, label?: string) => {
    const printedField = findField(fieldId);
    return printedField ? `${label ?? printedField.label}: ${printedField.value}` : '';
  };
  const addressee = findField('addressee')?.value;
  return {
    dateLine: createLabelledLine(REPORT_DATE.id, WORDING.date[language]),
    addressLines: addressee ? [addressee, createOfficeLine(fields)].filter(Boolean) : [],
    subjectLine: createLabelledLine('subject'),
    referenceLine: createLabelledLine('reference'),
    opening: findField('opening')?.value ?? '',
    location: fields.filter(
      ({ field }) => field !== REPORT_DATE && LOCATION_SECTION.fields.includes(field),
    ),
  };
}

export function createEnclosureLabel(index: number, language: Language): string {
  return `${WORDING.enclosure[language]} ${index + 1}`;
}

/** The title of the saved PDF, which is also its file name. */
export function createReportTitle({ templateId, values, language }: ReportContent): string {
  const { village, reportDate } = values.fields;
  return [TEMPLATES[templateId].title[language], village, reportDate?.replace(/\//g, '-')]
    .filter(Boolean)
    .join(' · ');
}
