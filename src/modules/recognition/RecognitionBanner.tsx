import { useMutation } from '@tanstack/react-query';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, ProgressBar, Row, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/modules/services';

import {
  deleteRecognitionJob,
  type RecognitionStatus,
  useRecognitionJobs,
} from './recognitionJobs';
import { useRecognitionFailures } from './useRecognitionFailures';

/** The progress of background text recognition, or why it stopped. Empty when there is none. */
export function RecognitionBanner(): ReactElement | null {
  const { data: jobs = [] } = useRecognitionJobs();
  const { errorsByItemId } = useRecognitionFailures();
  const runningJobs = jobs.filter(job => !(job.itemId in errorsByItemId));
  const failedJob = jobs.find(job => job.itemId in errorsByItemId);
  if (runningJobs.length > 0) return <RecognitionProgress jobs={runningJobs} />;
  return failedJob ? <RecognitionFailure job={failedJob} /> : null;
}

function RecognitionProgress({ jobs }: { jobs: RecognitionStatus[] }): ReactElement {
  const { t } = useTranslation('scanner');
  const pageCount = jobs.reduce((sum, job) => sum + job.pageCount, 0);
  const readPageCount = jobs.reduce((sum, job) => sum + job.readPageCount, 0);
  const pageNumber = Math.min(pageCount, readPageCount + 1);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ScanText} tone="info" />
        <Column gap="xs" isFlexible>
          <Text variant="label">{t('queue.progress', { pageNumber, pageCount })}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {jobs[0]?.title}
          </Text>
          <ProgressBar
            tone="info"
            fraction={(pageNumber - 0.5) / pageCount}
            label={t('readText.title')}
          />
        </Column>
      </Row>
    </Card>
  );
}

function RecognitionFailure({ job }: { job: RecognitionStatus }): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { database } = useServices();
  const getErrorMessage = useErrorMessage();
  const { errorsByItemId, clearFailures } = useRecognitionFailures();
  const skip = useMutation({ mutationFn: () => deleteRecognitionJob(database, job.itemId) });
  return (
    <Card>
      <Column gap="md">
        <Row gap="md" align="flex-start">
          <IconTile icon={TriangleAlert} tone="warning" />
          <Column gap="xxs" isFlexible>
            <Text variant="label">{t('queue.failed', { title: job.title })}</Text>
            <Text variant="caption" color="textSecondary">
              {getErrorMessage(errorsByItemId[job.itemId])}
            </Text>
          </Column>
        </Row>
        <Row align="stretch">
          <Button variant="text" label={t('queue.skip')} onPress={skip.mutate} isFlexible />
          <Button
            variant="secondary"
            label={t('common:retry')}
            onPress={clearFailures}
            isFlexible
          />
        </Row>
      </Column>
    </Card>
  );
}
