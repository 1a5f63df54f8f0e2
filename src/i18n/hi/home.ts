import type { home as english } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof english> = {
  fasliYear: 'फसली वर्ष {{year}}',
  seasons: {
    kharif: 'खरीफ',
    rabi: 'रबी',
    zaid: 'जायद',
  },
  measureTitle: 'खेत नापें',
  measureSubtitle: 'चलकर या नक्शे पर कोने लगाकर',
  unfinished: 'अधूरे काम',
  drafts: {
    measurement: 'माप जारी रखें',
    scan: 'स्कैन जारी रखें',
  },
  recentFiles: 'हाल की फाइलें',
  firstFile: 'पहली फाइल बनाएँ',
  firstFileHint: 'एक प्रकरण के माप, फोटो और कागज साथ रखें',
};
