import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Column,
  type IconComponent,
  IconTile,
  Row,
  Text,
} from '@/components/ui';
import { formatDateTime } from '@/i18n/dates';
import { useExportHistory } from '@/modules/archive';

import type { TransferDirection } from '../../hooks/useDataTransfer';

export const TRANSFER_ICONS: Record<TransferDirection, IconComponent> = {
  export: HardDriveDownload,
  import: ArchiveRestore,
};

function ChoiceCard({
  direction,
  status,
  children,
}: {
  direction: TransferDirection;
  status?: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('archive');
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={TRANSFER_ICONS[direction]} />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {t(`${direction}.title`)}
          </Text>
          {status && (
            <Text variant="captionStrong" color="textSecondary">
              {status}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="detail" color="textSecondary">
        {t(`${direction}.message`)}
      </Text>
      {children}
    </Card>
  );
}

export function TransferChoices({
  onStart,
}: {
  onStart: (direction: TransferDirection) => void;
}): ReactElement {
  const { t } = useTranslation('archive');
  const { data: history } = useExportHistory();
  const status = history?.lastExportAt
    ? t('export.last', { date: formatDateTime(history.lastExportAt) })
    : t('export.never');
  return (
    <>
      <ChoiceCard direction="export" status={history && status}>
        <Button label={t('export.start')} onPress={() => onStart('export')} />
      </ChoiceCard>
      <ChoiceCard direction="import">
        <Button variant="secondary" label={t('import.start')} onPress={() => onStart('import')} />
      </ChoiceCard>
      <Banner message={t('export.privacy')} />
    </>
  );
}
