import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Column, ListRow, RowGroup, StateView } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { formatByteSize } from '@/i18n/quantities';
import { ImportCounts } from '@/modules/archive/ImportCounts';
import { TransferProgressBar } from '@/modules/archive/TransferProgressBar';
import { spacing } from '@/theme';

import type { DataTransfer, TransferOutcome } from '../../hooks/useDataTransfer';
import { TRANSFER_ICONS } from './TransferChoices';

export function TransferProgress({
  transfer,
  progress,
}: {
  transfer: DataTransfer;
  progress: number;
}): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const { direction, exportPart } = transfer;
  const hasSeveralParts = exportPart !== null && exportPart.partCount > 1;
  return (
    <StateView
      icon={TRANSFER_ICONS[direction]}
      title={t(`${direction}.running`)}
      message={
        hasSeveralParts ? t('export.part', { ...exportPart }) : t(`${direction}.runningMessage`)
      }
      action={{ label: t('common:cancel'), variant: 'secondary', onPress: transfer.cancel }}
    >
      <TransferProgressBar fraction={progress} label={t(`${direction}.running`)} />
    </StateView>
  );
}

export function TransferResult({
  transfer,
  outcome,
}: {
  transfer: DataTransfer;
  outcome: TransferOutcome;
}): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const getErrorMessage = useErrorMessage();
  const { direction, dismissOutcome } = transfer;
  const doneAction = { label: t('common:done'), onPress: dismissOutcome };

  switch (outcome.kind) {
    case 'failed':
      return (
        <StateView
          icon={CircleAlert}
          tone="danger"
          title={t(`${direction}.failedTitle`)}
          message={getErrorMessage(outcome.error)}
          action={{ label: t('common:retry'), onPress: () => transfer.start(direction) }}
          secondaryAction={{ label: t('common:close'), onPress: dismissOutcome }}
        />
      );
    case 'exported': {
      const { fileNames, sizeBytes, omittedFileCount } = outcome.summary;
      return (
        <StateView
          icon={CircleCheck}
          title={t('export.doneTitle')}
          message={t('export.doneMessage', { size: formatByteSize(sizeBytes) })}
          action={doneAction}
        >
          <Column gap="md" style={styles.details}>
            <RowGroup>
              {fileNames.map(name => (
                <ListRow key={name} icon={FileArchive} title={name} />
              ))}
            </RowGroup>
            {omittedFileCount > 0 && (
              <Banner tone="warning" message={t('export.omitted', { count: omittedFileCount })} />
            )}
          </Column>
        </StateView>
      );
    }
    case 'imported':
      return (
        <StateView icon={CircleCheck} title={t('import.doneTitle')} action={doneAction}>
          <ImportCounts summary={outcome.summary} />
        </StateView>
      );
  }
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch', marginTop: spacing.md } });
