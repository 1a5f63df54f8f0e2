import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Icon, ListRow, RowGroup, SectionHeader, Sheet, Text } from '@/components/ui';
import type { WorkFile } from '@/database/schema/workFiles';

import { useReadiness } from './readiness';
import { type ReadinessRow, useReadinessRows } from './useReadinessRows';

function StatusRow({ isSaved, ...rowProps }: ReadinessRow): ReactElement {
  const { t } = useTranslation('villageMaps');
  const trailing = isSaved ? (
    <Icon icon={CircleCheck} color="primary" />
  ) : (
    <Text variant="label" color="primary">
      {t('readiness.fetch')}
    </Text>
  );
  return <ListRow {...rowProps} tone={isSaved ? 'primary' : 'warning'} trailing={trailing} />;
}

export function ReadinessSection({ workFile }: { workFile: WorkFile }): ReactElement {
  const { t } = useTranslation('villageMaps');
  const listRows = useReadinessRows(workFile);
  return (
    <>
      <SectionHeader title={t('readiness.title')} />
      <QueryView query={useReadiness(workFile)}>
        {readiness => (
          <RowGroup>
            {listRows(readiness).map(row => (
              <StatusRow key={row.title} {...row} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}

interface ReadinessSheetProps {
  workFile: WorkFile;
  isVisible: boolean;
  onClose: () => void;
}

export function ReadinessSheet({
  workFile,
  isVisible,
  onClose,
}: ReadinessSheetProps): ReactElement {
  const { t } = useTranslation('villageMaps');
  const listRows = useReadinessRows(workFile);
  const handlePress = (row: ReadinessRow): void => {
    onClose();
    row.onPress();
  };
  return (
    <Sheet isFlush isVisible={isVisible} title={t('readiness.title')} onClose={onClose}>
      <QueryView query={useReadiness(workFile)}>
        {readiness =>
          listRows(readiness).map(row => (
            <StatusRow key={row.title} {...row} onPress={() => handlePress(row)} />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
