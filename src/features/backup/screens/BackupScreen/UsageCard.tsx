import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Text } from '@/components/ui';
import { formatByteSize } from '@/i18n/quantities';
import { BACKUP_QUOTA_BYTES, KEPT_SNAPSHOT_COUNT } from '@contracts/api/backup';

const NEARLY_FULL_FRACTION = 0.9;

export function UsageCard({ usedBytes }: { usedBytes: number }): ReactElement {
  const { t } = useTranslation('backup');
  const fraction = usedBytes / BACKUP_QUOTA_BYTES;
  const label = t('usage.used', {
    used: formatByteSize(usedBytes),
    quota: formatByteSize(BACKUP_QUOTA_BYTES),
  });
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar
        fraction={fraction}
        label={label}
        tone={fraction >= NEARLY_FULL_FRACTION ? 'danger' : 'primary'}
      />
      <Text variant="caption" color="textSecondary">
        {t('usage.retention', { keptCount: KEPT_SNAPSHOT_COUNT })}
      </Text>
    </Card>
  );
}
