import { useTranslation } from 'react-i18next';

import type { SurveyJob } from '@/database/schema/survey';
import { formatDate } from '@/i18n/dates';
import { useServices } from '@/modules/services';
import type { PassKind } from '@contracts/api/entitlements';

import { createJob } from '../engine';
import { DEFAULT_COLUMNS } from '../services/columns';

export const MAX_JOB_TITLE_LENGTH = 80;

/** Returns the function that creates a job. A list without columns gets the usual ones. */
export function useJobCreation(
  passKind: PassKind,
): (fields?: Pick<SurveyJob, 'title' | 'columns'>) => Promise<SurveyJob> {
  const { t } = useTranslation('survey');
  const services = useServices();
  return fields =>
    createJob(services, {
      passKind,
      title:
        fields?.title || t('jobs.defaultTitle', { date: formatDate(services.ports.clock.now()) }),
      columns: fields?.columns.length ? fields.columns : DEFAULT_COLUMNS[passKind],
    });
}
