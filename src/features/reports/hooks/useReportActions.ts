import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/database/schema/items';
import { useToast } from '@/hooks/useToast';
import { warmUpComposer } from '@/modules/documents';
import { hasSectionIssue } from '@/modules/forms/tableRows';
import { useItemActions } from '@/modules/items';
import { useServices } from '@/modules/services';
import { useSettings } from '@/modules/settings';
import { type ToolJob, useToolJob } from '@/modules/toolFlow';

import { isMaxSizeInvalid } from '../reportContent';
import { generateReport } from '../services/generateReport';
import { readReport, setReportDeleted } from '../services/reportRepository';
import { getFormSections, TEMPLATES } from '../templates';
import type { ReportEditor } from './useReportEditor';

export interface ReportActions {
  job: ToolJob<Item>;
  /** Opens the PDF, or names the section that must be corrected first. */
  generate: () => void;
  /** Deletes the draft, or moves the PDF to the trash, and offers Undo. */
  remove: () => void;
}

export function useReportActions(
  reportId: string,
  { content, saveAndRun }: ReportEditor,
): ReportActions {
  const { t } = useTranslation(['reports', 'common']);
  const language = useSettings().lang;
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const { deleteItems } = useItemActions();
  const job = useToolJob<Item>(item => navigation.navigate('ReportPreview', { itemId: item.id }));

  const { documentWorker } = services.ports;
  useEffect(() => warmUpComposer(documentWorker), [documentWorker]);

  const generate = (): void => {
    const invalidSection = getFormSections(TEMPLATES[content.templateId]).find(section =>
      hasSectionIssue(section, content.values),
    );
    if (invalidSection || isMaxSizeInvalid(content)) {
      showToast({
        message: t('correctFirst', { section: invalidSection?.title[language] ?? t('size.title') }),
        isError: true,
      });
      return;
    }
    saveAndRun(() => job.start(options => generateReport(services, reportId, options)));
  };

  const restoreDraft = useMutation({
    mutationFn: () => setReportDeleted(services, reportId, false),
  });
  const removal = useMutation({
    mutationFn: async () => {
      const { itemId } = await readReport(services.database, { reportId });
      if (itemId) return deleteItems([itemId]);
      await setReportDeleted(services, reportId, true);
      showToast({
        message: t('draftDeleted'),
        action: { label: t('common:undo'), onPress: () => restoreDraft.mutate() },
      });
    },
    onSuccess: () => navigation.goBack(),
  });

  return { job, generate, remove: () => saveAndRun(() => removal.mutate()) };
}
