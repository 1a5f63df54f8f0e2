import type { entitlements as english } from '../en/entitlements';
import type { Translation } from '../types';

export const entitlements: Translation<typeof english> = {
  pro: 'Pro',
  dailyUses: 'आज के बचे उपयोग',
  remaining: '{{tool}}: आज {{remainingCount}} बचे',
  usesLeft_one: 'आज {{count}} मुफ्त उपयोग बचा है',
  usesLeft_other: 'आज {{count}} मुफ्त उपयोग बचे हैं',
  tools: {
    readText: 'टेक्स्ट निकालें',
    compressPdf: 'PDF घटाएँ',
    exportKmz: 'गाँव का KMZ',
  },
  break: {
    offerTitle: 'आज के उपयोग पूरे हो गए',
    offerMessage: '{{seconds}} सेकंड का विराम लें और {{useCount}} उपयोग और पाएँ। कोई विज्ञापन नहीं है।',
    start: 'विराम शुरू करें',
    notNow: 'अभी नहीं',
    secondsLeft: 'सेकंड बाकी',
    stay: 'विराम पूरा होने तक इसी स्क्रीन पर रहें।',
    leave: 'बिना उपयोग लिए छोड़ें',
    tipTitle: 'मौके की सलाह',
    availableTitle_one: 'आपके पास {{count}} उपयोग है',
    availableTitle_other: 'आपके पास {{count}} उपयोग हैं',
    availableMessage: 'ये आधी रात तक चलेंगे।',
    continue: 'आगे बढ़ें',
    exhaustedTitle: 'आज और उपयोग नहीं बचे',
    exhaustedMessage: 'आज के दोनों विराम हो चुके हैं। आधी रात को नए उपयोग मिलेंगे; बाकी सभी टूल चलते रहेंगे।',
  },
  tips: {
    gps: 'हर कोने पर तब तक रुकें जब तक GPS की सटीकता 5 मीटर से कम न हो जाए। पेड़ और दीवार के पास यह बिगड़ती है।',
    photo: 'मौके की हर फोटो में सिहद्दा पत्थर या कुएँ जैसा कोई स्थायी चिह्न जरूर लें।',
    scan: 'कागज को गहरे रंग के कपड़े पर रखें और उस पर अपनी परछाईं न पड़ने दें। टेक्स्ट बहुत बेहतर पढ़ा जाएगा।',
    witness: 'मौका छोड़ने से पहले उपस्थित लोगों के नाम लिख लें।',
    backup: 'महीने में एक बार सेटिंग से “डेटा की कॉपी” बनाएँ और उसे फोन से बाहर रखें।',
  },
  lock: {
    title: '{{feature}} Pro में है',
    message: 'Pro में ये सुविधाएँ मिलती हैं। बाकी सभी टूल मुफ्त हैं।',
    showPrices: 'Pro की कीमत देखें',
    dismiss: 'अभी नहीं',
  },
  benefits: {
    backup: '25 GB बैकअप, नए फोन पर भी वापस पाएँ',
    noLimits: 'रोज की कोई सीमा नहीं',
    sharing: 'जितना चाहें साझा करें',
    pdfExtras: 'PDF पर वॉटरमार्क, पासवर्ड और एक शीट पर कई पृष्ठ',
    batchResize: 'कई फोटो का साइज एक साथ बदलना',
    phones: '2 फोन पर चलता है',
  },
};
