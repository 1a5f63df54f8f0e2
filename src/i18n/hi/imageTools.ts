import type { imageTools as english } from '../en/imageTools';
import type { Translation } from '../types';

export const imageTools: Translation<typeof english> = {
  tools: {
    edit: {
      title: 'काटें, सुधारें',
      description: 'फोटो काटें, घुमाएँ, चमक और कंट्रास्ट ठीक करें',
      action: 'लागू करें',
      resultName: '{{name}} (सुधारी हुई)',
    },
    resize: {
      title: 'फोटो का साइज',
      description: 'फोटो को पोर्टल की KB या पिक्सेल सीमा में लाएँ',
      action: 'साइज बदलें',
      resultName: '{{name}} (नया साइज)',
    },
    markUp: {
      title: 'निशान लगाएँ',
      description: 'पेन, तीर, घेरे और लिखावट से फोटो पर जगह दिखाएँ',
      action: 'लागू करें',
      resultName: '{{name}} (निशान सहित)',
    },
    hideDetails: {
      title: 'जानकारी छिपाएँ',
      description: 'फोटो से चेहरा, नाम या नंबर हमेशा के लिए मिटाएँ',
      action: 'हमेशा के लिए छिपाएँ',
      resultName: '{{name}} (जानकारी छिपाई)',
    },
    photoSheet: {
      title: 'फोटो शीट',
      description: 'फोटो उनके विवरण के साथ A4 पन्नों पर लगाएँ',
      action: 'PDF बनाएँ',
      resultName: 'फोटो शीट',
    },
    beforeAfter: {
      title: 'पहले और बाद',
      description: 'एक ही जगह की दो फोटो एक तस्वीर में दिखाएँ',
      action: 'साथ जोड़ें',
      resultName: 'पहले और बाद',
    },
    batchResize: {
      title: 'कई फोटो का साइज',
      description: 'कई फोटो एक साथ एक ही साइज में लाएँ',
      action: 'सबका साइज बदलें',
      resultName: 'नए साइज की फोटो',
    },
  },
  chooseBeforeAfter: 'पहले पुरानी, फिर नई फोटो चुनें',
  edit: {
    rotate: 'घुमाएँ',
    reset: 'पहले जैसा',
    cropTab: 'काटें',
    lightTab: 'रोशनी',
    cropHint: 'काटने के लिए कोने खींचें',
    brightness: 'चमक',
    contrast: 'कंट्रास्ट',
  },
  markUp: {
    kinds: {
      pen: 'पेन',
      arrow: 'तीर',
      box: 'चौकोर',
      circle: 'घेरा',
      text: 'लिखें',
    },
    colors: {
      red: 'लाल',
      yellow: 'पीला',
      blue: 'नीला',
      white: 'सफेद',
      black: 'काला',
    },
    dragHint: 'बनाने के लिए फोटो पर उँगली चलाएँ',
    textHint: 'जहाँ लिखना है वहाँ छुएँ',
    textLabel: 'फोटो पर क्या लिखना है',
    undo: 'पिछला निशान हटाएँ',
  },
  hideDetails: {
    hint: 'जो छिपाना है उस पर उँगली खींचें',
    explanation:
      'नई प्रति में काले खानों के नीचे कुछ नहीं बचेगा, न ही फोटो में दर्ज लोकेशन। जगह भी छिपानी हो तो मुहर को ढकें।',
    done: 'ढके हुए हिस्से और फोटो में दर्ज लोकेशन इस प्रति से हटा दिए गए हैं। मूल फोटो जैसी थी वैसी है।',
  },
  resize: {
    modes: {
      kilobytes: 'KB में',
      pixels: 'पिक्सेल में',
    },
    maxSize: 'अधिकतम साइज',
    width: 'चौड़ाई',
    height: 'ऊँचाई',
    longEdge: 'लंबी भुजा',
    pixelUnit: 'px',
    keepProportions: 'अनुपात बनाए रखें',
    exactSize: 'मनचाही चौड़ाई-ऊँचाई',
    paddingHint: 'फोटो खिंचेगी नहीं: बची जगह सफेद रहेगी।',
    rangeError: '{{min}} से {{max}} तक की पूरी संख्या लिखें',
    resultSize: '{{width}} × {{height}} पिक्सेल, {{size}} (पहले {{originalSize}})',
    unchanged: 'यह फोटो पहले से सीमा में है, इसलिए वैसी ही रखी गई है।',
  },
  photoSheet: {
    heading: 'शीर्षक',
    defaultHeading: 'मौके की फोटो',
    photosPerPage: 'एक पन्ने पर फोटो',
    caption: 'फोटो {{number}} का विवरण',
  },
  beforeAfter: {
    before: 'पहले',
    after: 'बाद में',
    firstLabel: 'पहली फोटो पर लिखें',
    secondLabel: 'दूसरी फोटो पर लिखें',
    layouts: {
      sideBySide: 'अगल-बगल',
      stacked: 'ऊपर-नीचे',
    },
  },
  errors: {
    imageTargetTooSmall: 'फोटो इतनी छोटी नहीं हो सकती। सबसे छोटा साइज {{smallestKb}} KB बना।',
  },
};
