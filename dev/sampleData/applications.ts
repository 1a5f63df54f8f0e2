import { addDays, startOfDay } from 'date-fns';

import { createApplication } from '@/modules/applications';

import type { SampleDataLoader } from './base/sampleWorkFiles';

export const loadSampleData: SampleDataLoader = async (services, { encroachment, succession }) => {
  const now = services.ports.clock.now();
  const today = startOfDay(now);
  await createApplication(services, {
    number: '40000000000001',
    portal: 'igrs',
    applicant: 'आवेदक क',
    subject: 'चकमार्ग पर अतिक्रमण की शिकायत',
    status: 'pending',
    lastChecked: addDays(now, -3),
    dueAt: addDays(today, -1),
    workFileId: encroachment,
  });
  await createApplication(services, {
    number: '270000000000002',
    portal: 'eDistrict',
    applicant: 'आवेदक ख',
    subject: 'आय प्रमाण पत्र',
    status: 'submitted',
    lastChecked: null,
    dueAt: addDays(today, 5),
    workFileId: null,
  });
  await createApplication(services, {
    number: '2027000003',
    portal: 'varasat',
    applicant: 'आवेदक ग',
    subject: 'खाता 00057 की वरासत',
    status: 'pending',
    lastChecked: now,
    dueAt: null,
    workFileId: succession,
  });
};
