import { DISTRICTS } from '@/domain/districts';
import { OBSERVATIONS, VILLAGE, VISIT_DATE } from '@/modules/forms/commonFields';
import type { Field, FieldSection, LocalizedText } from '@/modules/forms/types';

export const TEHSILDAR = { hi: 'श्रीमान तहसीलदार महोदय', en: 'The Tehsildar' };
export const SUB_DIVISIONAL_OFFICER = {
  hi: 'श्रीमान उपजिलाधिकारी महोदय',
  en: 'The Sub-Divisional Officer',
};
export const REVENUE_INSPECTOR = {
  hi: 'श्रीमान राजस्व निरीक्षक महोदय',
  en: 'The Revenue Inspector',
};
const NAIB_TEHSILDAR = { hi: 'श्रीमान नायब तहसीलदार महोदय', en: 'The Naib Tehsildar' };

export const YES_OR_NO = [
  { hi: 'हाँ', en: 'Yes' },
  { hi: 'नहीं', en: 'No' },
];

export const STANDARD_CLOSING = {
  hi: 'आख्या सादर प्रेषित है।',
  en: 'The report is respectfully submitted.',
};

export const SHARE: Field = { id: 'share', type: 'identifier', label: { hi: 'अंश', en: 'Share' } };
export const AGE: Field = {
  id: 'age',
  type: 'integer',
  label: { hi: 'आयु (वर्ष)', en: 'Age (years)' },
};
export const RELATION: Field = {
  id: 'relation',
  type: 'text',
  label: { hi: 'संबंध', en: 'Relation' },
  options: [
    { hi: 'पत्नी', en: 'Wife' },
    { hi: 'पति', en: 'Husband' },
    { hi: 'पुत्र', en: 'Son' },
    { hi: 'पुत्री', en: 'Daughter' },
    { hi: 'माता', en: 'Mother' },
    { hi: 'पिता', en: 'Father' },
    { hi: 'पुत्रवधू', en: 'Daughter-in-law' },
    { hi: 'पौत्र', en: 'Grandson' },
  ],
};
export const APPLICANT: Field = {
  id: 'applicant',
  type: 'text',
  label: { hi: 'आवेदक', en: 'Applicant' },
};
export const OPPOSITE_PARTY: Field = {
  id: 'oppositeParty',
  type: 'text',
  label: { hi: 'विपक्षी', en: 'Opposite party' },
};
export const CASE_NUMBER: Field = {
  id: 'caseNumber',
  type: 'identifier',
  label: { hi: 'वाद संख्या', en: 'Case number' },
};
export const ORDER_DATE: Field = {
  id: 'orderDate',
  type: 'date',
  label: { hi: 'आदेश का दिनांक', en: 'Date of the order' },
};

export const REPORT_DATE: Field = {
  id: 'reportDate',
  type: 'date',
  label: { hi: 'आख्या का दिनांक', en: 'Date of report' },
};

export const PARTIES_SECTION: FieldSection = {
  kind: 'fields',
  id: 'parties',
  title: { hi: 'पक्षकार', en: 'Parties' },
  fields: [APPLICANT, OPPOSITE_PARTY],
};

export const LOCATION_SECTION: FieldSection = {
  kind: 'fields',
  id: 'location',
  title: { hi: 'स्थान और दिनांक', en: 'Place and date' },
  fields: [
    VILLAGE,
    { id: 'pargana', type: 'text', label: { hi: 'परगना', en: 'Pargana' } },
    { id: 'tehsil', type: 'text', label: { hi: 'तहसील', en: 'Tehsil' } },
    {
      id: 'district',
      type: 'text',
      label: { hi: 'जनपद', en: 'District' },
      options: [...DISTRICTS],
    },
    VISIT_DATE,
    REPORT_DATE,
  ],
};

export function createProvision(sectionNumber: number): LocalizedText {
  return {
    hi: `धारा ${sectionNumber}, उत्तर प्रदेश राजस्व संहिता, 2006`,
    en: `Section ${sectionNumber}, Uttar Pradesh Revenue Code, 2006`,
  };
}

export function createLetterSection(defaults: {
  addressee: LocalizedText;
  subject: LocalizedText;
  opening: LocalizedText;
}): FieldSection {
  return {
    kind: 'fields',
    id: 'letter',
    startsCollapsed: true,
    title: { hi: 'सेवा में और विषय', en: 'Addressee and subject' },
    fields: [
      {
        id: 'addressee',
        type: 'text',
        label: { hi: 'सेवा में', en: 'To' },
        defaultText: defaults.addressee,
        options: [TEHSILDAR, SUB_DIVISIONAL_OFFICER, NAIB_TEHSILDAR, REVENUE_INSPECTOR],
      },
      {
        id: 'subject',
        type: 'paragraph',
        label: { hi: 'विषय', en: 'Subject' },
        defaultText: defaults.subject,
      },
      { id: 'reference', type: 'text', label: { hi: 'संदर्भ', en: 'Reference' } },
      {
        id: 'opening',
        type: 'paragraph',
        label: { hi: 'पहला वाक्य', en: 'Opening sentence' },
        defaultText: defaults.opening,
      },
    ],
  };
}

/** `conclusions` are only offered: the app never states a finding that the user did not choose. */
export function createFindingsSection(conclusions: LocalizedText[]): FieldSection {
  return {
    kind: 'fields',
    id: 'findings',
    title: { hi: 'जाँच और निष्कर्ष', en: 'Findings' },
    fields: [
      {
        id: 'recordPosition',
        type: 'paragraph',
        label: { hi: 'अभिलेखीय स्थिति', en: 'Position in the records' },
      },
      OBSERVATIONS,
      {
        id: 'conclusion',
        type: 'paragraph',
        label: { hi: 'निष्कर्ष', en: 'Conclusion' },
        options: conclusions,
      },
    ],
  };
}
