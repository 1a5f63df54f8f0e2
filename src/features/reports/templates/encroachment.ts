import {
  CHAUHADDI_SECTION,
  LAND_SECTION,
  NAME,
  PEOPLE_SECTION,
  RELATIVE_NAME,
} from '@/modules/forms/commonFields';

import {
  APPLICANT,
  createFindingsSection,
  createLetterSection,
  createProvision,
  STANDARD_CLOSING,
  TEHSILDAR,
} from './commonSections';
import type { ReportTemplate } from './types';

export const encroachment: ReportTemplate = {
  name: { hi: 'अतिक्रमण', en: 'Encroachment' },
  description: {
    hi: 'धारा 67 · तालाब, चकमार्ग, ग्राम सभा की भूमि',
    en: 'Section 67 · ponds, paths and common land',
  },
  title: { hi: 'अतिक्रमण आख्या', en: 'Encroachment Report' },
  provision: createProvision(67),
  letter: createLetterSection({
    addressee: TEHSILDAR,
    subject: {
      hi: 'ग्राम {{village}} के गाटा संख्या {{gataNumbers}} पर अतिक्रमण की जाँच के संबंध में।',
      en: 'Inquiry into encroachment on gata no. {{gataNumbers}}, village {{village}}.',
    },
    opening: {
      hi: 'दिनांक {{visitDate}} को उक्त भूमि की अभिलेखीय एवं स्थलीय जाँच की गई। आख्या निम्नवत है:',
      en: 'I checked the land against the records and on the spot on {{visitDate}}. My report is as follows:',
    },
  }),
  sections: [
    LAND_SECTION,
    {
      kind: 'fields',
      id: 'publicLand',
      title: { hi: 'भूमि की श्रेणी और रकबा', en: 'Class and area of the land' },
      fields: [
        {
          id: 'landClass',
          type: 'text',
          label: { hi: 'भूमि की श्रेणी', en: 'Class of land' },
          options: [
            { hi: 'तालाब', en: 'Pond' },
            { hi: 'चकमार्ग', en: 'Chak road' },
            { hi: 'खलिहान', en: 'Threshing floor' },
            { hi: 'चरागाह', en: 'Pasture' },
            { hi: 'बंजर', en: 'Barren land' },
          ],
        },
        {
          id: 'recordedArea',
          type: 'hectares',
          label: { hi: 'कुल रकबा (हे.)', en: 'Total area (ha)' },
        },
        { ...APPLICANT, label: { hi: 'शिकायतकर्ता', en: 'Complainant' } },
      ],
    },
    {
      kind: 'table',
      id: 'occupiers',
      title: { hi: 'कब्जेदारों का विवरण', en: 'Occupiers' },
      addRowLabel: { hi: 'कब्जेदार जोड़ें', en: 'Add occupier' },
      rowAttachment: 'photo',
      columns: [
        NAME,
        RELATIVE_NAME,
        {
          id: 'occupiedArea',
          type: 'hectares',
          label: { hi: 'कब्जे का रकबा (हे.)', en: 'Area occupied (ha)' },
          hasTotal: true,
        },
        {
          id: 'occupationKind',
          type: 'text',
          label: { hi: 'कब्जे का प्रकार', en: 'Kind' },
          options: [
            { hi: 'खेती', en: 'Cultivation' },
            { hi: 'पक्का निर्माण', en: 'Permanent building' },
            { hi: 'छप्पर या टीन शेड', en: 'Thatch or tin shed' },
            { hi: 'चहारदीवारी', en: 'Boundary wall' },
            { hi: 'घूर या कंडे', en: 'Manure heap' },
          ],
        },
        { id: 'occupiedSince', type: 'text', label: { hi: 'कब से', en: 'Since when' } },
      ],
    },
    CHAUHADDI_SECTION,
    createFindingsSection([
      {
        hi: 'कब्जेदारों के विरुद्ध धारा 67 के अंतर्गत कार्यवाही की संस्तुति की जाती है।',
        en: 'I recommend proceedings against the occupiers under section 67.',
      },
      { hi: 'अतिक्रमण मौके पर हटवा दिया गया।', en: 'The encroachment was removed on the spot.' },
      { hi: 'मौके पर कोई अतिक्रमण नहीं पाया गया।', en: 'No encroachment was found on the spot.' },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  drawing: 'measurement',
};
