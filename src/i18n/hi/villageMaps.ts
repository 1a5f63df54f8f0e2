import type { villageMaps as english } from '../en/villageMaps';
import type { Translation } from '../types';

export const villageMaps: Translation<typeof english> = {
  title: 'गाँव के नक्शे',
  disclaimer: 'नक्शे भू-नक्शा से आते हैं और सैटेलाइट चित्र से दसियों मीटर खिसके हो सकते हैं। इनसे सीमा तय नहीं होती।',
  download: {
    start: 'नक्शा डाउनलोड करें',
    again: 'दोबारा डाउनलोड करें',
    running: '{{name}} का नक्शा डाउनलोड हो रहा है',
    connecting: 'भू-नक्शा से जुड़ रहे हैं…',
    progress: '{{partCount}} में से भाग {{partNumber}}। यह स्क्रीन खुली रखें।',
    setsVillage: 'फाइल का गाँव {{name}} कर दिया जाएगा।',
    stopTitle: 'डाउनलोड रोकें?',
    stopMessage: 'अब तक आए भाग सहेजे नहीं जाएँगे।',
    stop: 'रोकें',
    keepGoing: 'चलने दें',
  },
  saved: {
    title: 'इस फोन में',
    empty: 'अभी किसी गाँव का नक्शा नहीं है',
    emptyHint: 'गाँव का नक्शा एक बार डाउनलोड करें। फिर वह बिना नेटवर्क खुलेगा, खेत नापते समय भी।',
  },
  viewer: { measure: 'इस नक्शे पर खेत नापें', adjust: 'नक्शा मिलाएँ या हटाएँ' },
  search: {
    label: 'गाटा संख्या',
    find: 'खोजें',
    hint: 'संख्या लिखें, या नक्शे पर खेत छुएँ।',
    gata: 'गाटा {{number}}',
    found: 'गाटा {{number}} लाल घेरे के भीतर है। घेरा उसकी सीमा नहीं है।',
    offline: 'इंटरनेट नहीं है। इसके बिना केवल पहले खोजे गए गाटे मिलेंगे।',
  },
  kmz: {
    title: 'KMZ बनाएँ',
    hint: 'पूरे गाँव का नक्शा एक फाइल में, जो Google Earth में खुलती है।',
    offsetHint: 'आपने नक्शा जहाँ खिसकाया है, KMZ में वह वहीं रहेगा।',
    send: 'KMZ भेजें',
    description:
      'गाँव {{villageCode}}। भू-नक्शा (upbhunaksha.gov.in) से {{date}} को सिहद्दा द्वारा लिया गया। यह आधिकारिक प्रति नहीं है।',
  },
  readiness: {
    title: 'मौके पर जाने से पहले',
    khatauni: 'खतौनी',
    villageMap: 'गाँव का नक्शा',
    imagery: 'सैटेलाइट चित्र',
    fetch: 'लाएँ',
    savedOn: 'फोन में है, दिनांक {{date}}',
    saved: 'फोन में है',
    missing: 'फोन में नहीं है',
    partial: 'गाँव का कुछ ही भाग फोन में है',
    ambiguous: 'आपके कई गाँवों का यही नाम है। देख लें कि किसका नक्शा है।',
    needsMap: 'इलाका जानने के लिए पहले गाँव का नक्शा लाएँ',
  },
  errors: {
    villageNotDigitised:
      'भू-नक्शा पर इस गाँव का नक्शा अभी नहीं है। आप “ऑफलाइन नक्शे” में कागजी शजरे की फोटो जोड़ सकते हैं।',
    villageSheetBlank:
      'भू-नक्शा ने इस गाँव का खाली चित्र भेजा, इसलिए कुछ सहेजा नहीं गया। बाद में फिर कोशिश करें।',
    villageSheetUnplaced:
      'भू-नक्शा यह नहीं बताता कि इस गाँव का नक्शा जमीन पर कहाँ पड़ता है, इसलिए इसे दिखाया नहीं जा सकता।',
    gataNumberInvalid: 'गाटा संख्या लिखें, जैसे 214',
    gataNotOnSheet: 'गाटा {{number}} इस नक्शे में नहीं है। संख्या जाँच लें।',
    noGataAtPosition: 'उस जगह इस गाँव का कोई गाटा नहीं है।',
  },
};
