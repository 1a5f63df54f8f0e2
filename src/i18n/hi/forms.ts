import type { forms as english } from '../en/forms';
import type { Translation } from '../types';

export const forms: Translation<typeof english> = {
  documentLanguage: 'PDF की भाषा',
  clearField: '{{label}} हटाएँ',
  saveStatus: {
    idle: 'लिखते ही सहेजा जाता है',
    pending: 'सहेजा जा रहा है…',
    success: 'सहेज लिया गया',
    error: 'सहेजा नहीं जा सका',
  },
  saveFailed: 'आपके नए बदलाव अभी सहेजे नहीं गए हैं।',
  issues: {
    notNumber: 'केवल संख्या लिखें, जैसे 12 या 0.25',
    notInteger: 'पूरी संख्या लिखें, दशमलव नहीं',
    abovePercent: 'यह 100 से अधिक नहीं हो सकता',
    aboveMaximum: 'यह ऊपर लिखे रकबे से अधिक नहीं हो सकता',
  },
  rows: {
    numbered: 'पंक्ति {{number}}',
    correct: 'सुधारें',
    delete: 'पंक्ति मिटाएँ',
    deleted: 'पंक्ति मिटा दी गई',
    duplicate: 'पंक्ति की कॉपी बनाएँ',
    menu: '{{title}}: पेस्ट या CSV',
    addSuggested: '{{name}} को जोड़ें',
    takeSignature: 'हस्ताक्षर लें',
    showMore_one: '{{count}} और पंक्ति देखें',
    showMore_other: '{{count}} और पंक्तियाँ देखें',
  },
  paste: {
    title: 'सूची पेस्ट करें',
    description: 'Excel या मैसेज से कई पंक्तियाँ एक साथ',
    columnOrder: 'हर लाइन में एक प्रविष्टि, कॉमा या टैब से अलग, इस क्रम में: {{columns}}',
    fromClipboard: 'कॉपी की हुई सूची पेस्ट करें',
    field: 'सूची',
    firstRow: 'पहली पंक्ति ऐसे पढ़ी गई',
    addNone: 'पंक्तियाँ जोड़ें',
    add_one: '{{count}} पंक्ति जोड़ें',
    add_other: '{{count}} पंक्तियाँ जोड़ें',
  },
  csv: {
    title: 'CSV भेजें',
    description: 'योग सहित, Excel में खुलती है',
  },
  attachments: {
    photo: 'फोटो {{number}}',
    caption: 'फोटो का विवरण',
    captionHint: 'आख्या में फोटो के नीचे छपेगा',
    remove: 'हटाएँ',
    removeNamed: '{{title}} हटाएँ',
    takePhoto: 'फोटो लें',
    choosePhoto: 'फोटो चुनें',
  },
  errors: {
    pasteEmpty: 'इस टेक्स्ट में कोई पंक्ति नहीं मिली।',
    pasteUnreadable: 'कोई उद्धरण चिह्न (") अधूरा है। उसे हटाकर दोबारा कोशिश करें।',
    pasteTooManyColumns:
      'पंक्ति {{rowNumber}} में {{columnCount}} से अधिक खाने हैं। फालतू कॉलम या कॉमा हटाएँ।',
    pasteUnknownColumn: 'इस तालिका में “{{label}}” कॉलम नहीं है। उसका नाम बदलें या उसे हटाएँ।',
    tooManyRows: 'एक तालिका में {{maxRowCount}} पंक्तियाँ तक आती हैं। बाकी दूसरी आख्या में डालें।',
  },
};
