import { LAND_SECTION, NAME, PEOPLE_SECTION } from '@/modules/forms/commonFields';

import {
  AGE,
  APPLICANT,
  createFindingsSection,
  createLetterSection,
  createProvision,
  RELATION,
  REVENUE_INSPECTOR,
  SHARE,
  STANDARD_CLOSING,
} from './commonSections';
import type { ReportTemplate } from './types';

export const succession: ReportTemplate = {
  name: { hi: 'वरासत', en: 'Succession' },
  description: { hi: 'धारा 33 · वारिस और वंशवृक्ष', en: 'Section 33 · heirs and family tree' },
  title: { hi: 'वरासत आख्या', en: 'Succession Report' },
  provision: createProvision(33),
  letter: createLetterSection({
    addressee: REVENUE_INSPECTOR,
    subject: {
      hi: 'ग्राम {{village}} के मृतक खातेदार {{deceased}} की वरासत के संबंध में।',
      en: 'Succession to the late {{deceased}}, tenure holder of village {{village}}.',
    },
    opening: {
      hi: 'दिनांक {{visitDate}} को ग्राम में जाकर मृतक खातेदार के वारिसों की जाँच की गई। आख्या निम्नवत है:',
      en: 'I inquired in the village into the heirs of the deceased on {{visitDate}}. My report is as follows:',
    },
  }),
  sections: [
    {
      kind: 'fields',
      id: 'deceasedHolder',
      title: { hi: 'मृतक खातेदार', en: 'Deceased holder' },
      fields: [
        { id: 'deceased', type: 'text', label: { hi: 'मृतक का नाम', en: 'Name of the deceased' } },
        { id: 'deathDate', type: 'date', label: { hi: 'मृत्यु का दिनांक', en: 'Date of death' } },
        APPLICANT,
      ],
    },
    LAND_SECTION,
    {
      kind: 'table',
      id: 'heirs',
      title: { hi: 'वारिसों का विवरण', en: 'Heirs' },
      addRowLabel: { hi: 'वारिस जोड़ें', en: 'Add heir' },
      columns: [
        NAME,
        RELATION,
        AGE,
        {
          id: 'maritalStatus',
          type: 'text',
          label: { hi: 'वैवाहिक स्थिति', en: 'Marital status' },
          options: [
            { hi: 'विवाहित', en: 'Married' },
            { hi: 'अविवाहित', en: 'Unmarried' },
            { hi: 'विधवा', en: 'Widow' },
          ],
        },
        SHARE,
      ],
    },
    {
      kind: 'fields',
      id: 'claims',
      title: { hi: 'वसीयत और विवाद', en: 'Will and dispute' },
      fields: [
        {
          id: 'will',
          type: 'paragraph',
          label: { hi: 'वसीयत', en: 'Will' },
          options: [{ hi: 'कोई वसीयत प्रस्तुत नहीं की गई।', en: 'No will was produced.' }],
        },
        {
          id: 'dispute',
          type: 'paragraph',
          label: { hi: 'विवाद', en: 'Dispute' },
          options: [
            { hi: 'जाँच में कोई विवाद सामने नहीं आया।', en: 'The inquiry revealed no dispute.' },
          ],
        },
      ],
    },
    createFindingsSection([
      {
        hi: 'मृतक के स्थान पर उपर्युक्त वारिसों के नाम दर्ज किए जाने की संस्तुति की जाती है।',
        en: 'I recommend that the heirs named above be recorded in place of the deceased.',
      },
      {
        hi: 'वरासत विवादित है, अतः प्रकरण सक्षम न्यायालय को भेजा जाना उचित होगा।',
        en: 'The succession is disputed and may be referred to the competent court.',
      },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  drawing: 'familyTree',
};
