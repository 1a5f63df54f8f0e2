import type { visits as english } from '../en/visits';
import type { Translation } from '../types';

export const visits: Translation<typeof english> = {
  title: 'मौका जाँच',
  evidence: 'फोटो, माप और वॉइस नोट',
  tools: {
    photo: 'GPS फोटो',
    measure: 'खेत नापें',
    voice: 'वॉइस नोट',
    attach: 'फाइल से',
  },
  attachTitle: 'इस जाँच में जोड़ें',
  detached: 'जाँच से हटाया गया। यह फाइल में मौजूद है।',
  delete: 'मौका जाँच मिटाएँ',
  createReport: 'आख्या बनाएँ',
};
