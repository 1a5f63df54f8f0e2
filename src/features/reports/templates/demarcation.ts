import { CHAUHADDI_SECTION, LAND_SECTION, PEOPLE_SECTION } from '@/modules/forms/commonFields';

import {
  APPLICANT,
  CASE_NUMBER,
  createFindingsSection,
  createLetterSection,
  createProvision,
  OPPOSITE_PARTY,
  ORDER_DATE,
  STANDARD_CLOSING,
  SUB_DIVISIONAL_OFFICER,
} from './commonSections';
import type { ReportTemplate } from './types';

export const demarcation: ReportTemplate = {
  name: { hi: 'पैमाइश', en: 'Demarcation' },
  description: {
    hi: 'धारा 24 · सीमांकन और निशानदेही',
    en: 'Section 24 · measuring and marking a boundary',
  },
  title: { hi: 'पैमाइश आख्या', en: 'Demarcation Report' },
  provision: createProvision(24),
  letter: createLetterSection({
    addressee: SUB_DIVISIONAL_OFFICER,
    subject: {
      hi: 'ग्राम {{village}} के गाटा संख्या {{gataNumbers}} की पैमाइश के संबंध में।',
      en: 'Demarcation of gata no. {{gataNumbers}}, village {{village}}.',
    },
    opening: {
      hi: 'आदेश के अनुपालन में दिनांक {{visitDate}} को मौके पर जाकर पैमाइश की गई। आख्या निम्नवत है:',
      en: 'In compliance with the order, the land was measured on the spot on {{visitDate}}. My report is as follows:',
    },
  }),
  sections: [
    {
      kind: 'fields',
      id: 'order',
      title: { hi: 'आदेश और सूचना', en: 'Order and notice' },
      fields: [
        APPLICANT,
        OPPOSITE_PARTY,
        CASE_NUMBER,
        ORDER_DATE,
        { id: 'noticeDate', type: 'date', label: { hi: 'सूचना का दिनांक', en: 'Date of notice' } },
        {
          id: 'notifiedNeighbours',
          type: 'paragraph',
          label: { hi: 'सूचित पड़ोसी काश्तकार', en: 'Neighbours given notice' },
        },
      ],
    },
    LAND_SECTION,
    CHAUHADDI_SECTION,
    {
      kind: 'fields',
      id: 'survey',
      title: { hi: 'पैमाइश का विवरण', en: 'Measurement' },
      fields: [
        {
          id: 'fixedPoints',
          type: 'paragraph',
          label: { hi: 'स्थायी बिंदु (सिहद्दा, कुआँ आदि)', en: 'Fixed points (sihadda, well)' },
        },
        {
          id: 'recordedArea',
          type: 'hectares',
          label: { hi: 'अभिलेखीय रकबा (हे.)', en: 'Recorded area (ha)' },
        },
        {
          id: 'measuredArea',
          type: 'hectares',
          label: { hi: 'मौके पर रकबा (हे.)', en: 'Measured area (ha)' },
        },
        {
          id: 'marksPlaced',
          type: 'paragraph',
          label: { hi: 'निशानदेही', en: 'Marks placed' },
          options: [
            { hi: 'सभी कोनों पर पत्थर गड़वाए गए।', en: 'Stones were fixed at every corner.' },
            { hi: 'सभी कोनों पर खूँटे गड़वाए गए।', en: 'Pegs were fixed at every corner.' },
          ],
        },
        {
          id: 'objections',
          type: 'paragraph',
          label: { hi: 'आपत्ति', en: 'Objections' },
          options: [{ hi: 'मौके पर किसी ने आपत्ति नहीं की।', en: 'Nobody objected on the spot.' }],
        },
      ],
    },
    createFindingsSection([
      {
        hi: 'पैमाइश कर पक्षकारों को सीमा बता दी गई।',
        en: 'The land was measured and its boundary shown to the parties.',
      },
      {
        hi: 'फसल खड़ी होने के कारण पैमाइश पूरी नहीं हो सकी।',
        en: 'Measurement could not be completed because of a standing crop.',
      },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  drawing: 'measurement',
};
