import type { passes as english } from '../en/passes';
import type { Translation } from '../types';

export const passes: Translation<typeof english> = {
  title: 'पास',
  subtitle: 'अपने आप पैसा नहीं कटता',
  hint: 'फसल सर्वे, समीक्षा और अंश निर्धारण',
  kinds: {
    survey: {
      title: 'सर्वे पास',
      description: 'फसल सर्वे पोर्टल पर कई गाटे एक ही बार में भरें और लॉक करें।',
    },
    reviewer: {
      title: 'समीक्षक पास',
      description: 'एग्रीस्टैक पर समीक्षा और अनुमोदन एक के बाद एक निपटाएँ।',
    },
    ansh: {
      title: 'अंश निर्धारण पास',
      description: 'कई गाटों के खातेदारों के अंश एक ही बार में दर्ज करें।',
    },
  },
  pro: {
    title: 'सिहद्दा Pro',
    hint: 'बैकअप, असीमित साझा, रोज की कोई सीमा नहीं',
    days_one: '{{count}} दिन',
    days_other: '{{count}} दिन',
    benefits: 'Pro में क्या मिलता है',
    noSlotMessage: 'इस फोन पर Pro चलाने के लिए अपना कोई दूसरा फोन हटाएँ।',
    showPhones: 'मेरे फोन देखें',
  },
  period: {
    paid: 'चालू · {{timeLeft}}',
    trial: 'ट्रायल चालू · {{timeLeft}}',
    daysLeft_one: '{{count}} दिन बाकी',
    daysLeft_other: '{{count}} दिन बाकी',
    hoursLeft_one: '{{count}} घंटा बाकी',
    hoursLeft_other: '{{count}} घंटे बाकी',
    until: '{{time}} तक',
    employeeCode: 'कर्मचारी कोड {{code}}',
    ended: '{{time}} पर अवधि समाप्त हुई',
  },
  employeeCode: {
    label: 'कर्मचारी कोड',
    hint: 'जैसा लॉग इन के बाद पोर्टल पर दिखता है।',
    invalid: 'पहले अपना कर्मचारी कोड लिखें।',
    confirmTitle: 'क्या आपका कर्मचारी कोड {{code}} है?',
    confirmMessage: 'पास केवल इसी कोड पर चलेगा। भुगतान के बाद कोड बदला नहीं जा सकेगा।',
    confirm: 'आगे बढ़ें',
  },
  trial: {
    start: 'ट्रायल शुरू करें',
    hint: 'शुरू करने से 1 दिन तक मुफ्त।',
    started: 'आपका ट्रायल शुरू हो गया',
  },
  plan: {
    buy_one: '{{count}} दिन का खरीदें',
    buy_other: '{{count}} दिन का खरीदें',
    extend_one: '{{count}} दिन बढ़ाएँ',
    extend_other: '{{count}} दिन बढ़ाएँ',
    noPrice: 'कीमत नहीं मिली',
  },
  granted: 'आपकी खरीद पूरी हो गई',
  signInHint: 'पहले साइन इन करें, ताकि आपकी खरीद नए फोन पर भी आपके साथ रहे।',
  offline: {
    title: 'इंटरनेट नहीं है',
    message: 'खरीदने और ट्रायल शुरू करने के लिए इंटरनेट चाहिए। जो पहले से चालू है, वह चालू रहेगा।',
  },
  pending: {
    title: 'भुगतान लंबित है',
    message: 'स्टोर को भुगतान मिलने पर अवधि शुरू होगी। दोबारा भुगतान न करें।',
  },
  unconfirmed: {
    title: 'भुगतान हो गया, चालू होना बाकी है',
    message: 'ऐप यह खरीद जल्द ही अपने आप पूरी कर देगा। दोबारा भुगतान न करें।',
  },
  terms: 'भुगतान एक बार, ऐप स्टोर से होता है। दोबारा खरीदने पर नए दिन बचे हुए समय में जुड़ जाते हैं।',
  restore: {
    action: 'पिछली खरीद वापस लाएँ',
    upToDate: 'आपकी सभी खरीद दर्ज हैं',
  },
  errors: {
    storeUnavailable: 'ऐप स्टोर से संपर्क नहीं हो रहा। सिग्नल देखें और जाँचें कि स्टोर में साइन इन है।',
    paymentFailed: 'भुगतान नहीं हो पाया। फिर कोशिश करें या भुगतान का दूसरा तरीका चुनें।',
    paymentPending: 'स्टोर को भुगतान मिलने पर अवधि शुरू होगी।',
    productAlreadyOwned: 'इसकी पिछली खरीद अधूरी है। “पिछली खरीद वापस लाएँ” दबाएँ।',
    purchaseUnconfirmed: 'आपका भुगतान सुरक्षित है। सर्वर से संपर्क होने पर खरीद पूरी हो जाएगी।',
    receiptInvalid: 'स्टोर ने इस खरीद की पुष्टि नहीं की। पैसा कटा हो तो स्टोर से वापसी माँगें।',
    receiptOfOtherAccount: 'यह खरीद दूसरे अकाउंट के लिए हुई थी। उसी से साइन इन करें।',
    receiptRevoked: 'यह खरीद रद्द हो चुकी है या इसका पैसा वापस हो चुका है।',
    trialUsed: 'इस पास का ट्रायल पहले ही शुरू किया जा चुका है।',
  },
};
