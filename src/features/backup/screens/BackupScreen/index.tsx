import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen, SectionHeader, Text } from '@/components/ui';
import { useWakeLock } from '@/hooks/useWakeLock';
import { AccountGate } from '@/modules/account';
import { useEntitlement } from '@/modules/entitlements';
import type { Account } from '@contracts/api/accounts';

import { useBackupJob } from '../../hooks/useBackupJob';
import { useBackupState } from '../../hooks/useBackupState';
import { useRemoteBackups } from '../../hooks/useRemoteBackups';
import { BackupControls } from './BackupControls';
import { ProNotice } from './ProNotice';
import { RestoreStatus } from './RestoreStatus';
import { SnapshotList } from './SnapshotList';
import { UsageCard } from './UsageCard';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <AccountGate title={t('title')} reason={t('signInReason')}>
      {account => <AccountBackups account={account} />}
    </AccountGate>
  );
}

function AccountBackups({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const { job } = useBackupJob();
  const stateQuery = useBackupState();
  const remoteQuery = useRemoteBackups(account.uid);
  const deviceId = account.devices.find(device => device.isCurrent)?.id;
  const ownSnapshots = remoteQuery.data?.snapshots.filter(
    snapshot => snapshot.deviceId === deviceId,
  );
  useWakeLock(job?.status === 'running');

  if (job?.request.kind === 'restore') {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <RestoreStatus job={job} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {isPro ? (
        <QueryView query={stateQuery}>
          {state => <BackupControls account={account} state={state} ownSnapshots={ownSnapshots} />}
        </QueryView>
      ) : (
        <ProNotice account={account} />
      )}
      <SectionHeader title={t('snapshots.title')} />
      <QueryView query={remoteQuery}>
        {({ snapshots, usedBytes }) => (
          <>
            <SnapshotList snapshots={snapshots} currentDeviceId={deviceId} />
            {(isPro || usedBytes > 0) && <UsageCard usedBytes={usedBytes} />}
          </>
        )}
      </QueryView>
      <Text variant="caption" color="textSecondary">
        {t('privacy')}
      </Text>
    </Screen>
  );
}
