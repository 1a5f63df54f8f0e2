import type { survey as english } from '../en/survey';
import type { Translation } from '../types';

export const survey: Translation<typeof english> = {
  columns: {
    no: 'गाटा संख्या',
    code: 'यूनिक कोड',
    khata: 'खाता',
    landKind: 'भूमि का प्रकार',
    crop: 'फसल',
    area: 'रकबा',
    holder: 'खातेदार',
    share: 'अंश',
    decision: 'निर्णय',
    numbered: 'कॉलम {{number}}',
  },
};
