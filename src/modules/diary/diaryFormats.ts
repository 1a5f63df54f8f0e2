import type { Field, FieldSection, LocalizedText } from '@/modules/forms/types';

export const FORMAT_IDS = ['general', 'fieldTour', 'office', 'cropSurvey', 'leave'] as const;
export type FormatId = (typeof FORMAT_IDS)[number];

export const VILLAGES: Field = {
  id: 'villages',
  type: 'text',
  label: { hi: 'ग्राम', en: 'Villages' },
};
export const WORK_DONE: Field = {
  id: 'workDone',
  type: 'paragraph',
  label: { hi: 'किया गया कार्य', en: 'Work done' },
};
export const ORDERS_RECEIVED: Field = {
  id: 'ordersReceived',
  type: 'paragraph',
  label: { hi: 'प्राप्त आदेश', en: 'Orders received' },
};
export const PENDING_ITEMS: Field = {
  id: 'pendingItems',
  type: 'paragraph',
  label: { hi: 'लंबित कार्य', en: 'Pending items' },
};

function createFormat(
  title: LocalizedText,
  leadingFields: Field[],
  phrases: LocalizedText[],
): FieldSection {
  return {
    kind: 'fields',
    id: 'entry',
    title,
    fields: [
      VILLAGES,
      ...leadingFields,
      { ...WORK_DONE, options: phrases },
      ORDERS_RECEIVED,
      PENDING_ITEMS,
    ],
  };
}

export const DIARY_FORMATS: Record<FormatId, FieldSection> = {
  general: createFormat(
    { hi: 'सामान्य कार्य', en: 'General work' },
    [],
    [
      {
        hi: 'आय, जाति एवं निवास के आवेदनों पर आख्या लगाई।',
        en: 'Reported on income, caste and residence applications.',
      },
      { hi: 'IGRS शिकायतों का निस्तारण किया।', en: 'Disposed of IGRS complaints.' },
      { hi: 'वरासत के प्रकरणों की जाँच की।', en: 'Inquired into succession cases.' },
    ],
  ),
  fieldTour: createFormat(
    { hi: 'क्षेत्र भ्रमण', en: 'Field tour' },
    [
      { id: 'departureTime', type: 'time', label: { hi: 'प्रस्थान', en: 'Left at' } },
      { id: 'returnTime', type: 'time', label: { hi: 'वापसी', en: 'Returned at' } },
      { id: 'distanceKm', type: 'integer', label: { hi: 'यात्रा (किमी)', en: 'Travelled (km)' } },
    ],
    [
      { hi: 'ग्राम सभा की भूमि का निरीक्षण किया।', en: 'Inspected gram sabha land.' },
      { hi: 'ग्रामवासियों की समस्याएँ सुनीं।', en: 'Heard the villagers’ grievances.' },
    ],
  ),
  office: createFormat(
    { hi: 'तहसील या बैठक', en: 'Tehsil or meeting' },
    [
      {
        id: 'occasion',
        type: 'text',
        label: { hi: 'उपस्थिति', en: 'Attended' },
        options: [
          { hi: 'संपूर्ण समाधान दिवस', en: 'Sampurna Samadhan Diwas' },
          { hi: 'थाना दिवस', en: 'Thana Diwas' },
          { hi: 'समीक्षा बैठक', en: 'Review meeting' },
          { hi: 'न्यायालय में बयान', en: 'Court, to give evidence' },
        ],
      },
    ],
    [{ hi: 'लंबित आख्याएँ कार्यालय में जमा कीं।', en: 'Submitted pending reports at the office.' }],
  ),
  cropSurvey: createFormat(
    { hi: 'पड़ताल', en: 'Crop survey' },
    [
      {
        id: 'season',
        type: 'text',
        label: { hi: 'फसल', en: 'Season' },
        options: [
          { hi: 'खरीफ', en: 'Kharif' },
          { hi: 'रबी', en: 'Rabi' },
          { hi: 'जायद', en: 'Zaid' },
        ],
      },
      { id: 'gataCount', type: 'integer', label: { hi: 'गाटों की संख्या', en: 'Gatas covered' } },
    ],
    [{ hi: 'खेतों पर जाकर फसल की पड़ताल की।', en: 'Surveyed crops field by field.' }],
  ),
  leave: {
    kind: 'fields',
    id: 'entry',
    title: { hi: 'अवकाश', en: 'Leave' },
    fields: [
      {
        id: 'leaveKind',
        type: 'text',
        label: { hi: 'प्रकार', en: 'Kind' },
        options: [
          { hi: 'सार्वजनिक अवकाश', en: 'Public holiday' },
          { hi: 'आकस्मिक अवकाश', en: 'Casual leave' },
          { hi: 'चिकित्सा अवकाश', en: 'Medical leave' },
        ],
      },
    ],
  },
};
