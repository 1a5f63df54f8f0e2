import { createItem } from '@/modules/items';

import type { SampleDataLoader } from './base/sampleWorkFiles';

const NOTES = [
  'मेड़ का विवाद\nपूरब की मेड़ लगभग दो गट्ठा खिसकी हुई बताई गई। सिहद्दा पत्थर चकरोड के मोड़ पर मिला।',
  'पड़ोसियों को सूचना\nगाटा 213 और 216 के खातेदारों को पैमाइश की सूचना दे दी गई।',
];

export const loadSampleData: SampleDataLoader = async (services, { demarcation }) => {
  for (const body of NOTES) {
    const title = body.slice(0, body.indexOf('\n'));
    await createItem(services, { kind: 'note', title, body, workFileId: demarcation });
  }
};
