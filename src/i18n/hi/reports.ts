import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  title: 'आख्या',
  earlier: 'पहले की आख्या',
  unfinished: 'अधूरी',
  finished: 'PDF बन चुकी',
  chooseTemplate: 'प्रारूप चुनें',
  notStatutory: 'ये काम की सुविधा के प्रारूप हैं, विहित सरकारी प्रपत्र नहीं।',
  generate: 'PDF बनाएँ',
  correctFirst: 'पहले “{{section}}” में चिह्नित प्रविष्टि सुधारें।',
  delete: 'आख्या मिटाएँ',
  draftDeleted: 'अधूरी आख्या मिटा दी गई',
  ready: 'आख्या तैयार',
  edit: 'बदलाव करें',
  send: 'PDF भेजें',
  copyText: 'टेक्स्ट कॉपी',
  textCopied: 'आख्या का टेक्स्ट कॉपी हो गया',
  photos: {
    title: 'फोटो',
    removeAll: 'सभी हटाएँ',
    removed: 'फोटो आख्या से हटा दी गईं',
  },
  measurement: {
    title: 'माप और नजरी नक्शा',
    add: 'सहेजा हुआ माप जोड़ें',
  },
  familyTree: {
    title: 'वंशवृक्ष',
    add: 'सहेजा हुआ वंशवृक्ष जोड़ें',
  },
  enclosure: {
    title: 'संलग्नक',
    add: 'स्कैन या PDF जोड़ें',
  },
  official: {
    title: 'नाम और हस्ताक्षर',
    missing: 'अपना नाम, पद और हल्का लिखें',
    missingHint: 'एक बार लिखें, हर आख्या में आएँगे',
    sign: 'हस्ताक्षर लगाएँ',
  },
  size: {
    title: 'PDF का साइज',
    none: 'कोई सीमा नहीं',
    label: 'अधिकतम साइज',
    unit: 'KB',
    hint: 'जब पोर्टल पर अपलोड की सीमा हो',
    invalid: 'साइज संख्या में लिखें, जैसे 500',
    notReached: 'यह {{target}} में नहीं आ सकी। सबसे छोटा साइज {{size}} बना। कुछ फोटो या संलग्नक हटाएँ।',
  },
  errors: {
    enclosureProtected: 'एक संलग्नक पर पासवर्ड लगा है। उसे हटाएँ या बिना पासवर्ड वाली प्रति लगाएँ।',
  },
};
