import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, StateView } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useConfirm } from '@/hooks/useConfirm';
import { TransferProgressBar } from '@/modules/archive/TransferProgressBar';

interface TransferScreenProps {
  title: string;
  status: string;
  fraction: number;
  onCancel: () => void;
}

export function TransferScreen({
  title,
  status,
  fraction,
  onCancel,
}: TransferScreenProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const confirm = useConfirm();

  function confirmCancel(): void {
    void confirm({
      title: t('transfer.stopTitle'),
      message: t('transfer.stopMessage'),
      confirmLabel: t('transfer.stop'),
      cancelLabel: t('transfer.continue'),
    }).then(isConfirmed => isConfirmed && onCancel());
  }
  useBackHandler(true, confirmCancel);

  return (
    <Screen
      title={title}
      onBack={confirmCancel}
      footer={<Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />}
    >
      <StateView icon={Lock} title={status} message={t('transfer.keepOpen')}>
        <TransferProgressBar fraction={fraction} label={status} />
      </StateView>
    </Screen>
  );
}
