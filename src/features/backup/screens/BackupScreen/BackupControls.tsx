import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  OptionSheet,
  ProgressBar,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { formatDateTime } from '@/i18n/dates';
import type { Account } from '@contracts/api/accounts';
import type { SnapshotSummary } from '@contracts/api/backup';

import { useBackupJob } from '../../hooks/useBackupJob';
import { useBackupStateUpdate } from '../../hooks/useBackupState';
import {
  AUTOMATIC_MODES,
  type BackupState,
  createOwnerChanges,
  findOtherOwner,
} from '../../services/backupState';

interface BackupControlsProps {
  account: Account;
  state: BackupState;
  /** This device's snapshots on the server, newest first; undefined until they have loaded. */
  ownSnapshots: SnapshotSummary[] | undefined;
}

export function BackupControls({
  account,
  state,
  ownSnapshots,
}: BackupControlsProps): ReactElement {
  const { t } = useTranslation(['backup', 'archive', 'common']);
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const modeSheet = useDisclosure();
  const { job, start } = useBackupJob();
  const { mutate: updateState } = useBackupStateUpdate();
  const otherOwner = findOtherOwner(state, account);
  const localBackupAt = otherOwner ? null : state.lastBackupAt;
  // The server's list is preferred, because the user may have deleted the last backup.
  const lastBackupAt = ownSnapshots ? ownSnapshots[0]?.completedAt : localBackupAt;
  const isRunning = job?.status === 'running';
  const startBackup = (): void => void start({ kind: 'backup' });

  async function confirmOwnerChange(ownerEmail: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('otherOwner.title'),
      message: t('otherOwner.question', { ownerEmail, email: account.email }),
      confirmLabel: t('otherOwner.confirm'),
    });
    if (isConfirmed) updateState(createOwnerChanges(account), { onSuccess: startBackup });
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon={lastBackupAt && !isRunning ? CloudCheck : CloudUpload} />
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {isRunning ? t('run.running') : t(lastBackupAt ? 'run.last' : 'run.never')}
            </Text>
            {isRunning && (
              <Text variant="captionStrong" color="textSecondary">{`${job.percent}%`}</Text>
            )}
            {!isRunning && lastBackupAt && (
              <Text variant="captionStrong" color="textSecondary">
                {formatDateTime(new Date(lastBackupAt))}
              </Text>
            )}
          </Column>
        </Row>
        {isRunning && <ProgressBar fraction={job.percent / 100} label={t('run.running')} />}
        <Text variant="detail" color="textSecondary">
          {t(isRunning ? 'run.runningMessage' : 'run.message')}
        </Text>
        {otherOwner && (
          <Banner
            tone="warning"
            message={t('otherOwner.notice', { ownerEmail: otherOwner.email })}
          />
        )}
        {job?.status === 'failed' && (
          <Banner tone="danger" title={t('run.failed')} message={getErrorMessage(job.error)} />
        )}
        {job?.status === 'backedUp' && job.summary.omittedFileCount > 0 && (
          <Banner
            tone="warning"
            message={t('archive:export.omitted', { count: job.summary.omittedFileCount })}
          />
        )}
        {isRunning ? (
          <Button variant="secondary" label={t('run.stop')} onPress={job.cancel} />
        ) : (
          <Button
            label={job?.status === 'failed' ? t('common:retry') : t('run.start')}
            onPress={otherOwner ? () => void confirmOwnerChange(otherOwner.email) : startBackup}
          />
        )}
      </Card>
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          title={t('automatic.title')}
          subtitle={t(`automatic.${state.automaticMode}.label`)}
          isDisabled={otherOwner !== null}
          onPress={modeSheet.open}
        />
      </RowGroup>
      <OptionSheet
        title={t('automatic.title')}
        isVisible={modeSheet.isOpen}
        onClose={modeSheet.close}
        options={AUTOMATIC_MODES.map(mode => ({
          value: mode,
          label: t(`automatic.${mode}.label`),
          description: t(`automatic.${mode}.description`),
        }))}
        value={state.automaticMode}
        onChange={automaticMode => updateState({ automaticMode })}
      />
    </>
  );
}
