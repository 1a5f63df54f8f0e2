import { useNavigation } from '@react-navigation/native';

import type { Language } from '@/i18n/languages';
import { composeDocument } from '@/modules/documents';
import { readProfile } from '@/modules/profile';
import { useServices } from '@/modules/services';
import { useToolJob } from '@/modules/toolFlow';

import { createDiaryDocument } from './diaryDocument';
import { readDiaryMonth } from './diaryService';

interface MonthlyPdf {
  /** Composes the PDF and opens it in the viewer, from where it is sent or saved. */
  open: (language: Language) => void;
  isBusy: boolean;
}

export function useMonthlyPdf(month: Date): MonthlyPdf {
  const navigation = useNavigation();
  const services = useServices();
  const job = useToolJob<{ path: string; name: string }>(file =>
    navigation.navigate('PdfViewer', file),
  );

  const open = (language: Language): void =>
    job.start(async options => {
      const { entries } = await readDiaryMonth(services.database, month);
      const document = createDiaryDocument(month, entries, await readProfile(services), language);
      const { path } = await composeDocument(services.ports.documentWorker, document, options);
      return { path, name: `${document.title} ${document.dateLine}` };
    });

  return { open, isBusy: job.progress !== undefined };
}
