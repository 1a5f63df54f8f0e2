import type { account as english } from '../en/account';
import type { Translation } from '../types';

export const account: Translation<typeof english> = {
  title: 'अकाउंट',
  signedOutHint: 'साझा करने, बैकअप और पास के लिए साइन इन करें',
  tiers: {
    free: 'मुफ्त',
    pro: 'Pro',
  },
  gate: {
    title: 'पहले साइन इन करें',
    reason: 'अकाउंट केवल साझा करने, बैकअप, Pro और पास के लिए चाहिए। बाकी सब उसके बिना चलता है।',
    unavailable: 'यहाँ उपलब्ध नहीं',
  },
  signIn: {
    title: 'साइन इन करें',
    intro: 'आपके ईमेल पर एक कोड आएगा। कोई पासवर्ड नहीं चाहिए।',
    email: 'ईमेल पता',
    emailInvalid: 'पूरा ईमेल पता लिखें।',
    sendCode: 'कोड भेजें',
    codeSent: '{{email}} पर भेजा गया कोड लिखें। यह {{minutes}} मिनट तक मान्य है।',
    code: '6 अंकों का कोड',
    verify: 'पुष्टि करें',
    resend: 'नया कोड भेजें',
    changeEmail: 'दूसरा पता लिखें',
    done: 'साइन इन हो गया',
  },
  name: {
    prompt: 'अपना नाम लिखें',
    title: 'आपका नाम',
    label: 'सहकर्मियों को दिखने वाला नाम',
  },
  colleagueCode: {
    title: 'आपका सहकर्मी कोड',
    hint: 'जो सहकर्मी आपको फाइल भेजना चाहे, उसे यह कोड बताएँ।',
  },
  devices: {
    title: 'फोन',
    current: 'यही फोन',
    lastSeen: 'आखिरी उपयोग {{time}}',
    remove: '{{name}} हटाएँ',
    removeMessage: 'वह फोन साइन आउट हो जाएगा। उसमें रखी फाइलें नहीं मिटेंगी।',
    confirmRemove: 'हटाएँ',
    limitTitle: 'Pro केवल {{limit}} फोन पर चलता है',
    limitMessage: 'इस फोन पर Pro चलाने के लिए नीचे से Pro वाला एक फोन हटाएँ।',
  },
  signOut: {
    title: 'साइन आउट करें?',
    message: 'आपकी फाइलें इसी फोन में रहेंगी।',
    confirm: 'साइन आउट',
  },
  deleteAccount: {
    title: 'अकाउंट मिटा दें?',
    message:
      'आपके बैकअप, साझा की गई चीजें, Pro और पास हमेशा के लिए मिट जाएँगे और पैसा वापस नहीं होगा। फाइलें इसी फोन में रहेंगी।',
    confirm: 'अकाउंट मिटाएँ',
  },
  errors: {
    backendNotConfigured: 'ऐप के इस संस्करण में अकाउंट की सुविधा नहीं है। फोन के सभी टूल चलते रहेंगे।',
    timeout: 'सर्वर से समय पर जवाब नहीं आया। नेटवर्क देखकर फिर कोशिश करें।',
    serverUnavailable: 'अभी सर्वर से संपर्क नहीं हो पा रहा। थोड़ी देर में फिर कोशिश करें।',
    invalidRequest: 'सर्वर ने यह अनुरोध नहीं लिया। ऐप अपडेट करके फिर कोशिश करें।',
    signInRequired: 'आप साइन आउट हो गए हैं। दोबारा साइन इन करें।',
    deviceRemoved: 'यह फोन आपके अकाउंट से हटा दिया गया है। दोबारा साइन इन करें।',
    tooManyRequests: 'बहुत बार कोशिश हो चुकी है। {{minutes}} मिनट बाद फिर करें।',
    codeIncorrect: 'कोड सही नहीं है। सबसे नया ईमेल देखें।',
    codeExpired: 'यह कोड अब नहीं चलेगा। नया कोड मँगाएँ।',
  },
};
