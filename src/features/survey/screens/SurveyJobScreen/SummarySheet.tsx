import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { strToU8 } from 'fflate';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, ProgressBar, Sheet } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { createFileName, getMimeType } from '@/domain/fileNames';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { composeDocument } from '@/modules/documents';
import { createTemporaryPath, useServices } from '@/modules/services';
import { useSettings } from '@/modules/settings';
import { useToolJob } from '@/modules/toolFlow';

import { listGatas } from '../../engine';
import { createSummaryCsv, createSummaryDocument } from '../../services/runSummary';

export function SummarySheet({ sheet, job }: { sheet: Disclosure; job: SurveyJob }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const language = useSettings().lang;
  const { database, ports } = services;

  const pdfJob = useToolJob<string>(path =>
    navigation.navigate('PdfViewer', { path, name: job.title }),
  );
  const openPdf = (): void =>
    pdfJob.start(async options => {
      const gatas = await listGatas(database, job.id);
      const document = createSummaryDocument(t, job, gatas, { language, now: ports.clock.now() });
      return (await composeDocument(ports.documentWorker, document, options)).path;
    });

  const { mutate: exportCsv } = useMutation({
    mutationFn: async (destination: 'shareSheet' | 'phone') => {
      const path = createTemporaryPath(services, 'csv');
      const csv = createSummaryCsv(t, job, await listGatas(database, job.id));
      await ports.files.write(path, strToU8(csv));
      const file = { path, name: createFileName(job.title, 'csv'), mimeType: getMimeType(path) };
      if (destination === 'shareSheet') await ports.shareSheet.sendFiles([file]);
      else if (await ports.pickers.saveFile(file)) showToast({ message: t('common:savedToPhone') });
    },
  });

  return (
    <>
      <ActionSheet
        isVisible={sheet.isOpen}
        onClose={sheet.close}
        title={t('summary.action')}
        actions={[
          {
            icon: FileText,
            label: t('summary.pdf'),
            description: t('summary.pdfHint'),
            onPress: openPdf,
          },
          {
            icon: Send,
            label: t('summary.sendCsv'),
            description: t('summary.csvHint'),
            onPress: () => exportCsv('shareSheet'),
          },
          { icon: Download, label: t('summary.saveCsv'), onPress: () => exportCsv('phone') },
        ]}
      />
      <Sheet
        isPersistent
        isVisible={pdfJob.progress !== undefined}
        title={t('summary.working')}
        onClose={pdfJob.cancel}
      >
        <ProgressBar fraction={pdfJob.progress ?? 0} label={t('summary.working')} />
        <Button variant="secondary" label={t('common:cancel')} onPress={pdfJob.cancel} />
      </Sheet>
    </>
  );
}
