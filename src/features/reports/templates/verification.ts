import { LAND_SECTION, NAME, PEOPLE_SECTION } from '@/modules/forms/commonFields';
import type {
  Field,
  FieldSection,
  LocalizedText,
  Section,
  TableSection,
} from '@/modules/forms/types';

import {
  AGE,
  APPLICANT,
  createLetterSection,
  RELATION,
  STANDARD_CLOSING,
  SUB_DIVISIONAL_OFFICER,
  TEHSILDAR,
} from './commonSections';
import type { ReportTemplate } from './types';

const YEARS_RESIDENT: Field = {
  id: 'yearsResident',
  type: 'integer',
  label: { hi: 'निवास की अवधि (वर्ष)', en: 'Years resident' },
};

const APPLICATION_SECTION: FieldSection = {
  kind: 'fields',
  id: 'application',
  title: { hi: 'आवेदन का विवरण', en: 'The application' },
  fields: [
    {
      id: 'applicationNumber',
      type: 'identifier',
      label: { hi: 'आवेदन संख्या', en: 'Application number' },
    },
    APPLICANT,
    { id: 'address', type: 'text', label: { hi: 'पता', en: 'Address' } },
    YEARS_RESIDENT,
  ],
};

const FAMILY_SECTION: TableSection = {
  kind: 'table',
  id: 'family',
  title: { hi: 'परिवार का विवरण', en: 'Family' },
  addRowLabel: { hi: 'सदस्य जोड़ें', en: 'Add member' },
  columns: [
    NAME,
    RELATION,
    AGE,
    { id: 'occupation', type: 'text', label: { hi: 'व्यवसाय', en: 'Occupation' } },
  ],
};

const EVIDENCE_SECTION: TableSection = {
  kind: 'table',
  id: 'evidence',
  title: { hi: 'देखे गए साक्ष्य', en: 'Evidence seen' },
  addRowLabel: { hi: 'साक्ष्य जोड़ें', en: 'Add evidence' },
  columns: [
    {
      id: 'document',
      type: 'text',
      label: { hi: 'साक्ष्य', en: 'Document' },
      options: [
        { hi: 'परिवार रजिस्टर की नकल', en: 'Family register extract' },
        { hi: 'खतौनी', en: 'Khatauni' },
        { hi: 'राशन कार्ड', en: 'Ration card' },
        { hi: 'मतदाता सूची', en: 'Electoral roll' },
        { hi: 'शैक्षिक प्रमाण पत्र', en: 'School certificate' },
        { hi: 'परिवार का पुराना प्रमाण पत्र', en: 'A relative’s earlier certificate' },
      ],
    },
    { id: 'details', type: 'text', label: { hi: 'विवरण', en: 'Details' } },
  ],
};

const RECOMMENDATION_SECTION: FieldSection = {
  kind: 'fields',
  id: 'findings',
  title: { hi: 'जाँच और संस्तुति', en: 'Findings and recommendation' },
  fields: [
    {
      id: 'observations',
      type: 'paragraph',
      label: { hi: 'जाँच में पाया गया', en: 'Found on inquiry' },
    },
    {
      id: 'conclusion',
      type: 'paragraph',
      label: { hi: 'संस्तुति', en: 'Recommendation' },
      options: [
        {
          hi: 'प्रमाण पत्र जारी किए जाने की संस्तुति की जाती है।',
          en: 'I recommend that the certificate be issued.',
        },
        {
          hi: 'साक्ष्य पर्याप्त न होने के कारण संस्तुति नहीं की जाती है।',
          en: 'The certificate is not recommended, for want of evidence.',
        },
      ],
    },
  ],
};

function createVerificationTemplate(
  certificate: LocalizedText,
  details: { addressee: LocalizedText; description: LocalizedText; sections: Section[] },
): ReportTemplate {
  return {
    name: { hi: `${certificate.hi} सत्यापन`, en: `${certificate.en} verification` },
    description: details.description,
    title: { hi: `${certificate.hi} सत्यापन आख्या`, en: `${certificate.en} Verification Report` },
    letter: createLetterSection({
      addressee: details.addressee,
      subject: {
        hi: `{{applicant}} के ${certificate.hi} प्रमाण पत्र के आवेदन की जाँच के संबंध में।`,
        en: `${certificate.en} certificate applied for by {{applicant}}.`,
      },
      opening: {
        hi: 'उक्त आवेदन की जाँच दिनांक {{visitDate}} को ग्राम {{village}} में की गई। आख्या निम्नवत है:',
        en: 'I inquired into the application in village {{village}} on {{visitDate}}. My report is as follows:',
      },
    }),
    sections: [
      APPLICATION_SECTION,
      FAMILY_SECTION,
      ...details.sections,
      RECOMMENDATION_SECTION,
      PEOPLE_SECTION,
    ],
    closing: STANDARD_CLOSING,
  };
}

export const income = createVerificationTemplate(
  { hi: 'आय', en: 'Income' },
  {
    addressee: TEHSILDAR,
    description: { hi: 'परिवार और स्रोतवार वार्षिक आय', en: 'Family and yearly income by source' },
    sections: [
      LAND_SECTION,
      {
        kind: 'table',
        id: 'incomeSources',
        title: { hi: 'परिवार की आय', en: 'Family income' },
        addRowLabel: { hi: 'आय का स्रोत जोड़ें', en: 'Add source of income' },
        columns: [
          {
            id: 'source',
            type: 'text',
            label: { hi: 'आय का स्रोत', en: 'Source' },
            options: [
              { hi: 'कृषि', en: 'Farming' },
              { hi: 'मजदूरी', en: 'Wage labour' },
              { hi: 'नौकरी', en: 'Salary' },
              { hi: 'व्यापार', en: 'Business' },
              { hi: 'पशुपालन', en: 'Livestock' },
              { hi: 'पेंशन', en: 'Pension' },
            ],
          },
          {
            id: 'yearlyIncome',
            type: 'rupees',
            label: { hi: 'वार्षिक आय (₹)', en: 'Yearly income (₹)' },
            hasTotal: true,
          },
        ],
      },
    ],
  },
);

export const caste = createVerificationTemplate(
  { hi: 'जाति', en: 'Caste' },
  {
    addressee: TEHSILDAR,
    description: { hi: 'जाति, वर्ग और साक्ष्य', en: 'Caste, category and evidence' },
    sections: [
      {
        kind: 'fields',
        id: 'community',
        title: { hi: 'जाति का विवरण', en: 'Caste and category' },
        fields: [
          { id: 'caste', type: 'text', label: { hi: 'जाति', en: 'Caste' } },
          {
            id: 'category',
            type: 'text',
            label: { hi: 'वर्ग', en: 'Category' },
            options: [
              { hi: 'अनुसूचित जाति', en: 'Scheduled Caste' },
              { hi: 'अनुसूचित जनजाति', en: 'Scheduled Tribe' },
              { hi: 'अन्य पिछड़ा वर्ग', en: 'Other Backward Class' },
            ],
          },
        ],
      },
      EVIDENCE_SECTION,
    ],
  },
);

export const residence = createVerificationTemplate(
  { hi: 'निवास', en: 'Residence' },
  {
    addressee: SUB_DIVISIONAL_OFFICER,
    description: { hi: 'निवास की अवधि और साक्ष्य', en: 'Years resident and evidence' },
    sections: [EVIDENCE_SECTION],
  },
);
