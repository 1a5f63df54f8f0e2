import { GATA, KHATA, PEOPLE_SECTION, RELATIVE_NAME } from '@/modules/forms/commonFields';

import {
  createFindingsSection,
  createLetterSection,
  SHARE,
  STANDARD_CLOSING,
  TEHSILDAR,
} from './commonSections';
import type { ReportTemplate } from './types';

export const cropDamage: ReportTemplate = {
  name: { hi: 'फसल क्षति', en: 'Crop damage' },
  description: { hi: 'कृषकवार सूची, योग और CSV', en: 'A list by farmer, with totals and CSV' },
  title: { hi: 'फसल क्षति सर्वे आख्या', en: 'Crop Damage Report' },
  letter: createLetterSection({
    addressee: TEHSILDAR,
    subject: {
      hi: 'ग्राम {{village}} में हुई फसल क्षति के संबंध में।',
      en: 'Crop damage in village {{village}}.',
    },
    opening: {
      hi: 'दिनांक {{visitDate}} को प्रभावित खेतों का स्थलीय निरीक्षण किया गया। कृषकवार विवरण निम्नवत है:',
      en: 'The affected fields were inspected on {{visitDate}}. The particulars for each farmer are as follows:',
    },
  }),
  sections: [
    {
      kind: 'fields',
      id: 'calamity',
      title: { hi: 'आपदा का विवरण', en: 'The event' },
      fields: [
        {
          id: 'event',
          type: 'text',
          label: { hi: 'आपदा', en: 'Event' },
          options: [
            { hi: 'ओलावृष्टि', en: 'Hailstorm' },
            { hi: 'अतिवृष्टि', en: 'Excess rain' },
            { hi: 'बाढ़', en: 'Flood' },
            { hi: 'सूखा', en: 'Drought' },
            { hi: 'अग्निकांड', en: 'Fire' },
            { hi: 'आँधी', en: 'Windstorm' },
            { hi: 'पाला', en: 'Frost' },
          ],
        },
        { id: 'eventDate', type: 'date', label: { hi: 'आपदा का दिनांक', en: 'Date of the event' } },
      ],
    },
    {
      kind: 'table',
      id: 'farmers',
      sourceId: 'land',
      title: { hi: 'प्रभावित कृषक', en: 'Affected farmers' },
      addRowLabel: { hi: 'कृषक जोड़ें', en: 'Add farmer' },
      rowAttachment: 'photo',
      isLongList: true,
      summaryColumnIds: ['name', 'gata', 'crop', 'damagedArea', 'damagePercent'],
      columns: [
        { id: 'name', type: 'text', label: { hi: 'कृषक का नाम', en: 'Farmer' }, sourceId: 'holder' },
        RELATIVE_NAME,
        KHATA,
        GATA,
        SHARE,
        {
          id: 'crop',
          type: 'text',
          label: { hi: 'फसल', en: 'Crop' },
          options: [
            { hi: 'गेहूँ', en: 'Wheat' },
            { hi: 'धान', en: 'Paddy' },
            { hi: 'सरसों', en: 'Mustard' },
            { hi: 'गन्ना', en: 'Sugarcane' },
            { hi: 'आलू', en: 'Potato' },
            { hi: 'चना', en: 'Gram' },
            { hi: 'मटर', en: 'Pea' },
          ],
        },
        {
          id: 'sownArea',
          type: 'hectares',
          label: { hi: 'बोया रकबा (हे.)', en: 'Sown (ha)' },
          sourceId: 'area',
          hasTotal: true,
        },
        {
          id: 'damagedArea',
          type: 'hectares',
          label: { hi: 'क्षतिग्रस्त रकबा (हे.)', en: 'Damaged (ha)' },
          maximumFieldId: 'sownArea',
          hasTotal: true,
        },
        { id: 'damagePercent', type: 'percent', label: { hi: 'क्षति (%)', en: 'Loss (%)' } },
        {
          id: 'irrigation',
          type: 'text',
          label: { hi: 'सिंचाई', en: 'Irrigation' },
          options: [
            { hi: 'सिंचित', en: 'Irrigated' },
            { hi: 'असिंचित', en: 'Unirrigated' },
          ],
        },
      ],
    },
    createFindingsSection([
      {
        hi: 'पात्र कृषकों को नियमानुसार सहायता दिए जाने की संस्तुति की जाती है।',
        en: 'I recommend relief for the eligible farmers as the rules allow.',
      },
    ]),
    PEOPLE_SECTION,
  ],
  closing: STANDARD_CLOSING,
  isLandscape: true,
};
