import type { tools as english } from '../en/tools';
import type { Translation } from '../types';

export const tools: Translation<typeof english> = {
  groups: {
    field: 'मौके पर',
    portals: 'पोर्टल पर कई गाटे',
    pdf: 'PDF',
    images: 'फोटो',
    calculators: 'कैलकुलेटर',
  },
  pro: 'Pro',
  allTools: 'सभी टूल',
  tiles: {
    Measure: 'खेत नापें',
    GpsCamera: 'GPS फोटो',
    Scanner: 'स्कैन',
    QrScanner: 'QR कोड',
    FieldVisit: 'मौका जाँच',
    Report: 'आख्या',
    ReadText: 'टेक्स्ट निकालें',
    OfflineMaps: 'ऑफलाइन नक्शे',
    LandUnits: 'इकाई बदलें',
    PlotArea: 'रकबा',
    Ansh: 'अंश',
    Interest: 'ब्याज',
    Dates: 'तारीख',
    FasliYear: 'फसली वर्ष',
  },
};
