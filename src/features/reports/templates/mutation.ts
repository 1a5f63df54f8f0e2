import { LAND_SECTION, PEOPLE_SECTION } from '@/modules/forms/commonFields';

import {
  CASE_NUMBER,
  createFindingsSection,
  createLetterSection,
  createProvision,
  STANDARD_CLOSING,
  TEHSILDAR,
  YES_OR_NO,
} from './commonSections';
import type { ReportTemplate } from './types';

export const mutation: ReportTemplate = {
  name: { hi: 'नामांतरण', en: 'Mutation' },
  description: {
    hi: 'धारा 34 · बैनामे के आधार पर दाखिल-खारिज',
    en: 'Section 34 · transfer by sale deed',
  },
  title: { hi: 'नामांतरण आख्या', en: 'Mutation Report' },
  provision: createProvision(34),
  letter: createLetterSection({
    addressee: TEHSILDAR,
    subject: {
      hi: 'ग्राम {{village}} के गाटा संख्या {{gataNumbers}} के नामांतरण के संबंध में।',
      en: 'Mutation of gata no. {{gataNumbers}}, village {{village}}.',
    },
    opening: {
      hi: 'प्रस्तुत बैनामे के संबंध में दिनांक {{visitDate}} को अभिलेखीय एवं स्थलीय जाँच की गई। आख्या निम्नवत है:',
      en: 'I checked the sale deed against the records and on the spot on {{visitDate}}. My report is as follows:',
    },
  }),
  sections: [
    {
      kind: 'fields',
      id: 'deed',
      title: { hi: 'बैनामे का विवरण', en: 'Sale deed' },
      fields: [
        CASE_NUMBER,
        { id: 'deedNumber', type: 'identifier', label: { hi: 'बैनामा संख्या', en: 'Deed number' } },
        { id: 'deedDate', type: 'date', label: { hi: 'बैनामे का दिनांक', en: 'Date of the deed' } },
        { id: 'seller', type: 'text', label: { hi: 'विक्रेता', en: 'Seller' } },
        { id: 'buyer', type: 'text', label: { hi: 'क्रेता', en: 'Buyer' }, sourceId: 'applicant' },
        { id: 'soldShare', type: 'identifier', label: { hi: 'विक्रीत अंश', en: 'Share sold' } },
        {
          id: 'soldArea',
          type: 'hectares',
          label: { hi: 'विक्रीत रकबा (हे.)', en: 'Area sold (ha)' },
        },
      ],
    },
    LAND_SECTION,
    {
      kind: 'fields',
      id: 'encumbrances',
      title: { hi: 'कब्जा, बंधक और स्थगन', en: 'Possession, mortgage and stay' },
      fields: [
        {
          id: 'possession',
          type: 'text',
          label: { hi: 'मौके पर कब्जा', en: 'In possession' },
          options: [
            { hi: 'क्रेता का', en: 'The buyer' },
            { hi: 'विक्रेता का', en: 'The seller' },
            { hi: 'अन्य व्यक्ति का', en: 'Another person' },
          ],
        },
        {
          id: 'mortgage',
          type: 'text',
          label: { hi: 'भूमि बंधक है', en: 'Land is mortgaged' },
          options: YES_OR_NO,
        },
        {
          id: 'stay',
          type: 'text',
          label: { hi: 'स्थगन आदेश है', en: 'Stay order in force' },
          options: YES_OR_NO,
        },
      ],
    },
    createFindingsSection([
      {
        hi: 'विक्रीत अंश पर विक्रेता के स्थान पर क्रेता का नाम दर्ज किए जाने की संस्तुति की जाती है।',
        en: 'I recommend that the buyer be recorded in place of the seller for the share sold.',
      },
      {
        hi: 'उपर्युक्त कारणों से नामांतरण की संस्तुति नहीं की जाती है।',
        en: 'For the reasons above, mutation is not recommended.',
      },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  drawing: 'measurement',
};
