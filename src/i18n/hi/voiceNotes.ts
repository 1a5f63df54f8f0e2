import type { voiceNotes as english } from '../en/voiceNotes';
import type { Translation } from '../types';

export const voiceNotes: Translation<typeof english> = {
  title: 'वॉइस नोट',
  defaultTitle: 'वॉइस नोट {{time}}',
  name: 'नाम',
  nameHint: 'जैसे: पड़ोसी काश्तकार का बयान',
  start: 'रिकॉर्डिंग शुरू करें',
  pause: 'रोकें',
  resume: 'रिकॉर्डिंग जारी रखें',
  finish: 'पूरा करके सहेजें',
  play: 'सुनें',
  position: 'सुना गया समय',
  skipBack: '10 सेकंड पीछे',
  skipForward: '10 सेकंड आगे',
  hint: 'कॉल आने या फोन बंद होने पर भी रिकॉर्डिंग बची रहती है।',
  tooShort: 'कुछ रिकॉर्ड नहीं हुआ। दोबारा कोशिश करें।',
  recovered: 'बीच में रुकी रिकॉर्डिंग सहेज ली गई है।',
  status: {
    idle: 'माइक दबाकर बोलें',
    recording: 'रिकॉर्डिंग चल रही है',
    paused: 'रुकी हुई है। जारी रखने के लिए माइक दबाएँ।',
    stopped: 'रिकॉर्डिंग पूरी हुई, सहेजना बाकी है',
  },
  discard: {
    action: 'रिकॉर्डिंग मिटाएँ',
    title: 'यह रिकॉर्डिंग मिटा दें?',
    message: 'यह सहेजी नहीं गई है और वापस नहीं मिलेगी।',
  },
  denied: {
    title: 'माइक की अनुमति नहीं है',
    message: 'वॉइस नोट रिकॉर्ड करने के लिए फोन की सेटिंग में माइक की अनुमति दें।',
  },
  errors: {
    recordingFailed: 'रिकॉर्डिंग शुरू नहीं हो सकी। हो सकता है माइक किसी कॉल या दूसरे ऐप में लगा हो।',
    playbackFailed: 'यह रिकॉर्डिंग नहीं चल पा रही है। इसकी फाइल खराब हो सकती है।',
  },
};
