import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Banner, ListRow, RowGroup } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDateTime } from '@/i18n/dates';
import { formatByteSize } from '@/i18n/quantities';
import type { SnapshotSummary } from '@contracts/api/backup';

import { useBackupJob } from '../../hooks/useBackupJob';
import { useSnapshotDeletion } from '../../hooks/useRemoteBackups';

interface SnapshotListProps {
  snapshots: SnapshotSummary[];
  currentDeviceId: string | undefined;
}

const formatTitle = ({ completedAt }: SnapshotSummary): string =>
  formatDateTime(new Date(completedAt));

export function SnapshotList({ snapshots, currentDeviceId }: SnapshotListProps): ReactElement {
  const { t } = useTranslation(['backup', 'account']);
  const confirm = useConfirm();
  const menu = useDisclosure();
  const [selected, setSelected] = useState<SnapshotSummary>();
  const { job, start } = useBackupJob();
  const deletion = useSnapshotDeletion();

  async function confirmDeletion(snapshot: SnapshotSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: t('snapshots.deleteTitle'),
      message: t('snapshots.deleteMessage', {
        date: formatTitle(snapshot),
        deviceName: snapshot.deviceName,
      }),
      confirmLabel: t('snapshots.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(snapshot.id);
  }

  function renderRow(snapshot: SnapshotSummary): ReactElement {
    const deviceName =
      snapshot.deviceId === currentDeviceId ? t('account:devices.current') : snapshot.deviceName;
    return (
      <ListRow
        key={snapshot.id}
        icon={Smartphone}
        title={formatTitle(snapshot)}
        subtitle={`${deviceName} · ${formatByteSize(snapshot.sizeBytes)}`}
        isDisabled={job?.status === 'running' || deletion.isPending}
        onPress={() => {
          setSelected(snapshot);
          menu.open();
        }}
      />
    );
  }

  if (snapshots.length === 0) return <Banner message={t('snapshots.empty')} />;
  return (
    <>
      <RowGroup>{snapshots.map(renderRow)}</RowGroup>
      <ActionSheet
        title={selected ? formatTitle(selected) : ''}
        isVisible={menu.isOpen}
        onClose={menu.close}
        actions={
          selected
            ? [
                {
                  icon: CloudDownload,
                  label: t('restore.start'),
                  description: t('restore.description'),
                  onPress: () => void start({ kind: 'restore', snapshot: selected }),
                },
                {
                  icon: Trash2,
                  label: t('snapshots.delete'),
                  isDestructive: true,
                  onPress: () => void confirmDeletion(selected),
                },
              ]
            : []
        }
      />
    </>
  );
}
