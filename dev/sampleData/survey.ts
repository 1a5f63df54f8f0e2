import { createJob, failGata, listGatas, resolveGata } from '@/features/survey/engine';
import { addGatas } from '@/features/survey/services/listEdits';
import { parseGataList } from '@/features/survey/services/parseGataList';

import type { SampleDataLoader } from './base/sampleWorkFiles';

const GATA_COUNT = 240;
const LOCKED_COUNT = 86;
const CROPS = ['गेहूँ', 'सरसों', 'गेहूँ', 'चना', 'आलू'];
const SUFFIXES = ['', '/2', 'क', '', '', 'मि', ''];

function createSurveyList(): string {
  const lines = Array.from({ length: GATA_COUNT }, (_, index) => [
    `${index + 301}${SUFFIXES[index % SUFFIXES.length]}`,
    CROPS[index % CROPS.length],
    (0.126 + ((index * 37) % 90) / 100).toFixed(4),
  ]);
  return ['गाटा,फसल,रकबा', ...lines].join('\n');
}

/** A crop survey that is a third done. */
export const loadSampleData: SampleDataLoader = async services => {
  const job = await createJob(services, { passKind: 'survey', title: 'खिरिया, रबी 1434' });
  await addGatas(services, job.id, parseGataList(createSurveyList()));
  const gatas = await listGatas(services.database, job.id, { limit: LOCKED_COUNT + 2 });
  for (const [index, { id }] of gatas.entries()) {
    if (index === 1) await failGata(services, id, { kind: 'rejected', message: 'क्षेत्रफल अधिक है' });
    else if (index === 4) await failGata(services, id, { kind: 'gataMissing' });
    else await resolveGata(services, id, true);
  }
};
