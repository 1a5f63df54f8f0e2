import { addDays, set } from 'date-fns';

import { carryHearingForward, createReminder, readReminder } from '@/modules/reminders';

import type { SampleDataLoader } from './base/sampleWorkFiles';

export const loadSampleData: SampleDataLoader = async (services, workFileIds) => {
  const getTime = (dayOffset: number, hours: number, minutes = 0): Date =>
    set(addDays(services.ports.clock.now(), dayOffset), {
      hours,
      minutes,
      seconds: 0,
      milliseconds: 0,
    });

  const firstHearingId = await createReminder(services, {
    kind: 'hearing',
    title: 'धारा 34 की पेशी',
    dueAt: getTime(-14, 11),
    court: 'तहसीलदार न्यायालय',
    caseRef: 'T202600412',
    workFileId: workFileIds.succession,
  });
  await carryHearingForward(services, await readReminder(services.database, firstHearingId), {
    dueAt: getTime(0, 11),
    outcome: 'प्रतिवादी ने आपत्ति के लिए समय माँगा।',
  });
  await createReminder(services, {
    kind: 'task',
    title: 'IGRS आख्या भेजें',
    dueAt: getTime(-1, 17),
    workFileId: workFileIds.encroachment,
  });
  await createReminder(services, {
    kind: 'task',
    title: 'वरासत सत्यापन',
    dueAt: getTime(0, 15, 30),
  });
  await createReminder(services, {
    kind: 'hearing',
    title: 'धारा 24 पैमाइश वाद',
    dueAt: getTime(3, 10, 30),
    court: 'उप जिलाधिकारी',
    caseRef: 'T202600877',
    workFileId: workFileIds.demarcation,
  });
};
