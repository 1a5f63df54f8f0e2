import { saveProfile } from '@/modules/profile';
import type { Services } from '@/modules/services';
import { rememberVillage } from '@/modules/villages';
import { createWorkFile } from '@/modules/workFiles';

export type SampleWorkFileIds = Record<'demarcation' | 'succession' | 'encroachment', string>;

/** Each file in dev/sampleData exports one of these as `loadSampleData`. */
export type SampleDataLoader = (
  services: Services,
  workFileIds: SampleWorkFileIds,
) => Promise<void>;

export async function createSampleWorkFiles(services: Services): Promise<SampleWorkFileIds> {
  await saveProfile(services, { name: 'नमूना नाम', post: 'लेखपाल', halka: 'खिरिया', tehsil: 'सदर' });
  for (const village of ['रामपुर', 'सराय', 'खिरिया']) await rememberVillage(services, village);

  const encroachment = await createWorkFile(services, {
    title: 'चकमार्ग अतिक्रमण',
    village: 'सराय',
    gatas: [{ khata: '00412', gata: '92मि', areaM2: 610, holder: 'ग्राम सभा' }],
  });
  const succession = await createWorkFile(services, {
    title: 'रामपुर वरासत',
    village: 'रामपुर',
    gatas: [{ khata: '00057', gata: '108/2', areaM2: 12_000, holder: 'खातेदार ग' }],
  });
  const demarcation = await createWorkFile(services, {
    title: 'खिरिया पैमाइश',
    village: 'खिरिया',
    gatas: [
      { khata: '00128', gata: '214', areaM2: 2_630, holder: 'खातेदार क' },
      { khata: '00128', gata: '215क', areaM2: 1_260, holder: 'खातेदार क' },
    ],
    parties: [
      { name: 'खातेदार क', guardianName: 'पिता क', role: 'applicant', phone: '' },
      { name: 'खातेदार ख', guardianName: 'पिता ख', role: 'respondent', phone: '' },
    ],
  });
  return { demarcation: demarcation.id, succession: succession.id, encroachment: encroachment.id };
}
