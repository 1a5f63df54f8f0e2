import type { Field, FieldSection, TableSection } from './types';

// A visit and a report use the same IDs for the same facts, which is how one prefills the other.

export const VILLAGE: Field = { id: 'village', type: 'text', label: { hi: 'ग्राम', en: 'Village' } };
export const NAME: Field = { id: 'name', type: 'text', label: { hi: 'नाम', en: 'Name' } };
export const RELATIVE_NAME: Field = {
  id: 'relativeName',
  type: 'text',
  label: { hi: 'पिता/पति का नाम', en: 'Father or husband' },
};
export const KHATA: Field = {
  id: 'khata',
  type: 'identifier',
  label: { hi: 'खाता सं.', en: 'Khata no.' },
};
export const GATA: Field = {
  id: 'gata',
  type: 'identifier',
  label: { hi: 'गाटा सं.', en: 'Gata no.' },
};
export const AREA: Field = {
  id: 'area',
  type: 'hectares',
  label: { hi: 'रकबा (हे.)', en: 'Area (ha)' },
  hasTotal: true,
};
export const HOLDER: Field = {
  id: 'holder',
  type: 'text',
  label: { hi: 'खातेदार', en: 'Tenure holder' },
};
export const VISIT_DATE: Field = {
  id: 'visitDate',
  type: 'date',
  label: { hi: 'जाँच का दिनांक', en: 'Date of visit' },
  isRequired: true,
};
export const VISIT_TIME: Field = {
  id: 'visitTime',
  type: 'time',
  label: { hi: 'समय', en: 'Time' },
};
export const OBSERVATIONS: Field = {
  id: 'observations',
  type: 'paragraph',
  label: { hi: 'स्थलीय स्थिति', en: 'Position on the spot' },
};

export const LAND_SECTION: TableSection = {
  kind: 'table',
  id: 'land',
  title: { hi: 'भूमि का विवरण', en: 'Particulars of the land' },
  addRowLabel: { hi: 'गाटा जोड़ें', en: 'Add gata' },
  summaryColumnIds: [GATA.id, KHATA.id, AREA.id, HOLDER.id],
  columns: [KHATA, GATA, AREA, HOLDER],
};

export const CHAUHADDI_SECTION: FieldSection = {
  kind: 'fields',
  id: 'chauhaddi',
  title: { hi: 'चौहद्दी', en: 'Boundaries (chauhaddi)' },
  fields: [
    { id: 'east', type: 'text', label: { hi: 'पूरब', en: 'East' } },
    { id: 'west', type: 'text', label: { hi: 'पश्चिम', en: 'West' } },
    { id: 'north', type: 'text', label: { hi: 'उत्तर', en: 'North' } },
    { id: 'south', type: 'text', label: { hi: 'दक्षिण', en: 'South' } },
  ],
};

export const ROLE_LABELS = {
  applicant: { hi: 'आवेदक', en: 'Applicant' },
  respondent: { hi: 'विपक्षी', en: 'Opposite party' },
  holder: { hi: 'खातेदार', en: 'Tenure holder' },
  witness: { hi: 'गवाह', en: 'Witness' },
};

export const PEOPLE_SECTION: TableSection = {
  kind: 'table',
  id: 'people',
  title: { hi: 'मौके पर उपस्थित व्यक्ति', en: 'People present' },
  addRowLabel: { hi: 'व्यक्ति जोड़ें', en: 'Add person' },
  rowAttachment: 'signature',
  columns: [
    NAME,
    RELATIVE_NAME,
    {
      id: 'role',
      type: 'text',
      label: { hi: 'हैसियत', en: 'Present as' },
      options: [
        ...Object.values(ROLE_LABELS),
        { hi: 'पड़ोसी काश्तकार', en: 'Neighbouring cultivator' },
        { hi: 'ग्राम प्रधान', en: 'Gram pradhan' },
      ],
    },
  ],
};
