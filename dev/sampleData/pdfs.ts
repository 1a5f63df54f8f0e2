import {
  composeDocument,
  createDataTable,
  createFieldTable,
  createHeading,
  createParagraph,
  savePdfItem,
} from '@/modules/documents';

import type { SampleDataLoader } from './base/sampleWorkFiles';

const APPLICATION_TEXT =
  'निवेदन है कि प्रार्थी की भूमि गाटा संख्या 214, रकबा 0.2604 हेक्टेयर, ग्राम खिरिया में स्थित है। पूरब की मेड़ खिसक जाने से सीमा का विवाद है। अतः राजस्व संहिता की धारा 24 के अंतर्गत सीमांकन कराने की कृपा करें।';
const CROPS = ['गेहूँ', 'सरसों', 'गन्ना', 'आलू'];

export const loadSampleData: SampleDataLoader = async (services, { demarcation }) => {
  const applicationContent = [
    createFieldTable([
      { label: 'ग्राम', value: 'खिरिया' },
      { label: 'खाता संख्या', value: '00128' },
      { label: 'गाटा संख्या', value: '214' },
    ]),
    createHeading('विषय: सीमांकन'),
    createParagraph(APPLICATION_TEXT),
  ];
  const cropContent = createDataTable({
    columns: [{ title: 'गाटा' }, { title: 'फसल' }, { title: 'रकबा (हे.)', alignment: 'right' }],
    rows: Array.from({ length: 170 }, (_, index) => [
      String(201 + index),
      CROPS[index % CROPS.length] ?? '',
      (0.1 + ((index * 37) % 90) / 200).toFixed(4),
    ]),
  });
  const documents = [
    { title: 'सीमांकन प्रार्थना पत्र', content: applicationContent },
    { title: 'रबी फसल सूची', content: cropContent },
  ];
  for (const { title, content } of documents) {
    const { path } = await composeDocument(services.ports.documentWorker, {
      language: 'hi',
      title,
      content,
    });
    await savePdfItem(services, { kind: 'pdf', title, workFileId: demarcation, path });
  }
};
