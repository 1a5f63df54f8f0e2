import { subDays } from 'date-fns';

import { formatDayKey } from '@/domain/dates/dayKey';
import { createNewVisit, saveVisit } from '@/features/visits/services/visitService';
import { type DiaryEntry, saveDiaryEntry } from '@/modules/diary/diaryService';
import { listItems } from '@/modules/items';
import { attachItemsToVisit } from '@/modules/visits';

import type { SampleDataLoader } from './base/sampleWorkFiles';

const VISIT_FIELDS = {
  observations: 'पूरब की मेड़ लगभग दो मीटर खिसकी हुई मिली। मौके पर गेहूँ की फसल खड़ी है।',
  east: 'गाटा 213',
  west: 'चकरोड',
  north: 'नाली',
  south: 'गाटा 216',
};

/** From yesterday backwards. */
const DIARY_DAYS: [DiaryEntry['formatId'], Record<string, string>][] = [
  [
    'fieldTour',
    {
      villages: 'रामपुर, सराय',
      distanceKm: '18',
      workDone: 'ग्राम सभा की भूमि का निरीक्षण किया।',
      pendingItems: 'चकमार्ग गाटा 92मि की आख्या',
    },
  ],
  [
    'office',
    {
      occasion: 'संपूर्ण समाधान दिवस',
      workDone: 'लंबित आख्याएँ कार्यालय में जमा कीं।',
      ordersReceived: 'खिरिया के गाटा 214 की पैमाइश',
    },
  ],
  ['leave', { leaveKind: 'आकस्मिक अवकाश' }],
  ['cropSurvey', { villages: 'खिरिया', season: 'रबी', gataCount: '140' }],
];

export const loadSampleData: SampleDataLoader = async (services, { demarcation }) => {
  const visit = await createNewVisit(services, demarcation);
  Object.assign(visit.values.fields, VISIT_FIELDS);
  await saveVisit(services, visit, 'मौका जाँच');
  const attachments = await listItems(services.database, {
    workFileId: demarcation,
    kinds: ['photo', 'measurement'],
  });
  await attachItemsToVisit(services, visit.id, attachments.map(item => item.id).reverse());

  for (const [index, [formatId, fields]] of DIARY_DAYS.entries()) {
    const day = formatDayKey(subDays(services.ports.clock.now(), index + 1));
    await saveDiaryEntry(services, { day, formatId, values: { fields, tables: {} } });
  }
};
