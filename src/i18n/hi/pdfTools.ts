import type { pdfTools as english } from '../en/pdfTools';
import type { Translation } from '../types';

export const pdfTools: Translation<typeof english> = {
  tools: {
    fitToSize: {
      title: 'तय साइज़',
      description: 'PDF को पोर्टल की अपलोड सीमा में लाएँ, जितनी साफ़ रह सके।',
      action: 'साइज़ में लाएँ',
      resultName: '{{name}} (छोटी)',
    },
    merge: {
      title: 'PDF जोड़ें',
      description: 'कई PDF को मनचाहे क्रम में जोड़कर एक बनाएँ।',
      action: 'जोड़कर एक बनाएँ',
      resultName: '{{name}} (संयुक्त)',
    },
    split: {
      title: 'PDF बाँटें',
      description: 'PDF को पृष्ठ संख्या से या बराबर हिस्सों में बाँटें।',
      action: 'बाँटें',
      resultName: '{{name}} (भाग)',
    },
    sign: {
      title: 'हस्ताक्षर',
      description: 'बनाकर या फोटो से अपने हस्ताक्षर लगाएँ।',
      action: 'हस्ताक्षर लगाएँ',
      resultName: '{{name}} (हस्ताक्षरित)',
    },
    typeText: {
      title: 'टेक्स्ट लिखें',
      description: 'पृष्ठ पर कहीं भी हिंदी या अंग्रेज़ी में लिखें।',
      action: 'PDF पर लिखें',
      resultName: '{{name}} (भरी हुई)',
    },
    stamp: {
      title: 'मुहर',
      description: 'कोई शब्द, तारीख या अपनी मुहर की फोटो लगाएँ।',
      action: 'मुहर लगाएँ',
      resultName: '{{name}} (मुहर सहित)',
    },
    watermark: {
      title: 'वॉटरमार्क',
      description: 'हर पृष्ठ पर हल्के अक्षरों में तिरछा टेक्स्ट छापें।',
      action: 'वॉटरमार्क लगाएँ',
      resultName: '{{name}} (वॉटरमार्क सहित)',
    },
    organize: {
      title: 'पृष्ठ सँवारें',
      description: 'पृष्ठ निकालें, हटाएँ, घुमाएँ और उनका क्रम बदलें।',
      action: 'PDF बनाएँ',
      resultName: '{{name}} (व्यवस्थित)',
    },
    compress: {
      title: 'PDF घटाएँ',
      description: 'भेजने के लिए PDF का साइज़ घटाएँ।',
      action: 'साइज़ घटाएँ',
      resultName: '{{name}} (घटाई हुई)',
    },
    redact: {
      title: 'जानकारी मिटाएँ',
      description: 'आधार संख्या या कोई और जानकारी फ़ाइल से हमेशा के लिए मिटाएँ।',
      action: 'चिह्नित भाग मिटाएँ',
      resultName: '{{name}} (संपादित)',
    },
    pageNumbers: {
      title: 'पृष्ठ संख्या',
      description: 'हर पृष्ठ पर संख्या डालें।',
      action: 'संख्या डालें',
      resultName: '{{name}} (संख्या सहित)',
    },
    imagesToPdf: {
      title: 'फोटो से PDF',
      description: 'हर पृष्ठ पर एक फोटो रखकर PDF बनाएँ।',
      action: 'PDF बनाएँ',
      resultName: '{{name}} (PDF)',
    },
    pdfToImages: {
      title: 'PDF से फोटो',
      description: 'पृष्ठों को JPEG फोटो में बदलें।',
      action: 'फोटो बनाएँ',
      resultName: '{{name}} (फोटो)',
    },
    cardSheet: {
      title: 'कार्ड की प्रति',
      description: 'कार्ड का अगला और पिछला भाग एक पृष्ठ पर रखें।',
      action: 'PDF बनाएँ',
      resultName: '{{name}} (दोनों ओर)',
    },
    removePassword: {
      title: 'पासवर्ड हटाएँ',
      description: 'पासवर्ड पता हो तो बिना पासवर्ड खुलने वाली प्रति बनाएँ।',
      action: 'पासवर्ड हटाएँ',
      resultName: '{{name}} (बिना पासवर्ड)',
    },
    addPassword: {
      title: 'पासवर्ड लगाएँ',
      description: 'ऐसी प्रति बनाएँ जो केवल पासवर्ड से खुले।',
      action: 'पासवर्ड लगाएँ',
      resultName: '{{name}} (सुरक्षित)',
    },
    pagesPerSheet: {
      title: 'शीट पर कई पृष्ठ',
      description: 'एक शीट पर 2, 4, 6 या 9 पृष्ठ छापें।',
      action: 'PDF बनाएँ',
      resultName: '{{name}} (छपाई हेतु)',
    },
  },
};
