import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { useDataTransfer } from '../../hooks/useDataTransfer';
import { TransferChoices } from './TransferChoices';
import { TransferProgress, TransferResult } from './TransferStates';

export function DataExportScreen({ navigation }: ScreenProps<'DataExport'>): ReactElement {
  const { t } = useTranslation('archive');
  const transfer = useDataTransfer();
  const { progress, outcome } = transfer;

  function renderContent(): ReactElement {
    if (progress !== undefined) return <TransferProgress transfer={transfer} progress={progress} />;
    if (outcome) return <TransferResult transfer={transfer} outcome={outcome} />;
    return <TransferChoices onStart={transfer.start} />;
  }

  return (
    <Screen
      title={t('title')}
      onBack={progress === undefined ? navigation.goBack : transfer.cancel}
    >
      {renderContent()}
    </Screen>
  );
}
