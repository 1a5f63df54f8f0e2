import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ProgressBar, Text } from '@/components/ui';

import type { SheetDownload } from '../../hooks/useSheetDownload';

interface DownloadProgressProps {
  villageName: string;
  download: SheetDownload;
}

export function DownloadProgress({ villageName, download }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation(['villageMaps', 'common']);
  const { progress } = download;
  const status = progress
    ? t('download.progress', {
        partNumber: progress.completedCount + 1,
        partCount: progress.tileCount,
      })
    : t('download.connecting');
  return (
    <Column gap="md">
      <Text variant="label">{t('download.running', { name: villageName })}</Text>
      <ProgressBar
        label={status}
        fraction={progress ? progress.completedCount / progress.tileCount : 0}
      />
      <Text variant="caption" color="textSecondary" aria-live="polite">
        {status}
      </Text>
      <Button variant="secondary" label={t('common:cancel')} onPress={download.reset} />
    </Column>
  );
}
