import { LAND_SECTION, NAME, PEOPLE_SECTION } from '@/modules/forms/commonFields';

import {
  APPLICANT,
  createFindingsSection,
  createLetterSection,
  OPPOSITE_PARTY,
  STANDARD_CLOSING,
  SUB_DIVISIONAL_OFFICER,
  YES_OR_NO,
} from './commonSections';
import type { ReportTemplate } from './types';

export const complaint: ReportTemplate = {
  name: { hi: 'IGRS जाँच', en: 'IGRS inquiry' },
  description: {
    hi: 'जनसुनवाई शिकायत · बयान, दो गवाह, GPS फोटो',
    en: 'A complaint · statements, two witnesses, GPS photo',
  },
  title: { hi: 'IGRS शिकायत की जाँच आख्या', en: 'IGRS Complaint Inquiry Report' },
  letter: createLetterSection({
    addressee: SUB_DIVISIONAL_OFFICER,
    subject: {
      hi: 'IGRS संदर्भ संख्या {{complaintNumber}} की जाँच के संबंध में।',
      en: 'Inquiry into IGRS reference no. {{complaintNumber}}.',
    },
    opening: {
      hi: 'उक्त शिकायत की जाँच दिनांक {{visitDate}} को ग्राम {{village}} में मौके पर जाकर की गई। आख्या निम्नवत है:',
      en: 'I inquired into the complaint on the spot in village {{village}} on {{visitDate}}. My report is as follows:',
    },
  }),
  sections: [
    {
      kind: 'fields',
      id: 'complaint',
      title: { hi: 'शिकायत का विवरण', en: 'The complaint' },
      fields: [
        {
          id: 'complaintNumber',
          type: 'identifier',
          label: { hi: 'IGRS संदर्भ संख्या', en: 'IGRS reference' },
        },
        { id: 'dueDate', type: 'date', label: { hi: 'नियत दिनांक', en: 'Due date' } },
        { ...APPLICANT, label: { hi: 'शिकायतकर्ता', en: 'Complainant' } },
        OPPOSITE_PARTY,
        {
          id: 'complaintSummary',
          type: 'paragraph',
          label: { hi: 'शिकायत का सार', en: 'Substance of the complaint' },
        },
      ],
    },
    {
      kind: 'fields',
      id: 'contact',
      title: { hi: 'शिकायतकर्ता से संपर्क', en: 'Contact with the complainant' },
      fields: [
        {
          id: 'contactMethod',
          type: 'text',
          label: { hi: 'संपर्क का माध्यम', en: 'Contacted' },
          options: [
            { hi: 'मौके पर मिलकर', en: 'In person on the spot' },
            { hi: 'फोन से', en: 'By phone' },
            { hi: 'संपर्क नहीं हो सका', en: 'Could not be reached' },
          ],
        },
        { id: 'contactDate', type: 'date', label: { hi: 'संपर्क का दिनांक', en: 'Date of contact' } },
        {
          id: 'mobileNumber',
          type: 'identifier',
          label: { hi: 'मोबाइल नंबर', en: 'Mobile number' },
        },
        {
          id: 'satisfaction',
          type: 'text',
          label: { hi: 'शिकायतकर्ता संतुष्ट है', en: 'Complainant is satisfied' },
          options: YES_OR_NO,
        },
      ],
    },
    LAND_SECTION,
    {
      kind: 'table',
      id: 'statements',
      title: { hi: 'बयान', en: 'Statements' },
      addRowLabel: { hi: 'बयान जोड़ें', en: 'Add statement' },
      rowAttachment: 'signature',
      columns: [
        NAME,
        { id: 'statement', type: 'paragraph', label: { hi: 'बयान', en: 'Statement' } },
      ],
    },
    createFindingsSection([
      {
        hi: 'शिकायत का मौके पर निस्तारण करा दिया गया।',
        en: 'The complaint was resolved on the spot.',
      },
      { hi: 'जाँच में शिकायत की पुष्टि नहीं हुई।', en: 'The inquiry did not substantiate the complaint.' },
      {
        hi: 'प्रकरण सक्षम न्यायालय में विचाराधीन है।',
        en: 'The matter is pending before the competent court.',
      },
    ]),
    {
      ...PEOPLE_SECTION,
      title: { hi: 'गवाह और उपस्थित व्यक्ति', en: 'Witnesses and people present' },
      minimumRowCount: 2,
    },
  ],
  closing: STANDARD_CLOSING,
  drawing: 'measurement',
};
