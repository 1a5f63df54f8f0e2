import type { applications as english } from '../en/applications';
import type { Translation } from '../types';

export const applications: Translation<typeof english> = {
  new: 'नया आवेदन',
  title: 'आवेदन',
  filters: {
    open: 'चालू',
    closed: 'पूरे हुए',
  },
  search: 'नाम या संख्या से खोजें',
  empty: {
    open: {
      title: 'कोई चालू आवेदन नहीं',
      message: 'IGRS, ई-डिस्ट्रिक्ट या वरासत का आवेदन जोड़ें और उसकी स्थिति व नियत तिथि पर नजर रखें।',
    },
    closed: {
      title: 'अभी कोई आवेदन पूरा नहीं हुआ',
      message: 'निस्तारित और अस्वीकृत आवेदन यहाँ दिखेंगे।',
    },
  },
  statuses: {
    submitted: 'दाखिल',
    pending: 'लंबित',
    disposed: 'निस्तारित',
    rejected: 'अस्वीकृत',
  },
  portals: {
    igrs: 'IGRS (जनसुनवाई)',
    eDistrict: 'ई-डिस्ट्रिक्ट',
    varasat: 'वरासत',
    rccms: 'राजस्व न्यायालय (RCCMS)',
    bhulekh: 'भूलेख',
    pmKisan: 'पीएम-किसान',
    other: 'अन्य पोर्टल या कार्यालय',
  },
  portal: 'पोर्टल',
  portalName: 'पोर्टल या कार्यालय का नाम',
  portalRequired: 'पोर्टल का नाम लिखें।',
  number: 'आवेदन संख्या',
  numberRequired: 'आवेदन संख्या लिखें।',
  numberLength: 'इस पोर्टल की संख्या प्रायः {{digitCount}} अंकों की होती है। एक बार मिला लें।',
  copyNumber: 'संख्या कॉपी करें',
  applicant: 'आवेदक',
  applicantRequired: 'आवेदक का नाम लिखें।',
  subject: 'विषय (वैकल्पिक)',
  status: 'स्थिति',
  neverChecked: 'स्थिति अभी जाँची नहीं गई',
  lastChecked: 'पिछली जाँच {{date}}',
  markChecked: 'जाँच दर्ज करें',
  dueDate: 'नियत तिथि (वैकल्पिक)',
  dueHint: 'आवेदन चालू रहने तक यह “आज के काम” में दिखेगी।',
  clearDueDate: 'नियत तिथि हटाएँ',
  due: 'नियत तिथि {{date}}',
  overdue_one: '{{count}} दिन की देरी',
  overdue_other: '{{count}} दिन की देरी',
  openWorkFile: 'फाइल खोलें',
  deleted: 'आवेदन हटा दिया',
};
