import type { scanner as english } from '../en/scanner';
import type { Translation } from '../types';

export const scanner: Translation<typeof english> = {
  title: 'स्कैन',
  pageNumber: 'पृष्ठ {{pageNumber}}',
  capture: {
    hint: 'कागज गहरे रंग की सतह पर रखें, चारों कोने दिखने चाहिए।',
    nextHint: 'अगले पृष्ठ की फोटो लें, या पूरा होने पर सही का निशान दबाएँ।',
    picturesSkipped: 'खराब होने या फोटो न होने से छोड़ी गई: {{names}}',
    retakeTitle: 'दोबारा फोटो लें',
    gallery: 'गैलरी से चुनें',
    review_one: '{{count}} पृष्ठ जाँचें',
    review_other: '{{count}} पृष्ठ जाँचें',
  },
  unfinished: {
    title: 'एक स्कैन अधूरा है',
    message_one: 'इसके {{count}} पृष्ठ की PDF अभी नहीं बनी है।',
    message_other: 'इसके {{count}} पृष्ठों की PDF अभी नहीं बनी है।',
    resume: 'यही स्कैन पूरा करें',
    startNew: 'इसे हटाकर नया शुरू करें',
  },
  discard: {
    action: 'यह स्कैन हटाएँ',
    title: 'यह स्कैन हटाएँ?',
    message: 'जो पृष्ठ अभी सहेजे नहीं गए हैं, वे मिट जाएँगे।',
  },
  filters: {
    colour: 'साफ रंगीन',
    grey: 'ग्रे',
    blackAndWhite: 'काला-सफेद',
    original: 'मूल फोटो',
  },
  review: {
    position: 'पृष्ठ {{pageNumber}} / {{pageCount}}',
    picture: 'पृष्ठ {{pageNumber}} की झलक',
    emptyTitle: 'अभी कोई पृष्ठ नहीं',
    noEdges: 'कागज के किनारे नहीं मिले, इसलिए पूरी फोटो ली गई है। कोने लगाने के लिए “काटें” दबाएँ।',
    addPage: 'पृष्ठ जोड़ें',
    crop: 'काटें',
    rotate: 'घुमाएँ',
    retake: 'दोबारा',
    reorder: 'क्रम',
    deleted: 'पृष्ठ {{pageNumber}} हटाया गया',
    filterAll: 'सभी पृष्ठों पर “{{filter}}” लगाएँ',
  },
  crop: {
    title: 'काटें',
    hint: 'हर गोले को कागज के कोने तक खींचें',
    detected: 'अपने आप',
    wholePhoto: 'पूरी फोटो',
    corners: {
      topLeft: 'ऊपर का बायाँ कोना',
      topRight: 'ऊपर का दायाँ कोना',
      bottomRight: 'नीचे का दायाँ कोना',
      bottomLeft: 'नीचे का बायाँ कोना',
    },
    nudges: {
      left: 'बाएँ खिसकाएँ',
      right: 'दाएँ खिसकाएँ',
      up: 'ऊपर खिसकाएँ',
      down: 'नीचे खिसकाएँ',
    },
  },
  reorder: {
    title: 'पृष्ठों का क्रम',
    hint: 'दाईं ओर के बिंदु पकड़कर खींचें',
    handle: 'पृष्ठ {{pageNumber}} खिसकाएँ',
  },
  sizes: {
    original: {
      label: 'मूल',
      description: 'छपाई के लिए पूरी बारीकी। हर पृष्ठ लगभग 1 MB तक।',
    },
    medium: {
      label: 'मध्यम',
      description: 'पढ़ने में साफ, भेजने में हल्की। हर पृष्ठ लगभग 100 KB।',
    },
    target: {
      label: 'तय KB',
      description: 'पोर्टल की सीमा के भीतर सबसे साफ PDF। सीमा कम हो तो लिखे हुए पृष्ठ काले-सफेद हो जाते हैं।',
    },
  },
  save: {
    title: 'स्कैन सहेजें',
    action: 'PDF सहेजें',
    name: 'नाम',
    defaultTitle: 'स्कैन {{time}}',
    addingTo: 'पृष्ठ इसमें जुड़ेंगे',
    size: 'PDF का साइज',
    target: 'अधिकतम साइज',
    targetInvalid: '{{min}} से {{max}} तक की पूरी संख्या लिखें।',
    recognitionNote: 'PDF तुरंत भेज सकते हैं। इसका टेक्स्ट बाद में इसी फोन पर पढ़ा जाता है, ताकि खोज में मिल सके।',
    tooLargeTitle: '{{target}} में नहीं आ पाई',
    tooLargeMessage: 'सबसे छोटा साइज {{size}} बना। सीमा बढ़ाएँ, या एक बार में कम पृष्ठ स्कैन करें।',
    saveAnyway: 'इसी साइज में सहेजें',
    changeSize: 'बदलें',
    saved: 'स्कैन सहेजा गया · {{size}}',
  },
  queue: {
    progress: 'टेक्स्ट पढ़ा जा रहा है: पृष्ठ {{pageNumber}}/{{pageCount}}',
    failed: '“{{title}}” सुरक्षित है, पर टेक्स्ट नहीं पढ़ा जा सका',
    skip: 'रहने दें',
  },
  readText: {
    title: 'टेक्स्ट निकालें',
    introduction:
      'छपी हुई हिंदी और अंग्रेजी इसी फोन पर, बिना इंटरनेट पढ़ी जाती है। हाथ की लिखावट नहीं पढ़ी जाती।',
    sources: {
      pdf: 'PDF',
      image: 'फोटो',
    },
    start: 'पढ़ना शुरू करें',
    emptyTitle: 'कोई टेक्स्ट नहीं मिला',
    emptyMessage: 'छपे पृष्ठ की साफ फोटो अच्छी रोशनी में लेकर देखें। यह आज के उपयोग में नहीं गिना गया।',
    checkFigures: 'नाम और अंक मूल कागज से मिला लें।',
    saveNote: 'नोट बनाएँ',
    noteSaved: 'नोट सहेजा गया',
    searchableCopy: 'खोजने योग्य PDF बनाएँ',
  },
  errors: {
    scanPageUnreadable: 'पृष्ठ {{pageNumber}} की फोटो खराब है। वह पृष्ठ दोबारा लें या हटाएँ।',
  },
};
