import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ImportCounts } from '@/modules/archive/ImportCounts';
import { TransferProgressBar } from '@/modules/archive/TransferProgressBar';

import { type BackupJob, useBackupJob } from '../../hooks/useBackupJob';

export function RestoreStatus({ job }: { job: BackupJob }): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const getErrorMessage = useErrorMessage();
  const { start, dismiss } = useBackupJob();

  if (job.status === 'running') {
    return (
      <StateView
        icon={CloudDownload}
        title={t('restore.running')}
        message={t('restore.runningMessage')}
        action={{ label: t('common:cancel'), variant: 'secondary', onPress: job.cancel }}
      >
        <TransferProgressBar fraction={job.percent / 100} label={t('restore.running')} />
      </StateView>
    );
  }
  if (job.status === 'failed') {
    return (
      <StateView
        icon={CircleAlert}
        tone="danger"
        title={t('restore.failed')}
        message={getErrorMessage(job.error)}
        action={{ label: t('common:retry'), onPress: () => void start(job.request) }}
        secondaryAction={{ label: t('common:close'), onPress: dismiss }}
      />
    );
  }
  return (
    <StateView
      icon={CircleCheck}
      title={t('restore.done')}
      action={{ label: t('common:done'), onPress: dismiss }}
    >
      {job.status === 'restored' && <ImportCounts summary={job.summary} />}
    </StateView>
  );
}
