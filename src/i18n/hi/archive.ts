import type { archive as english } from '../en/archive';
import type { Translation } from '../types';

export const archive: Translation<typeof english> = {
  title: 'डेटा की कॉपी',
  copyTitle: '{{title}} (कॉपी से आया रूप)',
  export: {
    title: 'पूरे डेटा की कॉपी रखें',
    message:
      'फाइलें, फोटो, PDF, माप, नोट और रिमाइंडर ZIP फाइल में सहेजे जाते हैं। उसे मेमोरी कार्ड, ड्राइव या कंप्यूटर में रखें।',
    never: 'अभी तक कोई कॉपी नहीं',
    last: 'पिछली कॉपी: {{date}}',
    start: 'कॉपी बनाएँ',
    privacy:
      'ZIP फाइल में पासवर्ड नहीं होता, जिसके पास हो वह पढ़ सकता है। उसमें आपका PIN, सेटिंग, अधूरे ड्राफ्ट और ऑफलाइन नक्शे नहीं जाते।',
    running: 'कॉपी बन रही है',
    runningMessage: 'ऐप खुला रखें। आगे पूछा जाएगा कि फाइल कहाँ सहेजनी है।',
    part: 'भाग {{partNumber}} / {{partCount}}। सभी भाग एक ही फोल्डर में सहेजें।',
    doneTitle: 'कॉपी सहेज ली गई',
    doneMessage: 'कुल {{size}}। इसे इस फोन के अलावा कहीं और भी रख लें।',
    omitted_one: '{{count}} फाइल छूट गई: वह फोन में नहीं मिली, या 2 GB से बड़ी है।',
    omitted_other: '{{count}} फाइलें छूट गईं: वे फोन में नहीं मिलीं, या 2 GB से बड़ी हैं।',
    failedTitle: 'कॉपी पूरी नहीं हुई',
  },
  import: {
    title: 'कॉपी से डेटा वापस लाएँ',
    message:
      'एक कॉपी की सभी ZIP फाइलें एक साथ चुनें। उनका डेटा इस फोन के डेटा में जुड़ेगा, यहाँ का नया काम नहीं मिटेगा।',
    start: 'ZIP फाइल चुनें',
    running: 'जाँचकर डेटा लाया जा रहा है',
    runningMessage: 'ऐप खुला रखें। रद्द करने पर कुछ नहीं बदलेगा।',
    doneTitle: 'डेटा वापस आ गया',
    counts: {
      insert: 'जोड़े गए',
      replace: 'अपडेट हुए',
      keep: 'पहले से मौजूद',
      conflict: 'दोनों रूप रखे गए',
    },
    conflictNote: 'ये दोनों फोन में बदले गए थे। दूसरे रूप के नाम में “कॉपी से आया रूप” लिखा है।',
    failedTitle: 'डेटा नहीं लाया गया',
  },
  reminder: {
    titleNone: 'आपके काम की अभी कोई कॉपी नहीं है',
    titleOld: 'पिछली कॉपी {{dayCount}} दिन पुरानी है',
    message: 'फोन खो गया या खराब हुआ तो उसका काम भी चला जाएगा।',
  },
  storage: {
    title: 'मेमोरी का उपयोग',
    used: 'सिहद्दा का कुल डेटा',
    free: 'फोन में {{size}} खाली है',
    lowTitle: 'फोन लगभग भर गया है',
    lowMessage: 'कूड़ेदान खाली करें या ऑफलाइन नक्शे हटाएँ, ताकि नई फोटो और स्कैन सहेजे जा सकें।',
    itemCount_one: '{{count}} सामग्री',
    itemCount_other: '{{count}} सामग्री',
    categories: {
      photos: 'फोटो',
      documents: 'स्कैन और PDF',
      voiceNotes: 'वॉइस नोट',
      maps: 'नक्शे',
      trash: 'कूड़ेदान',
      other: 'नोट, रिकॉर्ड और झलकियाँ',
    },
  },
  errors: {
    archiveDamaged: 'यह फाइल खराब या अधूरी है, या ZIP नहीं है। इसे दोबारा फोन में लाकर फिर कोशिश करें।',
    archiveUnrecognized: 'यह ZIP फाइल सिहद्दा से नहीं बनी है। “Sihadda” से शुरू होने वाली फाइल चुनें।',
    archiveTooNew: 'यह कॉपी सिहद्दा के नए संस्करण से बनी है। ऐप अपडेट करके फिर कोशिश करें।',
    archivePartsMissing: 'इस कॉपी के {{partCount}} भाग हैं, सभी एक साथ चुनें। छूटे भाग: {{missingNumbers}}',
    archivePartsMixed: 'ये फाइलें अलग-अलग कॉपी की हैं। वही फाइलें चुनें जिनके नाम में एक ही तारीख और समय हो।',
    archiveNeedsSpace: 'इसके लिए फोन में {{size}} जगह और खाली करें।',
    exportNotSaved: 'फाइल सहेजी नहीं गई। कॉपी सभी भागों के साथ ही काम करती है, इसलिए दोबारा बनाएँ।',
    dataChangedDuringExport: 'कॉपी बनते समय एक फाइल बदल गई। कॉपी दोबारा बनाएँ।',
  },
};
