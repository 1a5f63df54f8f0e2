import type { signatures as english } from '../en/signatures';
import type { Translation } from '../types';

export const signatures: Translation<typeof english> = {
  own: 'आपके हस्ताक्षर',
  pad: 'हस्ताक्षर करने की जगह',
  instruction: 'रेखा के ऊपर उँगली से हस्ताक्षर करें',
  erase: 'मिटाकर दोबारा करें',
  accept: 'हस्ताक्षर लगाएँ',
  create: 'नए हस्ताक्षर',
  empty: 'एक बार हस्ताक्षर कर लें। ये आख्या और PDF के लिए इसी फोन में रहेंगे।',
  use: 'हस्ताक्षर {{number}} लगाएँ',
  delete: 'हस्ताक्षर {{number}} मिटाएँ',
  deleted: 'हस्ताक्षर मिटा दिए गए',
  signed: 'हस्ताक्षर हो गए',
  remove: 'हस्ताक्षर हटाएँ',
};
