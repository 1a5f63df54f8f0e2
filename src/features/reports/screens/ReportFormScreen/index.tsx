import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useDatabaseQuery } from '@/modules/services';
import { useSettings } from '@/modules/settings';
import type { ScreenProps } from '@/navigation/types';

import type { Report } from '../../reportContent';
import { createNewReport } from '../../services/createNewReport';
import { readReport } from '../../services/reportRepository';
import { ReportForm } from './ReportForm';

export function ReportFormScreen({ navigation, route }: ScreenProps<'ReportForm'>): ReactElement {
  const { t } = useTranslation('reports');
  const { lang: language, districtCode } = useSettings();
  const { params } = route;
  // Read once: from then on the editor holds the report.
  const query = useDatabaseQuery<Report>({
    key: ['report', route.key, params],
    tables: [],
    read: services =>
      'templateId' in params
        ? createNewReport(services, { ...params, language, districtCode })
        : readReport(services.database, params),
  });
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {report => <ReportForm key={report.id} report={report} />}
    </QueryScreen>
  );
}
