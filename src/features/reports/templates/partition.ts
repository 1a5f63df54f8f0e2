import { AREA, HOLDER, LAND_SECTION, PEOPLE_SECTION } from '@/modules/forms/commonFields';

import {
  APPLICANT,
  CASE_NUMBER,
  createFindingsSection,
  createLetterSection,
  createProvision,
  OPPOSITE_PARTY,
  ORDER_DATE,
  SHARE,
  STANDARD_CLOSING,
  SUB_DIVISIONAL_OFFICER,
  YES_OR_NO,
} from './commonSections';
import type { ReportTemplate } from './types';

export const partition: ReportTemplate = {
  name: { hi: 'बँटवारा', en: 'Partition' },
  description: { hi: 'धारा 116 · कुर्रे और रंगीन नक्शा', en: 'Section 116 · lots and coloured map' },
  title: { hi: 'बँटवारा (कुर्रा) आख्या', en: 'Partition Report' },
  provision: createProvision(116),
  letter: createLetterSection({
    addressee: SUB_DIVISIONAL_OFFICER,
    subject: {
      hi: 'ग्राम {{village}} के गाटा संख्या {{gataNumbers}} के कुर्रे बनाए जाने के संबंध में।',
      en: 'Lots for the partition of gata no. {{gataNumbers}}, village {{village}}.',
    },
    opening: {
      hi: 'आदेश के अनुपालन में दिनांक {{visitDate}} को मौके पर जाकर सहखातेदारों के अंश के अनुसार कुर्रे तैयार किए गए। विवरण निम्नवत है:',
      en: 'In compliance with the order, lots were prepared on the spot on {{visitDate}} according to the co-holders’ shares. The particulars are as follows:',
    },
  }),
  sections: [
    {
      kind: 'fields',
      id: 'case',
      title: { hi: 'वाद का विवरण', en: 'The case' },
      fields: [
        CASE_NUMBER,
        ORDER_DATE,
        { ...APPLICANT, label: { hi: 'वादी', en: 'Plaintiff' } },
        { ...OPPOSITE_PARTY, label: { hi: 'प्रतिवादी', en: 'Defendant' } },
      ],
    },
    LAND_SECTION,
    {
      kind: 'table',
      id: 'lots',
      title: { hi: 'प्रस्तावित कुर्रे', en: 'Proposed lots' },
      addRowLabel: { hi: 'कुर्रा जोड़ें', en: 'Add lot' },
      rowAttachment: 'signature',
      columns: [
        HOLDER,
        SHARE,
        AREA,
        {
          id: 'frontage',
          type: 'metres',
          label: { hi: 'रास्ते पर चौड़ाई (मी.)', en: 'Frontage (m)' },
          hasTotal: true,
        },
        { id: 'consent', type: 'text', label: { hi: 'सहमति', en: 'Consents' }, options: YES_OR_NO },
      ],
    },
    createFindingsSection([
      {
        hi: 'सभी सहखातेदार प्रस्तावित कुर्रों से सहमत हैं।',
        en: 'All co-holders consent to the proposed lots.',
      },
      {
        hi: 'कुर्रों पर सभी सहखातेदारों की सहमति नहीं बनी।',
        en: 'Not every co-holder consents to the lots.',
      },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  drawing: 'measurement',
};
