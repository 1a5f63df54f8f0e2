import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  tagline: 'लेखपाल का मौके का साथी',
  points: {
    measure: 'माप, फोटो, स्कैन और आख्या',
    offline: 'बिना नेटवर्क और बिना अकाउंट के चलता है',
    adFree: 'कोई विज्ञापन नहीं',
  },
  district: 'आपका जनपद (वैकल्पिक)',
  start: 'शुरू करें',
};
