import {
  CHAUHADDI_SECTION,
  LAND_SECTION,
  OBSERVATIONS,
  PEOPLE_SECTION,
  VILLAGE,
  VISIT_DATE,
  VISIT_TIME,
} from '@/modules/forms/commonFields';
import type { FieldSection, Section } from '@/modules/forms/types';

export const LOCATION_SECTION: FieldSection = {
  kind: 'fields',
  id: 'location',
  title: { hi: 'ग्राम और दिनांक', en: 'Village and date' },
  fields: [VILLAGE, VISIT_DATE, { ...VISIT_TIME, isRequired: true }],
};

/** The sections below the attachments. */
export const DETAIL_SECTIONS: Section[] = [
  {
    kind: 'fields',
    id: 'notes',
    title: { hi: 'टिप्पणी', en: 'Notes' },
    fields: [
      { ...OBSERVATIONS, label: { hi: 'मौके पर क्या पाया', en: 'What you found on the spot' } },
    ],
  },
  LAND_SECTION,
  CHAUHADDI_SECTION,
  PEOPLE_SECTION,
];

export const VISIT_SECTIONS = [LOCATION_SECTION, ...DETAIL_SECTIONS];
