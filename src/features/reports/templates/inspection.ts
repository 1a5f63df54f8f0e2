import { CHAUHADDI_SECTION, LAND_SECTION, PEOPLE_SECTION } from '@/modules/forms/commonFields';

import {
  createFindingsSection,
  createLetterSection,
  PARTIES_SECTION,
  STANDARD_CLOSING,
  TEHSILDAR,
} from './commonSections';
import type { ReportTemplate } from './types';

export const inspection: ReportTemplate = {
  name: { hi: 'मौका जाँच आख्या', en: 'Field visit report' },
  description: { hi: 'किसी भी जाँच के लिए सामान्य प्रारूप', en: 'A general format for any inquiry' },
  title: { hi: 'स्थलीय जाँच आख्या', en: 'Field Visit Report' },
  letter: createLetterSection({
    addressee: TEHSILDAR,
    subject: {
      hi: 'ग्राम {{village}} में की गई स्थलीय जाँच के संबंध में।',
      en: 'Field inquiry in village {{village}}.',
    },
    opening: {
      hi: 'उपर्युक्त विषय के संबंध में दिनांक {{visitDate}} को मौके पर जाकर जाँच की गई। आख्या निम्नवत है:',
      en: 'I inquired into the above matter on the spot on {{visitDate}}. My report is as follows:',
    },
  }),
  sections: [
    PARTIES_SECTION,
    LAND_SECTION,
    CHAUHADDI_SECTION,
    createFindingsSection([
      {
        hi: 'मौके की स्थिति अभिलेखों के अनुसार पाई गई।',
        en: 'The position on the spot agrees with the records.',
      },
      { hi: 'प्रकरण में अग्रिम कार्यवाही अपेक्षित है।', en: 'The matter requires further action.' },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  drawing: 'measurement',
};
