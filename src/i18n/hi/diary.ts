import type { diary as english } from '../en/diary';
import type { Translation } from '../types';

export const diary: Translation<typeof english> = {
  title: 'दैनिक डायरी',
  date: 'दिनांक',
  dateHint: 'पिछले दिन का पन्ना खोलने के लिए दिनांक बदलें',
  writeToday: 'आज की डायरी लिखें',
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  monthlyPdf: 'इस महीने की PDF',
  unwritten: 'मौका जाँच हुई थी, डायरी लिखना बाकी है।',
  delete: 'इस दिन की डायरी मिटाएँ',
  deleted: 'डायरी की प्रविष्टि मिटा दी गई',
  empty: {
    title: 'इस महीने कुछ नहीं लिखा',
    message: 'दिन भर की मौका जाँच और पूरे किए काम डायरी में अपने आप भर जाते हैं।',
  },
  activity: {
    visit: 'मौका जाँच',
    village: 'ग्राम {{village}}',
    gatas: 'गाटा {{gataNumbers}}',
    hearing: 'पेशी',
    missing: 'इस दिन ये काम भी हुए',
    add: 'डायरी में जोड़ें',
  },
  pdf: {
    title: 'दैनिक डायरी',
  },
};
