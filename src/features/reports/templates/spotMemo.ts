import {
  CHAUHADDI_SECTION,
  LAND_SECTION,
  PEOPLE_SECTION,
  VISIT_TIME,
} from '@/modules/forms/commonFields';

import {
  createFindingsSection,
  createLetterSection,
  PARTIES_SECTION,
  TEHSILDAR,
} from './commonSections';
import type { ReportTemplate } from './types';

export const spotMemo: ReportTemplate = {
  name: { hi: 'स्थल मेमो', en: 'Spot memo' },
  description: {
    hi: 'चौहद्दी, नजरी नक्शा और गवाहों के हस्ताक्षर',
    en: 'Boundaries, sketch and witnesses’ signatures',
  },
  title: { hi: 'स्थल मेमो', en: 'Spot Memo' },
  letter: createLetterSection({
    addressee: TEHSILDAR,
    subject: {
      hi: 'ग्राम {{village}} के गाटा संख्या {{gataNumbers}} का स्थल मेमो।',
      en: 'Spot memo of gata no. {{gataNumbers}}, village {{village}}.',
    },
    opening: {
      hi: 'दिनांक {{visitDate}} को नीचे अंकित व्यक्तियों की उपस्थिति में मौके का निरीक्षण किया गया। विवरण निम्नवत है:',
      en: 'The site was inspected on {{visitDate}} in the presence of the persons named below. The particulars are as follows:',
    },
  }),
  sections: [
    {
      ...PARTIES_SECTION,
      title: { hi: 'समय और पक्षकार', en: 'Time and parties' },
      fields: [VISIT_TIME, ...PARTIES_SECTION.fields],
    },
    LAND_SECTION,
    CHAUHADDI_SECTION,
    createFindingsSection([
      {
        hi: 'मेमो मौके पर लिखकर उपस्थित व्यक्तियों को पढ़कर सुनाया गया।',
        en: 'The memo was written on the spot and read out to those present.',
      },
      { hi: 'मौके पर शांति व्यवस्था कायम है।', en: 'There is no breach of the peace on the spot.' },
    ]),
    { ...PEOPLE_SECTION, minimumRowCount: 2 },
  ],
  closing: { hi: 'स्थल मेमो सादर प्रेषित है।', en: 'The spot memo is respectfully submitted.' },
  drawing: 'measurement',
};
