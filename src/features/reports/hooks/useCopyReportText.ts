import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import type { ReportContent } from '../reportContent';
import { copyReportText } from '../services/generateReport';

export function useCopyReportText(): (content: ReportContent) => void {
  const { t } = useTranslation('reports');
  const services = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (content: ReportContent) => copyReportText(services, content),
    onSuccess: () => showToast({ message: t('textCopied') }),
  }).mutate;
}
