import type { camera as english } from '../en/camera';
import type { Translation } from '../types';

export const camera: Translation<typeof english> = {
  "title": "GPS फोटो",
  "permission": {
    "title": "कैमरे की अनुमति चाहिए",
    "explanation": "सिहद्दा मौके की फोटो, दस्तावेज़ और QR कोड के लिए कैमरा इस्तेमाल करता है। तस्वीरें आपके फ़ोन में ही रहती हैं।",
    "denied": "इसके बिना सिहद्दा फोटो या स्कैन नहीं ले सकता। सेटिंग खोलें, “अनुमतियाँ” चुनें और कैमरा चालू करें।",
    "allow": "कैमरे की अनुमति दें"
  },
  "unavailable": {
    "title": "कैमरा चालू नहीं हुआ",
    "message": "कोई दूसरा ऐप कैमरा चला रहा हो तो उसे बंद करके फिर कोशिश करें।"
  },
  "controls": {
    "shutter": "फोटो लें",
    "switchCamera": "कैमरा बदलें",
    "gallery": "गैलरी से चुनें",
    "zoom": "ज़ूम {{factor}}",
    "flash": {
      "off": "फ़्लैश बंद",
      "auto": "फ़्लैश ऑटो",
      "on": "फ़्लैश चालू"
    },
    "showGrid": "ग्रिड दिखाएँ",
    "hideGrid": "ग्रिड हटाएँ",
    "timerOff": "टाइमर बंद",
    "timer": "टाइमर {{seconds}} सेकंड",
    "seconds": "{{seconds}} सेकंड",
    "stopTimer": "टाइमर रोकें",
    "lastPhoto": "पिछली फोटो खोलें",
    "saving": "फोटो सहेजी जा रही है",
    "saveTo": "{{title}} में सहेजें",
    "addVillage": "ग्राम, गाटा",
    "editStamp": "ग्राम और गाटा बदलें"
  },
  "gps": {
    "searching": "GPS स्थान खोज रहे हैं…",
    "good": "GPS ±{{metres}} मी",
    "weak": "GPS ±{{metres}} मी · कमज़ोर",
    "mocked": "नकली लोकेशन चालू है",
    "denied": "लोकेशन की अनुमति नहीं है, इसलिए फोटो पर मुहर नहीं लगेगी।",
    "approximate": "सही जगह की मुहर के लिए सटीक लोकेशन की अनुमति दें।",
    "disabled": "फ़ोन की लोकेशन बंद है। निर्देशांक छापने के लिए उसे चालू करें।",
    "unavailable": "फ़ोन से लोकेशन नहीं मिल रही। खुले आसमान के नीचे जाएँ।",
    "noFixTitle": "GPS स्थान अभी नहीं मिला",
    "noFixMessage": "खुले में कुछ सेकंड रुकें, या केवल तारीख, समय और ग्राम के साथ फोटो लें।",
    "shootAnyway": "बिना निर्देशांक लें",
    "wait": "रुकें"
  },
  "stamp": {
    "village": "ग्राम {{village}}",
    "gata": "गाटा {{gata}}",
    "accuracy": "±{{metres}} मी",
    "noCoordinates": "GPS निर्देशांक उपलब्ध नहीं",
    "mocked": "नकली (मॉक) लोकेशन, GPS से नहीं",
    "sheetTitle": "फोटो पर ग्राम और गाटा",
    "gataLabel": "गाटा संख्या (वैकल्पिक)",
    "explanation": "निर्देशांक और समय फ़ोन से आते हैं, उन्हें लिखा नहीं जा सकता।"
  },
  "photoTitle": "फोटो {{dateTime}}",
  "imported_one": "{{count}} फोटो बिना मुहर के जोड़ी गई",
  "imported_other": "{{count}} फोटो बिना मुहर के जोड़ी गईं",
  "unsaved_one": "{{count}} फोटो फ़ोन में सुरक्षित है, पर अभी फाइल में नहीं जुड़ी।",
  "unsaved_other": "{{count}} फोटो फ़ोन में सुरक्षित हैं, पर अभी फाइल में नहीं जुड़ीं।",
  "viewer": {
    "title": "फोटो",
    "caption": "फोटो का विवरण",
    "addCaption": "फोटो का विवरण लिखें",
    "captionHint": "यह खोज में मिलेगा और आख्या में फोटो के नीचे छपेगा।",
    "details": "जानकारी",
    "move": "दूसरी फाइल में भेजें",
    "readText": "टेक्स्ट निकालें",
    "origin": "स्रोत",
    "origins": {
      "camera": "सिहद्दा से ली गई",
      "imported": "बाहर से जोड़ी गई",
      "edited": "बदली हुई प्रति"
    },
    "takenAt": "लेने का समय",
    "addedAt": "जोड़ने का समय",
    "coordinates": "निर्देशांक",
    "accuracy": "सटीकता",
    "workFile": "फाइल",
    "dimensions": "पिक्सेल",
    "size": "साइज़",
    "copyCoordinates": "निर्देशांक कॉपी करें"
  },
  "qr": {
    "title": "QR कोड",
    "hint": "QR कोड को चौखाने के अंदर रखें",
    "torchOn": "टॉर्च जलाएँ",
    "torchOff": "टॉर्च बुझाएँ",
    "fromPicture": "तस्वीर से पढ़ें",
    "resultTitle": "QR कोड में लिखा है",
    "scanAgain": "दूसरा स्कैन करें",
    "website": "वेबसाइट",
    "copyTitle": "यह टेक्स्ट कॉपी करें?",
    "copyMessage": "कॉपी किया गया टेक्स्ट इस फ़ोन के दूसरे ऐप भी पढ़ सकते हैं।",
    "openTitle": "यह वेबसाइट खोलें?",
    "openMessage": "{{host}} आपके ब्राउज़र में खुलेगी। भरोसा हो तभी खोलें।"
  },
  "errors": {
    "captureFailed": "कैमरा फोटो नहीं ले पाया। कृपया दोबारा लें।",
    "imageTooLarge": "यह तस्वीर {{maxMegapixels}} मेगापिक्सेल से बड़ी है। छोटी तस्वीर चुनें।",
    "qrCodeNotFound": "QR कोड नहीं मिला। ऐसी साफ़ तस्वीर चुनें जिसमें पूरा कोड दिखे।"
  }
};
